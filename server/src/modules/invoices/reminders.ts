import { and, eq, type SQL } from 'drizzle-orm';
import { formatAmount } from '@shared/amounts';
import { formatLongDate } from '@/dates';
import type { Database } from '@/db/database';
import { isLocalDateReached, type DueItem, type DueWork } from '@/jobs/due-work';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { notifyOwner } from '@/modules/notifications/notifications';
import { users } from '@/modules/users/tables';
import { enqueueDelivery } from './delivery';
import { calculateAmountDueCents, getInvoiceRow } from './invoice-rows';
import { applyInvoiceChanges, deriveInvoiceStatus, findNextReminderDate } from './status';
import { invoices } from './tables';

function listDueInvoices(db: Database, where: SQL | undefined, limit: number): Promise<DueItem[]> {
  return db
    .select({ id: invoices.id, userId: invoices.userId })
    .from(invoices)
    .innerJoin(users, eq(users.id, invoices.userId))
    .where(where)
    .limit(limit);
}

export const overdueInvoicesWork: DueWork = {
  name: 'mark_invoices_overdue',
  listDue: (db, { now, limit }) =>
    listDueInvoices(
      db,
      and(eq(invoices.status, 'sent'), isLocalDateReached(invoices.overdueDate, now)),
      limit,
    ),
  run: (dependencies, item) =>
    runOwnerTransaction(dependencies, item.userId, async (transaction) => {
      const invoice = await getInvoiceRow(transaction.db, item);
      if (deriveInvoiceStatus(invoice, transaction.today) === invoice.status) return;

      await applyInvoiceChanges(transaction, invoice, {});
      if (invoice.isPaymentProcessing) return;
      const amountDue = formatAmount(calculateAmountDueCents(invoice), invoice.currency);
      await notifyOwner(transaction, {
        kind: 'invoices',
        title: `${invoice.number} is overdue`,
        body: `${invoice.clientName} owes ${amountDue}, which was due ${formatLongDate(invoice.dueDate)}.`,
        target: { type: 'invoice', id: invoice.id },
      });
    }),
};

/** The next date follows today, so reminders that downtime delayed become one e-mail. */
export const invoiceRemindersWork: DueWork = {
  name: 'send_invoice_reminders',
  listDue: (db, { now, limit }) =>
    listDueInvoices(db, isLocalDateReached(invoices.nextReminderDate, now), limit),
  run: (dependencies, item) =>
    runOwnerTransaction(dependencies, item.userId, async (transaction) => {
      const { db, today } = transaction;
      const invoice = await getInvoiceRow(db, item);
      if (!invoice.nextReminderDate || invoice.nextReminderDate > today) return;

      const nextReminderDate = findNextReminderDate(invoice.dueDate, today);
      await applyInvoiceChanges(transaction, invoice, { nextReminderDate });
      if (!invoice.isPaymentProcessing) await enqueueDelivery(transaction, invoice, 'reminded');
    }),
};
