import { createConflict } from '@/http/problem';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { getInvoiceRow } from '@/modules/invoices/invoice-rows';
import { markInvoiceVoid } from '@/modules/invoices/voiding';
import { endProtection } from '@/modules/protections/payment-effects';
import { findLatestProtection } from '@/modules/protections/protections';
import { assertInvoicePayable } from './guards';

/** Voids an invoice that has no payment and no funding, and closes its protection at no fee. */
export async function voidInvoice(
  transaction: OwnerTransaction,
  { id, isReissued }: { id: string; isReissued: boolean },
): Promise<void> {
  const { db, userId } = transaction;
  const invoice = await getInvoiceRow(db, { userId, id });
  assertInvoicePayable(invoice);
  const protection = await findLatestProtection(db, id);
  if (protection?.fundedAt) {
    throw createConflict({
      code: 'invoice_funded',
      detail: `invoiceId ${id} was funded by protectionId ${protection.id}`,
      userMessage: "We've already paid you for this invoice, so it can't be voided.",
    });
  }
  if (invoice.paidCents > 0) {
    throw createConflict({
      code: 'invoice_has_payments',
      detail: `invoiceId ${id} has paidCents ${invoice.paidCents}, expected 0`,
      userMessage: "An invoice with a payment can't be voided. Undo or refund the payment first.",
    });
  }
  await endProtection(transaction, id);
  await markInvoiceVoid(transaction, invoice, { isReissued });
}
