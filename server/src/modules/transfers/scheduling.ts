import { and, eq } from 'drizzle-orm';
import { estimateAchArrival } from '@/bank-days';
import { createConflict } from '@/http/problem';
import { isLocalDateReached, type DueWork } from '@/jobs/due-work';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { getAccount } from '@/modules/accounts/accounts';
import { users } from '@/modules/users/tables';
import { queueAchTransfer } from './ach';
import { recordTransferActivity } from './activity';
import { findSourceRefusal } from './creation';
import { notifyTransferFailed } from './notices';
import type { Transfer } from './schemas';
import { transfers } from './tables';
import { getTransfer, updateTransfer } from './transfers';

/** Cancelling again returns the same record, so that a retry after a lost answer succeeds. */
export async function cancelTransfer(
  { db, userId }: OwnerTransaction,
  id: string,
): Promise<Transfer> {
  const transfer = await getTransfer(db, { userId, id });
  if (transfer.status !== 'scheduled' && transfer.status !== 'cancelled') {
    throw createConflict({
      code: 'transfer_not_cancellable',
      detail: `transfer ${id} has status ${transfer.status}`,
      userMessage: "This transfer is no longer scheduled, so it can't be canceled.",
    });
  }
  await updateTransfer(db, id, { status: 'cancelled' });
  return { ...transfer, status: 'cancelled' };
}

async function startScheduledTransfer(transaction: OwnerTransaction, id: string): Promise<void> {
  const { db, userId, now } = transaction;
  const scheduledTransfer = await getTransfer(db, { userId, id });
  const { status, fromAccountId, amountCents } = scheduledTransfer;
  if (status !== 'scheduled' || !fromAccountId) return;

  const source = await getAccount(db, { userId, id: fromAccountId });
  const refusal = findSourceRefusal(source, amountCents);
  const changes = refusal
    ? { status: 'failed' as const, failureReason: refusal.body.userMessage }
    : { status: 'processing' as const, ...estimateAchArrival(now) };
  const transfer = { ...scheduledTransfer, ...changes };
  await Promise.all([
    updateTransfer(db, id, changes),
    recordTransferActivity(transaction, transfer),
    !refusal && queueAchTransfer(transaction, transfer),
  ]);
  if (refusal) await notifyTransferFailed(transaction, transfer);
}

export const scheduledTransferWork: DueWork = {
  name: 'scheduled_transfers',
  listDue: (db, { now, limit }) =>
    db
      .select({ id: transfers.id, userId: transfers.userId })
      .from(transfers)
      .innerJoin(users, eq(users.id, transfers.userId))
      .where(
        and(eq(transfers.status, 'scheduled'), isLocalDateReached(transfers.scheduledFor, now)),
      )
      .orderBy(transfers.scheduledFor, transfers.id)
      .limit(limit),
  run: (dependencies, { id, userId }) =>
    runOwnerTransaction(dependencies, userId, (transaction) =>
      startScheduledTransfer(transaction, id),
    ),
};
