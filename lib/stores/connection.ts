import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

export const useConnectionStore = create(() => ({ hasNetwork: true, isServerReachable: true }));

// Queries pause while offline and refetch on reconnect.
useConnectionStore.subscribe(({ hasNetwork, isServerReachable }) =>
  onlineManager.setOnline(hasNetwork && isServerReachable),
);

/** True without a network, and also when the network is up and our server does not answer. */
export function useIsOffline(): boolean {
  return useConnectionStore(
    ({ hasNetwork, isServerReachable }) => !hasNetwork || !isServerReachable,
  );
}
