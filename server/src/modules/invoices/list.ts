import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { containsText, normalizeText } from '@/db/text-search';
import { buildKeyset, buildPage, type Page } from '@/http/pagination';
import { clients } from '@/modules/clients/tables';
import { calculateAmountDueCents } from './invoice-rows';
import { loadProtections } from './invoices';
import type { InvoiceListItem, InvoiceQuery } from './schemas';
import { invoices } from './tables';

const MAXIMUM_MATCHED_CLIENT_COUNT = 100;

const LIST_COLUMNS = {
  id: invoices.id,
  userId: invoices.userId,
  clientId: invoices.clientId,
  clientName: sql<string>`case when ${invoices.status} = 'draft'
    then ${clients.name} else ${invoices.clientName} end`,
  number: invoices.number,
  status: invoices.status,
  currency: invoices.currency,
  subtotalCents: invoices.subtotalCents,
  totalCents: invoices.totalCents,
  totalUsdCents: invoices.totalUsdCents,
  paidCents: invoices.paidCents,
  isPaymentProcessing: invoices.isPaymentProcessing,
  recurring: invoices.recurring,
  issueDate: invoices.issueDate,
  dueDate: invoices.dueDate,
  sentAt: invoices.sentAt,
  viewedAt: invoices.viewedAt,
  paidAt: invoices.paidAt,
  listedAt: invoices.listedAt,
};

/** Matches the invoice's own text, or the current name of a client who was renamed since. */
async function buildSearchFilter(
  db: Database,
  userId: string,
  query: string,
): Promise<SQL | undefined> {
  // A subquery in the `or` would keep PostgreSQL from using the trigram index.
  const matchedClients = await db
    .select({ id: clients.id })
    .from(clients)
    .where(
      and(
        eq(clients.userId, userId),
        // The indexed text narrows the scan. It also holds the e-mail address, which must not match.
        containsText(clients.searchText, query),
        containsText(normalizeText(clients.name), query),
      ),
    )
    .limit(MAXIMUM_MATCHED_CLIENT_COUNT);
  const clientIds = matchedClients.map(({ id }) => id);
  return or(containsText(invoices.searchText, query), inArray(invoices.clientId, clientIds));
}

export async function listInvoices(
  db: Database,
  { userId, status, clientId, query, ...page }: { userId: string } & InvoiceQuery,
): Promise<Page<InvoiceListItem>> {
  const keyset = buildKeyset(invoices.listedAt, invoices.id, page);
  const rows = await db
    .select(LIST_COLUMNS)
    .from(invoices)
    .innerJoin(clients, eq(clients.id, invoices.clientId))
    .where(
      and(
        eq(invoices.userId, userId),
        status ? eq(invoices.status, status) : undefined,
        clientId ? eq(invoices.clientId, clientId) : undefined,
        query ? await buildSearchFilter(db, userId, query) : undefined,
        keyset.where,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);

  const invoiceIds = rows.map(({ id }) => id);
  const getProtection = await loadProtections(db, invoiceIds);
  const items = rows.map((row) => ({
    ...row,
    ...getProtection(row.id),
    amountDueCents: calculateAmountDueCents(row),
  }));
  return buildPage(items, page, (item) => item.listedAt);
}
