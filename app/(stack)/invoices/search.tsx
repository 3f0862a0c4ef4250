import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InvoiceRow } from '@/components/invoices/invoice-row';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useInvoiceList } from '@/hooks/invoices/use-invoice-list';
import { useToday } from '@/hooks/use-current-user';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { goBack } from '@/lib/navigation';

/** Searches every status, void included. Before any text it lists the latest invoices. */
export default function InvoiceSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const query = useInvoiceList({ query: useDebouncedValue(searchText.trim()) });

  const header = (
    <View className="min-h-[68px] flex-row items-center gap-1 py-2 pl-2 pr-5">
      <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
      <View className="flex-1">
        <SearchField
          autoFocus
          label={t('invoices.list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
    </View>
  );
  return (
    <ScreenFrame header={header}>
      <PagedList
        query={query}
        renderRow={(invoice) => <InvoiceRow invoice={invoice} today={today} showsStatus />}
        empty={
          <EmptyState
            icon="search-off"
            title={t('invoices.empty.search.title')}
            body={t('invoices.empty.search.body')}
          />
        }
      />
    </ScreenFrame>
  );
}
