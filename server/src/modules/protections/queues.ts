import { count, eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Database } from '@/db/database';
import { invoices, type InvoiceRow } from '@/modules/invoices/tables';
import { users, type UserRow } from '@/modules/users/tables';
import { protections, type ProtectionRow } from './tables';

export interface QueueItem {
  protection: ProtectionRow;
  invoice: InvoiceRow;
  owner: UserRow;
}

/** Lists requests oldest first, or funded invoices by their due date. */
export function listQueue(
  db: Database,
  { state, limit }: { state: 'requested' | 'funded'; limit: number },
): Promise<QueueItem[]> {
  return db
    .select({ protection: protections, invoice: invoices, owner: users })
    .from(protections)
    .innerJoin(invoices, eq(invoices.id, protections.invoiceId))
    .innerJoin(users, eq(users.id, protections.userId))
    .where(eq(protections.state, state))
    .orderBy(state === 'requested' ? protections.createdAt : invoices.dueDate, protections.id)
    .limit(limit);
}

export function countRequests(db: Database): Promise<number> {
  return db.$count(protections, eq(protections.state, 'requested'));
}

export async function getFundedTotals(
  db: Database,
): Promise<{ invoiceCount: number; outstandingCents: number }> {
  const rows = await db
    .select({
      invoiceCount: count(),
      outstandingCents: sql`coalesce(sum(${protections.outstandingCents}), 0)`.mapWith(Number),
    })
    .from(protections)
    .where(eq(protections.state, 'funded'));
  return getOnlyRow(rows);
}
