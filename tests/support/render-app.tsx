import AsyncStorage from '@react-native-async-storage/async-storage';
import MockAdapter from 'axios-mock-adapter';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { configureApi, httpClient } from '@/lib/api/client';
import { getMeOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { DeviceServicesContext } from '@/lib/device/services';
import { useConnectionStore } from '@/lib/stores/connection';
import { useLockStore } from '@/lib/stores/lock';
import { useOnboardingStore } from '@/lib/stores/onboarding';
import { useSessionStore } from '@/lib/stores/session';
import { clearOwnerStores } from '@/lib/stores/storage';
import { useToastStore } from '@/lib/stores/toast';
import { buildSession, buildUser } from '../fixtures/users';
import { createTestServices } from './device-services';

/** Monday, 10:00 in New York. */
const START_INSTANT = '2027-01-11T15:00:00Z';
const CACHE_WRITE_DELAY_MS = 2_000;

// An empty base URL lets tests register handlers by path.
configureApi('');

/** Answers the app's requests. A path without a handler gets 404. */
export const api = new MockAdapter(httpClient);

/** The current test's device. Change its mocks before `renderApp`. */
export let services = createTestServices();

let appStateListeners = new Set<(status) => void>();

function resetMemoryState() {
  queryClient.clear();
  for (const store of [
    useSessionStore,
    useLockStore,
    useConnectionStore,
    useOnboardingStore,
    useToastStore,
  ]) {
    store.setState(store.getInitialState(), true);
  }
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(START_INSTANT) });
  api.reset();
  services = createTestServices();
  appStateListeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  resetMemoryState();
  await clearOwnerStores();
});

// The cache's writer is throttled by a fake timer, which must fire before the timers are replaced.
afterEach(async () => {
  await jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS);
});

/** Lets timers, requests and renders run for `durationMs` of fake time. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function mountApp(path) {
  const wrapper = ({ children }) => (
    <DeviceServicesContext value={services}>{children}</DeviceServicesContext>
  );
  renderRouter('./app', { initialUrl: path, wrapper });
  await advanceTime();
  await advanceTime();
}

/** Opens the whole app at `path`, signed in and unlocked. Pass `user: null` to start signed out. */
export async function renderApp(path = '/', { user = buildUser() } = {}) {
  if (user) {
    const { accessToken, refreshToken } = buildSession();
    await AsyncStorage.setItem('signed-in', 'true');
    await services.secureStorage.setItem('tokens', JSON.stringify({ accessToken, refreshToken }));
    queryClient.setQueryData(getMeOptions().queryKey, user);
    if (!api.handlers.get.some(({ url }) => url === '/me')) api.onGet('/me').reply(200, user);
  }
  await mountApp(path);
}

/** Closes the app and opens it again with only what the phone stored. */
export async function restartApp(path = '/') {
  await advanceTime(CACHE_WRITE_DELAY_MS);
  screen.unmount();
  resetMemoryState();
  await mountApp(path);
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await advanceTime(200);
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function setNetworkConnected(isConnected: boolean) {
  act(() => services.subscribeToNetwork.mock.lastCall[0](isConnected));
  await advanceTime();
}

export async function changeAppState(status: 'active' | 'inactive' | 'background') {
  AppState.currentState = status;
  act(() => appStateListeners.forEach((listener) => listener(status)));
  await advanceTime();
}

/** Returns the parsed JSON bodies that the app sent to `path`, oldest first. */
export function listRequestBodies(method: 'post' | 'put' | 'patch', path: string) {
  return api.history[method]
    .filter(({ url }) => url === path)
    .map(({ data }) => data && JSON.parse(data));
}
