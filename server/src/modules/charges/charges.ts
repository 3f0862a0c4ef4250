import { and, desc, eq } from 'drizzle-orm';
import { getOnlyRow, type Database } from '@/db/database';
import { buildKeyset, buildPage, type Page } from '@/http/pagination';
import { requireFound } from '@/http/problem';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { clients } from '@/modules/clients/tables';
import { disputes } from '@/modules/disputes/tables';
import { invoices } from '@/modules/invoices/tables';
import type { Charge, ChargeDetail, ChargeQuery, Refund } from './schemas';
import { charges, refunds, type ChargeRow, type RefundRow } from './tables';

interface ChargeParams {
  userId: string;
  id: string;
}

export function formatMethodLabel({ brand, last4 }: Pick<ChargeRow, 'brand' | 'last4'>): string {
  return brand && last4 ? `${brand} ··${last4}` : 'Card';
}

function selectCharges(db: Database) {
  return db
    .select({ row: charges, clientName: clients.name, invoiceNumber: invoices.number })
    .from(charges)
    .innerJoin(clients, eq(clients.id, charges.clientId))
    .leftJoin(invoices, eq(invoices.id, charges.invoiceId));
}

function serializeCharge({
  row,
  ...names
}: Pick<Charge, 'clientName' | 'invoiceNumber'> & { row: ChargeRow }): Charge {
  const { token, brand, last4, consentText, receiptAction, ...charge } = row;
  return { ...charge, ...names, methodLabel: formatMethodLabel(row) };
}

export function serializeRefund({ userId, ...refund }: RefundRow): Refund {
  return refund;
}

export async function getChargeRow(db: Database, { userId, id }: ChargeParams): Promise<ChargeRow> {
  const [row] = await db
    .select()
    .from(charges)
    .where(and(eq(charges.userId, userId), eq(charges.id, id)));
  return requireFound(row, 'payment', id);
}

export async function getCharge(db: Database, { userId, id }: ChargeParams): Promise<Charge> {
  const [result] = await selectCharges(db).where(
    and(eq(charges.userId, userId), eq(charges.id, id)),
  );
  return serializeCharge(requireFound(result, 'payment', id));
}

export async function listCharges(
  db: Database,
  params: ChargeQuery & { userId: string },
): Promise<Page<Charge>> {
  const keyset = buildKeyset(charges.createdAt, charges.id, params);
  const results = await selectCharges(db)
    .where(
      and(
        eq(charges.userId, params.userId),
        params.status && eq(charges.status, params.status),
        params.method && eq(charges.method, params.method),
        params.clientId ? eq(charges.clientId, params.clientId) : undefined,
        params.invoiceId ? eq(charges.invoiceId, params.invoiceId) : undefined,
        keyset.where,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return buildPage(results.map(serializeCharge), params, (charge) => charge.createdAt);
}

export function listRefundRows(db: Database, chargeId: string): Promise<RefundRow[]> {
  return db.select().from(refunds).where(eq(refunds.chargeId, chargeId)).orderBy(refunds.id);
}

/** Pending refunds count as refunded, so that two of them cannot exceed the charge together. */
export function calculateRefundableCents(
  charge: Pick<ChargeRow, 'status' | 'amountCents'>,
  chargeRefunds: RefundRow[],
): number {
  if (charge.status !== 'succeeded') return 0;
  return chargeRefunds
    .filter((refund) => refund.status !== 'failed')
    .reduce((remainingCents, refund) => remainingCents - refund.amountCents, charge.amountCents);
}

export async function getChargeDetail(db: Database, params: ChargeParams): Promise<ChargeDetail> {
  const [charge, chargeRefunds, [dispute]] = await Promise.all([
    getCharge(db, params),
    listRefundRows(db, params.id),
    db
      .select({ id: disputes.id })
      .from(disputes)
      .where(eq(disputes.chargeId, params.id))
      .orderBy(desc(disputes.id))
      .limit(1),
  ]);
  return {
    ...charge,
    refunds: chargeRefunds.map(serializeRefund),
    refundableCents: calculateRefundableCents(charge, chargeRefunds),
    disputeId: dispute?.id ?? null,
  };
}

export async function updateCharge(
  { db }: OwnerTransaction,
  id: string,
  changes: Partial<ChargeRow>,
): Promise<ChargeRow> {
  return getOnlyRow(await db.update(charges).set(changes).where(eq(charges.id, id)).returning());
}

/** Returns the status of a settled charge that has no open or lost dispute. */
export function getSettledStatus(
  charge: Pick<ChargeRow, 'amountCents' | 'refundedCents'>,
): ChargeRow['status'] {
  return charge.refundedCents === charge.amountCents ? 'refunded' : 'succeeded';
}

/** A disputed charge cannot be refunded. Pass false when the dispute is won. */
export async function setChargeDisputed(
  transaction: OwnerTransaction,
  chargeId: string,
  isDisputed: boolean,
): Promise<void> {
  const charge = await getChargeRow(transaction.db, { userId: transaction.userId, id: chargeId });
  // A returned payment stays failed, whatever becomes of its dispute.
  if (charge.returnedAt) return;
  await updateCharge(transaction, chargeId, {
    status: isDisputed ? 'disputed' : getSettledStatus(charge),
  });
}
