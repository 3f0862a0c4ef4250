import { describe, expect } from 'vitest';
import { linkBank } from '@dev/scenarios/banking';
import { createDraftInvoice, createSentInvoice } from '@dev/scenarios/invoices';
import { createProtectionRequest } from '@dev/scenarios/protections';
import { createOwnerWithInvoice } from '@test/invoices';
import { test } from '@test/test-server';

describe('GET /invoices/:id/protection-offer', () => {
  test('quotes both options with fee, amount received and date', async ({ server }) => {
    const { getOffer } = await createOwnerWithInvoice(server);

    expect(await getOffer()).toMatchObject({
      ineligibility: null,
      termsUrl: `${server.url}/legal/protection-terms`,
      quotes: [
        { option: 'immediate', feeCents: 12_000, netCents: 388_000, guaranteeDate: null },
        { option: 'guarantee30', feeCents: 6_000, netCents: 394_000, guaranteeDate: '2027-03-12' },
      ],
    });
  });

  test.for([
    { dayCount: 31, dueDate: '2027-02-11', feeCents: 16_000 },
    { dayCount: 61, dueDate: '2027-03-13', feeCents: 20_000 },
    { dayCount: 90, dueDate: '2027-04-11', feeCents: 20_000 },
  ])('quotes $feeCents cents when due in $dayCount days', async (row, { server }) => {
    const { getOffer } = await createOwnerWithInvoice(server, { dueDate: row.dueDate });

    expect((await getOffer()).quotes[0].feeCents).toBe(row.feeCents);
  });

  test('quotes a foreign invoice in USD at the reference rate', async ({ server }) => {
    const { getOffer } = await createOwnerWithInvoice(server, {
      currency: 'EUR',
      totalCents: 123_457,
    });

    expect((await getOffer()).quotes[0]).toMatchObject({ coveredCents: 133_334, feeCents: 4_000 });
  });

  test('names the first eligible date when the due date is 91 days away', async ({ server }) => {
    const { getOffer } = await createOwnerWithInvoice(server, { dueDate: '2027-04-12' });

    expect((await getOffer()).ineligibility).toEqual({
      code: 'due_date_too_late',
      message:
        'Protection covers invoices due within 90 days. You can protect this one from January 12, 2027.',
    });
  });

  test('refuses an overdue invoice before the worker has marked it', async ({ server }) => {
    const { getOffer } = await createOwnerWithInvoice(server);
    await server.clock.moveTo(new Date('2027-02-11T05:00:00Z'));

    expect((await getOffer()).ineligibility.code).toBe('invoice_not_sent');
  });

  test('asks an owner without a Paidwick account to open one', async ({ server }) => {
    const { userId, api } = await server.createApprovedOwner();
    await linkBank(server, { userId });
    const invoice = await createSentInvoice(server, { userId });

    const response = await api.get(`/invoices/${invoice.id}/protection-offer`);

    expect(response.body.ineligibility.code).toBe('account_required');
  });
});

describe('POST /protections', () => {
  test('creates a request that moves no money', async ({ server }) => {
    const { api, invoice, getBalance } = await createOwnerWithInvoice(server);

    const response = await api.post('/protections', { invoiceId: invoice.id, option: 'immediate' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ state: 'requested', feeCents: 12_000, fundedAt: null });
    expect(await getBalance('available')).toBe(0);
  });

  test('returns 409 for a draft', async ({ server }) => {
    const { userId, api } = await server.createOwnerWithAccount();
    const draft = await createDraftInvoice(server, { userId });

    const response = await api.post('/protections', { invoiceId: draft.id, option: 'immediate' });

    expect(response.body).toMatchObject({ status: 409, code: 'invoice_not_sent' });
  });

  test('accepts one of two simultaneous requests for an invoice', async ({ server }) => {
    const { api, invoice } = await createOwnerWithInvoice(server);
    const body = { invoiceId: invoice.id, option: 'immediate' };

    const responses = await Promise.all([1, 2].map(() => api.post('/protections', body)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test.for([
    { totalCents: 2_000_000, status: 201 },
    { totalCents: 2_000_001, status: 422 },
  ])(
    'returns $status for $totalCents cents on top of a pending 3000000 for the client',
    async ({ totalCents, status }, { server }) => {
      const { api, ids, invoice } = await createOwnerWithInvoice(server, { totalCents: 3_000_000 });
      await createProtectionRequest(server, ids);
      const { userId, clientId } = invoice;
      const second = await createSentInvoice(server, { userId, clientId, totalCents });

      const response = await api.post('/protections', {
        invoiceId: second.id,
        option: 'immediate',
      });

      expect(response.status).toBe(status);
    },
  );

  test('returns 409 when the accepted fee differs from the offer', async ({ server }) => {
    const { api, invoice, getOffer } = await createOwnerWithInvoice(server);
    const accepted = { feeCents: 11_000, termsVersion: (await getOffer()).termsVersion };

    const response = await api.post('/protections', {
      invoiceId: invoice.id,
      option: 'immediate',
      accepted,
    });

    expect(response.body).toMatchObject({ status: 409, code: 'offer_changed' });
  });
});

test("GET /protections/:id returns 404 for another owner's protection", async ({ server }) => {
  const { ids } = await createOwnerWithInvoice(server);
  const protection = await createProtectionRequest(server, ids);
  const otherOwner = await server.createApprovedOwner();

  const response = await otherOwner.api.get(`/protections/${protection.id}`);

  expect(response.status).toBe(404);
});
