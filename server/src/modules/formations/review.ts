import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { createConflict } from '@/http/problem';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { recordStaffDecision, requireReason, type StaffDecision } from '@/modules/staff/audit-log';
import { users, type UserRow } from '@/modules/users/tables';
import { filingOperation, markFormationRejected } from './filing';
import { updateFormationRow } from './formations';
import { formations, type FormationRow } from './tables';

export interface WaitingFormation {
  formation: FormationRow;
  owner: Pick<UserRow, 'legalName' | 'email'>;
}

interface FilingDecision extends StaffDecision {
  submissionId: string;
}

const isWaiting = and(eq(formations.status, 'submitted'), isNull(formations.approvedAt));

/** Lists the filings that wait for a staff decision, oldest first. */
export function listWaitingFormations(db: Database, limit: number): Promise<WaitingFormation[]> {
  return db
    .select({ formation: formations, owner: { legalName: users.legalName, email: users.email } })
    .from(formations)
    .innerJoin(users, eq(users.id, formations.userId))
    .where(isWaiting)
    .orderBy(formations.submittedAt, formations.id)
    .limit(limit);
}

export function countWaitingFormations(db: Database): Promise<number> {
  return db.$count(formations, isWaiting);
}

async function requireWaitingFormation(db: Database, submissionId: string): Promise<FormationRow> {
  const [row] = await db
    .select()
    .from(formations)
    .where(and(eq(formations.submissionId, submissionId), isWaiting));
  if (row) return row;
  throw createConflict({
    code: 'already_decided',
    detail: `submissionId ${submissionId} does not wait for a decision`,
    userMessage: 'This filing has already been decided.',
  });
}

async function decideFormation(
  dependencies: Dependencies,
  { submissionId, ...decision }: FilingDecision & { action: string },
  applyDecision: (transaction: OwnerTransaction, id: string) => Promise<void>,
): Promise<FormationRow> {
  const { userId } = await requireWaitingFormation(dependencies.db, submissionId);
  return runOwnerTransaction(dependencies, userId, async (transaction) => {
    const row = await requireWaitingFormation(transaction.db, submissionId);
    await recordStaffDecision(transaction, { ...decision, subjectId: row.id, summary: row.name });
    await applyDecision(transaction, row.id);
    return row;
  });
}

/** Sends the filing to the state. The state, not this approval, makes it `filed`. */
export async function approveFormation(
  dependencies: Dependencies,
  decision: FilingDecision,
): Promise<FormationRow> {
  const row = await decideFormation(
    dependencies,
    { ...decision, action: 'filing_approved' },
    async (transaction, id) => {
      await updateFormationRow(transaction, id, { approvedAt: transaction.now });
      await filingOperation.create(transaction, { subjectId: id });
    },
  );
  await filingOperation.runForSubject(dependencies, row.id);
  return row;
}

export function rejectFormation(
  dependencies: Dependencies,
  decision: FilingDecision,
): Promise<FormationRow> {
  const reason = requireReason(decision.reason);
  return decideFormation(
    dependencies,
    { ...decision, action: 'filing_rejected' },
    (transaction, id) => markFormationRejected(transaction, { id, reason }),
  );
}
