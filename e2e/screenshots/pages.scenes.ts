import { readFile } from 'node:fs/promises';
import { captureScreen, PAGE_SIZES } from '../support/capture';
import { API_URL } from '../support/environment';
import { createClient, LONG_CLIENT_NAME, sendInvoice } from '../support/invoices';
import { enterCard, enterIban } from '../support/pay-page';
import { createOwner } from '../support/server';
import { expect, expectText, pressButton, test } from '../support/test';

async function uploadLogo({ accessToken }): Promise<void> {
  const body = new FormData();
  body.set('file', new Blob([await readFile('assets/images/icon.png')]), 'logo.png');
  const headers = { Authorization: `Bearer ${accessToken}` };
  expect((await fetch(`${API_URL}/me/logo`, { method: 'PUT', headers, body })).status).toBe(200);
}

test('pay page', async ({ page }) => {
  const owner = await createOwner();
  const client = await createClient(owner, 'Maison Lune', { country: 'FR' });
  const invoice = await sendInvoice(owner, client);
  await page.goto(invoice.paymentLink);
  await captureScreen(page, 'pay/01-invoice', PAGE_SIZES);

  await enterCard(page, '4000000000000002');
  await pressButton(page, 'Pay $375.50');
  await expectText(page, 'The card was declined.');
  await captureScreen(page, 'pay/02-declined', PAGE_SIZES);

  await enterCard(page);
  await pressButton(page, 'Pay $375.50');
  await expectText(page, 'Invoice paid');
  await captureScreen(page, 'pay/03-paid', PAGE_SIZES);

  await page.goto((await sendInvoice(owner, client, { currency: 'EUR' })).paymentLink);
  await enterIban(page);
  await pressButton(page, 'Pay €375.50');
  await expectText(page, 'Payment processing');
  await captureScreen(page, 'pay/04-processing', PAGE_SIZES);

  const mistake = await sendInvoice(owner, client);
  const { replacedById } = await owner.api.post(`/invoices/${mistake.id}/void`, { reissue: true });
  await owner.api.post(`/invoices/${replacedById}/send`);
  await page.goto(mistake.paymentLink);
  await captureScreen(page, 'pay/05-replaced', PAGE_SIZES);

  await page.goto(`${API_URL}/pay/unknown`);
  await captureScreen(page, 'pay/06-unknown', PAGE_SIZES);
});

test('a part-paid invoice and payment requests, with a logo', async ({ page }) => {
  const owner = await createOwner();
  await uploadLogo(owner);
  const client = await createClient(owner, LONG_CLIENT_NAME);
  const invoice = await sendInvoice(owner, client, {
    items: [{ desc: 'Wayfinding for both terminals', qty: 1, unitCents: 133_456_789 }],
    poNumber: '2027-1182',
    notes: 'Thank you for your business.',
  });
  await owner.api.post(`/invoices/${invoice.id}/payments`, {
    amountCents: 10_000_000,
    method: 'wire',
  });
  await page.goto(invoice.paymentLink);
  await page.getByRole('radio', { name: 'Bank account' }).check();
  await captureScreen(page, 'pay/07-part-paid', PAGE_SIZES);

  const clientId = (await createClient(owner, 'Alder House')).id;
  const terms = { amountCents: 120_000, interval: 'monthly', description: 'Design retainer' };
  await page.goto((await owner.api.post('/payment-requests', { clientId, ...terms })).url);
  await captureScreen(page, 'pay/08-plan-request', PAGE_SIZES);

  await page.goto((await owner.api.post('/payment-requests', { clientId })).url);
  await captureScreen(page, 'pay/09-save-request', PAGE_SIZES);
});

test('legal pages', async ({ page }) => {
  for (const name of ['terms', 'privacy', 'disclosures', 'protection-terms']) {
    await page.goto(`${API_URL}/legal/${name}`);
    await captureScreen(page, `legal/${name}`, PAGE_SIZES);
  }
});
