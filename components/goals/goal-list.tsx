import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountHero } from '@/components/ui/amount-hero';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { QueryScreen } from '@/components/ui/query-screen';
import { useGoals } from '@/hooks/goals/use-goals';
import type { Goal } from '@/lib/api/generated';
import { calculateFreePercent } from '@/shared/goals';
import { GoalCard } from './goal-card';

function NoGoals(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="savings"
      title={t('goals.empty.title')}
      body={t('goals.empty.body')}
      action={{
        label: t('goals.empty.action'),
        onPress: () => router.push('/goals/new?preset=taxes'),
      }}
    >
      <Button
        variant="plain"
        label={t('goals.empty.other')}
        onPress={() => router.push('/goals/new')}
      />
    </EmptyState>
  );
}

function GoalCards({ goals }: { goals: Goal[] }): ReactElement {
  const { t } = useTranslation();
  const percent = 100 - calculateFreePercent(goals);
  return (
    <>
      <AmountHero
        label={t('goals.totalSetAside')}
        amountCents={goals.reduce((totalCents, goal) => totalCents + goal.balanceCents, 0)}
        caption={percent > 0 ? t('goals.totalPercent', { percent }) : undefined}
      />
      {goals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
    </>
  );
}

export function GoalList(): ReactElement {
  const { t } = useTranslation();
  const query = useGoals();
  const header = (
    <StackHeader title={t('goals.title')}>
      <IconButton icon="add" label={t('goals.newGoal')} onPress={() => router.push('/goals/new')} />
    </StackHeader>
  );
  return (
    <QueryScreen query={query} header={header}>
      {({ items }) => (items.length === 0 ? <NoGoals /> : <GoalCards goals={items} />)}
    </QueryScreen>
  );
}
