import { desc, eq, inArray } from 'drizzle-orm';
import type { Config } from '@/config';
import type { Database } from '@/db/database';
import { getClientRow } from '@/modules/clients/clients';
import { protections } from '@/modules/protections/tables';
import { buildPayLink, calculateAmountDueCents, getInvoiceRow } from './invoice-rows';
import type { Invoice, InvoiceListItem } from './schemas';
import { invoiceSeries } from './tables';
import { listInvoiceEvents } from './timeline';

type ProtectionFields = Pick<InvoiceListItem, 'protectionId' | 'protection'>;

/** Reads the latest protection of each invoice, and returns a lookup by invoice id. */
export async function loadProtections(
  db: Database,
  invoiceIds: string[],
): Promise<(invoiceId: string) => ProtectionFields> {
  const { id, invoiceId, option, state, guaranteeDate, createdAt } = protections;
  const rows = await db
    .selectDistinctOn([invoiceId], { id, invoiceId, summary: { option, state, guaranteeDate } })
    .from(protections)
    .where(inArray(invoiceId, invoiceIds))
    .orderBy(invoiceId, desc(createdAt), desc(id));

  return (requestedId) => {
    const row = rows.find((candidate) => candidate.invoiceId === requestedId);
    return {
      // A rejected request leaves the invoice unprotected; its summary still explains the rejection.
      protectionId: row && row.summary.state !== 'rejected' ? row.id : null,
      protection: row?.summary ?? null,
    };
  };
}

async function findSeries(db: Database, seriesId: string | null): Promise<Invoice['series']> {
  if (!seriesId) return null;
  const { interval, nextRunDate, templateInvoiceId } = invoiceSeries;
  const [series] = await db
    .select({ interval, nextRunDate, templateInvoiceId })
    .from(invoiceSeries)
    .where(eq(invoiceSeries.id, seriesId));
  return series ?? null;
}

export async function getInvoice(
  { db, config }: { db: Database; config: Config },
  { userId, id }: { userId: string; id: string },
): Promise<Invoice> {
  const row = await getInvoiceRow(db, { userId, id });
  const isDraft = row.status === 'draft';
  const [client, getProtection, series, timeline] = await Promise.all([
    isDraft ? getClientRow(db, { userId, id: row.clientId }) : null,
    loadProtections(db, [id]),
    findSeries(db, row.seriesId),
    listInvoiceEvents(db, id),
  ]);
  return {
    id,
    userId,
    clientId: row.clientId,
    clientName: client?.name ?? row.clientName,
    clientEmail: client?.email ?? row.clientEmail,
    number: row.number,
    status: row.status,
    items: row.items,
    currency: row.currency,
    subtotalCents: row.subtotalCents,
    discountCents: row.discountCents,
    taxRatePercent: row.taxRatePercent,
    taxCents: row.taxCents,
    totalCents: row.totalCents,
    totalUsdCents: row.totalUsdCents,
    paidCents: row.paidCents,
    amountDueCents: calculateAmountDueCents(row),
    isPaymentProcessing: row.isPaymentProcessing,
    poNumber: row.poNumber,
    notes: row.notes,
    recurring: row.recurring,
    wantsProtection: row.wantsProtection,
    remindersEnabled: row.remindersEnabled,
    nextReminderDate: row.nextReminderDate,
    issueDate: row.issueDate,
    dueDate: row.dueDate,
    sentAt: row.sentAt,
    viewedAt: row.viewedAt,
    paidAt: row.paidAt,
    listedAt: row.listedAt,
    createdAt: row.createdAt,
    paymentLink: isDraft ? null : buildPayLink(config, row),
    pdfUri: `${config.publicUrl}/invoices/${id}/pdf`,
    replacedById: row.replacedById,
    ...getProtection(id),
    series,
    timeline,
  };
}
