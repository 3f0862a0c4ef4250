import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { StaleNotice, type QueryState } from '@/components/ui/query-status';
import { ScreenFrame } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useActivityFilter } from '@/hooks/accounts/use-activity-filter';
import { useTransactionExport } from '@/hooks/accounts/use-transaction-export';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import type { Account, Transaction } from '@/lib/api/generated';
import { listTransactionsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDay } from '@/lib/dates';
import { useIsOffline } from '@/lib/stores/connection';
import { getAccountTitle } from '@/shared/account-names';
import { ActivityFilters } from './activity-filters';
import { InternalSummary } from './internal-summary';
import { LinkedSummary } from './linked-summary';
import { TransactionRow } from './transaction-row';
import { TransactionSheet } from './transaction-sheet';

interface AccountDetailProps {
  account: Account;
  /** The query that `account` came from. */
  accountQuery: QueryState;
}

export function AccountDetail({ account, accountQuery }: AccountDetailProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const filter = useActivityFilter();
  const transactionExport = useTransactionExport(account, filter);
  const [isSearching, setIsSearching] = useState(false);
  const [selectedTransaction, setSelectedTransaction] = useState<Transaction | null>(null);
  const transactionsQuery = usePagedQuery({
    ...listTransactionsInfiniteOptions({ path: { id: account.id }, query: filter.params }),
    meta: { isTransient: filter.isActive },
    // Offline, the rows of the previous filter would stay and pass for the result.
    placeholderData: (previousData) => (isOffline ? undefined : previousData),
  });

  useRefetchOnFocus(transactionsQuery);

  function toggleSearch(): void {
    filter.update({ searchText: '' });
    setIsSearching(!isSearching);
  }

  const Summary = account.kind === 'internal' ? InternalSummary : LinkedSummary;
  const screenHeader = (
    <StackHeader title={getAccountTitle(account)}>
      <IconButton
        icon={isSearching ? 'close' : 'search'}
        label={t(isSearching ? 'accounts.activity.closeSearch' : 'accounts.activity.search')}
        onPress={toggleSearch}
      />
    </StackHeader>
  );
  // Searching replaces the summary, so that results show above the keyboard.
  const listHeader = (
    <>
      {!transactionsQuery.data && <StaleNotice query={accountQuery} />}
      {isSearching ? (
        <SearchField
          autoFocus
          label={t('accounts.activity.searchPlaceholder')}
          value={filter.values.searchText}
          onChangeText={(searchText) => filter.update({ searchText })}
        />
      ) : (
        <Summary account={account} exportAction={transactionExport.action} />
      )}
      <ActivityFilters filter={filter} />
    </>
  );
  const emptyState = filter.isActive ? (
    <EmptyState
      icon="search-off"
      tone="muted"
      title={t('accounts.activity.noMatchTitle')}
      body={t('accounts.activity.noMatchBody')}
      action={{
        label: t('accounts.activity.clearFilters'),
        variant: 'tinted',
        onPress: filter.clear,
      }}
    />
  ) : (
    <EmptyState
      icon="receipt-long"
      title={t('accounts.activity.emptyTitle')}
      body={t('accounts.activity.emptyBody')}
    />
  );

  return (
    <ScreenFrame header={screenHeader}>
      <PagedList
        query={transactionsQuery}
        header={listHeader}
        empty={emptyState}
        getGroupTitle={({ occurredAt }) => formatDay(occurredAt)}
        renderRow={(transaction) => (
          <TransactionRow transaction={transaction} onPress={setSelectedTransaction} />
        )}
        onRefresh={() => Promise.all([accountQuery.refetch(), transactionsQuery.refetch()])}
      />
      <TransactionSheet
        transaction={selectedTransaction}
        onClose={() => setSelectedTransaction(null)}
      />
      {transactionExport.sheet}
    </ScreenFrame>
  );
}
