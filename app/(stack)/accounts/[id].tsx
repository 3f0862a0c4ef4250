import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountDetail } from '@/components/accounts/account-detail';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { QueryScreen } from '@/components/ui/query-screen';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { useAccounts } from '@/hooks/accounts/use-accounts';

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const accountsQuery = useAccounts();
  const account = accountsQuery.data?.find((candidate) => candidate.id === id);
  if (account) return <AccountDetail account={account} accountQuery={accountsQuery} />;

  return (
    <QueryScreen query={accountsQuery} header={<StackHeader title={t('accounts.detail.title')} />}>
      {() =>
        // A cached list can be older than the account.
        accountsQuery.isFetching ? (
          <DetailSkeleton />
        ) : (
          <EmptyState
            icon="account-balance"
            tone="muted"
            title={t('accounts.detail.missingTitle')}
            body={t('accounts.detail.missingBody')}
            action={{
              label: t('accounts.detail.missingAction'),
              onPress: () => router.dismissTo('/money'),
            }}
          />
        )
      }
    </QueryScreen>
  );
}
