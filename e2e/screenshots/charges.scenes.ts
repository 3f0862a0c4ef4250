import { captureScreen } from '../support/capture';
import { createClient, LONG_CLIENT_NAME, sendInvoice } from '../support/invoices';
import { createOwner, postToDevConsole } from '../support/server';
import { expectText, openApp, pressButton, test } from '../support/test';

async function createChargedClient(owner, name: string, charge, testMethod = {}) {
  const client = await createClient(owner, name);
  await postToDevConsole('/saved-cards', { clientId: client.id, ...testMethod });
  return owner.api.post('/charges', { clientId: client.id, ...charge });
}

async function chooseOption(page, name: RegExp) {
  await page.getByRole('radio', { name }).last().click();
}

async function reviewCharge(page, amount: string) {
  await page.getByLabel('Amount', { exact: true }).fill(amount);
  await pressButton(page, 'Review charge');
  await expectText(page, 'Processing fee');
}

test('payments tab, detail and refund', async ({ page }) => {
  const owner = await createOwner({ availableCents: 0 });
  await openApp(page, owner, '/payments');
  await expectText(page, 'Take your first payment');
  await captureScreen(page, 'charges/01-empty');

  const disputed = await createChargedClient(owner, 'Fern & Field', {
    amountCents: 18_000,
    description: 'Logo refresh',
  });
  await createChargedClient(
    owner,
    'Oak Street Dental',
    { amountCents: 9_500 },
    { outcome: 'declined' },
  );
  await createChargedClient(
    owner,
    'Alder House',
    { amountCents: 240_000, description: 'January retainer' },
    { fieldSet: 'us_bank' },
  );
  const client = await createClient(owner, 'Maison Lune', { country: 'FR' });
  const invoice = await sendInvoice(owner, client, { currency: 'EUR' });
  await postToDevConsole('/invoice-payments', { invoiceId: invoice.id });
  await openApp(page, owner, '/payments');
  await expectText(page, 'VEGA STUDIO');
  await captureScreen(page, 'charges/02-tab');

  await pressButton(page, /Maison Lune/);
  await expectText(page, 'Exchange rate');
  await captureScreen(page, 'charges/03-detail');

  await pressButton(page, 'Refund');
  await page.getByLabel('Refund amount').fill('75.50');
  await captureScreen(page, 'charges/04-refund');
  await pressButton(page, 'Review refund');
  await captureScreen(page, 'charges/05-refund-review');
  await pressButton(page, 'Refund €75.50');
  await expectText(page, 'Refund sent');
  await captureScreen(page, 'charges/06-refund-done');
  await pressButton(page, 'Done');
  await expectText(page, 'Part refunded');
  await captureScreen(page, 'charges/07-detail-refunded');

  await pressButton(page, 'Back');
  await pressButton(page, /Oak Street Dental/);
  await expectText(page, 'The card was declined.');
  await captureScreen(page, 'charges/08-detail-failed');

  const respondBy = new Date(Date.parse(disputed.createdAt) + 6 * 86_400_000).toISOString();
  await postToDevConsole('/disputes', { chargeId: disputed.id, respondBy });
  await owner.api.post('/payment-requests', {
    clientId: client.id,
    amountCents: 60_000,
    sendEmail: true,
  });
  await openApp(page, owner, '/payments');
  await expectText(page, 'Waiting on clients');
  await captureScreen(page, 'charges/09-tab-dispute');
  await page.context().setOffline(true);
  await expectText(page, "You're offline");
  await captureScreen(page, 'charges/10-tab-offline');
});

