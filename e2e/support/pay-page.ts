import type { Page } from '@playwright/test';
import moment from 'moment';
import { createEmailAddress } from './server';

export function createPayingClient(owner, name = 'Kite Bakery', country = 'US') {
  return owner.api.post('/clients', { name, country, email: createEmailAddress('billing') });
}

/** Sends an invoice for 375.50 in `currency`, due in a week. */
export async function sendPayableInvoice(owner, client, currency = 'USD') {
  const draft = await owner.api.post('/invoices', {
    clientId: client.id,
    items: [
      { desc: 'Menu design', qty: 2, unitCents: 15_000 },
      { desc: 'Print proofs', qty: 1, unitCents: 7_550 },
    ],
    currency,
    dueDate: moment(client.createdAt).add(7, 'days').format('YYYY-MM-DD'),
  });
  return owner.api.post(`/invoices/${draft.id}/send`);
}

export async function enterCard(page: Page, cardNumber = '4242 4242 4242 4242'): Promise<void> {
  const fields = page.getByTitle('Card details').contentFrame();
  await fields.getByLabel('Card number').fill(cardNumber);
  await fields.getByLabel('Expiry').fill('12/49');
  await fields.getByLabel('Security code').fill('123');
}

export async function enterIban(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Bank account' }).check();
  const fields = page.getByTitle('Bank account details').contentFrame();
  await fields.getByLabel('Name on the account').fill('Maison Lune');
  await fields.getByLabel('IBAN').fill('DE89 3704 0044 0532 0130 00');
}
