import { and, eq, isNull } from 'drizzle-orm';
import { runTransaction, type Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { createConflict } from '@/http/problem';
import { recordStaffDecision, requireReason, type StaffDecision } from '@/modules/staff/audit-log';
import { users, type UserRow } from '@/modules/users/tables';
import { discrepancies } from '@/providers/tables';

export interface OpenDiscrepancy {
  discrepancy: typeof discrepancies.$inferSelect;
  owner: UserRow | null;
}

const isOpen = isNull(discrepancies.resolvedAt);

export function countOpenDiscrepancies(db: Database): Promise<number> {
  return db.$count(discrepancies, isOpen);
}

/** Oldest first. */
export function listOpenDiscrepancies(db: Database, limit: number): Promise<OpenDiscrepancy[]> {
  return db
    .select({ discrepancy: discrepancies, owner: users })
    .from(discrepancies)
    .leftJoin(users, eq(users.id, discrepancies.userId))
    .where(isOpen)
    .orderBy(discrepancies.createdAt, discrepancies.id)
    .limit(limit);
}

/** Closes a discrepancy with the reviewer's finding. It moves no money. */
export function resolveDiscrepancy(
  dependencies: Dependencies,
  { id, staffUserId, reason }: StaffDecision & { id: string },
): Promise<void> {
  const now = dependencies.clock.now();
  return runTransaction(dependencies.db, async (db) => {
    const [discrepancy] = await db
      .update(discrepancies)
      .set({ resolvedAt: now })
      .where(and(eq(discrepancies.id, id), isOpen))
      .returning();
    if (!discrepancy) {
      throw createConflict({
        code: 'already_resolved',
        detail: `discrepancy ${id} is resolved or does not exist`,
        userMessage: 'This was already resolved.',
      });
    }
    await recordStaffDecision(
      { db, now, userId: discrepancy.userId },
      {
        staffUserId,
        action: 'discrepancy_resolved',
        subjectId: id,
        summary: discrepancy.detail,
        reason: requireReason(reason),
      },
    );
  });
}
