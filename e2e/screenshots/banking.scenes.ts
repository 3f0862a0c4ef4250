import { captureScreen } from '../support/capture';
import { createGoal, TAX_GOAL } from '../support/goals';
import { respondWithServerError } from '../support/responses';
import { createOwner, createOwnerWithoutAccount, postToDevConsole } from '../support/server';
import { expectText, openApp, pressButton, test } from '../support/test';

const DAY_MS = 86_400_000;

async function createActiveOwner() {
  const owner = await createOwner({ availableCents: 482_500 });
  const { accountId, linkedAccountId } = owner;
  const outbound = { fromAccountId: accountId, toAccountId: linkedAccountId };
  const scheduledFor = new Date(Date.now() + 9 * DAY_MS).toISOString().slice(0, 10);
  await createGoal(owner, TAX_GOAL);
  const rejected = await owner.api.post('/transfers', { ...outbound, amountCents: 25_000 });
  await postToDevConsole('/transfer-rejections', { transferId: rejected.id });
  await postToDevConsole('/deposits', {
    accountId,
    amountCents: 388_000,
    senderName: 'Northwind Films',
  });
  await owner.api.post('/transfers', { ...outbound, amountCents: 120_000, memo: 'Owner pay' });
  await owner.api.post('/transfers', {
    ...outbound,
    amountCents: 95_000,
    memo: 'Studio rent',
    scheduledFor,
  });
  return owner;
}

test('opening an account and linking a bank', async ({ page }) => {
  await openApp(page, await createOwnerWithoutAccount(), '/money');
  await expectText(page, 'Open account');
  await captureScreen(page, 'banking/01-money-empty');

  await pressButton(page, 'Open account');
  await expectText(page, 'Cedar Community Bank');
  await captureScreen(page, 'banking/02-open');

  await page.getByRole('radio', { name: /A bank I already have/ }).click();
  await captureScreen(page, 'banking/03-link');

  const popup = page.waitForEvent('popup');
  await pressButton(page, 'Continue to my bank');
  await expectText(await popup, 'Connect your bank');
  await captureScreen(await popup, 'banking/04-bank-page');

  await pressButton(await popup, 'Harbor Credit Union');
  await expectText(page, 'Your bank is linked');
  await captureScreen(page, 'banking/05-linked');

  await pressButton(page, 'Done');
  await expectText(page, 'Payouts');
  await captureScreen(page, 'banking/06-money-linked-only');

  await pressButton(page, /Open a Paidwick account/);
  await pressButton(page, 'Open my account');
  await pressButton(page, 'View account');
  await expectText(page, 'No activity yet');
  await captureScreen(page, 'banking/07-account-empty');
});

test('accounts', async ({ page }) => {
  const owner = await createActiveOwner();
  await postToDevConsole('/bank-disconnections', { accountId: owner.linkedAccountId });
  await openApp(page, owner, '/money');
  await expectText(page, 'Available to spend');
  await captureScreen(page, 'banking/10-money');

  await pressButton(page, /^Business checking/);
  await pressButton(page, 'Show Account number');
  await expectText(page, '990000123');
  await captureScreen(page, 'banking/11-account');

  await pressButton(page, /Member FDIC/);
  await captureScreen(page, 'banking/12-insurance');
  await pressButton(page, 'Close');

  await pressButton(page, 'Statements');
  await captureScreen(page, 'banking/13-statements');
  await pressButton(page, 'Close');

  await pressButton(page, 'Export');
  await captureScreen(page, 'banking/21-export');
  await pressButton(page, 'Close');

  await pressButton(page, 'Search activity');
  await captureScreen(page, 'banking/14-search');

  await pressButton(page, /rejected this transfer/);
  await captureScreen(page, 'banking/15-transaction');
  await pressButton(page, 'Close');

  await pressButton(page, 'Any date');
  await pressButton(page, 'Custom dates');
  await page.getByRole('searchbox').fill('plumber');
  await expectText(page, 'Nothing matches');
  await captureScreen(page, 'banking/16-no-matches');

  await pressButton(page, 'Back');
  await pressButton(page, 'Manage');
  await captureScreen(page, 'banking/17-linked-banks');

  await pressButton(page, /^Harbor Credit Union/);
  await captureScreen(page, 'banking/18-bank-menu');

  await pressButton(page, 'View activity');
  await expectText(page, 'Fern Street Coffee');
  await captureScreen(page, 'banking/19-linked-account');

  await pressButton(page, 'Manage');
  await pressButton(page, 'Remove bank');
  await expectText(page, 'stop syncing');
  await pressButton(page, 'Remove bank');
  await expectText(page, 'scheduled or on its way');
  await captureScreen(page, 'banking/20-removal-refused');
});

test('transfers', async ({ page }) => {
  await openApp(page, await createActiveOwner(), '/money');
  await pressButton(page, 'Transfer');
  await page.getByLabel('Amount').fill('1234567.89');
  await captureScreen(page, 'banking/30-transfer-insufficient');

  await page.getByLabel('Amount').fill('800');
  await page.getByLabel('Memo').fill('Quarterly savings');
  await captureScreen(page, 'banking/31-transfer');

  await pressButton(page, /From · /);
  await captureScreen(page, 'banking/32-transfer-from');
  await pressButton(page, 'Close');

  await pressButton(page, 'Review transfer');
  await captureScreen(page, 'banking/33-review');

  await pressButton(page, 'Send $800.00');
  await expectText(page, 'Transfer on its way');
  await captureScreen(page, 'banking/34-receipt');

  await pressButton(page, 'Done');
  await pressButton(page, /^Transfers/);
  await expectText(page, 'Studio rent');
  await captureScreen(page, 'banking/35-history');

  await pressButton(page, /Failed/);
  await captureScreen(page, 'banking/36-failed');
  await pressButton(page, 'Back');

  await pressButton(page, /Studio rent/);
  await captureScreen(page, 'banking/37-scheduled');

  await pressButton(page, 'Cancel transfer');
  await captureScreen(page, 'banking/38-cancel');
  await pressButton(page, 'Keep it');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await expectText(page, "You're offline");
  await captureScreen(page, 'banking/39-money-offline');
});

test('a first transfer that gets no answer', async ({ page }) => {
  await openApp(page, await createOwner({ availableCents: 482_500 }), '/transfers');
  await expectText(page, 'No transfers yet');
  await captureScreen(page, 'banking/42-no-transfers');

  await pressButton(page, 'New transfer');
  await page.getByLabel('Amount').fill('800');
  await pressButton(page, 'Review transfer');
  await respondWithServerError(page, '/transfers');
  await pressButton(page, 'Send $800.00');
  await expectText(page, 'Checking with the bank');
  await captureScreen(page, 'banking/41-checking');
});
