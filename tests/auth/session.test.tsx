import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { httpClient, signOut } from '@/lib/api/client';
import { runExternalFlow } from '@/lib/stores/lock';
import { buildSession, buildUser } from '../fixtures/users';
import {
  advanceTime,
  api,
  changeAppState,
  listRequestBodies,
  pressButton,
  renderApp,
  restartApp,
  services,
  typeText,
} from '../support/render-app';

describe('lock', () => {
  test('prompts once when the prompt makes the app inactive, and cancel leaves an Unlock button', async () => {
    services.unlock.authenticate.mockResolvedValue(false);
    await renderApp();

    await changeAppState('inactive');
    await changeAppState('active');

    expect(services.unlock.authenticate).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });

  test('locks again after the app was in the background', async () => {
    await renderApp();
    services.unlock.authenticate.mockResolvedValue(false);

    await changeAppState('background');
    await changeAppState('active');

    expect(screen.getByText('Paidwick is locked')).toBeOnTheScreen();
  });

  test('keeps an open form through a lock and an unlock', async () => {
    await renderApp('/', { user: buildUser({ kycStatus: 'pending', identitySubmittedAt: null }) });
    await typeText('Legal name', 'Nora Vega');

    await changeAppState('background');
    await changeAppState('active');

    expect(screen.getByLabelText('Legal name')).toHaveDisplayValue('Nora Vega');
  });

  test('does not lock on the return from the camera, a picker or the browser', async () => {
    await renderApp();

    await runExternalFlow(() => changeAppState('background'));
    await changeAppState('active');

    expect(services.unlock.authenticate).toHaveBeenCalledTimes(1);
  });

  test('locks when an external flow lasts longer than five minutes', async () => {
    await renderApp();

    await runExternalFlow(() => changeAppState('background'));
    jest.setSystemTime(Date.now() + 301_000);
    await changeAppState('active');

    expect(services.unlock.authenticate).toHaveBeenCalledTimes(2);
  });

  test('explains how to set a passcode on a phone without a lock', async () => {
    services.unlock.hasPasscode.mockResolvedValue(false);

    await renderApp();

    expect(screen.getByText('Set a passcode to continue')).toBeOnTheScreen();
  });
});

describe('token refresh', () => {
  function rejectFirstAccessToken() {
    api
      .onGet('/accounts')
      .reply(({ headers }) => [
        headers.Authorization === 'Bearer access-1' ? 401 : 200,
        { items: [] },
      ]);
  }

  function requestAccountsFiveTimes() {
    return act(() =>
      Promise.allSettled(Array.from({ length: 5 }, () => httpClient.get('/accounts'))),
    );
  }

  test('refreshes once for five calls with an expired token', async () => {
    await renderApp();
    rejectFirstAccessToken();
    api
      .onPost('/auth/refresh')
      .reply(200, buildSession({ accessToken: 'access-2', refreshToken: 'refresh-2' }));

    const results = await requestAccountsFiveTimes();

    expect(listRequestBodies('post', '/auth/refresh')).toEqual([{ refreshToken: 'refresh-1' }]);
    expect(results.map(({ status }) => status)).toEqual(Array(5).fill('fulfilled'));
  });

  test('goes offline and stays signed in when the network drops during a refresh', async () => {
    await renderApp();
    rejectFirstAccessToken();
    api.onPost('/auth/refresh').networkError();

    await requestAccountsFiveTimes();

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(await services.secureStorage.getItem('tokens')).toContain('refresh-1');
  });

  test('signs out when the device was revoked', async () => {
    await renderApp();
    rejectFirstAccessToken();
    api.onPost('/auth/refresh').reply(401, { status: 401, userMessage: 'Sign in to continue.' });

    await requestAccountsFiveTimes();

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});

describe('stored data', () => {
  test('starts signed out after a reinstall that kept secure storage', async () => {
    await services.secureStorage.setItem(
      'tokens',
      JSON.stringify({ accessToken: 'access-1', refreshToken: 'refresh-1' }),
    );

    await renderApp('/', { user: null });

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });

  test('stays signed in across a restart', async () => {
    await renderApp();

    await restartApp();

    expect(screen.getByText('Business')).toBeOnTheScreen();
  });

  test("leaves none of the owner's data on the phone after sign-out", async () => {
    api.onPost('/auth/sign-out').reply(204);
    await renderApp();
    await advanceTime(2_000);

    await act(signOut);
    await advanceTime(2_000);

    const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storedText).not.toContain('Vega');
    expect(await services.secureStorage.getItem('tokens')).toBeNull();
  });

  test('signs out from the lock screen', async () => {
    services.unlock.authenticate.mockResolvedValue(false);
    await renderApp();

    await pressButton('Sign out');

    expect(listRequestBodies('post', '/auth/sign-out')).toEqual([{ refreshToken: 'refresh-1' }]);
  });
});
