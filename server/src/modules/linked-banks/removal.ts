import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import { createConflict } from '@/http/problem';
import { defineJob } from '@/jobs/job';
import { getBalanceCents } from '@/journal/balances';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { getProviderRef, listAccounts, updateAccount } from '@/modules/accounts/accounts';
import { transactions } from '@/modules/accounts/tables';
import { charges } from '@/modules/charges/tables';
import { invoices, invoiceSeries, OPEN_INVOICE_STATUSES } from '@/modules/invoices/tables';
import { plans } from '@/modules/plans/tables';
import { transfers } from '@/modules/transfers/tables';
import {
  assignPayoutAccount,
  findLinkedAccountByRef,
  getLinkedAccountRow,
} from './linked-accounts';

export const endBankAccessJob = defineJob<{ accountRef: string }>(
  'end_bank_access',
  async ({ db, providers }, { accountRef }) => {
    // The owner may have linked the same account again since this job was queued.
    if (await findLinkedAccountByRef(db, accountRef)) return;
    await providers.bankLink.removeAccount(accountRef);
  },
);

async function assertNoOpenTransfers(
  { db, userId }: OwnerTransaction,
  accountId: string,
): Promise<void> {
  const openCount = await db.$count(
    transfers,
    and(
      eq(transfers.userId, userId),
      inArray(transfers.status, ['scheduled', 'processing']),
      or(eq(transfers.fromAccountId, accountId), eq(transfers.toAccountId, accountId)),
    ),
  );
  if (openCount === 0) return;
  throw createConflict({
    code: 'transfers_open',
    detail: `accountId ${accountId} has ${openCount} scheduled or processing transfers`,
    userMessage:
      'A transfer with this bank is scheduled or on its way. Cancel it or let it arrive, then try again.',
  });
}

/** Returns, in the owner's words, what still needs an account to be paid into, or null. */
async function findPayoutNeed(transaction: OwnerTransaction): Promise<string | null> {
  const { db, userId } = transaction;
  const [invoiceCount, seriesCount, planCount, chargeCount, availableCents, holdCents] =
    await Promise.all([
      db.$count(
        invoices,
        and(eq(invoices.userId, userId), inArray(invoices.status, OPEN_INVOICE_STATUSES)),
      ),
      db.$count(
        invoiceSeries,
        and(eq(invoiceSeries.userId, userId), isNotNull(invoiceSeries.nextRunDate)),
      ),
      db.$count(plans, and(eq(plans.userId, userId), eq(plans.active, true))),
      db.$count(charges, and(eq(charges.userId, userId), eq(charges.status, 'pending'))),
      getBalanceCents(transaction, 'available'),
      getBalanceCents(transaction, 'hold'),
    ]);
  if (invoiceCount > 0) return 'unpaid invoices';
  if (seriesCount > 0) return 'recurring invoices';
  if (planCount > 0) return 'active recurring plans';
  return chargeCount > 0 || availableCents !== 0 || holdCents > 0 ? 'money on its way' : null;
}

async function assertNotLastPayoutAccount(
  transaction: OwnerTransaction,
  accountId: string,
): Promise<void> {
  const ownerAccounts = await listAccounts(transaction.db, { userId: transaction.userId });
  if (ownerAccounts.some(({ id, status }) => id !== accountId && status !== 'opening')) return;
  const need = await findPayoutNeed(transaction);
  if (!need) return;
  throw createConflict({
    code: 'last_payout_account',
    detail: `accountId ${accountId} is the last payout account, and the owner has ${need}`,
    userMessage: `You have ${need}, and this is the only place we can pay you. Link another bank or open a Paidwick account first.`,
  });
}

/** Ends our access to a linked bank and erases what was synced from it, with no checks. */
export async function closeLinkedAccount(
  transaction: OwnerTransaction,
  accountId: string,
): Promise<void> {
  const { db } = transaction;
  const account = await getLinkedAccountRow(transaction, accountId);
  await updateAccount(db, accountId, {
    status: 'closed',
    syncedBalanceCents: 0,
    syncedAvailableCents: 0,
    nextSyncAt: null,
    nextSettlementAt: null,
  });
  await db.delete(transactions).where(eq(transactions.accountId, accountId));
  await endBankAccessJob.enqueue(db, { accountRef: getProviderRef(account) });
  await assignPayoutAccount(transaction);
}

export async function removeLinkedAccount(
  transaction: OwnerTransaction,
  accountId: string,
): Promise<void> {
  await getLinkedAccountRow(transaction, accountId);
  await assertNoOpenTransfers(transaction, accountId);
  await assertNotLastPayoutAccount(transaction, accountId);
  await closeLinkedAccount(transaction, accountId);
}
