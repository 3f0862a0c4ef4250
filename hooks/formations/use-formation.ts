import { useQuery } from '@tanstack/react-query';
import type { Formation } from '@/lib/api/generated';
import { getFormationOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { isWaiting } from '@/lib/formations/progress';

const WAITING_POLL_MS = 10_000;

/** Transient, because the record holds the EIN. */
function buildQueryOptions(id: string) {
  return { ...getFormationOptions({ path: { id } }), meta: { isTransient: true } };
}

export function useFormation(id: string) {
  return useQuery({
    ...buildQueryOptions(id),
    // Never fresh: a notification opens the tracker to show a status that has just changed.
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data && isWaiting(state.data) ? WAITING_POLL_MS : false),
  });
}

/** Puts a write's result in the cache, so that the next screen does not open on the older state. */
export function cacheFormation(formation: Formation): void {
  const options = buildQueryOptions(formation.id);
  queryClient.setQueryDefaults(options.queryKey, { meta: options.meta });
  queryClient.setQueryData(options.queryKey, formation);
}
