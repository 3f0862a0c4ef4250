import { expect } from 'vitest';
import { searchDatabase } from '@test/search-database';
import { test } from '@test/test-server';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { requirePayoutAccount } from './accounts';
import { setAccountFrozen } from './freezing';

test('opens one account for two simultaneous requests', async ({ server }) => {
  const owner = await server.createApprovedOwner();

  await Promise.all([owner.api.post('/accounts'), owner.api.post('/accounts')]);

  expect((await owner.api.get('/accounts')).body.items).toMatchObject([
    { status: 'active', institution: 'Cedar Community Bank', balanceCents: 0 },
  ]);
});

test('serves the account number without storing, logging or caching it', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();

  const response = await owner.api.get(`/accounts/${owner.accountId}/numbers`);

  const { accountNumber } = response.body;
  expect(accountNumber).toMatch(/^\d{12}$/);
  expect(response.headers['cache-control']).toBe('no-store');
  expect(await searchDatabase(server.db, accountNumber)).toEqual([]);
  expect(server.logLines.join()).not.toContain(accountNumber);
});

test("returns 404 for every part of another owner's account", async ({ server }) => {
  const { accountId } = await server.createOwnerWithAccount();
  const stranger = await server.createOwnerWithAccount();
  const paths = ['', '/numbers', '/transactions', '/transactions.csv', '/statements/2027-01'];

  const responses = await Promise.all(
    paths.map((path) => stranger.api.get(`/accounts/${accountId}${path}`)),
  );

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});

test('notifies the owner once when the account is frozen twice', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();

  await runOwnerTransaction(server.dependencies, owner.userId, async (transaction) => {
    await setAccountFrozen(transaction, true);
    await setAccountFrozen(transaction, true);
  });

  const { items } = (await owner.api.get('/notifications')).body;
  expect(items.filter(({ title }) => title === 'Your account is frozen')).toHaveLength(1);
});

test('has no payout account before one is opened or linked', async ({ server }) => {
  const { userId } = await server.createApprovedOwner();

  const check = runOwnerTransaction(server.dependencies, userId, requirePayoutAccount);

  await expect(check).rejects.toMatchObject({ body: { status: 409, code: 'account_required' } });
});
