import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MoneyOverview } from '@/components/accounts/money-overview';
import { NoAccounts } from '@/components/accounts/no-accounts';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { QueryScreen } from '@/components/ui/query-screen';
import { ListSkeleton, Skeleton } from '@/components/ui/skeleton';
import { useAccounts } from '@/hooks/accounts/use-accounts';

export default function MoneyScreen(): ReactElement {
  const { t } = useTranslation();
  const accountsQuery = useAccounts();
  const header = (
    <TabHeader title={t('common.tabs.money')}>
      <IconButton
        icon="add"
        variant="surface"
        label={t('accounts.money.addAccount')}
        onPress={() => router.push('/accounts/new')}
      />
    </TabHeader>
  );
  const skeleton = (
    <>
      <Skeleton className="h-52 rounded-[20px]" />
      <ListSkeleton />
    </>
  );
  return (
    <QueryScreen query={accountsQuery} header={header} skeleton={skeleton}>
      {(accounts) => (accounts.length > 0 ? <MoneyOverview accounts={accounts} /> : <NoAccounts />)}
    </QueryScreen>
  );
}
