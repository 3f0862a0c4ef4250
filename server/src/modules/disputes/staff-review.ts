import { eq, isNotNull } from 'drizzle-orm';
import pMap from 'p-map';
import type { Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { requireFound } from '@/http/problem';
import { recordStaffDecision, requireReason, type StaffDecision } from '@/modules/staff/audit-log';
import { users, type UserRow } from '@/modules/users/tables';
import { getDispute, getDisputeRow } from './disputes';
import { changeUnlockedDispute } from './evidence';
import { describeDispute, notifyDisputeOwner } from './notices';
import { recordResponse, type DisputeResponse } from './responses';
import type { Dispute } from './schemas';
import { disputes } from './tables';

export function countUnansweredDisputes(db: Database): Promise<number> {
  return db.$count(disputes, isNotNull(disputes.nextActionAt));
}

/** Every owner's disputes that have no response, nearest deadline first. */
export async function listUnansweredDisputes(
  db: Database,
  { now, limit }: { now: Date; limit: number },
): Promise<{ dispute: Dispute; owner: UserRow }[]> {
  const rows = await db
    .select({ id: disputes.id, owner: users })
    .from(disputes)
    .innerJoin(users, eq(users.id, disputes.userId))
    .where(isNotNull(disputes.nextActionAt))
    .orderBy(disputes.respondBy, disputes.id)
    .limit(limit);
  return pMap(
    rows,
    async ({ id, owner }) => ({
      owner,
      dispute: await getDispute(db, { userId: owner.id, id, now }),
    }),
    { concurrency: 2 },
  );
}

/** For staff, who reach a dispute by its id alone. */
export async function getDisputeOwnerId(db: Database, id: string): Promise<string> {
  const [row] = await db
    .select({ userId: disputes.userId })
    .from(disputes)
    .where(eq(disputes.id, id));
  return requireFound(row, 'dispute', id).userId;
}

/** Sends the evidence now, or concedes the dispute, which needs a reason that the owner reads. */
export async function respondAsStaff(
  dependencies: Dependencies,
  { id, response, ...decision }: StaffDecision & { id: string; response: DisputeResponse },
): Promise<Dispute> {
  const isConcession = response === 'accepted';
  if (isConcession) requireReason(decision.reason);
  const params = { userId: await getDisputeOwnerId(dependencies.db, id), id };

  return changeUnlockedDispute(dependencies, params, async (transaction) => {
    const dispute = await getDisputeRow(transaction.db, params);
    await recordStaffDecision(transaction, {
      ...decision,
      action: isConcession ? 'dispute_conceded' : 'dispute_evidence_sent',
      subjectId: id,
      summary: await describeDispute(transaction, dispute),
    });
    await recordResponse(transaction, id, { response, respondedBy: 'staff' });
    if (isConcession) {
      await notifyDisputeOwner(transaction, dispute, {
        title: "We won't contest a dispute",
        body: `Our reviewer's reason: ${decision.reason}`,
      });
    }
  });
}
