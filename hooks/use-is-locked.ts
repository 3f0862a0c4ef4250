import { useLockStore } from '@/lib/stores/lock';
import { useSessionStore } from '@/lib/stores/session';

/** True while the lock screen must show. A signed-out app has nothing to lock. */
export function useIsLocked(): boolean {
  const isSignedIn = useSessionStore(({ tokens }) => tokens !== null);
  return useLockStore((state) => state.isLocked) && isSignedIn;
}
