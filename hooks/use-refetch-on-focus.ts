import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Refreshes a query each time its screen is shown, for data that changes without a write from the app. */
export function useRefetchOnFocus({
  refetch,
}: Pick<UseQueryResult<unknown, unknown>, 'refetch'>): void {
  // A request that is already running is reused, so opening a screen costs one.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
