import { and, eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Config } from '@/config';
import { getOnlyRow, type Database } from '@/db/database';
import { requireFound } from '@/http/problem';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { isLinkToken } from '@/link-tokens';
import { invoices, type InvoiceRow } from './tables';

export async function findInvoiceRow(
  db: Database,
  { userId, id }: { userId: string; id: string },
): Promise<InvoiceRow | undefined> {
  const [invoice] = await db
    .select()
    .from(invoices)
    .where(and(eq(invoices.id, id), eq(invoices.userId, userId)));
  return invoice;
}

export async function getInvoiceRow(
  db: Database,
  params: { userId: string; id: string },
): Promise<InvoiceRow> {
  return requireFound(await findInvoiceRow(db, params), 'invoice', params.id);
}

/** Accepts any text from a URL. A draft has no token. */
export async function findInvoiceByPayToken(
  db: Database,
  token: string,
): Promise<InvoiceRow | undefined> {
  if (!isLinkToken(token)) return undefined;
  const [invoice] = await db.select().from(invoices).where(eq(invoices.payToken, token));
  return invoice;
}

/** For this module's use cases. Other modules call `updateInvoicePayment` and `markInvoiceVoid`. */
export async function updateInvoiceRow(
  { db }: OwnerTransaction,
  id: string,
  changes: PgUpdateSetSource<typeof invoices>,
): Promise<InvoiceRow> {
  return getOnlyRow(await db.update(invoices).set(changes).where(eq(invoices.id, id)).returning());
}

export function buildPayLink(
  config: Pick<Config, 'publicUrl'>,
  invoice: Pick<InvoiceRow, 'id' | 'payToken'>,
): string {
  if (!invoice.payToken) throw new Error(`invoiceId ${invoice.id} is a draft and has no payToken`);
  return `${config.publicUrl}/pay/${invoice.payToken}`;
}

/** Nothing is due on a void invoice. */
export function calculateAmountDueCents(
  invoice: Pick<InvoiceRow, 'status' | 'totalCents' | 'paidCents'>,
): number {
  return invoice.status === 'void' ? 0 : Math.max(invoice.totalCents - invoice.paidCents, 0);
}
