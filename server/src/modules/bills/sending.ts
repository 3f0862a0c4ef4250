import { eq } from 'drizzle-orm';
import { formatAmount } from '@shared/amounts';
import type { Database } from '@/db/database';
import { decryptText } from '@/encryption';
import type { Problem } from '@/http/problem';
import { getBalanceCents } from '@/journal/balances';
import { releaseHold, settleHold } from '@/journal/holds';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import {
  findDebitRefusal,
  findInternalAccount,
  requireInternalAccount,
} from '@/modules/accounts/accounts';
import {
  finishTransaction,
  postActivity,
  recordFailedTransaction,
  recordPendingTransaction,
  type ActivityRow,
} from '@/modules/accounts/activity';
import { notifyOwner } from '@/modules/notifications/notifications';
import { defineOperation } from '@/providers/operations';
import type { ProviderResult } from '@/providers/provider';
import type { OperationRow } from '@/providers/tables';
import { findFundingGoal, restoreGoalShare, withdrawGoalShare } from './goal-funding';
import { getPaymentRows, serializeBillPayment } from './history';
import type { BillPayment } from './schemas';
import { billPayments, type BillPaymentRow } from './tables';

const DEFAULT_FAILURE_REASON = "The biller didn't accept this payment.";

export async function updateBillPayment(
  db: Database,
  id: string,
  changes: Partial<BillPaymentRow>,
): Promise<void> {
  await db.update(billPayments).set(changes).where(eq(billPayments.id, id));
}

function buildActivityRow({ id, payee, amountCents }: BillPayment): ActivityRow {
  return {
    id,
    amountCents: -amountCents,
    type: 'billpay',
    description: payee.name,
    detail: 'Bill payment',
    target: { type: 'bill_payment', id },
  };
}

export function notifyFailure(
  transaction: OwnerTransaction,
  { id, payee, amountCents }: BillPayment,
  failureReason: string,
): Promise<void> {
  return notifyOwner(transaction, {
    kind: 'banking',
    title: `${payee.name} wasn't paid`,
    body: `Your ${formatAmount(amountCents)} payment didn't go through. ${failureReason}`,
    target: { type: 'bill_payment', id },
  });
}

async function creditReturn(transaction: OwnerTransaction, payment: BillPayment): Promise<void> {
  const { id, amountCents } = payment;
  await postActivity(
    transaction,
    {
      entryKey: `bill_payment:${id}:return`,
      postings: [{ source: 'bank_settlement', destination: 'available', amountCents }],
    },
    { ...buildActivityRow(payment), type: 'reversal', detail: 'Bill payment returned' },
  );
}

async function applyNetworkResult(
  transaction: OwnerTransaction,
  operation: OperationRow,
  { status, providerRef, failureReason = DEFAULT_FAILURE_REASON }: ProviderResult,
): Promise<void> {
  const { db, userId } = transaction;
  const id = operation.subjectId;
  if (status === 'processing') return;
  if (status === 'succeeded') {
    await settleHold(transaction, operation, 'bank_settlement');
    await finishTransaction(transaction, { id });
    await updateBillPayment(db, id, { confirmationNumber: providerRef });
    return;
  }

  const rows = await getPaymentRows(db, { userId, id });
  const payment = serializeBillPayment(rows);
  if (status === 'returned') {
    await creditReturn(transaction, payment);
  } else {
    await releaseHold(transaction, operation);
    await finishTransaction(transaction, { id, failureReason });
  }
  await restoreGoalShare(transaction, payment, rows.payment.goalCents);
  await updateBillPayment(db, id, { status: 'failed', failureReason });
  await notifyFailure(transaction, payment, failureReason);
}

export const billPaymentOperation = defineOperation<ProviderResult>({
  kind: 'bill_payment',
  async send({ db, config, providers }, { id: operationId, userId, subjectId }) {
    const { payment, payee, biller } = await getPaymentRows(db, { userId, id: subjectId });
    const account = await findInternalAccount({ db, userId });
    if (!account?.providerRef) throw new Error(`userId ${userId} has no open internal account`);
    return providers.billers.sendPayment({
      operationId,
      billerRef: biller.providerRef,
      accountAtBiller: await decryptText(config.keys.payeeAccount, payee.encryptedAccount),
      amountCents: payment.amountCents,
      sourceAccountRef: account.providerRef,
    });
  },
  find: ({ providers }, operation) => providers.billers.findPayment(operation.id),
  apply: applyNetworkResult,
});

/**
 * Holds the amount of a due payment and queues it for the network. When the account cannot pay,
 * the payment is kept as failed and the refusal is returned.
 */
export async function sendBillPayment(
  transaction: OwnerTransaction,
  payment: BillPayment,
): Promise<Problem | null> {
  const { id, amountCents } = payment;
  const account = await requireInternalAccount(transaction);
  const goal = await findFundingGoal(transaction, payment);
  const goalCents = Math.min(goal?.balanceCents ?? 0, amountCents);
  const availableCents = (await getBalanceCents(transaction, 'available')) + goalCents;
  const refusal = findDebitRefusal({ ...account, availableCents }, amountCents);
  if (refusal) {
    const failureReason = refusal.body.userMessage;
    await updateBillPayment(transaction.db, id, { status: 'failed', failureReason });
    await recordFailedTransaction(transaction, { ...buildActivityRow(payment), failureReason });
    return refusal;
  }

  if (goal) await withdrawGoalShare(transaction, payment, { goal, goalCents });
  await updateBillPayment(transaction.db, id, { status: 'sent', goalCents });
  await recordPendingTransaction(transaction, buildActivityRow(payment));
  await billPaymentOperation.create(transaction, { subjectId: id, holdCents: amountCents });
  return null;
}
