import { expect } from 'vitest';
import { startTransfer } from '@dev/scenarios/banking';
import { createSavingsGoal } from '@dev/scenarios/goals';
import { postDeposit } from '@dev/scenarios/owners';
import { createOwnerWithLinkedBank } from '@test/banking';
import { test } from '@test/test-server';

/** The test server's renderer returns the document's HTML. */
async function readStatementText(owner, month) {
  const response = await owner.api.get(`/accounts/${owner.accountId}/statements/${month}`);
  return response.body.toString().replace(/(<[^>]+>)+/g, ' ');
}

test("totals a month's posted activity, and leaves out moves to goals", async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 100_000 });
  const { userId, accountId } = owner;
  await createSavingsGoal(server, { userId, rulePercent: 25 });
  await server.moveClock('2027-02-01T15:00:00Z');
  await postDeposit(server, { accountId, amountCents: 50_000 });
  await startTransfer(server, { userId, ...owner.outbound, amountCents: 12_000 });
  await server.moveClock('2027-02-02T15:00:00Z');
  await server.moveClock('2027-03-01T15:00:00Z');
  await postDeposit(server, { accountId, amountCents: 7_700 });

  expect(await readStatementText(owner, '2027-02')).toContain(
    'Opening balance $1,000.00 Money in $500.00 Money out −$120.00 Closing balance $1,380.00',
  );
});

test('names the partner bank in the insurance statement', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();

  expect(await readStatementText(owner, '2027-01')).toContain(
    'FDIC insurance of up to $250,000 covers only the failure of Cedar Community Bank',
  );
});

test('returns 422 for a month that has no statement', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();

  for (const month of ['2026-12', '2027-02', '2027-13']) {
    const response = await owner.api.get(`/accounts/${owner.accountId}/statements/${month}`);
    expect(response.body).toMatchObject({
      status: 422,
      fieldErrors: { month: expect.any(String) },
    });
  }
});
