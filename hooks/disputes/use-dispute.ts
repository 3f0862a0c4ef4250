import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Dispute } from '@/lib/api/generated';
import { getDisputeOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

const TRANSITION_POLL_MS = 3_000;

export function useDispute(id: string) {
  return useQuery({
    ...getDisputeOptions({ path: { id } }),
    // An open dispute that is locked is about to change: it was accepted, or its deadline passed.
    refetchInterval: ({ state: { data } }) =>
      data?.status === 'open' && data.isLocked && TRANSITION_POLL_MS,
  });
}

/** Returns a function that shows a write's response at once, before the refetch ends. */
export function useCacheDispute(): (dispute: Dispute) => void {
  const queryClient = useQueryClient();
  return (dispute) =>
    queryClient.setQueryData(getDisputeOptions({ path: { id: dispute.id } }).queryKey, dispute);
}
