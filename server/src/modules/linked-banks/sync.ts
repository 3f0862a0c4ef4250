import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import moment from 'moment';
import { formatAccountName } from '@shared/account-names';
import type { Dependencies } from '@/dependencies';
import type { DueWork } from '@/jobs/due-work';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { getProviderRef, updateAccount } from '@/modules/accounts/accounts';
import { awaitBankResponse } from '@/modules/accounts/bank-requests';
import { accounts, transactions, type AccountRow } from '@/modules/accounts/tables';
import { notifyOwner } from '@/modules/notifications/notifications';
import type { BankChanges, BankTransaction } from '@/providers/bank-link';
import type { EventHandler } from '@/providers/events';
import { findLinkedAccountByRef, getLinkedAccountRow } from './linked-accounts';

const SYNC_INTERVAL_HOURS = 6;
const SYNC_RETRY_MINUTES = 30;
const MAXIMUM_PAGE_COUNT = 200;

/** Rows match by the bank's id only: two equal fares on one day are two rows. */
async function storeRows(
  { db, userId }: OwnerTransaction,
  accountId: string,
  changes: BankChanges,
): Promise<void> {
  // One INSERT cannot update a row twice, so only the last change of each id is kept.
  const rowsById = new Map<string, BankTransaction>(
    changes.transactions.map((row) => [row.id, row]),
  );
  if (rowsById.size > 0) {
    await db
      .insert(transactions)
      .values(
        [...rowsById.values()].map((row): typeof transactions.$inferInsert => ({
          userId,
          accountId,
          externalId: row.id,
          amountCents: row.amountCents,
          type: row.amountCents > 0 ? 'deposit' : 'transfer',
          description: row.description,
          status: row.isPending ? 'pending' : 'posted',
          occurredAt: row.occurredAt,
          postedAt: row.isPending ? null : row.occurredAt,
        })),
      )
      .onConflictDoUpdate({
        target: [transactions.accountId, transactions.externalId],
        targetWhere: sql`external_id is not null`,
        set: {
          amountCents: sql`excluded.amount_cents`,
          description: sql`excluded.description`,
          status: sql`excluded.status`,
          postedAt: sql`excluded.posted_at`,
        },
      });
  }

  const replacedIds = changes.transactions.flatMap(({ id, pendingId }) =>
    pendingId && pendingId !== id ? [pendingId] : [],
  );
  await db
    .delete(transactions)
    .where(
      and(
        eq(transactions.accountId, accountId),
        inArray(transactions.externalId, [...replacedIds, ...changes.removedIds]),
      ),
    );
}

async function markDisconnected(transaction: OwnerTransaction, account: AccountRow): Promise<void> {
  await updateAccount(transaction.db, account.id, { needsReconnect: true, nextSyncAt: null });
  if (account.needsReconnect) return;
  await notifyOwner(transaction, {
    kind: 'banking',
    title: `Reconnect ${account.institution}`,
    body: `Sign in to your bank again to keep ${formatAccountName(account)} up to date.`,
    target: { type: 'account', id: account.id },
  });
}

/** Reads and stores one page of changes. Returns whether another page should be read. */
async function syncPage(dependencies: Dependencies, accountRef: string): Promise<boolean> {
  const account = await findLinkedAccountByRef(dependencies.db, accountRef);
  if (!account) return false;
  const changes = await awaitBankResponse(
    dependencies.logger,
    dependencies.providers.bankLink.syncAccount({ accountRef, cursor: account.syncCursor }),
  );

  return runOwnerTransaction(dependencies, account.userId, async (transaction) => {
    const { db, now } = transaction;
    const lockedAccount = await findLinkedAccountByRef(db, accountRef);
    // A concurrent sync or removal came first, so this page is stale.
    if (lockedAccount?.id !== account.id || lockedAccount.syncCursor !== account.syncCursor) {
      return true;
    }
    if (changes.status === 'reconnect_required') {
      await markDisconnected(transaction, lockedAccount);
      return false;
    }
    await storeRows(transaction, account.id, changes);
    await updateAccount(db, account.id, {
      syncedBalanceCents: changes.balanceCents,
      syncedAvailableCents: changes.availableCents,
      syncCursor: changes.nextCursor,
      lastSyncedAt: now,
      nextSyncAt: moment(now).add(SYNC_INTERVAL_HOURS, 'hours').toDate(),
      needsReconnect: false,
    });
    return changes.hasMore;
  });
}

async function syncByRef(dependencies: Dependencies, accountRef: string): Promise<void> {
  for (let pageIndex = 0; pageIndex < MAXIMUM_PAGE_COUNT; pageIndex += 1) {
    if (!(await syncPage(dependencies, accountRef))) return;
  }
}

/** Brings a linked account up to date. Throws 503 when the provider does not answer. */
export async function syncLinkedAccount(
  dependencies: Dependencies,
  { userId, id }: { userId: string; id: string },
): Promise<void> {
  const account = await getLinkedAccountRow({ db: dependencies.db, userId }, id);
  await syncByRef(dependencies, getProviderRef(account));
}

export const bankAccountEventHandler: EventHandler = { type: 'bank_account', handle: syncByRef };

/** Covers lost events. */
export const periodicSyncWork: DueWork = {
  name: 'linked_account_sync',
  listDue: (db, { now, limit }) =>
    db
      .select({ id: accounts.id, userId: accounts.userId })
      .from(accounts)
      .where(lte(accounts.nextSyncAt, now))
      .orderBy(accounts.nextSyncAt)
      .limit(limit),
  async run(dependencies, { id }) {
    const now = dependencies.clock.now();
    // Postponed before the call, so that one worker takes it and an outage is not retried each minute.
    const [account] = await dependencies.db
      .update(accounts)
      .set({ nextSyncAt: moment(now).add(SYNC_RETRY_MINUTES, 'minutes').toDate() })
      .where(and(eq(accounts.id, id), lte(accounts.nextSyncAt, now)))
      .returning();
    if (account) await syncByRef(dependencies, getProviderRef(account));
  },
};