test('charge by saved card, plan and link', async ({ page }) => {
  const owner = await createOwner();
  const client = await createClient(owner);
  await postToDevConsole('/saved-cards', { clientId: client.id });
  await openApp(page, owner, '/payments');
  await pressButton(page, 'New charge');
  await pressButton(page, 'Review charge');
  await captureScreen(page, 'charges/11-form-invalid');

  await pressButton(page, /Choose a client/);
  await pressButton(page, /Kite Bakery/);
  await page.getByLabel('Amount', { exact: true }).fill('450');
  await page.getByLabel('Description').fill('Menu photography');
  await captureScreen(page, 'charges/12-form');
  await reviewCharge(page, '450');
  await captureScreen(page, 'charges/13-review');

  await postToDevConsole('/faults', { call: 'cardProcessor.createCharge', mode: 'decline' });
  await pressButton(page, 'Charge $450.00');
  await expectText(page, 'Nothing was charged');
  await captureScreen(page, 'charges/14-review-declined');
  await pressButton(page, 'Charge $450.00');
  await expectText(page, 'Kite Bakery paid');
  await captureScreen(page, 'charges/15-receipt');

  await openApp(page, owner, `/charges/new?clientId=${client.id}`);
  await expectText(page, 'Kite Bakery');
  await chooseOption(page, /Monthly/);
  await reviewCharge(page, '1200');
  await pressButton(page, /start plan/);
  await expectText(page, 'Plan started');
  await captureScreen(page, 'charges/16-plan-started');

  await openApp(page, owner, `/charges/new?clientId=${client.id}`);
  await expectText(page, 'Kite Bakery');
  await reviewCharge(page, '80');
  await chooseOption(page, /Email a payment link/);
  await pressButton(page, /Email link/);
  await expectText(page, 'Waiting for Kite Bakery');
  await captureScreen(page, 'charges/17-link');
  await pressButton(page, 'Cancel link');
  await captureScreen(page, 'charges/18-link-cancel');

  await openApp(page, owner, `/charges/save-method?clientId=${client.id}`);
  await expectText(page, 'Kite Bakery');
  await captureScreen(page, 'charges/19-save-method');
});

test('charge by reader', async ({ page }) => {
  const owner = await createOwner();
  const client = await createClient(owner);
  await openApp(page, owner, `/charges/new?clientId=${client.id}`);
  await expectText(page, 'Kite Bakery');
  await reviewCharge(page, '64.50');
  await chooseOption(page, /Card reader/);
  await pressButton(page, /by reader/);
  await expectText(page, 'Battery 86%');
  await captureScreen(page, 'charges/20-reader-pairing');

  await pressButton(page, /declined card/);
  await expectText(page, 'Swipe or insert the card');
  await captureScreen(page, 'charges/21-reader-waiting');
  await expectText(page, 'The card was declined.');
  await captureScreen(page, 'charges/22-reader-declined');

  await pressButton(page, 'Disconnect reader');
  await pressButton(page, /swiped card/);
  await expectText(page, 'Kite Bakery paid');
});

test('a large charge whose answer is lost', async ({ page }) => {
  const owner = await createOwner();
  const client = await createClient(owner, LONG_CLIENT_NAME);
  await postToDevConsole('/saved-cards', { clientId: client.id });
  await openApp(page, owner, `/charges/new?clientId=${client.id}`);
  await expectText(page, 'Wellington');
  await reviewCharge(page, '1,234,567.89');

  await page.route('**/charges', (route) => route.abort('timedout'));
  await pressButton(page, 'Charge $1,234,567.89');
  await expectText(page, /^Checking/);
  await captureScreen(page, 'charges/23-review-checking');

  await postToDevConsole('/faults', {
    call: 'cardProcessor.createCharge',
    mode: 'timeout_after_accept',
  });
  // The outcome stays unknown to the app while it cannot read the charge.
  await page.route('**/charges/*', (route) => route.abort('timedout'));
  await page.unroute('**/charges');
  await expectText(page, "It won't be charged twice.");
  await captureScreen(page, 'charges/24-result-checking');

  await page.unrouteAll();
  await expectText(page, `${LONG_CLIENT_NAME} paid`);
  await captureScreen(page, 'charges/25-long-receipt');

  await pressButton(page, 'View payment');
  await expectText(page, 'Paid with');
  await captureScreen(page, 'charges/26-long-detail');

  await openApp(page, owner, '/payments');
  await expectText(page, 'VEGA STUDIO');
  await captureScreen(page, 'charges/27-long-tab');
});
