import type { OwnerTransaction } from '@/journal/owner-transaction';
import { notifyOwner } from '@/modules/notifications/notifications';
import type { FilingResult } from '@/providers/filings';
import { defineOperation } from '@/providers/operations';
import { parseFiling } from './filing-rules';
import { getFormationRow, updateFormationRow } from './formations';

/** Applies a rejection by staff or by the state. The owner can correct the filing and resubmit. */
export async function markFormationRejected(
  transaction: OwnerTransaction,
  { id, reason }: { id: string; reason: string },
): Promise<void> {
  const { name } = await updateFormationRow(transaction, id, {
    status: 'rejected',
    rejectedAt: transaction.now,
    rejectionReason: reason,
  });
  await notifyOwner(transaction, {
    kind: 'business',
    title: `${name} needs a correction`,
    body: reason,
    target: { type: 'formation', id },
  });
}

export const filingOperation = defineOperation<FilingResult>({
  kind: 'formation_filing',
  async send({ db, providers }, { id: operationId, userId, subjectId }) {
    const row = await getFormationRow(db, { userId, id: subjectId });
    return providers.filings.sendFiling({ operationId, ...parseFiling(row) });
  },
  find: ({ providers }, operation) => providers.filings.findFiling(operation.id),
  async apply(transaction, { subjectId: id }, result) {
    if (result.status === 'failed') {
      const reason = result.failureReason ?? "The state didn't accept the filing.";
      await markFormationRejected(transaction, { id, reason });
    }
    if (result.status !== 'succeeded') return;

    const { name } = await updateFormationRow(transaction, id, {
      status: 'filed',
      filedAt: transaction.now,
      filingRef: result.providerRef,
      fileNumber: result.fileNumber,
    });
    await notifyOwner(transaction, {
      kind: 'business',
      title: `${name} is filed`,
      body: 'The state accepted your filing. You can now request your EIN.',
      target: { type: 'formation', id },
    });
  },
});
