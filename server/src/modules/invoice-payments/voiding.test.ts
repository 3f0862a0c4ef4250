import { describe, expect } from 'vitest';
import { payInvoice } from '@dev/scenarios/charges';
import { createOutsidePayment, protectInvoice } from '@dev/scenarios/protections';
import { createOwnerWithInvoice } from '@test/invoices';
import { test } from '@test/test-server';

describe('POST /invoices/:id/void', () => {
  test('closes an unfunded protection at no fee', async ({ server }) => {
    const { api, ids, getBalance } = await createOwnerWithInvoice(server);
    await protectInvoice(server, { ...ids, option: 'guarantee30' });

    const response = await api.post(`/invoices/${ids.invoiceId}/void`);

    expect(response.body).toMatchObject({ status: 'void', protection: { state: 'closed' } });
    expect(await getBalance('available')).toBe(0);
  });

  test('links the void invoice to a new draft when reissuing', async ({ server }) => {
    const { api, invoice } = await createOwnerWithInvoice(server);

    const response = await api.post(`/invoices/${invoice.id}/void`, { reissue: true });

    const draft = await api.get(`/invoices/${response.body.replacedById}`);
    expect(draft.body).toMatchObject({ status: 'draft', totalCents: 400_000 });
  });

  test('returns 409 for a part-paid invoice', async ({ server }) => {
    const { api, ids } = await createOwnerWithInvoice(server);
    await createOutsidePayment(server, { ...ids, amountCents: 100 });

    const response = await api.post(`/invoices/${ids.invoiceId}/void`);

    expect(response.body).toMatchObject({ status: 409, code: 'invoice_has_payments' });
  });

  test('returns 409 for a funded invoice', async ({ server }) => {
    const { api, ids } = await createOwnerWithInvoice(server);
    await protectInvoice(server, ids);

    const response = await api.post(`/invoices/${ids.invoiceId}/void`);

    expect(response.body).toMatchObject({ status: 409, code: 'invoice_funded' });
  });

  test('returns 409 while a bank payment is processing', async ({ server }) => {
    const { api, invoice } = await createOwnerWithInvoice(server);
    await payInvoice(server, { invoiceId: invoice.id, fieldSet: 'us_bank' });

    const response = await api.post(`/invoices/${invoice.id}/void`);

    expect(response.body).toMatchObject({ status: 409, code: 'payment_processing' });
  });
});
