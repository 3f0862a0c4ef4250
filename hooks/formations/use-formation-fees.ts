import { useQuery } from '@tanstack/react-query';
import type { FormationFeeEstimate } from '@/lib/api/generated';
import { listFormationFeesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

/** Returns the estimates that match `filter`. The list is empty until they have loaded. */
export function useFormationFees(
  filter: Partial<Pick<FormationFeeEstimate, 'entityType' | 'state'>> = {},
): FormationFeeEstimate[] {
  const estimates = useQuery(listFormationFeesOptions()).data?.items ?? [];
  return estimates.filter(
    ({ entityType, state }) =>
      entityType === (filter.entityType ?? entityType) && state === (filter.state ?? state),
  );
}
