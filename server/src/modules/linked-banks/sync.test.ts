import { expect } from 'vitest';
import { reportBankTransaction } from '@dev/scenarios/banking';
import { createOwnerWithLinkedBank } from '@test/banking';
import { test } from '@test/test-server';

async function setUpBank(server) {
  const owner = await createOwnerWithLinkedBank(server);
  const accountId = owner.linkedAccountId;
  return {
    report: (row) => reportBankTransaction(server, { accountId, ...row }),
    listToday: async () =>
      (await owner.api.get(`/accounts/${accountId}/transactions?from=2027-01-11`)).body.items,
  };
}

test.for(['new-id', 'pending-id'])(
  'replaces a pending row by the row that posts under %s',
  async (id, { server }) => {
    const bank = await setUpBank(server);
    await bank.report({ id: 'pending-id', amountCents: -4_800, isPending: true });

    await bank.report({ id, pendingId: 'pending-id', amountCents: -5_760 });

    expect(await bank.listToday()).toMatchObject([{ amountCents: -5_760, status: 'posted' }]);
  },
);

test('keeps two equal fares of one day as two rows', async ({ server }) => {
  const bank = await setUpBank(server);

  await bank.report({ description: 'Metro fare', amountCents: -325 });
  await bank.report({ description: 'Metro fare', amountCents: -325 });

  expect(await bank.listToday()).toMatchObject([{ amountCents: -325 }, { amountCents: -325 }]);
});

test('deletes a pending row that the bank dropped', async ({ server }) => {
  const bank = await setUpBank(server);
  const row = { id: 'hotel', amountCents: -20_000, isPending: true };
  await bank.report(row);

  await bank.report({ ...row, isRemoved: true });

  expect(await bank.listToday()).toEqual([]);
});

test('syncs every six hours without an event', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server);

  await server.moveClock('2027-01-11T21:00:00Z');

  const account = await owner.getAccount(owner.linkedAccountId);
  expect(account.lastSyncedAt).toBe('2027-01-11T21:00:00.000Z');
});

test('returns 503 when the bank does not answer a requested sync', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server);
  await server.kit.addFault({ call: 'bankLink.syncAccount', mode: 'timeout_before_accept' });

  const response = await owner.api.post(`/accounts/${owner.linkedAccountId}/sync`);

  expect(response.body).toMatchObject({ status: 503, code: 'bank_unavailable' });
});
