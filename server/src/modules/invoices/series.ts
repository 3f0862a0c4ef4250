import { eq } from 'drizzle-orm';
import { formatAmount } from '@shared/amounts';
import { getNextSeriesDate } from '@/dates';
import { getOnlyRow } from '@/db/database';
import { createConflict, Problem } from '@/http/problem';
import { isLocalDateReached, type DueWork } from '@/jobs/due-work';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { notifyOwner } from '@/modules/notifications/notifications';
import { users } from '@/modules/users/tables';
import { copyInvoice } from './drafts';
import { getInvoiceRow } from './invoice-rows';
import { sendDraft } from './sending';
import { invoiceSeries, type InvoiceSeriesRow } from './tables';

async function setNextRunDate(
  { db }: OwnerTransaction,
  seriesId: string,
  nextRunDate: string | null,
): Promise<void> {
  await db.update(invoiceSeries).set({ nextRunDate }).where(eq(invoiceSeries.id, seriesId));
}

/** Stops the series of any of its invoices. Those already sent stay as they are. */
export async function stopSeries(transaction: OwnerTransaction, invoiceId: string): Promise<void> {
  const { db, userId } = transaction;
  const { seriesId } = await getInvoiceRow(db, { userId, id: invoiceId });
  if (!seriesId) {
    throw createConflict({
      code: 'invoice_not_recurring',
      detail: `invoiceId ${invoiceId} belongs to no series`,
      userMessage: "This invoice doesn't repeat.",
    });
  }
  await setNextRunDate(transaction, seriesId, null);
}

async function sendNextInvoice(
  transaction: OwnerTransaction,
  series: InvoiceSeriesRow,
): Promise<void> {
  const { db, userId } = transaction;
  const template = await getInvoiceRow(db, { userId, id: series.templateInvoiceId });
  const draft = await copyInvoice(transaction, template);
  const target = { type: 'invoice', id: draft.id } as const;
  try {
    const { number, clientName, totalCents, currency } = await sendDraft(
      transaction,
      draft,
      series,
    );
    await notifyOwner(transaction, {
      kind: 'invoices',
      title: `${number} was sent`,
      body: `Your ${series.interval} invoice for ${formatAmount(totalCents, currency)} went to ${clientName}.`,
      target,
    });
  } catch (error) {
    // sendDraft refuses before it writes, so the draft remains for the owner to send.
    if (!(error instanceof Problem)) throw error;
    await notifyOwner(transaction, {
      kind: 'invoices',
      title: `Your ${series.interval} invoice to ${draft.clientName} is still a draft`,
      body: error.body.userMessage,
      target,
    });
  }
}

/** Bills each period once, also those that downtime delayed. Later dates keep the anchor day. */
export const invoiceSeriesWork: DueWork = {
  name: 'send_recurring_invoices',
  listDue: (db, { now, limit }) =>
    db
      .select({ id: invoiceSeries.id, userId: invoiceSeries.userId })
      .from(invoiceSeries)
      .innerJoin(users, eq(users.id, invoiceSeries.userId))
      .where(isLocalDateReached(invoiceSeries.nextRunDate, now))
      .limit(limit),
  run: (dependencies, { id, userId }) =>
    runOwnerTransaction(dependencies, userId, async (transaction) => {
      const { db, today } = transaction;
      const series = getOnlyRow(
        await db.select().from(invoiceSeries).where(eq(invoiceSeries.id, id)),
      );
      let runDate = series.nextRunDate;
      while (runDate && runDate <= today) {
        await sendNextInvoice(transaction, series);
        runDate = getNextSeriesDate(series.anchorDate, series.interval, runDate);
      }
      await setNextRunDate(transaction, id, runDate);
    }),
};
