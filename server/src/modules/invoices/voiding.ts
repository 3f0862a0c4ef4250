import { and, eq, isNotNull } from 'drizzle-orm';
import { isInvoiceOpen } from '@shared/invoice-rules';
import { createConflict } from '@/http/problem';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { copyInvoice } from './drafts';
import { applyInvoiceChanges } from './status';
import { invoiceSeries, type InvoiceRow } from './tables';
import { addInvoiceEvent } from './timeline';

/**
 * Voids an open invoice, adds its `voided` event, and returns the replacement draft if `isReissued`.
 * The caller checks payments and funding first.
 */
export async function markInvoiceVoid(
  transaction: OwnerTransaction,
  invoice: InvoiceRow,
  { isReissued }: { isReissued: boolean },
): Promise<InvoiceRow | undefined> {
  const { db, userId, now, today } = transaction;
  if (!isInvoiceOpen(invoice)) {
    throw createConflict({
      code: 'invoice_not_open',
      detail: `invoiceId ${invoice.id} has status ${invoice.status}, expected sent or overdue`,
      userMessage: 'Only an invoice that is waiting to be paid can be voided.',
    });
  }

  // A series would repeat the mistake in its template, so it stops and the reissue starts anew.
  const [stoppedSeries] = await db
    .update(invoiceSeries)
    .set({ nextRunDate: null })
    .where(
      and(
        eq(invoiceSeries.userId, userId),
        eq(invoiceSeries.templateInvoiceId, invoice.id),
        isNotNull(invoiceSeries.nextRunDate),
      ),
    )
    .returning();

  const replacement = isReissued
    ? await copyInvoice(transaction, invoice, {
        dueDate: invoice.dueDate < today ? today : invoice.dueDate,
        recurring: stoppedSeries?.interval,
        wantsProtection: invoice.wantsProtection,
      })
    : undefined;

  await applyInvoiceChanges(transaction, invoice, { voidedAt: now, replacedById: replacement?.id });
  await addInvoiceEvent(transaction, invoice.id, 'voided');
  return replacement;
}
