import { and, eq } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { buildKeyset, buildPage, type Page } from '@/http/pagination';
import { requireFound } from '@/http/problem';
import { serializePayee } from './payees';
import type { BillPayment, BillPaymentQuery } from './schemas';
import {
  billers,
  billPayments,
  payees,
  type BillerRow,
  type BillPaymentRow,
  type PayeeRow,
} from './tables';

export interface PaymentRows {
  payment: BillPaymentRow;
  payee: PayeeRow;
  biller: BillerRow;
}

export function serializeBillPayment(rows: PaymentRows): BillPayment {
  const { userId, goalCents, ...payment } = rows.payment;
  return { ...payment, payee: serializePayee(rows) };
}

function selectPayments(db: Database) {
  return db
    .select({ payment: billPayments, payee: payees, biller: billers })
    .from(billPayments)
    .innerJoin(payees, eq(payees.id, billPayments.payeeId))
    .innerJoin(billers, eq(billers.id, payees.billerId));
}

export async function getPaymentRows(
  db: Database,
  params: { userId: string; id: string },
): Promise<PaymentRows> {
  const [rows] = await selectPayments(db).where(
    and(eq(billPayments.userId, params.userId), eq(billPayments.id, params.id)),
  );
  return requireFound(rows, 'bill payment', params.id);
}

export async function getBillPayment(
  db: Database,
  params: { userId: string; id: string },
): Promise<BillPayment> {
  return serializeBillPayment(await getPaymentRows(db, params));
}

/** Lists payments by date, latest first, so scheduled payments lead. */
export async function listBillPayments(
  db: Database,
  params: { userId: string } & BillPaymentQuery,
): Promise<Page<BillPayment>> {
  const keyset = buildKeyset(billPayments.sendOn, billPayments.id, params);
  const payeeFilter = params.payeeId ? eq(billPayments.payeeId, params.payeeId) : undefined;
  const rows = await selectPayments(db)
    .where(and(eq(billPayments.userId, params.userId), payeeFilter, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return buildPage(rows.map(serializeBillPayment), params, (item) => item.sendOn);
}

/** Lists scheduled payments, soonest first. */
export async function listUpcomingBillPayments(
  db: Database,
  params: { userId: string; limit: number },
): Promise<BillPayment[]> {
  const rows = await selectPayments(db)
    .where(and(eq(billPayments.userId, params.userId), eq(billPayments.status, 'scheduled')))
    .orderBy(billPayments.sendOn, billPayments.id)
    .limit(params.limit);
  return rows.map(serializeBillPayment);
}
