import moment from 'moment';
import { createEmailAddress } from './server';

export const LONG_CLIENT_NAME = 'Wellington & Montgomery International Architecture Partners';

export function createClient(owner, name = 'Kite Bakery', details = {}) {
  const email = createEmailAddress('billing');
  return owner.api.post('/clients', { name, email, country: 'US', ...details });
}

/** Drafts an invoice for $375.50, due `dueDayCount` days after the client was added. */
export function createDraft(owner, client, { dueDayCount = 7, ...input } = {}) {
  return owner.api.post('/invoices', {
    clientId: client.id,
    items: [
      { desc: 'Menu design', qty: 2, unitCents: 15_000 },
      { desc: 'Print proofs', qty: 1, unitCents: 7_550 },
    ],
    currency: 'USD',
    dueDate: moment(client.createdAt).add(dueDayCount, 'days').format('YYYY-MM-DD'),
    ...input,
  });
}

export async function sendInvoice(owner, client, input = {}) {
  const { id } = await createDraft(owner, client, input);
  return owner.api.post(`/invoices/${id}/send`);
}
