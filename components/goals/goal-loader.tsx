import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { QueryScreen } from '@/components/ui/query-screen';
import { useGoals } from '@/hooks/goals/use-goals';
import type { Goal } from '@/lib/api/generated';

/**
 * Finds the route's goal in the owner's list, so that every goal opens from one cached response.
 * Old transactions and notifications can link to a goal that has since been deleted.
 */
export function GoalLoader({ children }: { children(goal: Goal): ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGoals();
  const goal = query.data?.items.find((item) => item.id === id);
  if (goal) return children(goal);

  // A cached list may predate the goal, so only a current one proves that it is gone.
  const isListCurrent = query.isSuccess && query.fetchStatus === 'idle';
  return (
    <QueryScreen
      query={isListCurrent ? query : { ...query, data: undefined }}
      header={<StackHeader />}
    >
      {() => (
        <EmptyState
          icon="savings"
          tone="muted"
          title={t('goals.missing.title')}
          body={t('goals.missing.body')}
          action={{ label: t('goals.missing.action'), onPress: () => router.dismissTo('/goals') }}
        />
      )}
    </QueryScreen>
  );
}
