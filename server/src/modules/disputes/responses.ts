import { lte } from 'drizzle-orm';
import pMap from 'p-map';
import { formatLongInstant } from '@/dates';
import type { Dependencies } from '@/dependencies';
import type { DueWork } from '@/jobs/due-work';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { reportDiscrepancy } from '@/providers/discrepancies';
import { defineOperation } from '@/providers/operations';
import type { ProviderResult } from '@/providers/provider';
import { getNextActionInstant } from './deadlines';
import { getDisputeRow, listEvidenceFiles, updateDispute, type DisputeParams } from './disputes';
import { changeUnlockedDispute, readEvidence } from './evidence';
import { notifyDisputeOwner } from './notices';
import type { Dispute } from './schemas';
import { disputes, type DisputeRow } from './tables';

export type DisputeResponse = NonNullable<DisputeRow['response']>;

/** Before `respondBy` the dispute opens again. After it, only staff can follow up with the network. */
async function applyRefusedResponse(
  transaction: OwnerTransaction,
  dispute: DisputeRow,
  operationId: string,
): Promise<void> {
  const { now, owner } = transaction;
  const canRespondAgain = now < dispute.respondBy;
  if (canRespondAgain) {
    await updateDispute(transaction, dispute.id, {
      status: 'open',
      response: null,
      respondedBy: null,
      respondedAt: null,
      nextActionAt: getNextActionInstant(dispute.respondBy, now),
    });
  } else {
    await reportDiscrepancy(transaction, {
      key: `operation:${operationId}:failed`,
      kind: 'contradiction',
      userId: dispute.userId,
      detail: `the provider refused the response to dispute ${dispute.id} after respondBy`,
    });
  }
  await notifyDisputeOwner(transaction, dispute, {
    title: "Your response didn't reach the card network",
    body: canRespondAgain
      ? `Send it again by ${formatLongInstant(dispute.respondBy, owner.timeZone)}.`
      : 'Our team has been told and will follow it up.',
  });
}

export const disputeResponseOperation = defineOperation<ProviderResult>({
  kind: 'dispute_response',
  async send(dependencies, { id: operationId, userId, subjectId: id }) {
    const { db, providers } = dependencies;
    const {
      providerRef: disputeRef,
      response,
      statement,
    } = await getDisputeRow(db, { userId, id });
    if (response === 'accepted') {
      return providers.cardProcessor.acceptDispute({ operationId, disputeRef });
    }
    const documents = await pMap(
      await listEvidenceFiles(db, id),
      (file) => readEvidence(dependencies, { userId, id, fileId: file.id }),
      { concurrency: 1 },
    );
    const submission = { operationId, disputeRef, statement, documents };
    return providers.cardProcessor.submitDisputeEvidence(submission);
  },
  find: ({ providers }, operation) => providers.cardProcessor.findDisputeResponse(operation.id),
  async apply(transaction, { id: operationId, userId, subjectId }, { status }) {
    const dispute = await getDisputeRow(transaction.db, { userId, id: subjectId });
    if (dispute.decidedAt) return;
    if (status === 'failed') await applyRefusedResponse(transaction, dispute, operationId);
    if (status === 'succeeded' && dispute.response === 'evidence') {
      await notifyDisputeOwner(transaction, dispute, {
        title: dispute.respondedBy === 'owner' ? 'Evidence delivered' : 'We sent your evidence',
        body: "The card network has it. We'll tell you when they decide.",
      });
    }
  },
});

/** Locks the evidence and queues the response. The dispute must be awaiting one. */
export async function recordResponse(
  transaction: OwnerTransaction,
  id: string,
  { response, respondedBy }: Pick<DisputeRow, 'respondedBy'> & { response: DisputeResponse },
): Promise<void> {
  await updateDispute(transaction, id, {
    status: response === 'evidence' ? 'evidence_submitted' : 'open',
    response,
    respondedBy,
    respondedAt: transaction.now,
    nextActionAt: null,
  });
  await disputeResponseOperation.create(transaction, { subjectId: id });
}

/** The worker sends the response: rendering and uploading documents can outlast a request. */
export function respondToDispute(
  dependencies: Dependencies,
  { userId, id, response }: DisputeParams & { response: DisputeResponse },
): Promise<Dispute> {
  return changeUnlockedDispute(dependencies, { userId, id }, (transaction) =>
    recordResponse(transaction, id, { response, respondedBy: 'owner' }),
  );
}

async function remindOwner(transaction: OwnerTransaction, dispute: DisputeRow): Promise<void> {
  const { now, owner } = transaction;
  const nextActionAt = getNextActionInstant(dispute.respondBy, now);
  await updateDispute(transaction, dispute.id, { nextActionAt });
  await notifyDisputeOwner(transaction, dispute, {
    title: 'A dispute needs your response',
    body: `Add your evidence by ${formatLongInstant(dispute.respondBy, owner.timeZone)}. After that, we send what is attached.`,
  });
}

/** Sends the reminders, and at `respondBy` submits whatever is attached. */
export const disputeDeadlineWork: DueWork = {
  name: 'dispute_deadlines',
  listDue: (db, { now, limit }) =>
    db
      .select({ id: disputes.id, userId: disputes.userId })
      .from(disputes)
      .where(lte(disputes.nextActionAt, now))
      .orderBy(disputes.nextActionAt)
      .limit(limit),
  run: (dependencies, item) =>
    runOwnerTransaction(dependencies, item.userId, async (transaction) => {
      const dispute = await getDisputeRow(transaction.db, item);
      if (!dispute.nextActionAt || dispute.nextActionAt > transaction.now) return;
      if (transaction.now < dispute.respondBy) return remindOwner(transaction, dispute);
      await recordResponse(transaction, item.id, {
        response: 'evidence',
        respondedBy: 'automatic',
      });
    }),
};
