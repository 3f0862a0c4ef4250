import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createClient, createDraftInvoice, createSentInvoice } from '@dev/scenarios/invoices';
import { test } from '@test/test-server';

async function createOwnerWithInput(server) {
  const owner = await server.createOwnerWithAccount();
  const client = await createClient(server, { userId: owner.userId });
  const items = [{ desc: 'Menu design', qty: 1, unitCents: 15_000 }];
  return {
    ...owner,
    input: { clientId: client.id, items, currency: 'USD', dueDate: '2027-02-10' },
  };
}

test('totals 2 × $150 and 1 × $75.50 as $375.50', async ({ server }) => {
  const { api, input } = await createOwnerWithInput(server);
  const items = [
    { desc: 'Menu design', qty: 2, unitCents: 15_000 },
    { desc: 'Print proofs', qty: 1, unitCents: 7_550 },
  ];

  const response = await api.post('/invoices', { ...input, items }).expect(201);

  expect(response.body).toMatchObject({ status: 'draft', number: null, subtotalCents: 37_550 });
});

test('values €1,234.57 at about 133334 USD cents', async ({ server }) => {
  const { userId } = await server.createApprovedOwner();

  const draft = await createDraftInvoice(server, { userId, totalCents: 123_457, currency: 'EUR' });

  expect(draft.totalUsdCents).toBe(133_334);
});

test('keeps one draft, with the latest content, when its id is posted twice', async ({
  server,
}) => {
  const { api, input } = await createOwnerWithInput(server);
  const id = randomUUID();

  await api.post('/invoices', { ...input, id });
  await api.post('/invoices', { ...input, id, dueDate: '2027-03-01' });

  expect((await api.get('/invoices')).body.items).toMatchObject([{ id, dueDate: '2027-03-01' }]);
});

test.for([
  ['items', { items: [] }],
  ['items', { items: Array(201).fill({ desc: 'Hour', qty: 1, unitCents: 1 }) }],
  ['items', { items: [{ desc: 'Tower', qty: 1_000_000, unitCents: Number.MAX_SAFE_INTEGER }] }],
  ['items.0.qty', { items: [{ desc: 'Hour', qty: 0, unitCents: 1 }] }],
  ['items.0.qty', { items: [{ desc: 'Hour', qty: 1.00001, unitCents: 1 }] }],
  ['items.0.unitCents', { items: [{ desc: 'Hour', qty: 1, unitCents: -1 }] }],
  ['discountCents', { discountCents: 15_001 }],
  ['dueDate', { dueDate: '2027-02-30' }],
] as const)(
  'returns 422 that names an invalid %s (case %$)',
  async ([field, changes], { server }) => {
    const { api, input } = await createOwnerWithInput(server);

    const response = await api.post('/invoices', { ...input, ...changes }).expect(422);

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  },
);

test('returns 409 when a sent invoice is updated or deleted', async ({ server }) => {
  const { api, userId, input } = await createOwnerWithInput(server);
  const { id } = await createSentInvoice(server, { userId });

  const responses = [await api.put(`/invoices/${id}`, input), await api.delete(`/invoices/${id}`)];

  expect(responses.map(({ body }) => body.code)).toEqual([
    'invoice_not_draft',
    'invoice_not_draft',
  ]);
});

test("returns 404 for another owner's invoice", async ({ server }) => {
  const { id } = await createDraftInvoice(server, {
    userId: (await server.createApprovedOwner()).userId,
  });
  const { api, input } = await createOwnerWithInput(server);

  const responses = await Promise.all([
    api.get(`/invoices/${id}`),
    api.get(`/invoices/${id}/pdf`),
    api.post('/invoices', { ...input, id }),
    api.put(`/invoices/${id}`, input),
    api.post(`/invoices/${id}/send`),
    api.post(`/invoices/${id}/duplicate`),
    api.put(`/invoices/${id}/reminders`, { remindersEnabled: false }),
    api.delete(`/invoices/${id}`),
  ]);

  expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(404));
});

test('duplicates an invoice with the same days to pay and no series', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const source = await createSentInvoice(server, {
    userId,
    dueDate: '2027-01-25',
    recurring: 'monthly',
  });
  await server.moveClock('2027-02-01T15:00:00Z');

  const response = await api.post(`/invoices/${source.id}/duplicate`);

  expect(response.body).toMatchObject({
    status: 'draft',
    items: source.items,
    dueDate: '2027-02-15',
    recurring: 'none',
  });
});

test('makes one copy when a duplicate request is repeated', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const { id } = await createSentInvoice(server, { userId });
  const body = { draftId: randomUUID() };

  await api.post(`/invoices/${id}/duplicate`, body);
  await api.post(`/invoices/${id}/duplicate`, body);

  expect((await api.get('/invoices?status=draft')).body.items).toHaveLength(1);
});

test("clears a void invoice's replacement when that draft is deleted", async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const invoice = await createSentInvoice(server, { userId });
  const { body } = await api.post(`/invoices/${invoice.id}/void`, { reissue: true });

  await api.delete(`/invoices/${body.replacedById}`).expect(204);

  const response = await api.get(`/invoices/${invoice.id}`);
  expect(response.body).toMatchObject({ status: 'void', replacedById: null });
});
