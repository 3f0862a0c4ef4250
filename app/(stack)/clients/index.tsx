import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientBalanceRow } from '@/components/clients/client-balance-row';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { listClientsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export default function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());
  const isSearch = searchQuery !== '';
  const query = usePagedQuery({
    ...listClientsInfiniteOptions(isSearch ? { query: { query: searchQuery } } : undefined),
    placeholderData: keepPreviousData,
    meta: { isTransient: isSearch },
  });

  const hasNoClients =
    !isSearch && !query.isPlaceholderData && query.data?.pages[0]?.items.length === 0;
  const addAction = {
    label: t('clients.add'),
    onPress: () => router.push('/clients/new'),
  };
  return (
    <ScreenFrame
      header={
        <StackHeader title={t('clients.title')}>
          <IconButton icon="person-add" {...addAction} />
        </StackHeader>
      }
    >
      <PagedList
        query={query}
        header={
          !hasNoClients && (
            <SearchField
              label={t('clients.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )
        }
        renderRow={(client) => <ClientBalanceRow client={client} />}
        empty={
          hasNoClients ? (
            <EmptyState
              icon="people"
              title={t('clients.emptyTitle')}
              body={t('clients.emptyBody')}
              action={addAction}
            />
          ) : (
            <EmptyState
              icon="search-off"
              title={t('clients.noMatchTitle')}
              body={t('clients.noMatchBody')}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
