import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOffline } from '@/lib/stores/connection';
import { useColors } from './use-colors';

/** Pull to refresh. The spinner shows for a pull only, never for a background refetch. */
export function useRefreshControl(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refresh?.().finally(() => setIsRefreshing(false));
  }

  // A refetch pauses while offline, which would leave the spinner running.
  return (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      onRefresh={handleRefresh}
      tintColor={colors.muted}
      colors={[colors.primary]}
    />
  );
}
