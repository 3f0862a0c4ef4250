import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  MutationCache,
  QueryClient,
  type DehydratedState,
  type InfiniteData,
} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

declare module '@tanstack/react-query' {
  interface Register {
    /** A transient query, such as a search or an account number, is never saved on the phone. */
    queryMeta: { isTransient?: boolean; isEssential?: boolean };
    /** A read-only mutation, such as sharing a file, refreshes no query. */
    mutationMeta: { isReadOnly?: boolean };
  }
}

const STALE_TIME_MS = 15_000;
// Android reads at most 2 MB from one AsyncStorage entry.
const MAXIMUM_SAVED_CHARACTER_COUNT = 1_000_000;

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: false },
    // A write fails at once while offline. It is never queued to run unseen later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  mutationCache: new MutationCache({
    // One write can change balances, lists and badges on many screens, and a refusal can leave a
    // failed record. Only mounted queries refetch at once.
    onSettled(_data, _error, _variables, _context, mutation) {
      if (!mutation.meta?.isReadOnly) void queryClient.invalidateQueries();
    },
  }),
});

type SavedQuery = DehydratedState['queries'][number];

function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

/** Drops the last error, whose request holds the access token, and all pages but the first. */
function trimQuery(query: SavedQuery): SavedQuery {
  const data = keepFirstPage(query.state.data);
  return {
    ...query,
    promise: undefined,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function compareByPriority(a: SavedQuery, b: SavedQuery): number {
  return (
    Number(b.meta?.isEssential ?? false) - Number(a.meta?.isEssential ?? false) ||
    b.state.dataUpdatedAt - a.state.dataUpdatedAt
  );
}

function serializeCache(client: PersistedClient): string {
  let characterCount = 0;
  const queries = client.clientState.queries
    .map(trimQuery)
    .sort(compareByPriority)
    .filter(
      (query) => (characterCount += JSON.stringify(query).length) <= MAXIMUM_SAVED_CHARACTER_COUNT,
    );
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'query-cache',
      serialize: serializeCache,
    }),
    maxAge: Infinity,
    // Response shapes can change between releases, and the cache is only a copy of server data.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
    },
  };
}
