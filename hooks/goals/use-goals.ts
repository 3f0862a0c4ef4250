import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import type { GoalList } from '@/lib/api/generated';
import { listGoalsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

/** The owner's goals. Screens share it, so each opens with cached balances. */
export function useGoals(): UseQueryResult<GoalList, unknown> {
  const query = useQuery(listGoalsOptions());
  useRefetchOnFocus(query);
  return query;
}
