import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import type { Home } from '@/lib/api/generated';
import { getHomeOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export function useHome(): UseQueryResult<Home, unknown> {
  const query = useQuery({ ...getHomeOptions(), meta: { isEssential: true } });
  useRefetchOnFocus(query);
  return query;
}
