import { expect } from 'vitest';
import { createOwnerWithLinkedBank } from '@test/banking';
import { test } from '@test/test-server';
import { runDueWork } from '@/jobs/due-work';
import { scheduledTransferWork } from './scheduling';

async function scheduleTransfer(owner, amountCents) {
  const body = { ...owner.outbound, amountCents, scheduledFor: '2027-01-20' };
  return (await owner.api.post('/transfers', body).expect(201)).body;
}

test("holds nothing until its date begins in the owner's time zone", async ({ server }) => {
  const options = { availableCents: 50_000, timeZone: 'America/Los_Angeles' };
  const owner = await createOwnerWithLinkedBank(server, options);
  await scheduleTransfer(owner, 12_000);

  await server.moveClock('2027-01-20T07:59:00Z');
  const before = await owner.getAccount();
  await server.moveClock('2027-01-20T08:00:00Z');
  const after = await owner.getAccount();

  expect([before.availableCents, after.availableCents]).toEqual([50_000, 38_000]);
});

test('fails with a notice when funds are short on its date', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 5_000 });
  await scheduleTransfer(owner, 8_000);

  await server.moveClock('2027-01-20T15:00:00Z');

  expect(await owner.listTransfers()).toMatchObject([
    { status: 'failed', failureReason: 'Insufficient funds. You have $50.00 available.' },
  ]);
  expect((await owner.listNotifications())[0].title).toBe("Your $80.00 transfer didn't go through");
});

test('starts once when four workers find it due', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 50_000 });
  await scheduleTransfer(owner, 12_000);
  await server.clock.moveTo(new Date('2027-01-20T15:00:00Z'));

  await Promise.all(
    [1, 2, 3, 4].map(() => runDueWork(server.dependencies, [scheduledTransferWork])),
  );

  expect((await owner.getAccount()).availableCents).toBe(38_000);
});

test('never starts after it is cancelled', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 50_000 });
  const { id } = await scheduleTransfer(owner, 12_000);

  await owner.api.post(`/transfers/${id}/cancel`).expect(200);
  await server.moveClock('2027-01-20T15:00:00Z');

  expect(await owner.listTransfers()).toMatchObject([{ status: 'cancelled' }]);
  expect((await owner.getAccount()).availableCents).toBe(50_000);
});

test('returns 409 when cancelled after it has started', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 50_000 });
  const { id } = await scheduleTransfer(owner, 12_000);
  await server.moveClock('2027-01-20T15:00:00Z');

  const response = await owner.api.post(`/transfers/${id}/cancel`);

  expect(response.body).toMatchObject({ status: 409, code: 'transfer_not_cancellable' });
});

test('lists only scheduled transfers as upcoming, soonest first', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 50_000 });
  for (const scheduledFor of ['2027-02-01', '2027-01-11', '2027-01-15']) {
    await owner.api.post('/transfers', { ...owner.outbound, amountCents: 100, scheduledFor });
  }

  const { body } = await owner.api.get('/transfers/upcoming');

  expect(body.items.map(({ scheduledFor }) => scheduledFor)).toEqual(['2027-01-15', '2027-02-01']);
});
