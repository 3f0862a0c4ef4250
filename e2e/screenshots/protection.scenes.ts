import { captureScreen, PAGE_SIZES } from '../support/capture';
import {
  createApprovedProtection,
  createLongOverdueFunding,
  createProtectionRequest,
  sendProtectableInvoice,
  signInToConsole,
} from '../support/protection';
import { createOwner, postToDevConsole, signIn } from '../support/server';
import { expectText, openApp, pressButton, test } from '../support/test';

test('requesting protection', async ({ page }) => {
  const owner = await createOwner();
  const invoice = await sendProtectableInvoice(owner, 'Northwind Films');
  await openApp(page, owner, `/invoices/${invoice.id}`);
  await page.getByText('Get $3,880.00 now').scrollIntoViewIfNeeded();
  await captureScreen(page, 'protection/01-invitation');

  await pressButton(page, /Protect this invoice/);
  await expectText(page, 'Fund now');
  await captureScreen(page, 'protection/02-offer');

  await page.getByRole('radio', { name: /30-day guarantee/ }).click();
  await page.context().setOffline(true);
  await expectText(page, 'Last updated');
  await captureScreen(page, 'protection/03-offer-offline');

  await page.context().setOffline(false);
  await pressButton(page, 'Request the guarantee');
  await expectText(page, 'Request sent');
  await captureScreen(page, 'protection/04-requested');

  await pressButton(page, 'Done');
  await page.getByText('You receive').scrollIntoViewIfNeeded();
  await captureScreen(page, 'protection/05-in-review');

  const lateInvoice = await sendProtectableInvoice(owner, 'Alder House', 120);
  await openApp(page, owner, `/invoices/${lateInvoice.id}/protect`);
  await expectText(page, 'due within 90 days');
  await captureScreen(page, 'protection/06-not-eligible');
});

test('recording a payment on a funded invoice', async ({ page }) => {
  const owner = await createOwner({ availableCents: 0 });
  const { invoiceId } = await createApprovedProtection(owner, 'Northwind Films');
  await openApp(page, owner, `/invoices/${invoiceId}`);
  await page.getByText('You received').scrollIntoViewIfNeeded();
  await captureScreen(page, 'protection/07-funded');

  await pressButton(page, 'Record a payment');
  await page.getByLabel('Note').fill('Check 2041');
  await captureScreen(page, 'protection/08-record-payment');

  await page.getByLabel('Amount received').click();
  await page.getByLabel('Amount received').fill('4500');
  await pressButton(page, 'Record payment');
  await expectText(page, "That's more than");
  await captureScreen(page, 'protection/09-record-refused');

  await page.getByLabel('Amount received').click();
  await page.getByLabel('Amount received').fill('4,000');
  await pressButton(page, 'Record payment');
  await expectText(page, 'Your balance will go below zero');
  await captureScreen(page, 'protection/10-confirm-debit');

  await pressButton(page, 'Record and pay $4,000.00');
  await expectText(page, 'is paid in full');
  await captureScreen(page, 'protection/11-recorded');

  await pressButton(page, 'Done');
  await page.getByRole('button', { name: /Check 2041/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'protection/12-payments');

  await pressButton(page, /Check 2041/);
  await captureScreen(page, 'protection/13-undo');

  await pressButton(page, 'Undo payment');
  await expectText(page, "You've been paid");
  await captureScreen(page, 'protection/14-undone');
});

test('credit profile', async ({ page }) => {
  const owner = await createOwner();
  await openApp(page, owner, '/credit-profile');
  await expectText(page, 'Working toward');
  await captureScreen(page, 'protection/15-new-credit-profile');

  for (const clientName of ['Alder', 'Kite', 'Lune', 'Northwind', 'Quarry', 'Harbor']) {
    const { invoiceId } = await createApprovedProtection(owner, clientName);
    await postToDevConsole('/invoice-payments', { invoiceId });
  }
  await openApp(page, owner, '/credit-profile');
  await expectText(page, 'Milestone reached');
  await captureScreen(page, 'protection/16-credit-profile');
});

test('a declined request', async ({ page }) => {
  const owner = await createOwner();
  const { invoiceId } = await createProtectionRequest(owner, 'Tern Gallery');
  await signInToConsole(page);
  const card = page.getByRole('article').filter({ hasText: 'Tern Gallery' });
  await card.getByLabel('Reason').fill('Your client has not opened the invoice yet.');
  await card.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('status').waitFor();

  await openApp(page, owner, `/invoices/${invoiceId}`);
  await page.getByText('Ask again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'protection/17-declined');
});

test('a write-off, and a late payment that recovers it', async ({ page }) => {
  const { ownerEmail, invoiceId } = await createLongOverdueFunding('Ember Records');
  await signInToConsole(page);
  await page.getByRole('link', { name: 'Funded invoices' }).click();
  const card = page.getByRole('article').filter({ hasText: 'Ember Records' });
  await card.getByLabel('Reason').fill('The client has closed.');
  await captureScreen(page, 'staff/11-write-off', PAGE_SIZES);
  await card.getByRole('button', { name: 'Write off' }).click();
  await page.getByRole('status').waitFor();

  await openApp(page, await signIn(ownerEmail), `/invoices/${invoiceId}`);
  await page.getByText('Yours to keep').scrollIntoViewIfNeeded();
  await captureScreen(page, 'protection/18-written-off');

  await postToDevConsole('/invoice-payments', { invoiceId });
  await expectText(page, 'Funded and repaid');
  await captureScreen(page, 'protection/19-recovered');

  await pressButton(page, /Paid online/);
  await expectText(page, 'Repaid your funding');
  await captureScreen(page, 'protection/20-recovered-payment');
});
