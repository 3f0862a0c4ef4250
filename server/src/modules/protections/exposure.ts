import { and, eq, inArray, sql } from 'drizzle-orm';
import { getOnlyRow, type Database } from '@/db/database';
import { invoices } from '@/modules/invoices/tables';
import { protections } from './tables';

const { coveredCents, coveredInvoiceCents, outstandingCents, state } = protections;

/** Unrepaid funding, or else what funding the invoice now would pay. */
const openCents = sql`case when ${state} = 'funded' then ${outstandingCents}
  else round(${coveredCents}::numeric
    * least(${invoices.totalCents} - ${invoices.paidCents}, ${coveredInvoiceCents})
    / ${coveredInvoiceCents}) end`;

/** Returns an owner's open protected total in USD, requests included, or one client's part of it. */
export async function getExposureCents(
  db: Database,
  { userId, clientId }: { userId: string; clientId?: string },
): Promise<number> {
  const rows = await db
    .select({ totalCents: sql`coalesce(sum(${openCents}), 0)`.mapWith(Number) })
    .from(protections)
    .innerJoin(invoices, eq(invoices.id, protections.invoiceId))
    .where(
      and(
        eq(protections.userId, userId),
        inArray(state, ['requested', 'approved', 'funded']),
        clientId ? eq(invoices.clientId, clientId) : undefined,
      ),
    );
  return getOnlyRow(rows).totalCents;
}
