import { runOwnerTransaction } from '@/journal/owner-transaction';
import { getInvoiceRow } from '@/modules/invoices/invoice-rows';
import { updateInvoicePayment } from '@/modules/invoices/status';
import { markInvoiceVoid } from '@/modules/invoices/voiding';
import type { TestServer } from './test-server';

export function recordCheck(server: TestServer, invoice, paidCents = invoice.totalCents) {
  return runOwnerTransaction(server.dependencies, invoice.userId, (transaction) =>
    updateInvoicePayment(transaction, invoice, { paidCents }),
  );
}

export function voidInvoice(server: TestServer, invoice, isReissued = false) {
  return runOwnerTransaction(server.dependencies, invoice.userId, async (transaction) =>
    markInvoiceVoid(transaction, await getInvoiceRow(transaction.db, invoice), { isReissued }),
  );
}
