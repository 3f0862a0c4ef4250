import { and, count, eq, gt, gte, inArray, ne, sql, type SQL } from 'drizzle-orm';
import moment from 'moment-timezone';
import { getOnlyRow, type Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { protections } from '@/modules/protections/tables';
import { getUserRow } from '@/modules/users/users';
import type { InvoiceSummary, OpenInvoices } from './schemas';
import {
  invoices,
  OPEN_INVOICE_STATUSES,
  openInvoiceCounts,
  sumUsdCents,
  unpaidCents,
  type InvoiceStatus,
} from './tables';

const MAXIMUM_TAB_COUNT = 100;
const CHART_MONTH_COUNT = 6;

function matchOpenInvoices(userId: string): SQL | undefined {
  return and(eq(invoices.userId, userId), inArray(invoices.status, OPEN_INVOICE_STATUSES));
}

/** Counts and sums what the owner still waits for, which leaves out what funding has paid them. */
export async function summarizeOpenInvoices(
  db: Database,
  { userId }: { userId: string },
): Promise<OpenInvoices> {
  const awaitedCents = sql`${unpaidCents} - coalesce(${protections.outstandingInvoiceCents}, 0)`;
  return getOnlyRow(
    await db
      .select({ ...openInvoiceCounts, amountDueUsdCents: sumUsdCents(awaitedCents) })
      .from(invoices)
      .leftJoin(
        protections,
        and(eq(protections.invoiceId, invoices.id), ne(protections.state, 'rejected')),
      )
      .where(and(matchOpenInvoices(userId), gt(awaitedCents, 0))),
  );
}

async function countOpenInvoices(
  db: Database,
  userId: string,
): Promise<{ count: number; overdueCount: number }> {
  return getOnlyRow(
    await db.select(openInvoiceCounts).from(invoices).where(matchOpenInvoices(userId)),
  );
}

/** Stops at `MAXIMUM_TAB_COUNT`, so that the cost does not grow with the owner's history. */
async function countInvoices(db: Database, userId: string, status: InvoiceStatus): Promise<number> {
  const firstRows = db
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(eq(invoices.userId, userId), eq(invoices.status, status)))
    .limit(MAXIMUM_TAB_COUNT)
    .as('first_rows');
  return getOnlyRow(await db.select({ rowCount: count() }).from(firstRows)).rowCount;
}

async function sumPaidByMonth(
  { db, clock }: Dependencies,
  userId: string,
): Promise<InvoiceSummary['paidByMonth']> {
  const { timeZone } = await getUserRow(db, userId);
  const start = moment
    .tz(clock.now(), timeZone)
    .startOf('month')
    .subtract(CHART_MONTH_COUNT - 1, 'months');
  // On a paid invoice, the indexed listedAt equals paidAt.
  const rows = await db
    .select({
      month: sql`to_char(${invoices.listedAt} at time zone ${timeZone}, 'YYYY-MM')`.as('month'),
      totalUsdCents: sql`sum(${invoices.totalUsdCents})`.mapWith(Number),
    })
    .from(invoices)
    .where(
      and(
        eq(invoices.userId, userId),
        eq(invoices.status, 'paid'),
        gte(invoices.listedAt, start.toDate()),
      ),
    )
    .groupBy(sql`month`);

  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const month = start.clone().add(index, 'months').format('YYYY-MM');
    return { month, totalUsdCents: rows.find((row) => row.month === month)?.totalUsdCents ?? 0 };
  });
}

export async function getInvoiceSummary(
  dependencies: Dependencies,
  { userId }: { userId: string },
): Promise<InvoiceSummary> {
  const { db } = dependencies;
  const [awaited, open, draftCount, paidCount, voidCount, paidByMonth] = await Promise.all([
    summarizeOpenInvoices(db, { userId }),
    countOpenInvoices(db, userId),
    countInvoices(db, userId, 'draft'),
    countInvoices(db, userId, 'paid'),
    countInvoices(db, userId, 'void'),
    sumPaidByMonth(dependencies, userId),
  ]);
  return {
    counts: {
      draft: draftCount,
      sent: open.count - open.overdueCount,
      paid: paidCount,
      overdue: open.overdueCount,
      void: voidCount,
    },
    amountDueUsdCents: awaited.amountDueUsdCents,
    paidByMonth,
  };
}
