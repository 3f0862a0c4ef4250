import { and, eq } from 'drizzle-orm';
import { getOnlyRow, type Database } from '@/db/database';
import { buildKeyset, buildPage, type Page, type PageQuery } from '@/http/pagination';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { reverseIncome } from '@/modules/goals/income';
import { getInvoiceRow } from '@/modules/invoices/invoice-rows';
import { updateInvoicePayment } from '@/modules/invoices/status';
import type { InvoiceRow } from '@/modules/invoices/tables';
import { advanceProtection, revertProtection } from '@/modules/protections/payment-effects';
import type { InvoicePayment } from './schemas';
import { invoicePayments, type InvoicePaymentRow } from './tables';

type NewPayment = Omit<
  typeof invoicePayments.$inferInsert,
  'userId' | 'invoiceId' | 'isOnTime' | 'createdAt'
>;

export function serializePayment(row: InvoicePaymentRow): InvoicePayment {
  const { userId, repaidInvoiceCents, isOnTime, ...payment } = row;
  return payment;
}

/** Each payment posts at most one entry, so that a reversal undoes exactly what it caused. */
export function getPaymentEntryKey({ id, chargeId }: InvoicePaymentRow): string {
  return `invoice-payment:${chargeId ?? id}`;
}

/** Saves a payment and updates its invoice and protection. The caller posts the payment's entry. */
export async function addPayment(
  transaction: OwnerTransaction,
  invoice: InvoiceRow,
  values: NewPayment,
): Promise<InvoicePaymentRow> {
  const { db, userId, now } = transaction;
  const isOnTime = values.receivedOn <= invoice.dueDate;
  const payment = getOnlyRow(
    await db
      .insert(invoicePayments)
      .values({ ...values, userId, invoiceId: invoice.id, isOnTime, createdAt: now })
      .returning(),
  );
  const updatedInvoice = await updateInvoicePayment(transaction, invoice, {
    paidCents: invoice.paidCents + payment.amountCents,
    isPaymentProcessing: false,
  });
  await advanceProtection(transaction, updatedInvoice, payment);
  return payment;
}

/** Reverses a payment's entry, reopens its invoice and moves the protection back. */
export async function reversePayment(
  transaction: OwnerTransaction,
  invoice: InvoiceRow,
  payment: InvoicePaymentRow,
): Promise<InvoicePaymentRow> {
  const { db, now } = transaction;
  await reverseIncome(transaction, getPaymentEntryKey(payment), {
    type: 'reversal',
    description: invoice.clientName,
    detail: `${invoice.number} payment ${payment.chargeId ? 'returned' : 'undone'}`,
    target: { type: 'invoice', id: invoice.id },
  });
  const updatedInvoice = await updateInvoicePayment(transaction, invoice, {
    paidCents: invoice.paidCents - (payment.amountCents - payment.reducedCents),
  });
  await revertProtection(transaction, updatedInvoice, payment);
  return getOnlyRow(
    await db
      .update(invoicePayments)
      .set({ reversedAt: now })
      .where(eq(invoicePayments.id, payment.id))
      .returning(),
  );
}

/** Newest first, reversed payments included. */
export async function listInvoicePayments(
  db: Database,
  params: PageQuery & { userId: string; invoiceId: string },
): Promise<Page<InvoicePayment>> {
  const invoice = await getInvoiceRow(db, { userId: params.userId, id: params.invoiceId });
  const keyset = buildKeyset(invoicePayments.createdAt, invoicePayments.id, params);
  const rows = await db
    .select()
    .from(invoicePayments)
    .where(and(eq(invoicePayments.invoiceId, invoice.id), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return buildPage(rows.map(serializePayment), params, (payment) => payment.createdAt);
}
