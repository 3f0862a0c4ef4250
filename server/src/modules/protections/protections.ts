import { and, desc, eq } from 'drizzle-orm';
import { getOnlyRow, type Database } from '@/db/database';
import { requireFound } from '@/http/problem';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import type { Protection } from './schemas';
import { protections, type ProtectionRow } from './tables';

export function serializeProtection(row: ProtectionRow): Protection {
  return {
    id: row.id,
    invoiceId: row.invoiceId,
    option: row.option,
    state: row.state,
    coveredCents: row.coveredCents,
    feeBasisPoints: row.feeBasisPoints,
    feeCents: row.feeCents,
    isFeeCollected: row.isFeeCollected,
    netCents: (row.fundedAt ? row.fundedCents : row.coveredCents) - row.feeCents,
    outstandingCents: row.outstandingCents,
    termsVersion: row.termsVersion,
    guaranteeDate: row.guaranteeDate,
    rejectionReason: row.rejectionReason,
    createdAt: row.createdAt,
    fundedAt: row.fundedAt,
    endedAt: row.endedAt,
  };
}

/** Staff omit `userId`, and then find any owner's protection. */
export async function getProtectionRow(
  db: Database,
  { userId, id }: { userId?: string; id: string },
): Promise<ProtectionRow> {
  const [protection] = await db
    .select()
    .from(protections)
    .where(and(eq(protections.id, id), userId ? eq(protections.userId, userId) : undefined));
  return requireFound(protection, 'protection', id);
}

/** All of an invoice's earlier requests were rejected, so only the latest can affect money. */
export async function findLatestProtection(
  db: Database,
  invoiceId: string,
): Promise<ProtectionRow | undefined> {
  const [protection] = await db
    .select()
    .from(protections)
    .where(eq(protections.invoiceId, invoiceId))
    .orderBy(desc(protections.createdAt), desc(protections.id))
    .limit(1);
  return protection;
}

export async function updateProtection(
  { db }: OwnerTransaction,
  id: string,
  changes: Partial<ProtectionRow>,
): Promise<ProtectionRow> {
  return getOnlyRow(
    await db.update(protections).set(changes).where(eq(protections.id, id)).returning(),
  );
}
