import { expect } from 'vitest';
import { createClient, createSentInvoice, SAMPLE_CLIENT } from '@dev/scenarios/invoices';
import { recordCheck } from '@test/invoices';
import { test } from '@test/test-server';

test('normalizes a pasted name and e-mail address', async ({ server }) => {
  const { api } = await server.createApprovedOwner();

  const response = await api
    .post('/clients', { name: ' Kite\nBakery ', email: 'Kit <Pay@Kite.example>', country: 'FR' })
    .expect(201);

  expect(response.body).toMatchObject({ name: 'Kite Bakery', email: 'pay@kite.example' });
});

test('returns 422 that names each invalid field', async ({ server }) => {
  const { api } = await server.createApprovedOwner();

  const response = await api.post('/clients', { name: '', email: 'kite', country: 'ZZ' });

  expect(Object.keys(response.body.fieldErrors)).toEqual(['name', 'email', 'country']);
});

test("returns 404 for another owner's client", async ({ server }) => {
  const { id } = await createClient(server, {
    userId: (await server.createApprovedOwner()).userId,
  });
  const { api } = await server.createApprovedOwner();

  const responses = await Promise.all([
    api.get(`/clients/${id}`),
    api.put(`/clients/${id}`, SAMPLE_CLIENT),
    api.post('/clients', { ...SAMPLE_CLIENT, id }),
    api.delete(`/clients/${id}`),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

test('pages clients in the order of their names', async ({ server }) => {
  const { api, userId } = await server.createApprovedOwner();
  for (const name of ['Maison', 'alder', 'Kite']) await createClient(server, { userId, name });

  const firstPage = (await api.get('/clients?limit=2')).body;
  const secondPage = (await api.get(`/clients?limit=2&cursor=${firstPage.nextCursor}`)).body;

  const names = [...firstPage.items, ...secondPage.items].map(({ name }) => name);
  expect([names, secondPage.nextCursor]).toEqual([['alder', 'Kite', 'Maison'], null]);
});

test('reports what a client owes across currencies, after part payments', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const invoice = await createSentInvoice(server, { userId, totalCents: 100_000 });
  const { clientId } = invoice;
  await createSentInvoice(server, { userId, clientId, totalCents: 10_000, currency: 'EUR' });
  await recordCheck(server, invoice, 40_000);

  const response = await api.get('/clients');

  expect(response.body.items).toMatchObject([
    { openInvoiceCount: 2, owedUsdCents: 70_800, averageDaysToPay: null },
  ]);
});

test('reports the average days from sending to payment', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const firstInvoice = await createSentInvoice(server, { userId });
  const { clientId } = firstInvoice;
  const secondInvoice = await createSentInvoice(server, { userId, clientId });
  await server.moveClock('2027-01-15T15:00:00Z');
  await recordCheck(server, firstInvoice);
  await server.moveClock('2027-01-21T15:00:00Z');
  await recordCheck(server, secondInvoice);

  const response = await api.get(`/clients/${clientId}`);

  expect(response.body.averageDaysToPay).toBe(7);
});

test('refuses to remove a client who has an unpaid invoice', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const { clientId } = await createSentInvoice(server, { userId });

  const response = await api.delete(`/clients/${clientId}`);

  expect(response.body).toMatchObject({ status: 409, code: 'client_in_use' });
});

test("keeps a removed client's paid invoices", async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const invoice = await createSentInvoice(server, { userId });
  await recordCheck(server, invoice);

  await api.delete(`/clients/${invoice.clientId}`).expect(204);

  expect((await api.get('/clients')).body.items).toEqual([]);
  expect((await api.get('/invoices')).body.items).toMatchObject([{ number: 'INV-0001' }]);
});

test('returns a removed client to the list when they are billed again', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const invoice = await createSentInvoice(server, { userId });
  await recordCheck(server, invoice);
  await api.delete(`/clients/${invoice.clientId}`).expect(204);

  await api.post(`/invoices/${invoice.id}/duplicate`).expect(201);

  expect((await api.get('/clients')).body.items).toMatchObject([{ name: 'Northwind Films' }]);
});
