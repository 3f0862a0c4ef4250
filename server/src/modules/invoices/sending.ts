import { eq, max } from 'drizzle-orm';
import { isInvoiceOpen } from '@shared/invoice-rules';
import { getNextSeriesDate } from '@/dates';
import { createId } from '@/db/columns';
import { getOnlyRow } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { createConflict, createRefusal } from '@/http/problem';
import { consumeRateLimit } from '@/http/rate-limit';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { createLinkToken } from '@/link-tokens';
import { requirePayoutAccount } from '@/modules/accounts/accounts';
import { getClientRow } from '@/modules/clients/clients';
import { RATE_LIMITS } from '@/policy';
import { enqueueDelivery, type DeliveryKind } from './delivery';
import { buildInvoiceParties } from './drafts';
import { getInvoiceRow } from './invoice-rows';
import { getInvoice } from './invoices';
import type { Invoice } from './schemas';
import { applyInvoiceChanges } from './status';
import { invoices, invoiceSeries, type InvoiceRow, type InvoiceSeriesRow } from './tables';

/** The owner lock serializes sends, and a failed send rolls back, so the numbers have no gaps. */
async function getNextSequenceNumber({ db, userId }: OwnerTransaction): Promise<number> {
  const { lastNumber } = getOnlyRow(
    await db
      .select({ lastNumber: max(invoices.sequenceNumber) })
      .from(invoices)
      .where(eq(invoices.userId, userId)),
  );
  return (lastNumber ?? 0) + 1;
}

/** Returns the id of the new series, or null for an invoice that does not recur. */
async function startSeries(
  { db, userId, today }: OwnerTransaction,
  { id: templateInvoiceId, recurring: interval }: InvoiceRow,
): Promise<string | null> {
  if (interval === 'none') return null;
  const id = createId();
  const nextRunDate = getNextSeriesDate(today, interval, today);
  await db
    .insert(invoiceSeries)
    .values({ id, userId, templateInvoiceId, interval, anchorDate: today, nextRunDate });
  return id;
}

/** Numbers and freezes a draft, and queues its e-mail. `series` is the series that made it. */
export async function sendDraft(
  transaction: OwnerTransaction,
  draft: InvoiceRow,
  series?: InvoiceSeriesRow,
): Promise<InvoiceRow> {
  const { db, userId, owner, now, today } = transaction;
  if (draft.totalCents === 0) {
    throw createRefusal({
      code: 'zero_total',
      detail: `invoiceId ${draft.id} has totalCents 0`,
      userMessage: 'The total is zero. Add a price before you send this invoice.',
      field: 'items',
    });
  }
  await requirePayoutAccount(transaction);

  const client = await getClientRow(db, { userId, id: draft.clientId });
  const sequenceNumber = await getNextSequenceNumber(transaction);
  const number = `INV-${String(sequenceNumber).padStart(4, '0')}`;
  const invoice = await applyInvoiceChanges(transaction, draft, {
    ...buildInvoiceParties(owner, client),
    sequenceNumber,
    number,
    searchText: `${number.toLowerCase()} ${draft.searchText}`,
    payToken: createLinkToken(),
    issueDate: today,
    sentAt: now,
    recurring: series?.interval ?? draft.recurring,
    seriesId: series?.id ?? (await startSeries(transaction, draft)),
  });
  await enqueueDelivery(transaction, invoice, 'sent');
  return invoice;
}

/** Repeating the request returns the sent invoice and mails nothing. */
export async function sendInvoice(
  dependencies: Dependencies,
  params: { userId: string; id: string },
): Promise<Invoice> {
  await consumeRateLimit(dependencies, RATE_LIMITS.invoiceSends, params.userId);
  return runOwnerTransaction(dependencies, params.userId, async (transaction) => {
    const invoice = await getInvoiceRow(transaction.db, params);
    if (invoice.status === 'draft') await sendDraft(transaction, invoice);
    return getInvoice(transaction, params);
  });
}

/** Mails an open invoice again, as a copy or as a reminder. */
export async function resendInvoice(
  dependencies: Dependencies,
  params: { userId: string; id: string },
  kind: Exclude<DeliveryKind, 'sent'>,
): Promise<Invoice> {
  await consumeRateLimit(dependencies, RATE_LIMITS.invoiceResends, params.userId);
  return runOwnerTransaction(dependencies, params.userId, async (transaction) => {
    const invoice = await getInvoiceRow(transaction.db, params);
    if (!isInvoiceOpen(invoice)) {
      throw createConflict({
        code: 'invoice_not_open',
        detail: `invoiceId ${invoice.id} has status ${invoice.status}, expected sent or overdue`,
        userMessage: "This invoice isn't waiting to be paid, so there is nothing to send.",
      });
    }
    if (invoice.isPaymentProcessing) {
      throw createConflict({
        code: 'payment_processing',
        detail: `invoiceId ${invoice.id} has a payment in flight`,
        userMessage: `A payment from ${invoice.clientName} is already on its way.`,
      });
    }
    await enqueueDelivery(transaction, invoice, kind);
    return getInvoice(transaction, params);
  });
}
