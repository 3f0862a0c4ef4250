import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ListGroup } from '@/components/ui/card';
import { Chips } from '@/components/ui/choices';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { QueryScreen } from '@/components/ui/query-screen';
import { SearchField } from '@/components/ui/search-field';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { Biller, Payee } from '@/lib/api/generated';
import { searchBillersOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { BILLER_CATEGORIES, BILLER_RESULT_COUNT, type BillerCategory } from '@/shared/bills';
import { AddPayeeSheet } from './add-payee-sheet';
import { CategoryIcon } from './category-icon';
import { SavedPayees } from './saved-payees';

const FILTERS = ['all', ...BILLER_CATEGORIES] as const;
const SEARCH_DELAY_MS = 150;

interface BillerResultsProps {
  billers: Biller[];
  onSelect(biller: Biller): void;
  onReset(): void;
}

function BillerResults({ billers, onSelect, onReset }: BillerResultsProps): ReactElement {
  const { t } = useTranslation();
  if (billers.length === 0) {
    return (
      <EmptyState
        icon="search-off"
        tone="muted"
        title={t('bills.search.emptyTitle')}
        body={t('bills.search.emptyBody')}
        action={{ label: t('bills.search.reset'), variant: 'tinted', onPress: onReset }}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {billers.map((biller) => (
          <ListRow
            key={biller.id}
            title={biller.name}
            subtitle={`${t(`bills.categories.${biller.category}`)} · ${biller.region ?? t('bills.search.nationwide')}`}
            leading={<CategoryIcon category={biller.category} />}
            onPress={() => onSelect(biller)}
          />
        ))}
      </ListGroup>
      {billers.length === BILLER_RESULT_COUNT && (
        <Text variant="caption" color="muted" className="text-center">
          {t('bills.search.refine')}
        </Text>
      )}
    </>
  );
}

interface BillerSearchProps {
  title: string;
  /** Limits the search to one category, and lists the owner's payees in it first. */
  category?: BillerCategory;
  /** Called with a saved payee, or with one that the owner has just added. */
  onSelectPayee(payee: Payee): void;
}

export function BillerSearch({ title, category, onSelectPayee }: BillerSearchProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(category ?? 'all');
  const [selection, setSelection] = useState<{ biller: Biller; isOpen: boolean } | null>(null);
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const search = useQuery({
    ...searchBillersOptions({ query: { query, category: filter === 'all' ? undefined : filter } }),
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });

  function selectBiller(biller: Biller): void {
    Keyboard.dismiss();
    setSelection({ biller, isOpen: true });
  }

  function resetSearch(): void {
    setSearchText('');
    setFilter(category ?? 'all');
  }

  const header = (
    <>
      <StackHeader title={title} />
      <View className="gap-3 px-5 pb-3">
        <SearchField
          label={t('bills.search.label')}
          value={searchText}
          onChangeText={setSearchText}
          autoFocus={!category}
        />
        {!category && (
          <Chips
            options={FILTERS.map((value) => ({ value, label: t(`bills.categories.${value}`) }))}
            value={filter}
            onChange={(value) => setFilter(value)}
          />
        )}
      </View>
    </>
  );
  return (
    <>
      <QueryScreen query={search} header={header} skeleton={<ListSkeleton rowCount={8} />}>
        {({ items }) => (
          <>
            {category && query === '' && (
              <SavedPayees category={category} onSelect={onSelectPayee} />
            )}
            <BillerResults billers={items} onSelect={selectBiller} onReset={resetSearch} />
          </>
        )}
      </QueryScreen>
      {selection && (
        <AddPayeeSheet
          key={selection.biller.id}
          {...selection}
          onAdded={onSelectPayee}
          onClose={() => setSelection({ ...selection, isOpen: false })}
        />
      )}
    </>
  );
}
