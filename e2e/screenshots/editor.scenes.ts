import { captureScreen } from '../support/capture';
import { fillLine } from '../support/invoice-editor';
import { createClient, createDraft, LONG_CLIENT_NAME } from '../support/invoices';
import { createOwner, createOwnerWithoutAccount } from '../support/server';
import { expect, expectText, openApp, pressButton, test } from '../support/test';

const CLIENTS = [
  { name: 'Alder House', email: 'billing@alder.example', country: 'US' },
  { name: 'Kite Bakery', email: 'sam@kite.example', country: 'US' },
  { name: 'Maison Lune', email: 'compta@lune.example', country: 'FR' },
  { name: 'Northwind Films', email: 'ap@northwind.example', country: 'US' },
];

test('writing and sending an invoice', async ({ page }) => {
  const owner = await createOwner();
  for (const client of CLIENTS) await owner.api.post('/clients', client);
  await openApp(page, owner, '/invoices/new');
  await expectText(page, 'Choose a client');
  await captureScreen(page, 'editor/01-new');

  await pressButton(page, /Choose a client/);
  await expectText(page, 'Northwind Films');
  await captureScreen(page, 'editor/02-client-picker');

  await pressButton(page, /Maison Lune/);
  await page.getByLabel('Quantity').fill('0');
  await pressButton(page, 'Send');
  await expectText(page, 'Describe this item.');
  await captureScreen(page, 'editor/03-invalid');

  await fillLine(page, 'Brand identity', '1', '3800');
  await pressButton(page, 'Add item');
  await fillLine(page, 'Workshops', '7.5', '150');
  await captureScreen(page, 'editor/04-items');

  await pressButton(page, 'Add discount');
  await page.getByLabel('Discount', { exact: true }).fill('125');
  await pressButton(page, 'Add tax');
  await page.getByLabel('Tax rate').fill('8.875');
  await page.getByText('Subtotal').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor/05-discount-and-tax');

  await pressButton(page, /^Currency/);
  await captureScreen(page, 'editor/06-currency');

  await pressButton(page, /Euro/);
  await page.getByRole('combobox', { name: 'Repeat' }).selectOption('monthly');
  await page.getByRole('switch', { name: 'Protect this invoice' }).click();
  await page.getByLabel('Notes').fill('Thank you, it was a pleasure.');
  await expectText(page, /^about \$/);
  await captureScreen(page, 'editor/07-terms');

  await pressButton(page, 'Send');
  await expectText(page, 'Send to Maison Lune?');
  await captureScreen(page, 'editor/08-send');

  await pressButton(page, /^Send .+ invoice$/);
  await expectText(page, 'Fund now');
  await captureScreen(page, 'editor/16-foreign-offer');

  await pressButton(page, 'Not now');
  await expectText(page, 'Maison Lune owes');
  await captureScreen(page, 'editor/17-sent');
});

test('a first client and an offline draft', async ({ page }) => {
  const owner = await createOwner();
  await openApp(page, owner, '/invoices');
  await pressButton(page, 'New invoice');
  await pressButton(page, /Choose a client/);
  await page.getByLabel('Name', { exact: true }).fill('Kite Bakery');
  await page.getByLabel('Email').fill('sam@kite.example');
  await captureScreen(page, 'editor/09-new-client');

  await page.context().setOffline(true);
  await pressButton(page, 'Add client');
  await fillLine(page, 'Menu design', '2', '150');
  await expectText(page, 'Your draft is saved on this phone');
  await captureScreen(page, 'editor/10-offline');

  await pressButton(page, 'Close');
  await expectText(page, 'Draft saved');
  await page.getByRole('radio', { name: /^Draft/ }).click();
  await expectText(page, 'On this phone');
  await captureScreen(page, 'editor/11-local-draft');

  await page.context().setOffline(false);
  await expect.poll(async () => (await owner.api.get('/invoices')).items).toHaveLength(1);
});

test('a saved draft without an account', async ({ page }) => {
  const owner = await createOwnerWithoutAccount();
  const draft = await createDraft(owner, await owner.api.post('/clients', CLIENTS[1]));
  await openApp(page, owner, `/invoices/${draft.id}/edit`);
  await expectText(page, 'Print proofs');
  await captureScreen(page, 'editor/12-saved-draft');

  await pressButton(page, 'Send');
  await pressButton(page, /^Send .+ invoice$/);
  await expectText(page, 'Where should the money go?');
  await captureScreen(page, 'editor/13-account-required');

  await pressButton(page, 'Close');
  await pressButton(page, 'Delete draft');
  await captureScreen(page, 'editor/14-delete');
});

test('long names and large amounts', async ({ page }) => {
  const owner = await createOwner();
  const client = await createClient(owner, LONG_CLIENT_NAME, {
    email: 'accounts.payable.department@wellington-montgomery.example',
    country: 'CH',
  });
  const items = [
    { desc: 'Feature-length documentary, all post-production', qty: 1, unitCents: 123_456_789 },
    { desc: 'Archive search', qty: 0.5, unitCents: 3_333 },
    { desc: 'Subtitles', qty: 0.5, unitCents: 3_333 },
  ];
  const draft = await createDraft(owner, client, { items, currency: 'CHF', poNumber: 'PO-2291' });
  await openApp(page, owner, `/invoices/${draft.id}/edit`);
  await expectText(page, /^about \$/);
  await captureScreen(page, 'editor/15-long-values');
});
