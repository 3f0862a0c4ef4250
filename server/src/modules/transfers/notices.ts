import { formatAmount } from '@shared/amounts';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { notifyOwner } from '@/modules/notifications/notifications';
import type { Transfer } from './schemas';

export function notifyTransferCompleted(
  transaction: OwnerTransaction,
  { id, kind, amountCents, fromName, toName }: Transfer,
): Promise<void> {
  const amount = formatAmount(amountCents);
  return notifyOwner(transaction, {
    kind: 'banking',
    title: kind === 'collection' ? `${amount} collected` : `${amount} arrived`,
    body:
      kind === 'collection'
        ? `We took ${amount} from ${fromName} to cover what you owed.`
        : `Your ${kind === 'payout' ? 'payout' : 'transfer'} to ${toName} is complete.`,
    target: { type: 'transfer', id },
  });
}

/** `advice` follows the reason, and says what happens next. */
export function notifyTransferFailed(
  transaction: OwnerTransaction,
  { id, kind, amountCents, fromName, toName, failureReason, completedAt }: Transfer,
  advice = '',
): Promise<void> {
  const subject = `Your ${formatAmount(amountCents)} ${kind === 'payout' ? 'payout' : 'transfer'}`;
  return notifyOwner(transaction, {
    kind: 'banking',
    title: `${subject} ${completedAt ? 'was returned' : "didn't go through"}`,
    body: `${fromName} to ${toName}: ${failureReason} ${advice}`.trim(),
    target: { type: 'transfer', id },
  });
}
