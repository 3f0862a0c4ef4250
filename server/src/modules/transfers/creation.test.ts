import { expect } from 'vitest';
import { expireBankAccess } from '@dev/scenarios/banking';
import { createOwnerWithLinkedBank } from '@test/banking';
import { test } from '@test/test-server';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { setAccountFrozen } from '@/modules/accounts/freezing';

function freezeAccount(server, userId) {
  return runOwnerTransaction(server.dependencies, userId, (transaction) =>
    setAccountFrozen(transaction, true),
  );
}

test('holds the amount and shows a pending row with the memo', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 50_000 });

  const response = await owner.api
    .post('/transfers', { ...owner.outbound, amountCents: 12_000, memo: ' Owner\npay ' })
    .expect(201);

  expect(response.body).toMatchObject({
    status: 'processing',
    earliestArrivalOn: '2027-01-12',
    latestArrivalOn: '2027-01-14',
  });
  expect(await owner.getAccount()).toMatchObject({ balanceCents: 50_000, availableCents: 38_000 });
  expect((await owner.listTransactions())[0]).toMatchObject({
    amountCents: -12_000,
    status: 'pending',
    detail: 'Owner pay',
    target: { type: 'transfer', id: response.body.id },
  });
});

test('refuses $80 from $50 and keeps the failed record with its reason', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 5_000 });
  const failureReason = 'Insufficient funds. You have $50.00 available.';

  const response = await owner.api.post('/transfers', { ...owner.outbound, amountCents: 8_000 });

  expect(response.body).toMatchObject({
    status: 422,
    code: 'insufficient_funds',
    userMessage: failureReason,
  });
  expect(await owner.listTransfers()).toMatchObject([{ status: 'failed', failureReason }]);
  expect((await owner.listTransactions())[0]).toMatchObject({ status: 'failed', failureReason });
  expect((await owner.getAccount()).availableCents).toBe(5_000);
});

test('accepts four of five simultaneous $120 transfers from $500', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 50_000 });
  const body = { ...owner.outbound, amountCents: 12_000 };

  const responses = await Promise.all(
    [1, 2, 3, 4, 5].map(() => owner.api.post('/transfers', body)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 422]);
  expect((await owner.getAccount()).availableCents).toBe(2_000);
});

test('returns 422 that names each invalid field', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 500 });
  const invalidChanges = [
    { amountCents: 0 },
    { amountCents: 1.5 },
    { toAccountId: owner.accountId },
    { scheduledFor: '2027-01-10' },
    { memo: 'x'.repeat(141) },
  ];

  for (const change of invalidChanges) {
    const body = { ...owner.outbound, amountCents: 100, ...change };
    const response = await owner.api.post('/transfers', body).expect(422);
    expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(change));
  }
});

test("returns 404 for another owner's account or transfer", async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 500 });
  const stranger = await createOwnerWithLinkedBank(server, { availableCents: 500 });
  const { body } = await owner.api.post('/transfers', { ...owner.outbound, amountCents: 100 });

  const responses = [
    await stranger.api.post('/transfers', {
      ...stranger.outbound,
      fromAccountId: owner.accountId,
      amountCents: 100,
    }),
    await stranger.api.get(`/transfers/${body.id}`),
    await stranger.api.post(`/transfers/${body.id}/cancel`),
  ];

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test('lets money into a frozen account and none out', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 500 });
  await freezeAccount(server, owner.userId);

  const outbound = await owner.api.post('/transfers', { ...owner.outbound, amountCents: 100 });
  const inbound = await owner.api.post('/transfers', { ...owner.inbound, amountCents: 100 });

  expect([outbound.body.code, inbound.body.status]).toEqual(['account_frozen', 'processing']);
});

test('refuses to pull from a bank that needs to be reconnected', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server);
  await expireBankAccess(server, { accountId: owner.linkedAccountId });

  const response = await owner.api.post('/transfers', { ...owner.inbound, amountCents: 100 });

  expect(response.body).toMatchObject({ status: 422, code: 'reconnect_required' });
});

test("starts a transfer dated the owner's today, though UTC is a day ahead", async ({ server }) => {
  const options = { availableCents: 500, timeZone: 'America/Los_Angeles' };
  const owner = await createOwnerWithLinkedBank(server, options);
  await server.moveClock('2027-06-11T01:30:00Z');

  const body = { ...owner.outbound, amountCents: 100, scheduledFor: '2027-06-10' };
  const response = await owner.api.post('/transfers', body);

  expect(response.body).toMatchObject({ status: 'processing', earliestArrivalOn: '2027-06-14' });
});

test('estimates the arrival of a later date before it is confirmed', async ({ server }) => {
  const owner = await server.createApprovedOwner();

  const response = await owner.api.get('/transfers/estimate?scheduledFor=2027-07-02');

  expect(response.body).toEqual({ earliestArrivalOn: '2027-07-06', latestArrivalOn: '2027-07-08' });
});
