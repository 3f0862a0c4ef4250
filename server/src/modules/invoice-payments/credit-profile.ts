import { and, countDistinct, eq, isNotNull, isNull, lt, or, sql } from 'drizzle-orm';
import { getOnlyRow, type Database } from '@/db/database';
import { protections } from '@/modules/protections/tables';
import { POLICY } from '@/policy';
import type { CreditProfile } from './schemas';
import { invoicePayments } from './tables';

/** An approved protection counts, unless a void or a refund ended it before any funding. */
function countProtectedInvoices(db: Database, userId: string): Promise<number> {
  return db.$count(
    protections,
    and(
      eq(protections.userId, userId),
      isNotNull(protections.approvedAt),
      or(isNotNull(protections.fundedAt), isNull(protections.endedAt)),
    ),
  );
}

/** Outside payments do not count: their dates are only the owner's word. */
async function countPaidInvoices(
  db: Database,
  userId: string,
): Promise<{ paidCount: number; onTimeCount: number }> {
  const { invoiceId, isOnTime } = invoicePayments;
  const rows = await db
    .select({
      paidCount: countDistinct(invoiceId),
      onTimeCount: sql`count(distinct ${invoiceId}) filter (where ${isOnTime})`.mapWith(Number),
    })
    .from(invoicePayments)
    .where(
      and(
        eq(invoicePayments.userId, userId),
        eq(invoicePayments.method, 'online'),
        isNull(invoicePayments.reversedAt),
        lt(invoicePayments.reducedCents, invoicePayments.amountCents),
      ),
    );
  return getOnlyRow(rows);
}

export async function getCreditProfile(db: Database, userId: string): Promise<CreditProfile> {
  const [protectedCount, { paidCount, onTimeCount }] = await Promise.all([
    countProtectedInvoices(db, userId),
    countPaidInvoices(db, userId),
  ]);
  const onTimeRate = paidCount === 0 ? 0 : onTimeCount / paidCount;
  const reachedMilestones = POLICY.creditMilestones.filter(
    ({ requiredProtectedCount, requiredOnTimeRate }) =>
      protectedCount >= requiredProtectedCount && onTimeRate >= requiredOnTimeRate,
  );
  return {
    userId,
    protectedCount,
    paidCount,
    onTimeCount,
    onTimeRate,
    eligibleFlags: reachedMilestones.map(({ service }) => service),
    milestones: [...POLICY.creditMilestones],
  };
}
