import { and, eq, isNotNull } from 'drizzle-orm';
import moment from 'moment';
import { formatLongDate, getLocalDate } from '@/dates';
import { getOnlyRow, type Database } from '@/db/database';
import { postEntry, type Entry } from '@/journal/entries';
import { releaseHold, settleHold } from '@/journal/holds';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { getProviderRef } from '@/modules/accounts/accounts';
import {
  finishTransaction,
  postActivity,
  recordPostedTransaction,
} from '@/modules/accounts/activity';
import { accounts } from '@/modules/accounts/tables';
import { POLICY } from '@/policy';
import type { AchParty } from '@/providers/ledger';
import { defineOperation } from '@/providers/operations';
import type { OperationRow } from '@/providers/tables';
import { buildTransferActivity, getSignedAmountCents } from './activity';
import { notifyTransferCompleted, notifyTransferFailed } from './notices';
import type { Transfer } from './schemas';
import { getTransfer, updateTransfer } from './transfers';

async function getAchParty(db: Database, accountId: string | null): Promise<AchParty> {
  if (!accountId) return { kind: 'platform' };
  const account = getOnlyRow(await db.select().from(accounts).where(eq(accounts.id, accountId)));
  return { kind: account.kind, accountRef: getProviderRef(account) };
}

/** A positive `changeCents` enters `available` from the bank, and a negative one leaves it. */
function buildBankEntry(entryKey: string, changeCents: number): Entry {
  const amountCents = Math.abs(changeCents);
  return {
    entryKey,
    postings: [
      changeCents > 0
        ? { source: 'bank_settlement', destination: 'available', amountCents }
        : { source: 'available', destination: 'bank_settlement', amountCents },
    ],
  };
}

async function completeTransfer(
  transaction: OwnerTransaction,
  transfer: Transfer,
  operation: OperationRow,
): Promise<void> {
  const { id, kind, amountCents } = transfer;
  // The owner's own money is not income, so no goal takes a share of it.
  const credit = buildBankEntry(`transfer:${id}:credit`, amountCents);
  if (kind === 'inbound') await postEntry(transaction, credit);
  if (kind === 'collection')
    await postActivity(transaction, credit, buildTransferActivity(transfer));
  if (kind === 'payout') {
    // An owner who opened a Paidwick account meanwhile sees the held amount leave its balance.
    const row = { ...buildTransferActivity(transfer), id, amountCents: -amountCents };
    await recordPostedTransaction(transaction, row);
  }
  await settleHold(transaction, operation, 'bank_settlement');
  await finishTransaction(transaction, { id });
  await updateTransfer(transaction.db, id, { status: 'completed', completedAt: transaction.now });
  await notifyTransferCompleted(transaction, transfer);
}

/** Delays the next automatic settlement, and returns the sentence that tells the owner so. */
async function postponeSettlement({ db, userId, owner, now }: OwnerTransaction): Promise<string> {
  const nextSettlementAt = moment(now).add(POLICY.bank.settlementRetryDays, 'days').toDate();
  const postponedRows = await db
    .update(accounts)
    .set({ nextSettlementAt })
    .where(and(eq(accounts.userId, userId), isNotNull(accounts.nextSettlementAt)))
    .returning({ id: accounts.id });
  if (postponedRows.length === 0) return '';
  const retryDate = formatLongDate(getLocalDate(nextSettlementAt, owner.timeZone));
  return `We'll try again on ${retryDate}, or as soon as you choose another bank for payouts.`;
}

async function markFailed(transaction: OwnerTransaction, transfer: Transfer): Promise<void> {
  const { id, kind, failureReason } = transfer;
  await updateTransfer(transaction.db, id, { status: 'failed', failureReason });
  const isAutomatic = kind === 'payout' || kind === 'collection';
  const advice = isAutomatic ? await postponeSettlement(transaction) : '';
  await notifyTransferFailed(transaction, transfer, advice);
}

function reverseTransfer(transaction: OwnerTransaction, transfer: Transfer): Promise<boolean> {
  return postActivity(
    transaction,
    buildBankEntry(`transfer:${transfer.id}:return`, -getSignedAmountCents(transfer)),
    {
      ...buildTransferActivity(transfer),
      type: 'reversal',
      description: 'Transfer returned',
      detail: transfer.failureReason,
    },
  );
}

export const achTransferOperation = defineOperation({
  kind: 'ach_transfer',
  async send({ db, providers }, { id, userId, subjectId }) {
    const transfer = await getTransfer(db, { userId, id: subjectId });
    return providers.ledger.startAchTransfer({
      operationId: id,
      source: await getAchParty(db, transfer.fromAccountId),
      destination: await getAchParty(db, transfer.toAccountId),
      amountCents: transfer.amountCents,
    });
  },
  find: ({ providers }, operation) => providers.ledger.findAchTransfer(operation.id),
  async apply(transaction, operation, result) {
    if (result.status === 'processing') return;
    const { userId, subjectId: id } = operation;
    const transfer = await getTransfer(transaction.db, { userId, id });
    if (result.status === 'succeeded') return completeTransfer(transaction, transfer, operation);

    const failureReason = result.failureReason ?? 'The bank rejected this transfer.';
    if (result.status === 'returned') {
      await reverseTransfer(transaction, { ...transfer, failureReason });
    } else {
      await releaseHold(transaction, operation);
      await finishTransaction(transaction, { id, failureReason });
    }
    await markFailed(transaction, { ...transfer, failureReason });
  },
});

/** Holds outgoing money and records the operation, which the worker sends. */
export function queueAchTransfer(transaction: OwnerTransaction, transfer: Transfer): Promise<void> {
  return achTransferOperation.create(transaction, {
    subjectId: transfer.id,
    holdCents: Math.max(-getSignedAmountCents(transfer), 0),
  });
}
