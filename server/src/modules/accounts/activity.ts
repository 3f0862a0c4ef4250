import { calculateNetChangeCents, postEntry, type Entry } from '@/journal/entries';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { findInternalAccount } from './accounts';
import { transactions } from './tables';

/** How an entry reads in the owner's activity list. */
export type Activity = Pick<
  typeof transactions.$inferInsert,
  'type' | 'description' | 'detail' | 'target'
>;

/**
 * Posts an entry and records its change of `available` on the Paidwick account. An owner with only
 * a linked bank has no such account: their `available` is settled with that bank by ACH.
 * Returns false when the entry was already posted.
 */
export async function postActivity(
  transaction: OwnerTransaction,
  entry: Entry,
  activity: Activity,
): Promise<boolean> {
  const { db, userId, now } = transaction;
  if (!(await postEntry(transaction, entry))) return false;

  const amountCents = calculateNetChangeCents(entry.postings, 'available');
  const account = await findInternalAccount(transaction);
  if (account && amountCents !== 0) {
    await db.insert(transactions).values({
      ...activity,
      userId,
      accountId: account.id,
      amountCents,
      status: 'posted',
      occurredAt: now,
      postedAt: now,
    });
  }
  return true;
}
