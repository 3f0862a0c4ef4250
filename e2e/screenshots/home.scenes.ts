import { addPayee, payBill } from '../support/bills';
import { captureScreen } from '../support/capture';
import { createGoal, MONTHLY_GOAL, TAX_GOAL } from '../support/goals';
import { sendProtectableInvoice } from '../support/protection';
import { editResponse, respondWithServerError, withholdResponse } from '../support/responses';
import { createOwner, createOwnerWithoutAccount, postToDevConsole } from '../support/server';
import { expectText, openApp, pressButton, test } from '../support/test';

test('home of a working freelancer', async ({ page }) => {
  const owner = await createOwner({ availableCents: 940_000 });
  await createGoal(owner, TAX_GOAL, 291_000);
  await createGoal(owner, MONTHLY_GOAL, 75_000);
  const payee = await addPayee(owner, 'City Power', '880214417');
  await payBill(owner, payee, 8_410);
  await payBill(owner, await addPayee(owner, 'Skylark', '5035550142'), 6_500, 4);
  await sendProtectableInvoice(owner, 'Alder House');
  const invoice = await sendProtectableInvoice(owner, 'Northwind Films');
  await postToDevConsole('/invoice-payments', { invoiceId: invoice.id });

  await openApp(page, owner);
  await expectText(page, 'Available to spend');
  await captureScreen(page, 'home/01-home');

  await page.context().setOffline(true);
  await expectText(page, "You're offline");
  await captureScreen(page, 'home/02-offline');

  await page.context().setOffline(false);
  await page.getByRole('heading', { name: 'Accounts' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home/03-scrolled');
});

test('home with a dispute, millions and a long goal name', async ({ page }) => {
  const owner = await createOwner({ availableCents: 246_913_578 });
  const name = 'Down payment on the riverside studio and darkroom conversion';
  await createGoal(owner, { name, ruleType: 'percent', rulePercent: 10 }, 123_456_789);
  const invoice = await sendProtectableInvoice(owner, 'Kite Bakery');
  const charge = await postToDevConsole('/invoice-payments', { invoiceId: invoice.id });
  await postToDevConsole('/disputes', { chargeId: charge.id });

  await openApp(page, owner);
  await expectText(page, 'A client disputed');
  await captureScreen(page, 'home/04-dispute');

  await page.getByRole('heading', { name: 'Accounts' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home/07-long-rows');

  await pressButton(page, /Moved to Down payment.*Added by you/);
  await captureScreen(page, 'home/13-long-transaction');

  await pressButton(page, 'View goal');
  await expectText(page, '+$1,234,567.89');
  await captureScreen(page, 'goals/13-long-name');
});

test('home of a new owner', async ({ page }) => {
  const owner = await createOwnerWithoutAccount();
  await openApp(page, owner);
  await expectText(page, 'Open or link an account');
  await captureScreen(page, 'home/05-empty');

  await owner.api.post('/accounts');
  await page.reload();
  await expectText(page, 'Start saving');
  await captureScreen(page, 'home/06-new-account');
});

test('home of an owner with only a linked bank', async ({ page }) => {
  await openApp(page, await createOwnerWithoutAccount());
  await pressButton(page, 'Link existing bank');
  const popup = page.waitForEvent('popup');
  await pressButton(page, 'Continue to my bank');
  await pressButton(await popup, 'Harbor Credit Union');
  await pressButton(page, 'Done');
  await expectText(page, 'In your linked banks');
  await captureScreen(page, 'home/08-linked-only');
});

test('home while loading and after an error', async ({ page }) => {
  await withholdResponse(page, '/home');
  await openApp(page, await createOwner());
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'home/09-loading');

  await respondWithServerError(page, '/home');
  await page.reload();
  await expectText(page, 'Retry');
  await captureScreen(page, 'home/10-error');
});

test('home with a negative balance and a bank to reconnect', async ({ page }) => {
  const owner = await createOwner();
  const invoice = await sendProtectableInvoice(owner, 'Kite Bakery');
  const charge = await postToDevConsole('/invoice-payments', { invoiceId: invoice.id });
  const dispute = await postToDevConsole('/disputes', { chargeId: charge.id });
  await owner.api.post(`/disputes/${dispute.id}/accept`);
  await postToDevConsole('/bank-disconnections', { accountId: owner.linkedAccountId });
  await openApp(page, owner);
  await expectText(page, 'You owe');
  await captureScreen(page, 'home/11-negative-and-reconnect');

  await pressButton(page, 'Add money');
  await expectText(page, 'To · Paidwick account');
  await captureScreen(page, 'banking/40-transfer-blocked');
});

test('home with a frozen account', async ({ page }) => {
  await editResponse(page, '/home', ({ accounts }) => (accounts[0].status = 'frozen'));
  await openApp(page, await createOwner({ availableCents: 482_500 }));
  await expectText(page, 'Your account is frozen');
  await captureScreen(page, 'home/12-frozen');
});
