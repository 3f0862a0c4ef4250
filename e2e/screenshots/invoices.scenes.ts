import { captureScreen } from '../support/capture';
import { createClient, createDraft, LONG_CLIENT_NAME, sendInvoice } from '../support/invoices';
import { createOwner, postToDevConsole } from '../support/server';
import { expectText, openApp, pressButton, test } from '../support/test';

async function protectInvoice(owner, invoice, option: string) {
  const { id } = await owner.api.post('/protections', { invoiceId: invoice.id, option });
  await postToDevConsole('/protection-approvals', { protectionId: id });
}

function buildInput(unitCents: number, dueDayCount: number) {
  return { items: [{ desc: 'Brand identity', qty: 1, unitCents }], dueDayCount };
}

async function createOwnerWithInvoices() {
  const owner = await createOwner();
  const addClient = (name: string, email: string, country = 'US') =>
    createClient(owner, name, { email, country });
  const alder = await addClient('Alder House', 'billing@alder.example');
  const kite = await addClient('Kite Bakery', 'hello@kitebakery.example');
  const lune = await addClient('Maison Lune', 'compta@maisonlune.example', 'FR');
  const northwind = await addClient('Northwind Films', 'billing@northwind.example');
  const wellington = await addClient(LONG_CLIENT_NAME, 'accounts@wellington-montgomery.example');

  const paid = await sendInvoice(owner, alder, buildInput(240_000, 14));
  await postToDevConsole('/invoice-payments', { invoiceId: paid.id });
  const overdue = await sendInvoice(owner, wellington, {
    items: [
      { desc: 'Wayfinding for the north and south terminals', qty: 1.5, unitCents: 85_330_001 },
      { desc: 'Site visits', qty: 2.5, unitCents: 41_111 },
    ],
    dueDayCount: -9,
    discountCents: 50_000,
    taxRatePercent: 8.875,
    poNumber: 'PO-2027-1182',
    notes: 'Thank you for your business.\nPlease quote the PO number with your payment.',
    recurring: 'monthly',
  });
  await owner.api.post(`/invoices/${overdue.id}/payments`, {
    amountCents: overdue.totalCents - 123_456_789,
    method: 'wire',
  });
  await fetch((await sendInvoice(owner, kite)).paymentLink);
  await sendInvoice(owner, lune, { ...buildInput(123_457, 14), currency: 'EUR' });
  const guaranteed = await sendInvoice(owner, alder, {
    items: [
      { desc: 'Brand identity', qty: 1, unitCents: 380_000 },
      { desc: 'Workshops', qty: 8, unitCents: 15_000 },
    ],
    dueDayCount: 19,
  });
  await fetch(guaranteed.paymentLink);
  await protectInvoice(owner, guaranteed, 'guarantee30');
  const funded = await sendInvoice(owner, northwind, buildInput(400_000, 28));
  await protectInvoice(owner, funded, 'immediate');
  await createDraft(owner, kite, buildInput(82_000, 30));
  return owner;
}

test('empty invoices and clients', async ({ page }) => {
  await openApp(page, await createOwner(), '/invoices');
  await expectText(page, 'Create your first invoice');
  await captureScreen(page, 'invoices/01-empty');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'invoices/02-menu');

  await pressButton(page, /^Clients/);
  await expectText(page, 'Add your first client');
  await captureScreen(page, 'invoices/03-clients-empty');
});

test('invoice list and detail', async ({ page }) => {
  await openApp(page, await createOwnerWithInvoices(), '/invoices');
  await expectText(page, 'Northwind Films');
  await captureScreen(page, 'invoices/04-list');

  await pressButton(page, /INV-0005/);
  await expectText(page, 'We pay you if they have not');
  await captureScreen(page, 'invoices/05-guaranteed');

  await pressButton(page, 'Remind');
  await captureScreen(page, 'invoices/06-remind');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'invoices/07-detail-menu');

  await pressButton(page, /Void invoice/);
  await expectText(page, 'Void INV-0005?');
  await captureScreen(page, 'invoices/08-void');

  await pressButton(page, 'Void invoice');
  await expectText(page, 'Was billed to Alder House');
  await captureScreen(page, 'invoices/09-voided');

  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: /Overdue/ }).click();
  await expectText(page, 'INV-0002');
  await captureScreen(page, 'invoices/10-overdue-list');

  await pressButton(page, /INV-0002/);
  await expectText(page, 'Payment recorded');
  await captureScreen(page, 'invoices/11-overdue');

  await page.getByText('Repeats monthly').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoices/12-overdue-lines');

  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: /Paid/ }).click();
  await pressButton(page, /INV-0001/);
  await expectText(page, 'Alder House paid');
  await captureScreen(page, 'invoices/13-paid');

  await pressButton(page, 'Duplicate');
  await captureScreen(page, 'invoices/14-duplicate');

  await pressButton(page, 'Send copy for $2,400.00');
  await expectText(page, 'Alder House owes');
  await captureScreen(page, 'invoices/15-copy-sent');

  await pressButton(page, 'Back');
  await pressButton(page, 'Search invoices');
  await page.getByRole('searchbox').fill('alder');
  await page.waitForResponse(/query=alder/);
  await captureScreen(page, 'invoices/16-search');

  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await expectText(page, "You're offline");
  await captureScreen(page, 'invoices/17-offline');
});

test('clients', async ({ page }) => {
  await openApp(page, await createOwnerWithInvoices(), '/clients');
  await expectText(page, 'Northwind Films');
  await captureScreen(page, 'invoices/18-clients');

  await pressButton(page, /Alder House/);
  await expectText(page, 'INV-0001');
  await captureScreen(page, 'invoices/19-client');

  await pressButton(page, 'Remove client');
  await pressButton(page, 'Remove client');
  await expectText(page, 'still has an unpaid invoice');
  await captureScreen(page, 'invoices/20-remove-refused');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit');
  await expectText(page, 'Edit client');
  await captureScreen(page, 'invoices/21-client-edit');
});

test('a bank payment that is processing', async ({ page }) => {
  const owner = await createOwner();
  const { id: invoiceId } = await sendInvoice(owner, await createClient(owner));
  await postToDevConsole('/invoice-payments', { invoiceId, fieldSet: 'us_bank' });
  await openApp(page, owner, `/invoices/${invoiceId}`);
  await expectText(page, 'A payment is on its way');
  await captureScreen(page, 'invoices/22-processing');
});
