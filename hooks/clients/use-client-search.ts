import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { listClientsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { ClientSummary } from '@/lib/clients/client-summary';
import { useIsOffline } from '@/lib/stores/connection';
import { useInvoiceDraftStore } from '@/lib/stores/invoice-drafts';
import { LIMITS } from '@/shared/limits';

interface ClientSearch {
  /** Undefined until the first page has loaded, now or in an earlier run. */
  hasClients: boolean | undefined;
  matches: ClientSummary[];
  hasMore: boolean;
  error: unknown;
  refetch(): Promise<unknown>;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Filters the cached first page, which works offline. Only a longer list is searched remotely. */
export function useClientSearch(searchText: string, includesLocalClients: boolean): ClientSearch {
  const isOffline = useIsOffline();
  const storedClients = useInvoiceDraftStore((state) => state.clients);
  const query = useDebouncedValue(searchText);
  const firstPage = useQuery(listClientsOptions({ query: { limit: LIMITS.pageRowCount } }));
  const isRemote = Boolean(firstPage.data?.nextCursor) && query !== '' && !isOffline;
  const search = useQuery({
    ...listClientsOptions({ query: { query } }),
    enabled: isRemote,
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });

  const isMatch = ({ name, email }: ClientSummary) =>
    normalizeText(`${name} ${email}`).includes(normalizeText(searchText));
  const localClients = includesLocalClients ? storedClients : [];
  const searchPage = isRemote ? search.data : undefined;
  const serverMatches = searchPage?.items ?? firstPage.data?.items.filter(isMatch) ?? [];
  const localMatches = localClients.filter(
    (client) => isMatch(client) && !serverMatches.some(({ id }) => id === client.id),
  );
  const { error, refetch } = isRemote ? search : firstPage;
  return {
    hasClients: firstPage.data && firstPage.data.items.length + localClients.length > 0,
    matches: [...localMatches, ...serverMatches],
    hasMore: Boolean((searchPage ?? firstPage.data)?.nextCursor),
    error,
    refetch,
  };
}
