import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Database } from '@/db/database';
import { invoices } from '@/modules/invoices/tables';
import { getExposureCents } from './exposure';
import { protections } from './tables';

export interface InvoiceHistory {
  sentCount: number;
  paidCount: number;
  overdueCount: number;
  recoveredCount: number;
  writtenOffCount: number;
  exposureCents: number;
}

function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

/** What a reviewer weighs: the record of an owner's invoices, or of those to one client. */
export async function getInvoiceHistory(
  db: Database,
  { userId, clientId }: { userId: string; clientId?: string },
): Promise<InvoiceHistory> {
  const rows = await db
    .select({
      sentCount: countWhere(ne(invoices.status, 'draft')),
      paidCount: countWhere(eq(invoices.status, 'paid')),
      overdueCount: countWhere(eq(invoices.status, 'overdue')),
      recoveredCount: countWhere(eq(protections.state, 'recovered')),
      writtenOffCount: countWhere(eq(protections.state, 'written_off')),
    })
    .from(invoices)
    .leftJoin(
      protections,
      and(eq(protections.invoiceId, invoices.id), ne(protections.state, 'rejected')),
    )
    .where(
      and(eq(invoices.userId, userId), clientId ? eq(invoices.clientId, clientId) : undefined),
    );
  return { ...getOnlyRow(rows), exposureCents: await getExposureCents(db, { userId, clientId }) };
}
