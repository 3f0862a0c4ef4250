import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MoneyOverview } from '@/components/accounts/money-overview';
import { EmptyState } from '@/components/ui/empty-state';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { QueryScreen } from '@/components/ui/query-screen';
import { ListSkeleton, Skeleton } from '@/components/ui/skeleton';
import { useAccounts } from '@/hooks/accounts/use-accounts';

function openAccountSetup(): void {
  router.push('/accounts/new');
}

export default function MoneyScreen(): ReactElement {
  const { t } = useTranslation();
  const accountsQuery = useAccounts();
  const header = (
    <TabHeader title={t('common.tabs.money')}>
      <IconButton
        icon="add"
        variant="surface"
        label={t('accounts.money.addAccount')}
        onPress={openAccountSetup}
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
      {(accounts) =>
        accounts.length > 0 ? (
          <MoneyOverview accounts={accounts} />
        ) : (
          <EmptyState
            icon="account-balance-wallet"
            title={t('accounts.money.emptyTitle')}
            body={t('accounts.money.emptyBody')}
            action={{ label: t('accounts.money.emptyAction'), onPress: openAccountSetup }}
          />
        )
      }
    </QueryScreen>
  );
}
