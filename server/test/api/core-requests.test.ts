import { expect } from 'vitest';
import { saveCard } from '@dev/scenarios/charges';
import { createOwnerWithLinkedBank } from '../banking';
import { createOwnerWithClient } from '../charges';
import { createOwnerWithInvoice } from '../invoices';
import { test } from '../test-server';

// Callers depend on these bodies and field names. A new request field must be optional.

test('creates a goal from a name and a rule', async ({ server }) => {
  const { api } = await server.createOwnerWithAccount();
  const body = { name: 'Taxes', ruleType: 'percent', rulePercent: 20 };

  const response = await api.post('/goals', body).expect(201);

  expect(response.body).toMatchObject({
    ...body,
    targetCents: null,
    ruleMonthlyCents: null,
    balanceCents: 0,
    active: true,
  });
});

test('creates a transfer from two accounts and an amount', async ({ server }) => {
  const { api, inbound } = await createOwnerWithLinkedBank(server);
  const body = { ...inbound, amountCents: 5_000 };

  const response = await api.post('/transfers', body).expect(201);

  expect(response.body).toMatchObject({
    ...body,
    memo: '',
    scheduledFor: '2027-01-11',
    status: 'processing',
  });
});

test('creates and sends an invoice from a client, lines, a currency and a date', async ({
  server,
}) => {
  const { api, clientId, userId } = await createOwnerWithClient(server);
  const items = [{ desc: 'Design', qty: 2, unitCents: 15_000 }];
  const body = { clientId, items, currency: 'USD', dueDate: '2027-02-10' };
  const { id } = (await api.post('/invoices', body).expect(201)).body;

  const response = await api.post(`/invoices/${id}/send`).expect(200);

  expect(response.body).toMatchObject({
    ...body,
    userId,
    number: 'INV-0001',
    subtotalCents: 30_000,
    status: 'sent',
    recurring: 'none',
    protectionId: null,
    paymentLink: expect.stringContaining('/pay/'),
    pdfUri: `${server.url}/invoices/${id}/pdf`,
  });
});

test('requests protection from an invoice and an option', async ({ server }) => {
  const { api, invoice } = await createOwnerWithInvoice(server);
  const body = { invoiceId: invoice.id, option: 'guarantee30' };

  const response = await api.post('/protections', body).expect(201);

  expect(response.body).toMatchObject({
    ...body,
    feeCents: 6_000,
    state: 'requested',
    fundedAt: null,
    guaranteeDate: '2027-03-12',
  });
});

test('creates a plan from a client, an amount and an interval', async ({ server }) => {
  const { api, clientId } = await createOwnerWithClient(server);
  await saveCard(server, { clientId });
  const body = { clientId, amountCents: 20_000, interval: 'monthly' };

  const response = await api.post('/plans', body).expect(201);

  expect(response.body).toMatchObject({ ...body, nextRunAt: '2027-02-11', active: true });
});

test('creates and submits a formation in two requests', async ({ server }) => {
  const { api, userId } = await server.createApprovedOwner();
  const body = {
    entityType: 'llc',
    state: 'DE',
    name: 'Vega Studio LLC',
    members: [{ name: 'Nora Vega', percent: 100 }],
    registeredAgent: { kind: 'provided' },
  };
  const { id } = (await api.post('/formations', body).expect(201)).body;

  const response = await api.post(`/formations/${id}/submit`).expect(200);

  expect(response.body).toMatchObject({
    ...body,
    userId,
    status: 'submitted',
    einStatus: 'none',
    ein: null,
  });
});
