import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRow } from '@/components/accounts/account-row';
import { NoAccounts } from '@/components/accounts/no-accounts';
import { GoalCard } from '@/components/goals/goal-card';
import { ListGroup } from '@/components/ui/card';
import { DemoLabel } from '@/components/ui/demo-label';
import { QuickActions, type QuickAction } from '@/components/ui/quick-actions';
import { SectionHeader } from '@/components/ui/section-header';
import type { Goal, Home } from '@/lib/api/generated';
import { useIsOffline } from '@/lib/stores/connection';
import { BalanceCard } from './balance-card';
import { RecentActivity, UpcomingPayments } from './home-activity';
import { HomeAlerts } from './home-alerts';
import { HomeTiles } from './home-tiles';

const GOAL_CARD_COUNT = 3;

function HomeActions(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const actions: QuickAction[] = [
    // An invoice can be drafted offline. The others move money.
    {
      icon: 'note-add',
      label: t('home.actions.invoice'),
      onPress: () => router.push('/invoices/new'),
    },
    {
      icon: 'swap-horiz',
      label: t('home.actions.transfer'),
      isDisabled: isOffline,
      onPress: () => router.push('/transfers/new'),
    },
    {
      icon: 'receipt',
      label: t('home.actions.payBill'),
      isDisabled: isOffline,
      onPress: () => router.push('/bills'),
    },
    {
      icon: 'contactless',
      label: t('home.actions.charge'),
      isDisabled: isOffline,
      onPress: () => router.push('/charges/new'),
    },
  ];
  return <QuickActions actions={actions} />;
}

function OtherGoals({ goals }: { goals: Goal[] }): ReactElement | null {
  const { t } = useTranslation();
  if (goals.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('goals.title')}
        action={{ label: t('common.seeAll'), onPress: () => router.push('/goals') }}
      />
      {goals.slice(0, GOAL_CARD_COUNT).map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
    </>
  );
}

export function HomeContent({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const { accounts, goals } = home;
  const [mainAccount] = accounts;
  if (!mainAccount) {
    return (
      <>
        <NoAccounts />
        <DemoLabel isDemo={home.isDemo} />
      </>
    );
  }

  const featuredGoal = goals.find(({ isTaxGoal }) => isTaxGoal) ?? goals[0];
  return (
    <>
      <BalanceCard home={home} />
      <HomeActions />
      <HomeAlerts home={home} />
      <HomeTiles invoicesDue={home.invoicesDue} goal={featuredGoal} />
      <RecentActivity transactions={home.recentTransactions} accountId={mainAccount.id} />
      <UpcomingPayments payments={home.upcomingPayments} />
      <OtherGoals goals={goals.filter((goal) => goal !== featuredGoal)} />
      <SectionHeader title={t('home.accounts')} />
      <ListGroup>
        {accounts.map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
      </ListGroup>
    </>
  );
}
