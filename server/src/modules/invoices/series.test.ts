import { expect } from 'vitest';
import { createSentInvoice, SAMPLE_CLIENT } from '@dev/scenarios/invoices';
import { test } from '@test/test-server';
import { runDueWork } from '@/jobs/due-work';
import { invoiceSeriesWork } from './series';

async function listIssueDates(api) {
  const { items } = (await api.get('/invoices')).body;
  return items.map(({ issueDate }) => issueDate).toSorted();
}

test('keeps the anchor day of a monthly series through February', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  await server.moveClock('2027-01-31T15:00:00Z');
  await createSentInvoice(server, { userId, recurring: 'monthly' });

  for (const date of ['02-28', '03-28', '03-31']) await server.moveClock(`2027-${date}T15:00:00Z`);

  expect(await listIssueDates(api)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('does not move later dates after a late run', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const { id } = await createSentInvoice(server, { userId, recurring: 'weekly' });

  await server.moveClock('2027-01-21T15:00:00Z');

  expect((await api.get(`/invoices/${id}`)).body.series.nextRunDate).toBe('2027-01-25');
});

test('sends one invoice and one e-mail when four workers run a due series', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  await createSentInvoice(server, { userId, recurring: 'weekly' });
  await server.clock.moveTo(new Date('2027-01-18T15:00:00Z'));

  await Promise.all([1, 2, 3, 4].map(() => runDueWork(server.dependencies, [invoiceSeriesWork])));

  const mail = await server.listMail(SAMPLE_CLIENT.email);
  expect(await listIssueDates(api)).toEqual(['2027-01-11', '2027-01-18']);
  expect(mail.filter(({ subject }) => subject.includes('INV-0002'))).toHaveLength(1);
});

test('gives the next invoice the same days to pay and no protection', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  await createSentInvoice(server, {
    userId,
    recurring: 'weekly',
    dueDate: '2027-01-25',
    wantsProtection: true,
  });

  await server.moveClock('2027-01-18T15:00:00Z');

  const [{ id }] = (await api.get('/invoices?query=INV-0002')).body.items;
  expect((await api.get(`/invoices/${id}`)).body).toMatchObject({
    dueDate: '2027-02-01',
    recurring: 'weekly',
    wantsProtection: false,
    protectionId: null,
  });
});

test('sends nothing after the series is stopped', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const { id } = await createSentInvoice(server, { userId, recurring: 'weekly' });

  await api.post(`/invoices/${id}/stop-series`).expect(200);
  await server.moveClock('2027-01-18T15:00:00Z');

  expect(await listIssueDates(api)).toEqual(['2027-01-11']);
});

test('hands the series to the reissue when its template is voided', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const invoice = await createSentInvoice(server, { userId, recurring: 'weekly' });

  const { body } = await api.post(`/invoices/${invoice.id}/void`, { reissue: true });

  expect(body.series.nextRunDate).toBeNull();
  expect((await api.get(`/invoices/${body.replacedById}`)).body.recurring).toBe('weekly');
});
