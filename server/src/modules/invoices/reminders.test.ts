import { expect } from 'vitest';
import { createSentInvoice, SAMPLE_CLIENT } from '@dev/scenarios/invoices';
import { recordCheck } from '@test/invoices';
import { test } from '@test/test-server';

async function listReminders(server) {
  const mail = await server.listMail(SAMPLE_CLIENT.email);
  return mail.filter(({ subject }) => subject.startsWith('Reminder'));
}

test("becomes overdue at midnight after the due date in the owner's time zone", async ({
  server,
}) => {
  const { api, userId } = await server.createOwnerWithAccount({ timeZone: 'America/Los_Angeles' });
  const { id } = await createSentInvoice(server, { userId, dueDate: '2027-03-14' });

  await server.moveClock('2027-03-15T06:30:00Z');
  const statusBefore = (await api.get(`/invoices/${id}`)).body.status;
  await server.moveClock('2027-03-15T07:00:00Z');
  const statusAfter = (await api.get(`/invoices/${id}`)).body.status;

  expect([statusBefore, statusAfter]).toEqual(['sent', 'overdue']);
});

test('notifies the owner once when an invoice becomes overdue', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  await createSentInvoice(server, { userId, dueDate: '2027-01-20' });

  await server.moveClock('2027-01-28T15:00:00Z');
  await server.moveClock('2027-01-29T15:00:00Z');

  const { items } = (await api.get('/notifications')).body;
  expect(items.filter(({ kind }) => kind === 'invoices')).toMatchObject([
    {
      title: 'INV-0001 is overdue',
      body: 'Northwind Films owes $1,000.00, which was due January 20, 2027.',
    },
  ]);
});

test('reminds 3 days before, on, and 7 and 21 days after the due date', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const { id } = await createSentInvoice(server, { userId, dueDate: '2027-01-20' });

  for (const date of [
    '01-16',
    '01-17',
    '01-19',
    '01-20',
    '01-26',
    '01-27',
    '02-09',
    '02-10',
    '04-01',
  ]) {
    await server.moveClock(`2027-${date}T15:00:00Z`);
  }

  const { timeline } = (await api.get(`/invoices/${id}`)).body;
  const reminderDates = timeline
    .filter(({ kind }) => kind === 'reminded')
    .map(({ occurredAt }) => occurredAt.slice(0, 10));
  expect(reminderDates).toEqual(['2027-01-17', '2027-01-20', '2027-01-27', '2027-02-10']);
});

test('sends only the latest reminder after downtime', async ({ server }) => {
  const { userId } = await server.createOwnerWithAccount();
  await createSentInvoice(server, { userId, dueDate: '2027-01-20' });

  await server.moveClock('2027-01-28T15:00:00Z');

  expect(await listReminders(server)).toMatchObject([
    { subject: 'Reminder: invoice INV-0001 from Vega Studio was due January 20, 2027' },
  ]);
});

test('sends no reminder when reminders are switched off', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const { id } = await createSentInvoice(server, { userId, dueDate: '2027-01-20' });

  await api.put(`/invoices/${id}/reminders`, { remindersEnabled: false }).expect(200);
  await server.moveClock('2027-01-20T15:00:00Z');

  expect(await listReminders(server)).toEqual([]);
});

test('sends no reminder for a paid invoice', async ({ server }) => {
  const { userId } = await server.createOwnerWithAccount();
  const invoice = await createSentInvoice(server, { userId, dueDate: '2027-01-20' });

  await recordCheck(server, invoice);
  await server.moveClock('2027-01-20T15:00:00Z');

  expect(await listReminders(server)).toEqual([]);
});

test('asks only for the rest after a part payment', async ({ server }) => {
  const { userId } = await server.createOwnerWithAccount();
  const invoice = await createSentInvoice(server, { userId, dueDate: '2027-01-20' });

  await recordCheck(server, invoice, 40_000);
  await server.moveClock('2027-01-20T15:00:00Z');

  expect(await listReminders(server)).toMatchObject([{ text: expect.stringContaining('$600.00') }]);
});
