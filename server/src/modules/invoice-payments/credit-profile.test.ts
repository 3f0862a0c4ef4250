import { describe, expect } from 'vitest';
import { payInvoice } from '@dev/scenarios/charges';
import { createSentInvoice } from '@dev/scenarios/invoices';
import { createOutsidePayment, protectInvoice } from '@dev/scenarios/protections';
import { createOwnerWithInvoice } from '@test/invoices';
import { test } from '@test/test-server';

describe('GET /credit-profile', () => {
  test('gives a rate of 0.5 for one timely and one late payment', async ({ server }) => {
    const { api, ids } = await createOwnerWithInvoice(server);
    const late = await createSentInvoice(server, { userId: ids.userId, dueDate: '2027-01-11' });
    await server.moveClock('2027-01-12T15:00:00Z');
    await payInvoice(server, { invoiceId: ids.invoiceId });
    await payInvoice(server, { invoiceId: late.id });

    const response = await api.get('/credit-profile');

    expect(response.body).toMatchObject({ paidCount: 2, onTimeRate: 0.5 });
  });

  test('leaves out payments received elsewhere', async ({ server }) => {
    const { api, ids } = await createOwnerWithInvoice(server);
    await createOutsidePayment(server, { ...ids, amountCents: 400_000 });

    const response = await api.get('/credit-profile');

    expect(response.body).toMatchObject({ paidCount: 0, onTimeRate: 0 });
  });

  test('flags the credit line after five protected invoices', async ({ server }) => {
    const { userId, api } = await server.createOwnerWithAccount();
    for (let index = 0; index < 5; index += 1) {
      const { id: invoiceId } = await createSentInvoice(server, { userId });
      await protectInvoice(server, { userId, invoiceId });
      await payInvoice(server, { invoiceId });
    }

    const response = await api.get('/credit-profile');

    expect(response.body).toMatchObject({ protectedCount: 5, eligibleFlags: ['credit_line'] });
  });
});
