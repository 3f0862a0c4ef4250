import { fireEvent, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { buildDeletionChecklist, buildFormation, buildNotification } from '../fixtures/business';
import { buildPage, buildProblemReply } from '../fixtures/responses';
import {
  advanceTime,
  api,
  changeAppState,
  listRequestBodies,
  pressButton,
  renderApp,
  services,
  typeText,
} from '../support/render-app';

describe('notifications', () => {
  beforeEach(() => {
    api.onGet('/notifications').reply(200, buildPage([buildNotification()]));
    api.onGet('/formations/formation-1').reply(200, buildFormation());
    api.onPost('/notifications/notification-1/read').reply(204);
  });

  test("opens an unread row's record and marks it read", async () => {
    await renderApp('/notifications');

    await pressButton(/^Unread, Vega Studio LLC is filed/);

    expect(screen).toHavePathname('/formations/formation-1');
    expect(listRequestBodies('post', '/notifications/notification-1/read')).toHaveLength(1);
  });

  test('opens the record of a cold-start tap after unlock, once', async () => {
    services.unlock.authenticate.mockResolvedValueOnce(false);
    services.notifications.subscribeToTaps.mockImplementationOnce((listener) => {
      listener({
        notificationId: 'notification-1',
        targetType: 'formation',
        targetId: 'formation-1',
      });
      return () => undefined;
    });
    await renderApp('/business');
    expect(screen).toHavePathname('/business');

    await pressButton('Unlock');
    expect(screen).toHavePathname('/formations/formation-1');

    await pressButton('Back');
    await changeAppState('background');
    await changeAppState('active');
    expect(screen).toHavePathname('/business');
  });

  test('registers the push token once the owner allows notifications', async () => {
    await renderApp('/notifications');
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();

    await pressButton('Turn on notifications');

    expect(listRequestBodies('put', '/me/push-token')).toEqual([
      { token: 'push-token', platform: 'ios' },
    ]);
  });

  test("leads to the phone's settings after a denied permission", async () => {
    services.notifications.requestPermission.mockResolvedValue('denied');
    await renderApp('/notifications');

    await pressButton('Turn on notifications');
    await pressButton('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('moves a preference switch back when saving fails', async () => {
    const preference = { kind: 'goals', email: true, push: true, isEmailRequired: false };
    api.onGet('/notification-preferences').reply(200, buildPage([preference]));
    api
      .onPatch('/notification-preferences/goals')
      .reply(...buildProblemReply(500, 'internal_error', 'Please try again.'));
    await renderApp('/settings/notifications');

    fireEvent(await screen.findByLabelText('Savings goals'), 'valueChange', false);
    await advanceTime();

    expect(screen.getByText('Please try again.')).toBeOnTheScreen();
    // Testing Library does not recognize Android's native switch by role.
    expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true);
  });
});

describe('settings', () => {
  test('keeps the typed phone number when it is invalid', async () => {
    await renderApp('/settings/profile');

    await typeText('Phone', '503555');
    await pressButton('Save changes');

    expect(screen.getByText('Enter a 10-digit U.S. phone number.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('(503) 555');
  });

  test('clears the tokens on sign-out', async () => {
    api.onPost('/auth/sign-out').reply(204);
    await renderApp('/settings');

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await screen.findByText('Banking that gets you paid')).toBeOnTheScreen();
    expect(await services.secureStorage.getItem('tokens')).toBeNull();
  });

  test('disables deletion while money is left', async () => {
    const checklist = buildDeletionChecklist({ canDelete: false, remainingCents: 12_050 });
    api.onGet('/me/deletion-checklist').reply(200, checklist);

    await renderApp('/settings/delete');

    expect(await screen.findByText('Move out $120.50')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('deletes the account only after the typed confirmation', async () => {
    api.onGet('/me/deletion-checklist').reply(200, buildDeletionChecklist());
    api.onDelete('/me').reply(204);
    await renderApp('/settings/delete');
    await pressButton('Delete my account');

    await pressButton('Delete forever');
    expect(api.history.delete).toHaveLength(0);
    await typeText('Type DELETE to confirm', 'delete ');
    await pressButton('Delete forever');

    expect(await screen.findByText('Banking that gets you paid')).toBeOnTheScreen();
  });
});
