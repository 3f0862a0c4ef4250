import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { QueryScreen } from '@/components/ui/query-screen';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useAccounts } from '@/hooks/accounts/use-accounts';
import type { Account } from '@/lib/api/generated';

interface AccountGateProps {
  feature: 'goals' | 'bills';
  children(account: Account): ReactElement;
}

/** Shows a screen that needs the Paidwick account, or says so and offers to open one. */
export function AccountGate({ feature, children }: AccountGateProps): ReactElement {
  const { t } = useTranslation();
  const query = useAccounts();
  const account = query.data?.find(({ kind }) => kind === 'internal');
  if (account && account.status !== 'opening') return children(account);

  const content = account ? (
    <EmptyState
      icon="hourglass-top"
      title={t('accounts.setup.open.pendingTitle')}
      body={t('accounts.setup.open.pendingBody')}
    />
  ) : (
    <EmptyState
      icon="account-balance-wallet"
      title={t(`${feature}.needsAccount.title`)}
      body={t(`${feature}.needsAccount.body`)}
      action={{
        label: t('accounts.empty.open'),
        onPress: () => router.push('/accounts/new?choice=open'),
      }}
    />
  );
  return (
    <QueryScreen
      query={query}
      header={<StackHeader title={t(`${feature}.title`)} />}
      skeleton={<ListSkeleton />}
    >
      {() => content}
    </QueryScreen>
  );
}
