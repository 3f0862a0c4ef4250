import { describe, expect } from 'vitest';
import { payInvoice } from '@dev/scenarios/charges';
import { createOutsidePayment, protectInvoice } from '@dev/scenarios/protections';
import { createOwnerWithInvoice } from '@test/invoices';
import { test } from '@test/test-server';

describe('POST /invoices/:id/payments', () => {
  test('lowers the amount due and moves no money', async ({ server }) => {
    const { api, invoice, getInvoice, getBalance } = await createOwnerWithInvoice(server);

    await api.post(`/invoices/${invoice.id}/payments`, { amountCents: 150_000, method: 'check' });

    expect(await getInvoice()).toMatchObject({ status: 'sent', amountDueCents: 250_000 });
    expect(await getBalance('available')).toBe(0);
  });

  test.for([
    { field: 'amountCents', input: { amountCents: 400_001 } },
    { field: 'receivedOn', input: { amountCents: 100, receivedOn: '2027-01-12' } },
  ])('returns 422 when $field is past its limit', async ({ field, input }, { server }) => {
    const { api, invoice } = await createOwnerWithInvoice(server);

    const response = await api.post(`/invoices/${invoice.id}/payments`, {
      ...input,
      method: 'cash',
    });

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  test('returns 409 while a bank payment is processing', async ({ server }) => {
    const { api, invoice } = await createOwnerWithInvoice(server);
    await payInvoice(server, { invoiceId: invoice.id, fieldSet: 'us_bank' });

    const response = await api.post(`/invoices/${invoice.id}/payments`, {
      amountCents: 100,
      method: 'cash',
    });

    expect(response.body).toMatchObject({ status: 409, code: 'payment_processing' });
  });

  test('returns 409 on a funded invoice until the debit is confirmed', async ({ server }) => {
    const { api, ids } = await createOwnerWithInvoice(server);
    await protectInvoice(server, ids);

    const response = await api.post(`/invoices/${ids.invoiceId}/payments`, {
      amountCents: 400_000,
      method: 'wire',
    });

    expect(response.body).toMatchObject({ status: 409, code: 'debit_not_confirmed' });
  });

  test('debits the funding once it is confirmed, even below zero', async ({ server }) => {
    const { api, ids, getState, getBalance } = await createOwnerWithInvoice(server);
    await protectInvoice(server, ids);

    await api.post(`/invoices/${ids.invoiceId}/payments`, {
      amountCents: 400_000,
      method: 'wire',
      confirmedDebitCents: 400_000,
    });

    expect(await getState()).toBe('recovered');
    expect(await getBalance('available')).toBe(-12_000);
  });

  test("collects the guarantee's fee when it closes the invoice", async ({ server }) => {
    const { ids, getState, getBalance } = await createOwnerWithInvoice(server);
    await protectInvoice(server, { ...ids, option: 'guarantee30' });

    await createOutsidePayment(server, { ...ids, amountCents: 400_000 });

    expect(await getState()).toBe('closed');
    expect(await getBalance('available')).toBe(-6_000);
  });
});

test('GET /invoices/:id/payment-preview shows the debit on a funded invoice', async ({
  server,
}) => {
  const { api, ids } = await createOwnerWithInvoice(server);
  await protectInvoice(server, ids);

  const response = await api.get(`/invoices/${ids.invoiceId}/payment-preview?amountCents=100000`);

  expect(response.body).toEqual({
    remainingCents: 300_000,
    repaidCents: 100_000,
    guaranteeFeeCents: 0,
    debitCents: 100_000,
    availableAfterCents: 288_000,
  });
});

describe('POST /invoice-payments/:id/undo', () => {
  test('returns the fee and reopens a closed guarantee', async ({ server }) => {
    const { api, ids, getState, getBalance } = await createOwnerWithInvoice(server);
    await protectInvoice(server, { ...ids, option: 'guarantee30' });
    const payment = await createOutsidePayment(server, { ...ids, amountCents: 400_000 });

    await api.post(`/invoice-payments/${payment.id}/undo`);

    expect(await getState()).toBe('approved');
    expect(await getBalance('available')).toBe(0);
  });

  test('keeps the fee collected when funding came between two undos', async ({ server }) => {
    const { api, ids, getBalance } = await createOwnerWithInvoice(server);
    await protectInvoice(server, { ...ids, option: 'guarantee30' });
    const first = await createOutsidePayment(server, { ...ids, amountCents: 100_000 });
    const second = await createOutsidePayment(server, { ...ids, amountCents: 300_000 });
    await server.clock.moveTo(new Date('2027-03-15T15:00:00Z'));

    await api.post(`/invoice-payments/${first.id}/undo`);
    await api.post(`/invoice-payments/${second.id}/undo`);

    expect(await getBalance('fee_revenue')).toBe(6_000);
  });

  test('returns 409 the second time', async ({ server }) => {
    const { api, ids } = await createOwnerWithInvoice(server);
    const payment = await createOutsidePayment(server, { ...ids, amountCents: 100_000 });
    await api.post(`/invoice-payments/${payment.id}/undo`);

    const response = await api.post(`/invoice-payments/${payment.id}/undo`);

    expect(response.body).toMatchObject({ status: 409, code: 'payment_already_undone' });
  });

  test('returns 409 for an online payment', async ({ server }) => {
    const { api, invoice } = await createOwnerWithInvoice(server);
    await payInvoice(server, { invoiceId: invoice.id });
    const [payment] = (await api.get(`/invoices/${invoice.id}/payments`)).body.items;

    const response = await api.post(`/invoice-payments/${payment.id}/undo`);

    expect(response.body).toMatchObject({ status: 409, code: 'payment_not_undoable' });
  });

  test("returns 404 for another owner's payment", async ({ server }) => {
    const { ids } = await createOwnerWithInvoice(server);
    const payment = await createOutsidePayment(server, { ...ids, amountCents: 100_000 });
    const otherOwner = await server.createApprovedOwner();

    const response = await otherOwner.api.post(`/invoice-payments/${payment.id}/undo`);

    expect(response.status).toBe(404);
  });
});
