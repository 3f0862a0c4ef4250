import { expect } from 'vitest';
import { test } from '@test/test-server';
import { runDueWork } from '@/jobs/due-work';
import { monthlySweepWork } from './monthly-sweeps';

async function createMonthlyGoal(owner) {
  const input = { name: 'Laptop', ruleType: 'monthly', ruleMonthlyCents: 20_000 };
  const { id } = (await owner.api.post('/goals', input).expect(201)).body;
  return `/goals/${id}`;
}

test("sweeps on the 1st in the owner's time zone", async ({ server }) => {
  const owner = await server.createOwnerWithAccount({
    availableCents: 50_000,
    timeZone: 'America/Los_Angeles',
  });
  const goalPath = await createMonthlyGoal(owner);

  await server.moveClock('2027-02-01T07:59:00Z');
  const goalBefore = (await owner.api.get(goalPath)).body;
  await server.moveClock('2027-02-01T08:00:00Z');
  const goalAfter = (await owner.api.get(goalPath)).body;

  expect(goalBefore).toMatchObject({ balanceCents: 0, nextSweepOn: '2027-02-01' });
  expect(goalAfter).toMatchObject({ balanceCents: 20_000, nextSweepOn: '2027-03-01' });
});

test('sweeps once when four workers run together', async ({ server }) => {
  const owner = await server.createOwnerWithAccount({ availableCents: 90_000 });
  const goalPath = await createMonthlyGoal(owner);
  await server.clock.moveTo(new Date('2027-02-01T12:00:00Z'));

  await Promise.all([1, 2, 3, 4].map(() => runDueWork(server.dependencies, [monthlySweepWork])));

  expect((await owner.api.get(goalPath)).body.balanceCents).toBe(20_000);
});

test('skips the month with a notice when funds are short', async ({ server }) => {
  const owner = await server.createOwnerWithAccount({ availableCents: 5_000 });
  const goalPath = await createMonthlyGoal(owner);

  await server.moveClock('2027-02-01T12:00:00Z');

  expect((await owner.api.get(`${goalPath}/movements`)).body.items).toMatchObject([
    { reason: 'skipped', amountCents: 20_000, detail: 'February savings' },
  ]);
  expect((await owner.api.get('/notifications')).body.items[0]).toMatchObject({
    title: 'Nothing moved to Laptop',
    body: 'We skipped $200.00 because you had $50.00 available.',
  });
});

test('runs each month that began during downtime', async ({ server }) => {
  const owner = await server.createOwnerWithAccount({ availableCents: 90_000 });
  const goalPath = await createMonthlyGoal(owner);

  await server.moveClock('2027-03-04T12:00:00Z');

  expect((await owner.api.get(goalPath)).body).toMatchObject({
    balanceCents: 40_000,
    nextSweepOn: '2027-04-01',
  });
});

test('resumes next month without sweeping the months it was off', async ({ server }) => {
  const owner = await server.createOwnerWithAccount({ availableCents: 90_000 });
  const goalPath = await createMonthlyGoal(owner);
  await owner.api.patch(goalPath, { active: false });
  await server.moveClock('2027-03-04T12:00:00Z');

  const response = await owner.api.patch(goalPath, { active: true });

  expect(response.body).toMatchObject({ balanceCents: 0, nextSweepOn: '2027-04-01' });
});
