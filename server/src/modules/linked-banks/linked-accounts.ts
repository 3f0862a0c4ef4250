import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { createConflict } from '@/http/problem';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import {
  findInternalAccount,
  getAccountRow,
  listAccounts,
  updateAccount,
} from '@/modules/accounts/accounts';
import { accounts, type AccountRow } from '@/modules/accounts/tables';

export async function getLinkedAccountRow(
  context: { db: Database; userId: string },
  id: string,
): Promise<AccountRow> {
  const account = await getAccountRow(context, id);
  if (account.kind === 'linked') return account;
  throw createConflict({
    code: 'linked_account_required',
    detail: `accountId ${id} is not a linked account`,
    userMessage: 'This is available only for a linked bank.',
  });
}

export async function findLinkedAccountByRef(
  db: Database,
  accountRef: string,
): Promise<AccountRow | undefined> {
  const [account] = await db
    .select()
    .from(accounts)
    .where(
      and(
        eq(accounts.providerRef, accountRef),
        eq(accounts.kind, 'linked'),
        ne(accounts.status, 'closed'),
      ),
    );
  return account;
}

/** Makes the oldest linked bank the payout account of an owner who needs one and has none. */
export async function assignPayoutAccount(transaction: OwnerTransaction): Promise<void> {
  const { db, userId, now } = transaction;
  const ownerAccounts = await listAccounts(db, { userId });
  const openAccounts = ownerAccounts.filter(({ status }) => status !== 'opening');
  const [firstAccount] = openAccounts;
  if (firstAccount?.kind === 'linked' && !openAccounts.some((account) => account.isPayoutAccount)) {
    await updateAccount(db, firstAccount.id, { nextSettlementAt: now });
  }
}

/** Sends future payouts to a linked bank. A payout that waits after a failure is retried at once. */
export async function choosePayoutAccount(
  transaction: OwnerTransaction,
  accountId: string,
): Promise<void> {
  const { db, userId, now } = transaction;
  await getLinkedAccountRow(transaction, accountId);
  if (await findInternalAccount(transaction)) {
    throw createConflict({
      code: 'payouts_not_needed',
      detail: `userId ${userId} has an internal account`,
      userMessage: 'Your payments already land in your Paidwick account.',
    });
  }
  await db.update(accounts).set({ nextSettlementAt: null }).where(eq(accounts.userId, userId));
  await updateAccount(db, accountId, { nextSettlementAt: now });
}
