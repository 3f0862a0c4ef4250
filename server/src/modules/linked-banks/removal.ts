import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import { createConflict } from '@/http/problem';
import { defineJob } from '@/jobs/job';
import { getBalanceCents } from '@/journal/balances';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { getProviderRef, listAccounts, updateAccount } from '@/modules/accounts/accounts';
import { transactions } from '@/modules/accounts/tables';
import { charges, matchOpenRequests, paymentRequests } from '@/modules/charges/tables';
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
  const { db, userId, now } = transaction;
  const isOpenInvoice = and(
    eq(invoices.userId, userId),
    inArray(invoices.status, OPEN_INVOICE_STATUSES),
  );
  if (await db.$count(invoices, isOpenInvoice)) return 'unpaid invoices';
  const isActiveSeries = and(
    eq(invoiceSeries.userId, userId),
    isNotNull(invoiceSeries.nextRunDate),
  );
  if (await db.$count(invoiceSeries, isActiveSeries)) return 'recurring invoices';
  const isActivePlan = and(eq(plans.userId, userId), eq(plans.active, true));
  if (await db.$count(plans, isActivePlan)) return 'active recurring plans';
  const isOpenRequest = and(eq(paymentRequests.userId, userId), matchOpenRequests(now));
  if (await db.$count(paymentRequests, isOpenRequest)) return 'open payment links';

  const isPendingCharge = and(eq(charges.userId, userId), eq(charges.status, 'pending'));
  const isMoneyInFlight =
    (await db.$count(charges, isPendingCharge)) > 0 ||
    (await getBalanceCents(transaction, 'available')) !== 0 ||
    (await getBalanceCents(transaction, 'hold')) > 0;
  return isMoneyInFlight ? 'money on its way' : null;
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
