import { expect } from 'vitest';
import { createDraftInvoice, createSentInvoice } from '@dev/scenarios/invoices';
import { protectInvoice } from '@dev/scenarios/protections';
import { recordCheck } from '@test/invoices';
import { test } from '@test/test-server';

async function searchNumbers(api, query: string) {
  const { items } = (await api.get('/invoices').query({ query }).expect(200)).body;
  return items.map(({ number }) => number);
}

test('pages the invoices of one status, newest first', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  await createDraftInvoice(server, { userId });
  for (let index = 0; index < 3; index += 1) await createSentInvoice(server, { userId });

  const firstPage = (await api.get('/invoices?status=sent&limit=2')).body;
  const secondPage = (await api.get(`/invoices?status=sent&cursor=${firstPage.nextCursor}`)).body;

  const numbers = [...firstPage.items, ...secondPage.items].map(({ number }) => number);
  expect(numbers).toEqual(['INV-0003', 'INV-0002', 'INV-0001']);
});

test('searches numbers, clients, lines and amounts, in any case or accent', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  await createSentInvoice(server, { userId });
  await createSentInvoice(server, {
    userId,
    client: { name: 'Łódź Café' },
    items: [{ desc: 'Menu design', qty: 1, unitCents: 237_550 }],
  });

  const queries = ['inv-0002', 'LODZ cafe', 'menu', '2375.50', '$2,375'];
  const results = await Promise.all(queries.map((query) => searchNumbers(api, query)));

  expect(results).toEqual(Array(5).fill(['INV-0002']));
});

test('matches LIKE wildcards in a query literally', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  await createSentInvoice(server, { userId });
  await createSentInvoice(server, { userId, poNumber: '50% a_b c\\' });

  const results = await Promise.all(['%', '_', '\\'].map((query) => searchNumbers(api, query)));

  expect(results).toEqual(Array(3).fill(['INV-0002']));
});

test('finds a void invoice', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const { id } = await createSentInvoice(server, { userId });
  await api.post(`/invoices/${id}/void`).expect(200);

  expect(await searchNumbers(api, 'northwind')).toEqual(['INV-0001']);
});

test('counts each status and sums what is unpaid', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  await createDraftInvoice(server, { userId });
  await createSentInvoice(server, { userId, totalCents: 10_000, currency: 'EUR' });
  await createSentInvoice(server, { userId, totalCents: 5_000, dueDate: '2027-01-10' });
  await recordCheck(server, await createSentInvoice(server, { userId }));

  const response = await api.get('/invoices/summary');

  expect(response.body).toMatchObject({
    counts: { draft: 1, sent: 1, overdue: 1, paid: 1, void: 0 },
    amountDueUsdCents: 15_800,
  });
});

test('counts a funded invoice in its tab but no longer waits for its money', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  await createSentInvoice(server, { userId, totalCents: 5_000 });
  const { id: invoiceId } = await createSentInvoice(server, { userId, totalCents: 400_000 });

  await protectInvoice(server, { userId, invoiceId, option: 'immediate' });

  expect((await api.get('/invoices/summary')).body).toMatchObject({
    counts: { sent: 2 },
    amountDueUsdCents: 5_000,
  });
  expect((await api.get('/home')).body.invoicesDue).toEqual({
    count: 1,
    overdueCount: 0,
    amountDueUsdCents: 5_000,
  });
});

test("sums paid invoices by month in the owner's time zone", async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const invoice = await createSentInvoice(server, { userId, totalCents: 50_000 });
  await server.moveClock('2027-02-01T03:00:00Z');
  await recordCheck(server, invoice);
  await server.moveClock('2027-02-02T15:00:00Z');

  const { paidByMonth } = (await api.get('/invoices/summary')).body;

  expect(paidByMonth.slice(3)).toEqual([
    { month: '2026-12', totalUsdCents: 0 },
    { month: '2027-01', totalUsdCents: 50_000 },
    { month: '2027-02', totalUsdCents: 0 },
  ]);
});

test('exports a formula as text and amounts as numbers, without drafts', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  await createDraftInvoice(server, { userId });
  await createSentInvoice(server, { userId, totalCents: 8_410, client: { name: '=SUM(A1)' } });

  const response = await api.get('/invoices.csv');

  expect(response.text.trim().split('\r\n').slice(1)).toEqual([
    "INV-0001,'=SUM(A1),billing@northwind.example,sent,2027-01-11,2027-02-10,,,USD,84.10,0.00,0.00,84.10,0.00,84.10,84.10",
  ]);
});
