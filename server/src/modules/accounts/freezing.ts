import type { OwnerTransaction } from '@/journal/owner-transaction';
import { notifyOwner } from '@/modules/notifications/notifications';
import { requireInternalAccount, updateAccount } from './accounts';

/** Blocks or allows outgoing money. Returns false when the account already had that status. */
export async function setAccountFrozen(
  transaction: OwnerTransaction,
  isFrozen: boolean,
): Promise<boolean> {
  const account = await requireInternalAccount(transaction);
  const status = isFrozen ? 'frozen' : 'active';
  if (account.status === status) return false;

  await updateAccount(transaction.db, account.id, { status });
  await notifyOwner(transaction, {
    kind: 'account',
    title: isFrozen ? 'Your account is frozen' : 'Your account is active again',
    body: isFrozen
      ? `Money can come in but can't go out. Contact ${transaction.config.supportEmail} for help.`
      : 'You can make transfers and pay bills again.',
    target: { type: 'account', id: account.id },
  });
  return true;
}
