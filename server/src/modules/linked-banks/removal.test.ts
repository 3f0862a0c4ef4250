import { expect } from 'vitest';
import { linkBank } from '@dev/scenarios/banking';
import { createOwnerWithLinkedBank } from '@test/banking';
import { test } from '@test/test-server';
import { transactions } from '@/modules/accounts/tables';

async function createOwnerWithOpenInvoice(server) {
  const owner = await server.createApprovedOwner();
  const { id: linkedAccountId } = await linkBank(server, { userId: owner.userId });
  const client = await owner.api.post('/clients', {
    name: 'Kite Bakery',
    email: 'hello@kite.example',
    country: 'US',
  });
  const invoice = await owner.api.post('/invoices', {
    clientId: client.body.id,
    items: [{ desc: 'Menu design', qty: 1, unitCents: 15_000 }],
    currency: 'USD',
    dueDate: '2027-02-01',
  });
  await owner.api.post(`/invoices/${invoice.body.id}/send`).expect(200);
  return { ...owner, linkedAccountId };
}

test('removes a bank and erases its synced rows', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server);

  await owner.api.delete(`/accounts/${owner.linkedAccountId}`).expect(204);

  expect((await owner.api.get('/accounts')).body.items).toMatchObject([{ kind: 'internal' }]);
  expect(await server.db.select().from(transactions)).toEqual([]);
});

test('refuses to remove a bank that has a scheduled transfer', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server);
  const body = { ...owner.inbound, amountCents: 100, scheduledFor: '2027-02-01' };
  await owner.api.post('/transfers', body);

  const response = await owner.api.delete(`/accounts/${owner.linkedAccountId}`);

  expect(response.body).toMatchObject({ status: 409, code: 'transfers_open' });
});

test('refuses to remove the last payout account while an invoice is open', async ({ server }) => {
  const owner = await createOwnerWithOpenInvoice(server);

  const response = await owner.api.delete(`/accounts/${owner.linkedAccountId}`);

  expect(response.body).toMatchObject({ status: 409, code: 'last_payout_account' });
});

test('moves payouts to the remaining bank', async ({ server }) => {
  const owner = await createOwnerWithOpenInvoice(server);
  await linkBank(server, { userId: owner.userId, institution: 'Summit Savings' });

  await owner.api.delete(`/accounts/${owner.linkedAccountId}`).expect(204);

  expect((await owner.api.get('/accounts')).body.items).toMatchObject([
    { institution: 'Summit Savings', isPayoutAccount: true },
  ]);
});

test('refuses to remove the Paidwick account', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();

  const response = await owner.api.delete(`/accounts/${owner.accountId}`);

  expect(response.body).toMatchObject({ status: 409, code: 'linked_account_required' });
});
