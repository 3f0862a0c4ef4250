import { and, eq, ne, sql } from 'drizzle-orm';
import { formatAmount } from '@shared/amounts';
import { defineStatement, type Database } from '@/db/database';
import { createConflict, createRefusal, requireFound, type Problem } from '@/http/problem';
import { sumBalances } from '@/journal/balances';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import type { Account } from './schemas';
import { accounts, type AccountRow } from './tables';

/** All of an owner's open accounts with their balances, in one snapshot. An owner has few. */
const selectAccounts = defineStatement((db) =>
  db
    .select({
      row: accounts,
      availableCents: sumBalances(accounts.userId, sql`name = 'available'`),
      holdCents: sumBalances(accounts.userId, sql`name = 'hold'`),
      setAsideCents: sumBalances(accounts.userId, sql`name like 'goal:%'`),
    })
    .from(accounts)
    .where(and(eq(accounts.userId, sql.placeholder('userId')), ne(accounts.status, 'closed')))
    .orderBy(accounts.kind, accounts.id)
    .prepare('select_accounts'),
);

/** Lists the Paidwick account first, then linked accounts in the order of linking. */
export async function listAccounts(db: Database, params: { userId: string }): Promise<Account[]> {
  const results = await selectAccounts(db).execute(params);
  return results.map(({ row, availableCents, holdCents, setAsideCents }) => {
    const { id, kind, name, institution, last4, status, lastSyncedAt, needsReconnect, createdAt } =
      row;
    const balances =
      kind === 'internal'
        ? {
            balanceCents: availableCents + holdCents + setAsideCents,
            availableCents,
            setAsideCents,
          }
        : {
            balanceCents: row.syncedBalanceCents,
            availableCents: row.syncedAvailableCents,
            setAsideCents: 0,
          };
    return {
      id,
      userId: row.userId,
      kind,
      name,
      institution,
      last4,
      status,
      lastSyncedAt,
      needsReconnect,
      isPayoutAccount: row.nextSettlementAt !== null,
      createdAt,
      ...balances,
    };
  });
}

export async function getAccount(
  db: Database,
  params: { userId: string; id: string },
): Promise<Account> {
  const account = (await listAccounts(db, params)).find(({ id }) => id === params.id);
  return requireFound(account, 'account', params.id);
}

const selectInternalAccount = defineStatement((db) =>
  db
    .select()
    .from(accounts)
    .where(
      and(
        eq(accounts.userId, sql.placeholder('userId')),
        eq(accounts.kind, 'internal'),
        ne(accounts.status, 'closed'),
      ),
    )
    .prepare('select_internal_account'),
);

/** Returns the owner's Paidwick account, or undefined for an owner with only linked banks. */
export async function findInternalAccount({
  db,
  userId,
}: {
  db: Database;
  userId: string;
}): Promise<AccountRow | undefined> {
  const [account] = await selectInternalAccount(db).execute({ userId });
  return account;
}

/** Throws 409 `account_required` unless the owner's Paidwick account is open. */
export async function requireInternalAccount(transaction: OwnerTransaction): Promise<AccountRow> {
  const account = await findInternalAccount(transaction);
  if (account && account.status !== 'opening') return account;
  throw createConflict({
    code: 'account_required',
    detail: `userId ${transaction.userId} has no open internal account`,
    userMessage: 'This needs a Paidwick account. Open one to continue.',
  });
}

/** Throws 409 `account_required` unless the owner has a Paidwick account or a linked bank. */
export async function requirePayoutAccount({ db, userId }: OwnerTransaction): Promise<void> {
  const ownerAccounts = await listAccounts(db, { userId });
  if (ownerAccounts.some(({ status }) => status !== 'opening')) return;
  throw createConflict({
    code: 'account_required',
    detail: `userId ${userId} has no open internal or linked account`,
    userMessage: 'Open an account or link a bank first, so that you can get paid.',
  });
}

/** Returns the row of one of the owner's open accounts, or throws 404. */
export async function getAccountRow(
  { db, userId }: { db: Database; userId: string },
  id: string,
): Promise<AccountRow> {
  const [account] = await db
    .select()
    .from(accounts)
    .where(and(eq(accounts.id, id), eq(accounts.userId, userId), ne(accounts.status, 'closed')));
  return requireFound(account, 'account', id);
}

export async function updateAccount(
  db: Database,
  id: string,
  changes: Partial<AccountRow>,
): Promise<void> {
  await db.update(accounts).set(changes).where(eq(accounts.id, id));
}

export function getProviderRef(account: Pick<AccountRow, 'id' | 'providerRef'>): string {
  if (account.providerRef) return account.providerRef;
  throw new Error(`accountId ${account.id} has no providerRef`);
}

/** Returns the reason that the owner cannot send `amountCents` out, or null when they can. */
export function findDebitRefusal(
  account: Pick<Account, 'id' | 'status' | 'availableCents'>,
  amountCents: number,
): Problem | null {
  if (account.status === 'frozen') {
    return createRefusal({
      code: 'account_frozen',
      detail: `accountId ${account.id} is frozen`,
      userMessage: "Your account is frozen, so money can't leave it. Contact support.",
    });
  }
  if (amountCents > account.availableCents) {
    return createRefusal({
      code: 'insufficient_funds',
      detail: `amountCents (${amountCents}) exceeds availableCents (${account.availableCents}) for accountId ${account.id}`,
      userMessage: `Insufficient funds. You have ${formatAmount(account.availableCents)} available.`,
      field: 'amountCents',
    });
  }
  return null;
}
