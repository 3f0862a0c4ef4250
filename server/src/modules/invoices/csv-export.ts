import type { Readable } from 'node:stream';
import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { createCsvStream, type CsvCell, type CsvColumns } from '@/csv';
import { getLocalDate } from '@/dates';
import type { Database } from '@/db/database';
import { getUserRow } from '@/modules/users/users';
import { calculateAmountDueCents } from './invoice-rows';
import { invoices, type InvoiceRow } from './tables';

const MAXIMUM_SEQUENCE_NUMBER = 2 ** 31 - 1;

const { items, notes, searchText, ...EXPORT_COLUMNS } = getTableColumns(invoices);

type ExportRow = Pick<InvoiceRow, keyof typeof EXPORT_COLUMNS>;

function createAmountReader(getCents: (row: ExportRow) => number): (row: ExportRow) => CsvCell {
  return (row) => ({ amountCents: getCents(row), currency: row.currency });
}

function buildColumns(timeZone: string): CsvColumns<ExportRow> {
  return {
    Number: (row) => row.number,
    Client: (row) => row.clientName,
    Email: (row) => row.clientEmail,
    Status: (row) => row.status,
    Issued: (row) => row.issueDate,
    Due: (row) => row.dueDate,
    'Paid on': (row) => row.paidAt && getLocalDate(row.paidAt, timeZone),
    'PO number': (row) => row.poNumber,
    Currency: (row) => row.currency,
    Subtotal: createAmountReader((row) => row.subtotalCents),
    Discount: createAmountReader((row) => row.discountCents),
    Tax: createAmountReader((row) => row.taxCents),
    Total: createAmountReader((row) => row.totalCents),
    Paid: createAmountReader((row) => row.paidCents),
    'Amount due': createAmountReader(calculateAmountDueCents),
    'Total in USD (approximate)': (row) => ({ amountCents: row.totalUsdCents }),
  };
}

/** Streams every numbered invoice, latest first. A draft has no number, so it is left out. */
export async function exportInvoicesCsv(db: Database, userId: string): Promise<Readable> {
  const { timeZone } = await getUserRow(db, userId);
  return createCsvStream(buildColumns(timeZone), async ({ cursor, limit }) => {
    const upperBound = cursor ? Number(cursor) : MAXIMUM_SEQUENCE_NUMBER;
    const rows = await db
      .select(EXPORT_COLUMNS)
      .from(invoices)
      .where(and(eq(invoices.userId, userId), lt(invoices.sequenceNumber, upperBound)))
      .orderBy(desc(invoices.sequenceNumber))
      .limit(limit);
    const lastRow = rows[limit - 1];
    return { items: rows, nextCursor: lastRow ? String(lastRow.sequenceNumber) : null };
  });
}
