import { expect } from 'vitest';
import { linkBank } from '@dev/scenarios/banking';
import { chargeSavedMethod, saveCard } from '@dev/scenarios/charges';
import { createClient, createSentInvoice } from '@dev/scenarios/invoices';
import { startPlan } from '@dev/scenarios/plans';
import { createOwnerWithLinkedBank } from '@test/banking';
import { recordCheck } from '@test/invoices';
import { test } from '@test/test-server';
import { transactions } from '@/modules/accounts/tables';

/** An owner whose only account is a linked bank, and their client. */
async function createLinkedOwner(server) {
  const { api, userId } = await server.createApprovedOwner();
  const { id: accountId } = await linkBank(server, { userId });
  const { id: clientId } = await createClient(server, { userId });
  return { api, userId, clientId, removeBank: () => api.delete(`/accounts/${accountId}`) };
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

test('keeps the last payout account while an invoice is open', async ({ server }) => {
  const { userId, removeBank } = await createLinkedOwner(server);
  await createSentInvoice(server, { userId });

  expect((await removeBank()).body).toMatchObject({ status: 409, code: 'last_payout_account' });
});

test('keeps the last payout account while an invoice recurs', async ({ server }) => {
  const { userId, removeBank } = await createLinkedOwner(server);
  await recordCheck(server, await createSentInvoice(server, { userId, recurring: 'monthly' }));

  expect((await removeBank()).body.userMessage).toContain('You have recurring invoices');
});

test('keeps the last payout account while a plan is active', async ({ server }) => {
  const { clientId, removeBank } = await createLinkedOwner(server);
  await saveCard(server, { clientId });
  await startPlan(server, { clientId });
  await server.moveClock('2027-01-15T15:00:00Z');

  expect((await removeBank()).body.userMessage).toContain('You have active recurring plans');
});

test('keeps the last payout account while a payment link is open', async ({ server }) => {
  const { api, clientId, removeBank } = await createLinkedOwner(server);
  await api.post('/payment-requests', { clientId, amountCents: 5_000 }).expect(201);

  expect((await removeBank()).body.userMessage).toContain('You have open payment links');
});

test('keeps the last payout account while a bank payment is pending', async ({ server }) => {
  const { clientId, removeBank } = await createLinkedOwner(server);
  await saveCard(server, { clientId, fieldSet: 'us_bank' });
  await chargeSavedMethod(server, { clientId, amountCents: 5_000 });

  expect((await removeBank()).body.userMessage).toContain('You have money on its way');
});

test('removes the last payout account once its payout has arrived', async ({ server }) => {
  const { clientId, removeBank } = await createLinkedOwner(server);
  await saveCard(server, { clientId });
  await chargeSavedMethod(server, { clientId, amountCents: 5_000 });
  await server.moveClock('2027-01-15T15:00:00Z');

  expect((await removeBank()).status).toBe(204);
});

test('moves payouts to the remaining bank', async ({ server }) => {
  const { api, userId, removeBank } = await createLinkedOwner(server);
  await createSentInvoice(server, { userId });
  await linkBank(server, { userId, institution: 'Summit Savings' });

  await removeBank().expect(204);

  expect((await api.get('/accounts')).body.items).toMatchObject([
    { institution: 'Summit Savings', isPayoutAccount: true },
  ]);
});

test('refuses to remove the Paidwick account', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();

  const response = await owner.api.delete(`/accounts/${owner.accountId}`);

  expect(response.body).toMatchObject({ status: 409, code: 'linked_account_required' });
});
