import { isInvoiceOpen } from '@shared/invoice-rules';
import { addDays } from '@/dates';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { POLICY } from '@/policy';
import { getInvoiceRow, updateInvoiceRow } from './invoice-rows';
import type { InvoiceRow, InvoiceStatus } from './tables';

/** The only rule for an invoice's status. `today` is the date in the owner's time zone. */
export function deriveInvoiceStatus(
  invoice: Pick<InvoiceRow, 'sentAt' | 'voidedAt' | 'totalCents' | 'paidCents' | 'dueDate'>,
  today: string,
): InvoiceStatus {
  if (!invoice.sentAt) return 'draft';
  if (invoice.voidedAt) return 'void';
  if (invoice.paidCents >= invoice.totalCents) return 'paid';
  return today > invoice.dueDate ? 'overdue' : 'sent';
}

/** Returns the first reminder date that is later than `today`, or null after the last one. */
export function findNextReminderDate(dueDate: string, today: string): string | null {
  const dates = POLICY.invoices.reminderOffsetDays.map((dayCount) => addDays(dueDate, dayCount));
  return dates.find((date) => date > today) ?? null;
}

/** Saves `changes` to a current row, with the status and the dates that follow from them. */
export function applyInvoiceChanges(
  transaction: OwnerTransaction,
  invoice: InvoiceRow,
  changes: Partial<InvoiceRow>,
): Promise<InvoiceRow> {
  const { now, today } = transaction;
  const changed = { ...invoice, ...changes };
  const status = deriveInvoiceStatus(changed, today);
  const needsReminders = changed.remindersEnabled && isInvoiceOpen({ status });
  return updateInvoiceRow(transaction, invoice.id, {
    ...changes,
    status,
    listedAt: status === invoice.status ? invoice.listedAt : now,
    paidAt: status === 'paid' ? (invoice.paidAt ?? now) : null,
    nextReminderDate: needsReminders
      ? (changed.nextReminderDate ?? findNextReminderDate(changed.dueDate, today))
      : null,
  });
}

/** `paidCents` is the new total of the invoice's payments, not an increment. */
export async function updateInvoicePayment(
  transaction: OwnerTransaction,
  invoice: Pick<InvoiceRow, 'id'>,
  changes: Partial<Pick<InvoiceRow, 'paidCents' | 'isPaymentProcessing' | 'remindersEnabled'>>,
): Promise<InvoiceRow> {
  // The caller's row may predate an earlier update in the same transaction.
  const current = await getInvoiceRow(transaction.db, { ...transaction, id: invoice.id });
  return applyInvoiceChanges(transaction, current, {
    paidCents: changes.paidCents ?? current.paidCents,
    isPaymentProcessing: changes.isPaymentProcessing ?? current.isPaymentProcessing,
    remindersEnabled: changes.remindersEnabled ?? current.remindersEnabled,
  });
}
