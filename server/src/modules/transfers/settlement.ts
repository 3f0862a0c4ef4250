import { and, eq, gt, lt, lte, notExists, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { formatAccountName } from '@shared/account-names';
import { estimateAchArrival } from '@/bank-days';
import { createId } from '@/db/columns';
import type { Database } from '@/db/database';
import type { DueWork } from '@/jobs/due-work';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { ledgerAccounts } from '@/journal/tables';
import { accounts, type AccountRow } from '@/modules/accounts/tables';
import { insertTransfer } from './creation';
import { transfers } from './tables';

const PLATFORM_NAME = 'Paidwick';

type DueSettlement = AccountRow & { availableCents: number };

/**
 * Lists payout accounts whose owner has a balance to settle. It starts from the partial index of
 * payout accounts, so owners with a Paidwick account cost nothing.
 */
async function listDueSettlements(
  db: Database,
  { now, limit, userId }: { now: Date; limit: number; userId?: string },
): Promise<DueSettlement[]> {
  const openingAccounts = alias(accounts, 'opening_accounts');
  const accountOpenings = db
    .select({ id: openingAccounts.id })
    .from(openingAccounts)
    .where(and(eq(openingAccounts.userId, accounts.userId), eq(openingAccounts.status, 'opening')));
  // Collected money is unavailable until it settles, so the same debt must not be pulled again.
  const openCollections = db
    .select({ id: transfers.id })
    .from(transfers)
    .where(
      and(
        eq(transfers.userId, accounts.userId),
        eq(transfers.status, 'processing'),
        eq(transfers.kind, 'collection'),
      ),
    );
  const rows = await db
    .select({ account: accounts, availableCents: ledgerAccounts.balanceCents })
    .from(accounts)
    .innerJoin(
      ledgerAccounts,
      and(eq(ledgerAccounts.userId, accounts.userId), eq(ledgerAccounts.name, 'available')),
    )
    .where(
      and(
        lte(accounts.nextSettlementAt, now),
        userId ? eq(accounts.userId, userId) : undefined,
        notExists(accountOpenings),
        or(
          gt(ledgerAccounts.balanceCents, 0),
          and(lt(ledgerAccounts.balanceCents, 0), notExists(openCollections)),
        ),
      ),
    )
    .limit(limit);
  return rows.map(({ account, availableCents }) => ({ ...account, availableCents }));
}

async function settleBalance(transaction: OwnerTransaction): Promise<void> {
  const { db, userId, now, today } = transaction;
  const [account] = await listDueSettlements(db, { now, userId, limit: 1 });
  if (!account) return;

  const isPayout = account.availableCents > 0;
  const bankName = formatAccountName(account);
  await insertTransfer(transaction, {
    id: createId(),
    kind: isPayout ? 'payout' : 'collection',
    fromAccountId: isPayout ? null : account.id,
    toAccountId: isPayout ? account.id : null,
    fromName: isPayout ? PLATFORM_NAME : bankName,
    toName: isPayout ? bankName : PLATFORM_NAME,
    amountCents: Math.abs(account.availableCents),
    memo: isPayout ? 'Payments from your clients' : 'Refunds, disputes and returned payments',
    scheduledFor: today,
    ...estimateAchArrival(now),
    status: 'processing',
    failureReason: null,
    createdAt: now,
    completedAt: null,
  });
}

/** An owner with only linked banks keeps no balance: income is paid out, and a debt is pulled. */
export const balanceSettlementWork: DueWork = {
  name: 'balance_settlement',
  listDue: listDueSettlements,
  run: (dependencies, { userId }) => runOwnerTransaction(dependencies, userId, settleBalance),
};
