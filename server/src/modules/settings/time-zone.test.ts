import { expect } from 'vitest';
import { saveCard } from '@dev/scenarios/charges';
import { createSavingsGoal } from '@dev/scenarios/goals';
import { startPlan } from '@dev/scenarios/plans';
import { createOwnerWithClient } from '@test/charges';
import { createOwnerWithInvoice } from '@test/invoices';
import { test } from '@test/test-server';

/** Moves the owner to Honolulu, where it is still the day before, and runs the clock to `instant`. */
async function moveToHonolulu(server, api, instant: string) {
  await api.patch('/me', { timeZone: 'Pacific/Honolulu' }).expect(200);
  await server.runUntilIdle();
  await server.moveClock(instant);
}

test('makes an invoice overdue by the new time zone', async ({ server }) => {
  const { api, getInvoice } = await createOwnerWithInvoice(server, { dueDate: '2027-01-12' });
  await api.patch('/me', { timeZone: 'Pacific/Honolulu' }).expect(200);

  await server.moveClock('2027-01-13T09:59:00Z');
  expect((await getInvoice()).status).toBe('sent');
  await server.moveClock('2027-01-13T10:00:00Z');
  expect((await getInvoice()).status).toBe('overdue');
});

test('sweeps a month once when its 1st begins again in another time zone', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount({ availableCents: 50_000 });
  const goal = await createSavingsGoal(server, {
    userId,
    ruleType: 'monthly',
    ruleMonthlyCents: 10_000,
  });
  await server.moveClock('2027-02-01T05:30:00Z');

  await moveToHonolulu(server, api, '2027-02-01T18:00:00Z');

  expect((await api.get(`/goals/${goal.id}`)).body.balanceCents).toBe(10_000);
});

test('charges a period once when its date begins again in another time zone', async ({
  server,
}) => {
  const { api, clientId } = await createOwnerWithClient(server);
  await saveCard(server, { clientId });
  const plan = await startPlan(server, { clientId });
  await server.moveClock('2027-02-11T05:30:00Z');

  await moveToHonolulu(server, api, '2027-02-11T18:00:00Z');

  expect((await api.get(`/plans/${plan.id}/runs`)).body.items).toMatchObject([
    { periodDate: '2027-02-11' },
    { periodDate: '2027-01-11' },
  ]);
});
