import { and, eq, sql } from 'drizzle-orm';
import { createId } from '@/db/columns';
import { defineStatement } from '@/db/database';
import { calculateNetChangeCents, postEntry, type Entry } from '@/journal/entries';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { findInternalAccount } from './accounts';
import { transactions, type TransactionRow } from './tables';

/** How an entry reads in the owner's activity list. */
export type Activity = Pick<
  typeof transactions.$inferInsert,
  'type' | 'description' | 'detail' | 'target'
>;

/** `id` is that of the transfer, bill payment or refund. `amountCents` is negative for a debit. */
export type ActivityRow = Activity & { id: string; amountCents: number };

type StatusFields = Pick<TransactionRow, 'status'> & { failureReason?: string };

const insertTransaction = defineStatement((db) =>
  db
    .insert(transactions)
    .values({
      id: sql.placeholder('id'),
      userId: sql.placeholder('userId'),
      accountId: sql.placeholder('accountId'),
      amountCents: sql.placeholder('amountCents'),
      type: sql.placeholder('type'),
      description: sql.placeholder('description'),
      detail: sql.placeholder('detail'),
      status: sql.placeholder('status'),
      failureReason: sql.placeholder('failureReason'),
      occurredAt: sql.placeholder('now'),
      // Wrapped to bypass the column encoders, which cannot encode null.
      target: sql`${sql.placeholder('target')}`,
      postedAt: sql`${sql.placeholder('postedAt')}`,
    })
    .prepare('insert_transaction'),
);

/** Adds a row to an account that the caller has already read. It is one statement. */
export async function recordTransaction(
  { db, userId, now }: OwnerTransaction,
  row: ActivityRow & StatusFields & { accountId: string },
): Promise<void> {
  await insertTransaction(db).execute({
    detail: null,
    failureReason: null,
    target: null,
    ...row,
    userId,
    now,
    postedAt: row.status === 'posted' ? now : null,
  });
}

/** An owner with only a linked bank has no row: their `available` is settled with that bank. */
async function recordOnInternalAccount(
  transaction: OwnerTransaction,
  row: ActivityRow & StatusFields,
): Promise<void> {
  const account = await findInternalAccount(transaction);
  if (account) await recordTransaction(transaction, { ...row, accountId: account.id });
}

/** Shows a finished payment. It moves no money: the caller posts it. */
export function recordPostedTransaction(
  transaction: OwnerTransaction,
  row: ActivityRow,
): Promise<void> {
  return recordOnInternalAccount(transaction, { ...row, status: 'posted' });
}

/**
 * Posts an entry and records its change of `available` on the Paidwick account, if the owner has
 * one. Returns false when the entry was already posted.
 */
export async function postActivity(
  transaction: OwnerTransaction,
  entry: Entry,
  activity: Activity,
): Promise<boolean> {
  if (!(await postEntry(transaction, entry))) return false;

  const amountCents = calculateNetChangeCents(entry.postings, 'available');
  if (amountCents !== 0) {
    await recordPostedTransaction(transaction, { ...activity, id: createId(), amountCents });
  }
  return true;
}

/** Shows a payment that a provider has yet to finish. It moves no money: the caller holds it. */
export function recordPendingTransaction(
  transaction: OwnerTransaction,
  row: ActivityRow,
): Promise<void> {
  return recordOnInternalAccount(transaction, { ...row, status: 'pending' });
}

/** Shows a payment that was refused before any money moved. */
export function recordFailedTransaction(
  transaction: OwnerTransaction,
  row: ActivityRow & { failureReason: string },
): Promise<void> {
  return recordOnInternalAccount(transaction, { ...row, status: 'failed' });
}

/** Marks a pending row posted, or failed when `failureReason` is given. It moves no money. */
export async function finishTransaction(
  { db, userId, now }: OwnerTransaction,
  { id, failureReason }: { id: string; failureReason?: string },
): Promise<void> {
  await db
    .update(transactions)
    .set(
      failureReason === undefined
        ? { status: 'posted', postedAt: now }
        : { status: 'failed', failureReason },
    )
    .where(
      and(
        eq(transactions.id, id),
        eq(transactions.userId, userId),
        eq(transactions.status, 'pending'),
      ),
    );
}
