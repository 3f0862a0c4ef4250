import { captureScreen } from '../support/capture';
import { editResponse } from '../support/responses';
import { createOwner, postToDevConsole, signIn } from '../support/server';
import { expectText, openApp, pressButton, test } from '../support/test';

test('settings', async ({ page }) => {
  const owner = await createOwner({ availableCents: 841_260 });
  await signIn(owner.email);
  await openApp(page, owner, '/business');
  await pressButton(page, 'Settings');
  await expectText(page, 'support@paidwick.example');
  await captureScreen(page, 'settings/01-settings');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings/14-sign-out');
  await pressButton(page, 'Cancel');

  await pressButton(page, /Nora Vega/);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add logo');
  await (await fileChooser).setFiles('assets/images/icon.png');
  await expectText(page, 'Change logo');
  await captureScreen(page, 'settings/02-profile');

  await pressButton(page, /Time zone/);
  await captureScreen(page, 'settings/03-time-zone');
  await pressButton(page, /Pacific Time/);
  await pressButton(page, 'Save changes');

  await pressButton(page, 'Notifications');
  await expectText(page, 'Turn on notifications');
  await captureScreen(page, 'settings/04-notifications');

  await pressButton(page, 'Back');
  await pressButton(page, 'Signed-in devices');
  await expectText(page, 'This phone');
  await captureScreen(page, 'settings/05-devices');

  await pressButton(page, 'Remove Unknown device');
  await captureScreen(page, 'settings/06-remove-device');
  await pressButton(page, 'Remove device');
  await expectText(page, 'Unknown device is signed out');

  await pressButton(page, 'Back');
  await pressButton(page, 'Delete my data');
  await expectText(page, 'Move out $8,412.60');
  await page.getByText('Unknown device is signed out').waitFor({ state: 'hidden' });
  await captureScreen(page, 'settings/07-delete-blocked');

  await pressButton(page, /Move out/);
  await expectText(page, 'From · $8,412.60 available');
  await captureScreen(page, 'settings/13-move-out');

  await pressButton(page, 'Review transfer');
  await pressButton(page, 'Send $8,412.60');
  await pressButton(page, 'Done');
  await expectText(page, 'Wait for 1 pending item');
  await captureScreen(page, 'settings/15-delete-pending');
});

test('account deletion', async ({ page }) => {
  await openApp(page, await createOwner(), '/settings/delete');
  await page.getByRole('button', { name: 'Delete my account' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/08-delete-ready');

  await pressButton(page, 'Delete my account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'settings/09-delete-confirm');

  await pressButton(page, 'Delete forever');
  await expectText(page, 'Banking that gets you paid');
  await captureScreen(page, 'settings/10-deleted');
});

test('notifications inbox', async ({ page }) => {
  const owner = await createOwner();
  await owner.api.post('/notifications/read');
  await postToDevConsole('/deposits', {
    accountId: owner.accountId,
    amountCents: 240_000,
    senderName: 'Northwind Films',
  });
  await signIn(owner.email);
  await openApp(page, owner, '/notifications');
  await expectText(page, 'New sign-in');
  await captureScreen(page, 'settings/11-inbox');

  await page.context().setOffline(true);
  await expectText(page, "You're offline");
  await captureScreen(page, 'settings/12-inbox-offline');
});

test('an empty inbox', async ({ page }) => {
  await editResponse(page, '/notifications', (body) => (body.items = []));
  await openApp(page, await createOwner(), '/notifications');
  await expectText(page, "You're all caught up");
  await captureScreen(page, 'settings/16-inbox-empty');
});
