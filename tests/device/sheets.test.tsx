import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal } from 'react-native';
import { showToast } from '@/lib/stores/toast';
import {
  advanceTime,
  changeAppState,
  pressButton,
  renderApp,
  services,
} from '../support/render-app';

function listOpenModals() {
  return screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);
}

beforeEach(async () => {
  await renderApp('/settings');
  await pressButton('Sign out');
});

test('covers an open sheet with the lock screen', async () => {
  services.unlock.authenticate.mockResolvedValue(false);

  await changeAppState('background');
  await changeAppState('active');

  const sheet = within(listOpenModals()[0]);
  // Jest renders a modal in place, where it inherits `aria-hidden` from the locked stack.
  expect(sheet.getByText('Paidwick is locked', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('prompts once for a lock that covers a sheet', async () => {
  services.unlock.authenticate.mockClear().mockResolvedValue(false);

  await changeAppState('background');
  await changeAppState('active');

  expect(services.unlock.authenticate).toHaveBeenCalledTimes(1);
});

test('hides an open sheet in the app switcher', async () => {
  await changeAppState('inactive');

  expect(screen.getByRole('button', { name: 'Cancel' })).not.toBeVisible();
});

test('shows a toast above an open sheet', async () => {
  act(() => showToast('Copied'));
  await advanceTime();

  expect(within(listOpenModals()[0]).getByText('Copied')).toBeOnTheScreen();
});

test('hides a sheet when a link opens another screen', async () => {
  act(() => router.push('/settings/devices'));
  await advanceTime();

  expect(listOpenModals()).toEqual([]);
});
