import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { Session } from '@/lib/api/generated';
import { getMeOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import type { DeviceServices } from '@/lib/device/services';
import { useLockStore } from './lock';
import { useOnboardingStore } from './onboarding';
import { clearOwnerStores, loadOwnerStores } from './storage';

type Tokens = Pick<Session, 'accessToken' | 'refreshToken'>;
type SessionServices = Pick<DeviceServices, 'secureStorage' | 'documents'>;

interface SessionState {
  /** Null until `restoreSession` has finished. */
  services: SessionServices | null;
  tokens: Tokens | null;
}

const TOKENS_KEY = 'tokens';
// iOS keeps secure storage across a reinstall and deletes AsyncStorage, which holds this marker.
const SIGNED_IN_MARKER_KEY = 'signed-in';

export const useSessionStore = create<SessionState>(() => ({ services: null, tokens: null }));

export async function restoreSession(services: SessionServices): Promise<void> {
  const [marker, storedTokens] = await Promise.all([
    AsyncStorage.getItem(SIGNED_IN_MARKER_KEY),
    // Android cannot decrypt an item whose key was invalidated; that owner signs in again.
    services.secureStorage.getItem(TOKENS_KEY).catch(() => null),
    loadOwnerStores(),
  ]);
  if (storedTokens && !marker) await services.secureStorage.removeItem(TOKENS_KEY);
  useSessionStore.setState({
    services,
    tokens: marker && storedTokens ? (JSON.parse(storedTokens) as Tokens) : null,
  });
}

export async function saveSession({ accessToken, refreshToken, user }: Session): Promise<void> {
  const tokens = { accessToken, refreshToken };
  await useSessionStore
    .getState()
    .services?.secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  queryClient.setQueryData(getMeOptions().queryKey, user);
  useSessionStore.setState({ tokens });
}

export async function beginSession(session: Session): Promise<void> {
  // Nothing of an earlier owner may remain, also when their session ended without a sign-out.
  queryClient.removeQueries();
  await clearOwnerStores();
  await AsyncStorage.setItem(SIGNED_IN_MARKER_KEY, 'true');
  useLockStore.setState({ isLocked: false });
  useOnboardingStore.setState({ hasUnseenResult: false });
  await saveSession(session);
}

/** Removes the owner's tokens, cached data, drafts and shared files from the phone. */
export async function clearSession(): Promise<void> {
  const { services } = useSessionStore.getState();
  useSessionStore.setState({ tokens: null });
  queryClient.clear();
  services?.documents.clearCache();
  await Promise.all([services?.secureStorage.removeItem(TOKENS_KEY), clearOwnerStores()]);
}
