import { expect } from 'vitest';
import { linkBank, rejectTransfer, startTransfer } from '@dev/scenarios/banking';
import { createSavingsGoal } from '@dev/scenarios/goals';
import { createOwnerWithLinkedBank } from '@test/banking';
import { test } from '@test/test-server';

const AFTER_SETTLEMENT = '2027-01-12T15:00:00Z';

function sendTransfer(server, owner, accountIds) {
  return startTransfer(server, { userId: owner.userId, ...accountIds, amountCents: 12_000 });
}

test('settles the hold and credits the linked bank on arrival', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 50_000 });
  await sendTransfer(server, owner, owner.outbound);

  await server.moveClock(AFTER_SETTLEMENT);

  expect(await owner.listTransfers()).toMatchObject([{ status: 'completed' }]);
  expect((await owner.listTransactions())[0].status).toBe('posted');
  expect((await owner.getAccount()).balanceCents).toBe(38_000);
  expect((await owner.getAccount(owner.linkedAccountId)).balanceCents).toBe(561_844);
});

test('keeps pulled money unavailable until it settles, and sweeps none', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server);
  await createSavingsGoal(server, { userId: owner.userId, rulePercent: 25 });
  await sendTransfer(server, owner, owner.inbound);

  const before = await owner.getAccount();
  await server.moveClock(AFTER_SETTLEMENT);
  const after = await owner.getAccount();

  expect([before.availableCents, after.availableCents]).toEqual([0, 12_000]);
});

test('moves money between two linked banks without touching the account', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server);
  const savings = await linkBank(server, { userId: owner.userId, institution: 'Summit Savings' });
  await sendTransfer(server, owner, { ...owner.inbound, toAccountId: savings.id });

  await server.moveClock(AFTER_SETTLEMENT);

  const { body } = await owner.api.get('/accounts');
  expect(body.items.map(({ balanceCents }) => balanceCents)).toEqual([0, 537_844, 561_844]);
});

test('releases the hold and keeps the reason when the bank fails it', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 50_000 });
  const { id } = await sendTransfer(server, owner, owner.outbound);

  await rejectTransfer(server, { transferId: id });

  const failure = { status: 'failed', failureReason: 'The other bank rejected this transfer.' };
  expect(await owner.listTransfers()).toMatchObject([failure]);
  expect((await owner.listTransactions())[0]).toMatchObject(failure);
  expect((await owner.getAccount()).availableCents).toBe(50_000);
});

test.for([
  ['outbound', 12_000],
  ['inbound', -12_000],
])('reverses a returned %s transfer with a new row', async ([kind, reversalCents], { server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 50_000 });
  const { id } = await sendTransfer(server, owner, owner[kind]);
  await server.moveClock(AFTER_SETTLEMENT);

  await rejectTransfer(server, { transferId: id });

  expect((await owner.listTransactions())[0]).toMatchObject({
    type: 'reversal',
    amountCents: reversalCents,
  });
  expect((await owner.getAccount()).availableCents).toBe(50_000);
  expect((await owner.listNotifications())[0].title).toBe('Your $120.00 transfer was returned');
});

test.for(['timeout_before_accept', 'timeout_after_accept'])(
  'keeps the hold and pays once after a %s',
  async (mode, { server }) => {
    const owner = await createOwnerWithLinkedBank(server, { availableCents: 50_000 });
    await server.kit.addFault({ call: 'ledger.startAchTransfer', mode });
    await sendTransfer(server, owner, owner.outbound);
    const whileUnknown = await owner.getAccount();

    await server.moveClock('2027-01-11T15:01:00Z');
    await server.moveClock(AFTER_SETTLEMENT);

    expect(whileUnknown.availableCents).toBe(38_000);
    expect((await owner.getAccount(owner.linkedAccountId)).balanceCents).toBe(561_844);
  },
);
