import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '@/db/database';
import { buildKeyset, buildPage, type Page, type PageQuery } from '@/http/pagination';
import { createConflict, createRefusal } from '@/http/problem';
import { users } from '@/modules/users/tables';
import { staffDecisions } from './tables';

export const REASON_LENGTH = 500;

/** Who decides, and why. */
export interface StaffDecision {
  staffUserId: string;
  reason?: string | null;
}

interface AuditEntry extends StaffDecision {
  /** Snake case, subject first. The log shows `protection_approved` as "Protection approved". */
  action: string;
  subjectId: string;
  /** Names the subject for people, such as "INV-0042 · $4,000.00". */
  summary?: string;
}

export type AuditLogItem = typeof staffDecisions.$inferSelect & {
  staffEmail: string;
  ownerEmail: string | null;
};

/** Returns `reason`, or throws 422 when a decision that needs one has none. */
export function requireReason(reason: string | null | undefined): string {
  if (reason) return reason;
  throw createRefusal({
    code: 'reason_required',
    detail: 'reason is required for this decision',
    userMessage: 'Give a reason for this decision.',
    field: 'reason',
  });
}

/** Logs a decision in the transaction that applies it. Throws 409 on the reviewer's own records. */
export async function recordStaffDecision(
  { db, now, userId }: { db: Database; now: Date; userId?: string | null },
  { staffUserId, action, subjectId, summary, reason }: AuditEntry,
): Promise<void> {
  if (staffUserId === userId) {
    throw createConflict({
      code: 'own_record',
      detail: `staffUserId ${staffUserId} owns subjectId ${subjectId}`,
      userMessage: 'This belongs to your own account. Another reviewer has to decide.',
    });
  }
  await db.insert(staffDecisions).values({
    staffUserId,
    userId,
    action,
    subjectId,
    summary,
    reason: reason || null,
    createdAt: now,
  });
}

/** Lists decisions newest first, for everyone or for one owner. */
export async function listStaffDecisions(
  db: Database,
  params: PageQuery & { userId?: string },
): Promise<Page<AuditLogItem>> {
  const owners = alias(users, 'owners');
  const keyset = buildKeyset(staffDecisions.createdAt, staffDecisions.id, params);
  const isOwner = params.userId ? eq(staffDecisions.userId, params.userId) : undefined;
  const rows = await db
    .select({ decision: staffDecisions, staffEmail: users.email, ownerEmail: owners.email })
    .from(staffDecisions)
    .innerJoin(users, eq(users.id, staffDecisions.staffUserId))
    .leftJoin(owners, eq(owners.id, staffDecisions.userId))
    .where(and(isOwner, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  const items = rows.map(({ decision, ...emails }) => ({ ...decision, ...emails }));
  return buildPage(items, params, (item) => item.createdAt);
}
