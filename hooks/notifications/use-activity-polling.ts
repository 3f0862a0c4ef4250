import { useQuery } from '@tanstack/react-query';
import { useRefetchOnChange } from '@/hooks/use-refetch-on-change';
import { listNotificationsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';

const POLL_INTERVAL_MS = 15_000;

/**
 * Refreshes the open screens when the inbox gains an entry, such as a client's payment. A push does
 * so sooner, but the owner may have denied it. Polling pauses while the app is in the background.
 */
export function useActivityPolling(isEnabled: boolean): void {
  const { data: newestNotificationId } = useQuery({
    ...listNotificationsOptions({ query: { limit: 1 } }),
    enabled: isEnabled,
    // Start-up makes no request for this query. The first poll follows one interval later.
    initialData: { items: [], nextCursor: null },
    staleTime: Infinity,
    refetchInterval: POLL_INTERVAL_MS,
    select: ({ items }) => items[0]?.id,
    meta: { isTransient: true },
  });
  useRefetchOnChange(newestNotificationId, () => queryClient.invalidateQueries());
}
