import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { Home } from '@/lib/api/generated';
import { getHomeOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

/** Tabs stay mounted, so Home refreshes each time it is shown: money arrives without the app's help. */
export function useHome(): UseQueryResult<Home, unknown> {
  const query = useQuery({ ...getHomeOptions(), meta: { isEssential: true } });
  const { refetch } = query;
  // A request that is already running is reused, so opening the app costs one.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}
