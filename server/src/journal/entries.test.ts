import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from '@test/test-server';
import { getBalanceCents } from './balances';
import { buildReversal, postEntry } from './entries';
import { placeHold, releaseHold, settleHold } from './holds';
import { runOwnerTransaction } from './owner-transaction';

const deposit = {
  entryKey: 'deposit:1',
  postings: [{ source: 'bank_settlement', destination: 'available', amountCents: 5000 }],
};

async function createLedger(server) {
  const { userId } = await server.createApprovedOwner();
  return {
    run: (work) => runOwnerTransaction(server.dependencies, userId, work),
    getAvailableCents: () => getBalanceCents({ db: server.db, userId }, 'available'),
  };
}

test('posts an entryKey once under concurrent attempts', async ({ server }) => {
  const ledger = await createLedger(server);

  await Promise.all(
    [1, 2, 3].map(() => ledger.run((transaction) => postEntry(transaction, deposit))),
  );

  expect(await ledger.getAvailableCents()).toBe(5000);
});

test('restores the balance with a reversal', async ({ server }) => {
  const ledger = await createLedger(server);
  await ledger.run((transaction) => postEntry(transaction, deposit));

  await ledger.run(async (transaction) =>
    postEntry(transaction, await buildReversal(transaction, 'deposit:1')),
  );

  expect(await ledger.getAvailableCents()).toBe(0);
});

test('ignores the release of a hold that was settled', async ({ server }) => {
  const ledger = await createLedger(server);
  const operation = { id: 'operation-1', holdCents: 2000 };

  await ledger.run(async (transaction) => {
    await postEntry(transaction, deposit);
    await placeHold(transaction, operation);
    await settleHold(transaction, operation, 'bank_settlement');
    await releaseHold(transaction, operation);
  });

  expect(await ledger.getAvailableCents()).toBe(3000);
});

test('rejects an entry that overdraws a goal', async ({ server }) => {
  const ledger = await createLedger(server);
  const entry = {
    entryKey: 'withdrawal:1',
    postings: [{ source: 'goal:1', destination: 'available', amountCents: 100 }],
  };

  await expect(ledger.run((transaction) => postEntry(transaction, entry))).rejects.toThrow(
    'leaves goal:1 at -100',
  );
});

test.for([
  'update postings set amount_cents = 1',
  'delete from postings',
  'truncate journal_entries cascade',
])('the database rejects "%s"', async (statement, { server }) => {
  await expect(server.db.$client.query(statement)).rejects.toThrow('append-only');
});

test('reports a balance that differs from its postings', async ({ server }) => {
  await server.createOwnerWithAccount({ availableCents: 5000 });
  await server.db.execute(
    sql`update ledger_accounts set balance_cents = 5001 where name = 'available'`,
  );

  const violations = await server.findInvariantViolations();

  await server.db.execute(
    sql`update ledger_accounts set balance_cents = 5000 where name = 'available'`,
  );
  expect(violations.map(({ invariant }) => invariant)).toEqual([
    'balances equal postings',
    'each owner sums to zero',
  ]);
});
