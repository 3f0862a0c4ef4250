import { expect } from 'vitest';
import { deliverEvents } from '@dev/sandbox';
import { createSavingsGoal } from '@dev/scenarios/goals';
import { postDeposit } from '@dev/scenarios/owners';
import { test } from '@test/test-server';
import { postEntry } from '@/journal/entries';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { findInternalAccount } from '@/modules/accounts/accounts';
import { creditIncome, reverseIncome } from './income';

async function getBalances(owner) {
  const { availableCents } = (await owner.api.get(`/accounts/${owner.accountId}`)).body;
  const goals = (await owner.api.get('/goals')).body.items;
  return { availableCents, goalCents: goals.map((goal) => goal.balanceCents) };
}

function creditPayment(server, owner, { grossCents, feeCents = 0 }) {
  return runOwnerTransaction(server.dependencies, owner.userId, (transaction) =>
    creditIncome(
      transaction,
      {
        entryKey: 'payment:1',
        postings: [
          { source: 'processor_clearing', destination: 'available', amountCents: grossCents },
          { source: 'available', destination: 'fee_revenue', amountCents: feeCents },
        ],
      },
      { type: 'card_settlement', description: 'Northwind Films' },
    ),
  );
}

function reversePayment(server, owner) {
  return runOwnerTransaction(server.dependencies, owner.userId, (transaction) =>
    reverseIncome(transaction, 'payment:1', { type: 'reversal', description: 'Northwind Films' }),
  );
}

test('sweeps $100 of a $500 deposit into a 20% goal, leaving $1,400', async ({ server }) => {
  const owner = await server.createOwnerWithAccount({ availableCents: 100_000 });
  await owner.api
    .post('/goals', { name: 'Taxes', ruleType: 'percent', rulePercent: 20 })
    .expect(201);

  await postDeposit(server, { accountId: owner.accountId, amountCents: 50_000 });

  expect(await getBalances(owner)).toEqual({ availableCents: 140_000, goalCents: [10_000] });
});

test('sweeps exactly 14500 cents of a $500 deposit into a 29% goal', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();
  await createSavingsGoal(server, { userId: owner.userId, rulePercent: 29 });

  await postDeposit(server, { accountId: owner.accountId, amountCents: 50_000 });

  expect(await getBalances(owner)).toEqual({ availableCents: 35_500, goalCents: [14_500] });
});

test('credits and sweeps once when a deposit event is delivered three times', async ({
  server,
}) => {
  const owner = await server.createOwnerWithAccount();
  await createSavingsGoal(server, { userId: owner.userId, rulePercent: 25 });
  const account = await findInternalAccount({ db: server.db, userId: owner.userId });
  const deposit = {
    accountRef: account?.providerRef ?? '',
    amountCents: 64_000,
    senderName: 'Kite',
  };
  await server.fakes.ledger.reportDeposit(deposit);

  await deliverEvents(server, { deliveryCount: 3 });
  await server.runUntilIdle();

  expect(await getBalances(owner)).toEqual({ availableCents: 48_000, goalCents: [16_000] });
});

test('notifies once when two events report one deposit', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();
  const deposit = { accountId: owner.accountId, amountCents: 64_000, reference: 'ach-1' };

  await postDeposit(server, deposit);
  await postDeposit(server, deposit);

  const titles = (await owner.api.get('/notifications')).body.items.map(({ title }) => title);
  expect(titles.filter((title) => title.includes('deposited'))).toEqual(['$640.00 deposited']);
});

test('gives each goal its share of the net income, rounded down', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();
  await createSavingsGoal(server, { userId: owner.userId, rulePercent: 25 });
  await createSavingsGoal(server, { userId: owner.userId, rulePercent: 10 });

  await creditPayment(server, owner, { grossCents: 10_000, feeCents: 321 });

  expect(await getBalances(owner)).toEqual({ availableCents: 6_293, goalCents: [2_419, 967] });
});

test('sweeps nothing into a goal that is switched off', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();
  const goal = await createSavingsGoal(server, { userId: owner.userId });
  await owner.api.patch(`/goals/${goal.id}`, { active: false }).expect(200);

  await creditPayment(server, owner, { grossCents: 10_000 });

  expect(await getBalances(owner)).toEqual({ availableCents: 10_000, goalCents: [0] });
});

test('cures a negative balance before any sweep', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();
  await createSavingsGoal(server, { userId: owner.userId, rulePercent: 25 });
  await runOwnerTransaction(server.dependencies, owner.userId, (transaction) =>
    postEntry(transaction, {
      entryKey: 'fee:1',
      postings: [{ source: 'available', destination: 'fee_revenue', amountCents: 9_000 }],
    }),
  );

  await creditPayment(server, owner, { grossCents: 10_000 });

  expect(await getBalances(owner)).toEqual({ availableCents: 1_000, goalCents: [0] });
});

test('notifies once at the target and keeps sweeping past it', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();
  await createSavingsGoal(server, { userId: owner.userId, rulePercent: 25, targetCents: 2_000 });

  await postDeposit(server, { accountId: owner.accountId, amountCents: 10_000 });
  await postDeposit(server, { accountId: owner.accountId, amountCents: 10_000 });

  const { items } = (await owner.api.get('/notifications')).body;
  expect(items.filter(({ kind }) => kind === 'goals')).toMatchObject([
    { title: 'Taxes reached its target' },
  ]);
  expect((await getBalances(owner)).goalCents).toEqual([5_000]);
});

test('reverses a payment and its sweep only once', async ({ server }) => {
  const owner = await server.createOwnerWithAccount({ availableCents: 5_000 });
  await createSavingsGoal(server, { userId: owner.userId, rulePercent: 25, balanceCents: 3_000 });
  await creditPayment(server, owner, { grossCents: 10_000, feeCents: 320 });

  const results = [await reversePayment(server, owner), await reversePayment(server, owner)];

  expect(results).toEqual([true, false]);
  expect(await getBalances(owner)).toEqual({ availableCents: 2_000, goalCents: [3_000] });
});

test('takes back no more than a goal still holds', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();
  const goal = await createSavingsGoal(server, { userId: owner.userId, rulePercent: 25 });
  await creditPayment(server, owner, { grossCents: 10_000 });
  await owner.api.post(`/goals/${goal.id}/withdraw`, { amountCents: 2_000 }).expect(200);

  await reversePayment(server, owner);

  expect(await getBalances(owner)).toEqual({ availableCents: 0, goalCents: [0] });
});

test("names the payer in the goal's history", async ({ server }) => {
  const { api, userId, accountId } = await server.createOwnerWithAccount();
  const goal = await createSavingsGoal(server, { userId });

  await postDeposit(server, { accountId, amountCents: 50_000, senderName: 'Kite Bakery' });

  expect((await api.get(`/goals/${goal.id}/movements`)).body.items).toMatchObject([
    { detail: '25% of deposit from Kite Bakery' },
  ]);
});
