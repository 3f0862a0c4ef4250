import { removeAccountMask } from '@shared/account-names';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { recordTransaction, type Activity } from '@/modules/accounts/activity';
import type { Transfer } from './schemas';

/** The transfer's change of the owner's balance at Paidwick. */
export function getSignedAmountCents({ kind, amountCents }: Transfer): number {
  if (kind === 'external') return 0;
  return kind === 'outbound' || kind === 'payout' ? -amountCents : amountCents;
}

export function buildTransferActivity(transfer: Transfer): Activity {
  const isOutgoing = getSignedAmountCents(transfer) < 0;
  return {
    type: 'transfer',
    description: removeAccountMask(
      isOutgoing ? `To ${transfer.toName}` : `From ${transfer.fromName}`,
    ),
    detail: transfer.memo || null,
    target: { type: 'transfer', id: transfer.id },
  };
}

/** Shows a started or refused transfer on the Paidwick account. A linked bank reports its own rows. */
export async function recordTransferActivity(
  transaction: OwnerTransaction,
  transfer: Transfer,
): Promise<void> {
  const { id, kind, fromAccountId, toAccountId, failureReason } = transfer;
  if (kind !== 'outbound' && kind !== 'inbound') return;
  const accountId = kind === 'outbound' ? fromAccountId : toAccountId;
  if (!accountId) throw new Error(`${kind} transfer ${id} has no internal account`);

  await recordTransaction(transaction, {
    ...buildTransferActivity(transfer),
    id,
    accountId,
    amountCents: getSignedAmountCents(transfer),
    ...(failureReason ? { status: 'failed', failureReason } : { status: 'pending' }),
  });
}
