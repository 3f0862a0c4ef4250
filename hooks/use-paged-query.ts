import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface Page {
  nextCursor: string | null;
}

type PagedQueryOptions<Data, Error, Key extends QueryKey, PageParam> = Omit<
  UseInfiniteQueryOptions<Data, Error, InfiniteData<Data>, Key, PageParam>,
  'initialPageParam' | 'getNextPageParam' | 'select'
>;

/** Pages through a list by its cursor. Pass the generated `…InfiniteOptions`. */
export function usePagedQuery<Data extends Page, Error, Key extends QueryKey, PageParam>(
  options: PagedQueryOptions<Data, Error, Key, PageParam>,
): UseInfiniteQueryResult<InfiniteData<Data>, Error> {
  // The generated query function takes a cursor, or an object of overrides: empty for page one.
  return useInfiniteQuery<Data, Error, InfiniteData<Data>, Key, PageParam>({
    ...options,
    initialPageParam: {} as PageParam,
    getNextPageParam: (page) => page.nextCursor as PageParam,
  });
}
