import { createConflict } from '@/http/problem';
import type { InvoiceRow } from '@/modules/invoices/tables';

const STATUS_MESSAGES = {
  draft: "This invoice hasn't been sent yet.",
  paid: 'This invoice is already paid.',
  void: 'This invoice is void.',
};

export function assertNoPaymentInFlight(invoice: InvoiceRow): void {
  if (!invoice.isPaymentProcessing) return;
  throw createConflict({
    code: 'payment_processing',
    detail: `invoiceId ${invoice.id} has an online payment in flight`,
    userMessage: 'A payment on this invoice is still processing. Wait for it to finish.',
  });
}

/** Throws 409 unless the invoice is waiting to be paid and no online payment is in flight. */
export function assertInvoicePayable(invoice: InvoiceRow): void {
  const { id, status } = invoice;
  if (status !== 'sent' && status !== 'overdue') {
    throw createConflict({
      code: 'invoice_not_open',
      detail: `invoiceId ${id} has status ${status}, expected sent or overdue`,
      userMessage: STATUS_MESSAGES[status],
    });
  }
  assertNoPaymentInFlight(invoice);
}
