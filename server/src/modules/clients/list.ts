import { and, desc, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { containsText } from '@/db/text-search';
import type { Page } from '@/http/pagination';
import { requireFound } from '@/http/problem';
import {
  invoices,
  OPEN_INVOICE_STATUSES,
  openInvoiceCounts,
  sumUsdCents,
  unpaidCents,
} from '@/modules/invoices/tables';
import type { Client, ClientQuery } from './schemas';
import { clients } from './tables';

/** How fast a client pays is judged by their latest invoices, which also bounds the query. */
const RECENT_INVOICE_COUNT = 12;

async function selectClients(
  db: Database,
  where: SQL | undefined,
  limit: number,
): Promise<Client[]> {
  const openTotals = db
    .select({
      count: openInvoiceCounts.count.as('open_count'),
      overdueCount: openInvoiceCounts.overdueCount.as('overdue_count'),
      amountDueUsdCents: sumUsdCents(unpaidCents).as('amount_due_usd_cents'),
    })
    .from(invoices)
    .where(and(eq(invoices.clientId, clients.id), inArray(invoices.status, OPEN_INVOICE_STATUSES)))
    .as('open_totals');
  const recentlyPaid = db
    .select({ sentAt: invoices.sentAt, paidAt: invoices.paidAt })
    .from(invoices)
    .where(and(eq(invoices.clientId, clients.id), eq(invoices.status, 'paid')))
    .orderBy(desc(invoices.listedAt))
    .limit(RECENT_INVOICE_COUNT);

  return db
    .select({
      id: clients.id,
      userId: clients.userId,
      name: clients.name,
      email: clients.email,
      country: clients.country,
      address: clients.address,
      vaultCustomerRef: clients.vaultCustomerRef,
      createdAt: clients.createdAt,
      removedAt: clients.removedAt,
      openInvoiceCount: openTotals.count,
      overdueInvoiceCount: openTotals.overdueCount,
      owedUsdCents: openTotals.amountDueUsdCents,
      averageDaysToPay: sql<number | null>`(
        select round(extract(epoch from avg(paid_at - sent_at)) / 86400)::int
        from ${recentlyPaid} recently_paid)`,
    })
    .from(clients)
    .crossJoinLateral(openTotals)
    .where(where)
    .orderBy(sql`lower(${clients.name})`, clients.id)
    .limit(limit);
}

export async function getClient(
  db: Database,
  { userId, id }: { userId: string; id: string },
): Promise<Client> {
  const [client] = await selectClients(db, and(eq(clients.userId, userId), eq(clients.id, id)), 1);
  return requireFound(client, 'client', id);
}

/** In the order of their names. */
export async function listClients(
  db: Database,
  { userId, query, cursor, limit }: { userId: string } & ClientQuery,
): Promise<Page<Client>> {
  const isAfterCursor = sql`(lower(${clients.name}), ${clients.id}) >
    (select lower(name), id from clients previous where id = ${cursor} and user_id = ${userId})`;
  const where = and(
    eq(clients.userId, userId),
    isNull(clients.removedAt),
    query ? containsText(clients.searchText, query) : undefined,
    cursor ? isAfterCursor : undefined,
  );
  const rows = await selectClients(db, where, limit + 1);
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}
