import { expect } from 'vitest';
import { createSavingsGoal, TAX_GOAL } from '@dev/scenarios/goals';
import { test } from '@test/test-server';

test('shows the next estimated-tax date on a tax goal only', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();
  await owner.api.post('/goals', TAX_GOAL).expect(201);
  await owner.api.post('/goals', { name: 'Camera', ruleType: 'percent', rulePercent: 5 });

  const response = await owner.api.get('/goals');

  expect(response.body.items).toMatchObject([
    { name: 'Taxes', nextTaxDate: '2027-01-15' },
    { name: 'Camera', nextTaxDate: null },
  ]);
});

test('returns 409 without a Paidwick account', async ({ server }) => {
  const owner = await server.createApprovedOwner();

  const response = await owner.api.post('/goals', TAX_GOAL);

  expect(response.body).toMatchObject({ status: 409, code: 'account_required' });
});

test.for([
  ['rulePercent', { rulePercent: 51 }],
  ['rulePercent', { rulePercent: 12.5 }],
  ['ruleMonthlyCents', { ruleType: 'monthly' }],
  ['name', { name: '  ' }],
] as const)('returns 422 that names %s for %j', async ([field, changes], { server }) => {
  const owner = await server.createOwnerWithAccount();

  const response = await owner.api.post('/goals', { ...TAX_GOAL, ...changes }).expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
});

test('refuses to switch on a rule that takes the total past 100%', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const pausedGoal = await createSavingsGoal(server, { userId, rulePercent: 11, active: false });
  await createSavingsGoal(server, { userId, rulePercent: 50 });
  await createSavingsGoal(server, { userId, rulePercent: 40 });

  const response = await api.patch(`/goals/${pausedGoal.id}`, { active: true });

  expect(response.body.fieldErrors).toEqual({
    rulePercent: 'Your goals can take 100% at most, and the others leave 10%.',
  });
});

test('replaces the rule and clears the target on edit', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const goal = await createSavingsGoal(server, { userId, targetCents: 500_000 });

  const changes = { ruleType: 'monthly', ruleMonthlyCents: 7_500, targetCents: null };
  const response = await api.patch(`/goals/${goal.id}`, changes);

  expect(response.body).toMatchObject({ ...changes, name: 'Taxes', rulePercent: null });
});

test('adds once when a request is repeated with its key', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount({ availableCents: 10_000 });
  const goal = await createSavingsGoal(server, { userId });

  await api.post(`/goals/${goal.id}/add`, { amountCents: 3_000 }, 'key-1').expect(200);
  await api.post(`/goals/${goal.id}/add`, { amountCents: 3_000 }, 'key-1').expect(200);

  expect((await api.get(`/goals/${goal.id}`)).body.balanceCents).toBe(3_000);
});

test('never overdraws when additions are simultaneous', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount({ availableCents: 10_000 });
  const goal = await createSavingsGoal(server, { userId });

  const responses = await Promise.all(
    [1, 2, 3].map(() => api.post(`/goals/${goal.id}/add`, { amountCents: 4_000 })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 422]);
});

test('refuses to withdraw more than the goal holds', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount({ availableCents: 10_000 });
  const goal = await createSavingsGoal(server, { userId, balanceCents: 3_000 });

  const response = await api.post(`/goals/${goal.id}/withdraw`, { amountCents: 3_001 });

  expect(response.body.fieldErrors).toEqual({ amountCents: 'This goal holds $30.00.' });
});

test('pages the history, newest first', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount({ availableCents: 10_000 });
  const goal = await createSavingsGoal(server, { userId, balanceCents: 3_000 });
  await api.post(`/goals/${goal.id}/withdraw`, { amountCents: 1_000 });

  const firstPage = (await api.get(`/goals/${goal.id}/movements?limit=1`)).body;
  const secondPage = (await api.get(`/goals/${goal.id}/movements?cursor=${firstPage.nextCursor}`))
    .body;

  expect(firstPage.items).toMatchObject([{ amountCents: -1_000, detail: 'Withdrawn by you' }]);
  expect(secondPage.items).toMatchObject([{ amountCents: 3_000, detail: 'Added by you' }]);
});

test('returns the funds of a deleted goal to the account', async ({ server }) => {
  const { api, userId, accountId } = await server.createOwnerWithAccount({
    availableCents: 10_000,
  });
  const goal = await createSavingsGoal(server, { userId, balanceCents: 3_000 });

  await api.delete(`/goals/${goal.id}`).expect(204);

  expect((await api.get('/goals')).body.items).toEqual([]);
  expect((await api.get(`/accounts/${accountId}`)).body.availableCents).toBe(10_000);
});

test("returns 404 for another owner's goal", async ({ server }) => {
  const { userId } = await server.createOwnerWithAccount({ availableCents: 10_000 });
  const goalPath = `/goals/${(await createSavingsGoal(server, { userId, balanceCents: 3_000 })).id}`;
  const { api } = await server.createOwnerWithAccount();

  const responses = await Promise.all([
    api.get(goalPath),
    api.get(`${goalPath}/movements`),
    api.patch(goalPath, { name: 'Mine' }),
    api.post(`${goalPath}/withdraw`, { amountCents: 1 }),
    api.delete(goalPath),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});
