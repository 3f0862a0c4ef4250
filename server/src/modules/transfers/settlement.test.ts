import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { linkBank } from '@dev/scenarios/banking';
import { test } from '@test/test-server';
import { getBalanceCents } from '@/journal/balances';
import { postEntry } from '@/journal/entries';
import { runOwnerTransaction } from '@/journal/owner-transaction';

async function createLinkedOnlyOwner(server) {
  const owner = await server.createApprovedOwner();
  const { id: linkedAccountId } = await linkBank(server, { userId: owner.userId });

  async function postAndSettle(source, destination, amountCents) {
    await runOwnerTransaction(server.dependencies, owner.userId, (transaction) =>
      postEntry(transaction, {
        entryKey: randomUUID(),
        postings: [{ source, destination, amountCents }],
      }),
    );
    await server.runUntilIdle();
  }

  return {
    ...owner,
    linkedAccountId,
    credit: (amountCents) => postAndSettle('processor_clearing', 'available', amountCents),
    debit: (amountCents) => postAndSettle('available', 'processor_clearing', amountCents),
    listTransfers: async () => (await owner.api.get('/transfers')).body.items,
  };
}

test('pays income out to the linked bank', async ({ server }) => {
  const owner = await createLinkedOnlyOwner(server);

  await owner.credit(36_431);
  await server.moveClock('2027-01-12T15:00:00Z');

  expect(await owner.listTransfers()).toMatchObject([
    {
      kind: 'payout',
      amountCents: 36_431,
      toAccountId: owner.linkedAccountId,
      status: 'completed',
    },
  ]);
});

test('pulls a debt once, while it is still settling', async ({ server }) => {
  const owner = await createLinkedOnlyOwner(server);

  await owner.debit(11_500);
  await server.moveClock('2027-01-11T20:00:00Z');
  await server.moveClock('2027-01-12T15:00:00Z');

  expect(await owner.listTransfers()).toMatchObject([
    { kind: 'collection', amountCents: 11_500, status: 'completed' },
  ]);
  expect(await getBalanceCents({ db: server.db, userId: owner.userId }, 'available')).toBe(0);
});

test('retries a failed payout after three days, and says so', async ({ server }) => {
  const owner = await createLinkedOnlyOwner(server);
  await server.kit.addFault({ call: 'ledger.startAchTransfer', mode: 'decline' });
  await owner.credit(10_000);

  await server.moveClock('2027-01-14T14:59:00Z');
  const beforeRetry = await owner.listTransfers();
  await server.moveClock('2027-01-14T15:00:00Z');

  expect(beforeRetry).toMatchObject([{ status: 'failed' }]);
  expect(await owner.listTransfers()).toMatchObject([
    { status: 'processing' },
    { status: 'failed' },
  ]);
  expect((await owner.api.get('/notifications')).body.items[0].body).toContain('January 14, 2027');
});

test('retries a failed payout at once when another bank is chosen', async ({ server }) => {
  const owner = await createLinkedOnlyOwner(server);
  const savings = await linkBank(server, { userId: owner.userId, institution: 'Summit Savings' });
  await server.kit.addFault({ call: 'ledger.startAchTransfer', mode: 'decline' });
  await owner.credit(10_000);

  await owner.api.post(`/accounts/${savings.id}/use-for-payouts`).expect(204);
  await server.runUntilIdle();

  expect((await owner.listTransfers())[0]).toMatchObject({
    toAccountId: savings.id,
    status: 'processing',
  });
});

test('keeps income in the Paidwick account once it is open', async ({ server }) => {
  const owner = await createLinkedOnlyOwner(server);
  await owner.api.post('/accounts');

  await owner.credit(10_000);

  expect(await owner.listTransfers()).toEqual([]);
});

test('lists a payout that arrives after the owner opens an account', async ({ server }) => {
  const owner = await createLinkedOnlyOwner(server);
  await owner.credit(36_431);
  const { body: account } = await owner.api.post('/accounts');

  await server.moveClock('2027-01-12T15:00:00Z');

  const { body } = await owner.api.get(`/accounts/${account.id}/transactions`);
  expect(body.items).toMatchObject([{ type: 'transfer', amountCents: -36_431, status: 'posted' }]);
});
