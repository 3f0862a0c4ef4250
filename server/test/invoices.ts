import { createSentInvoice, type InvoiceOptions } from '@dev/scenarios/invoices';
import { createOutsidePayment } from '@dev/scenarios/protections';
import { getBalanceCents } from '@/journal/balances';
import type { LedgerAccountName } from '@/journal/tables';
import type { TestServer } from './test-server';

/** A New York owner with an empty account and a sent invoice: $4,000.00, due 2027-02-10. */
export async function createOwnerWithInvoice(
  server: TestServer,
  options: Partial<InvoiceOptions> = {},
) {
  const owner = await server.createOwnerWithAccount();
  const { userId, api } = owner;
  const invoice = await createSentInvoice(server, { userId, totalCents: 400_000, ...options });
  const invoiceId = invoice.id;
  return {
    owner,
    api,
    invoice,
    ids: { userId, invoiceId },
    getBalance: (name: LedgerAccountName) => getBalanceCents({ db: server.db, userId }, name),
    getInvoice: async () => (await api.get(`/invoices/${invoiceId}`)).body,
    getOffer: async () => (await api.get(`/invoices/${invoiceId}/protection-offer`)).body,
    getState: async () => (await api.get(`/invoices/${invoiceId}`)).body.protection?.state,
  };
}

/** Records a check for `amountCents`, by default the invoice's total. */
export function recordCheck(server: TestServer, invoice, amountCents = invoice.totalCents) {
  return createOutsidePayment(server, {
    userId: invoice.userId,
    invoiceId: invoice.id,
    amountCents,
  });
}
