import { eq } from 'drizzle-orm';
import { formatAmount, prorateCents } from '@shared/amounts';
import { getOnlyRow, type Database } from '@/db/database';
import { createConflict, createRefusal, requireFound, type Problem } from '@/http/problem';
import { releaseHold, settleHold } from '@/journal/holds';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { findDebitRefusal, listAccounts, requirePayoutAccount } from '@/modules/accounts/accounts';
import { finishTransaction, recordPendingTransaction } from '@/modules/accounts/activity';
import { reduceOnlinePayment } from '@/modules/invoice-payments/online-payments';
import { notifyOwner } from '@/modules/notifications/notifications';
import { reportDiscrepancy } from '@/providers/discrepancies';
import { defineOperation } from '@/providers/operations';
import type { ProviderResult } from '@/providers/provider';
import type { OperationRow } from '@/providers/tables';
import {
  calculateRefundableCents,
  getCharge,
  getChargeRow,
  getSettledStatus,
  listRefundRows,
  serializeRefund,
  updateCharge,
} from './charges';
import { reportExcessReversal } from './excess-reversals';
import { sendRefundNotice } from './receipts';
import type { Charge, Refund } from './schemas';
import { refunds, type RefundRow } from './tables';

export async function getRefund(db: Database, id: string): Promise<Refund> {
  return serializeRefund(getOnlyRow(await db.select().from(refunds).where(eq(refunds.id, id))));
}

async function completeRefund(
  transaction: OwnerTransaction,
  charge: Charge,
  { amountCents }: Refund,
): Promise<void> {
  const { id: chargeId, invoiceId } = charge;
  const refundedCents = charge.refundedCents + amountCents;
  const status =
    charge.status === 'succeeded' ? getSettledStatus({ ...charge, refundedCents }) : charge.status;
  await updateCharge(transaction, chargeId, { refundedCents, status });
  // A returned payment has already left its invoice in full.
  if (invoiceId && !charge.returnedAt) {
    await reduceOnlinePayment(transaction, { invoiceId, chargeId, amountCents, cause: 'refund' });
  }
  await reportExcessReversal(transaction, chargeId);
  await sendRefundNotice(transaction, { ...charge, refundedCents }, amountCents);
}

/** The money is still the client's, so staff find another way to pay it. */
function reportReturnedRefund(
  transaction: OwnerTransaction,
  { id, userId, subjectId }: OperationRow,
): Promise<void> {
  return reportDiscrepancy(transaction, {
    key: `operation:${id}:returned`,
    kind: 'contradiction',
    userId,
    detail: `refund ${subjectId} succeeded, but the client's bank returned it`,
  });
}

export const refundOperation = defineOperation<ProviderResult>({
  kind: 'refund',
  async send({ db, providers }, { id: operationId, userId, subjectId }) {
    const { chargeId, amountCents } = await getRefund(db, subjectId);
    const { providerRef } = await getChargeRow(db, { userId, id: chargeId });
    const chargeRef = requireFound(providerRef, 'payment', chargeId);
    return providers.cardProcessor.createRefund({ operationId, chargeRef, amountCents });
  },
  find: ({ providers }, operation) => providers.cardProcessor.findRefund(operation.id),
  async apply(transaction, operation, { status, failureReason = "The refund didn't go through." }) {
    if (status === 'processing') return;
    if (status === 'returned') return reportReturnedRefund(transaction, operation);
    const { db, userId } = transaction;
    const refund = await getRefund(db, operation.subjectId);
    const charge = await getCharge(db, { userId, id: refund.chargeId });
    const failure = status === 'failed' ? { failureReason } : {};
    await db
      .update(refunds)
      .set({ status, ...failure })
      .where(eq(refunds.id, refund.id));
    await finishTransaction(transaction, { id: refund.id, ...failure });

    if (status === 'succeeded') {
      await settleHold(transaction, operation, 'processor_clearing');
      return completeRefund(transaction, charge, refund);
    }
    await releaseHold(transaction, operation);
    await notifyOwner(transaction, {
      kind: 'payments',
      title: `Your refund to ${charge.clientName} failed`,
      body: `${failureReason} You keep the ${formatAmount(refund.usdCents)}.`,
      target: { type: 'charge', id: charge.id },
    });
  },
});

function assertRefundable(charge: Charge, refundableCents: number, amountCents: number): void {
  if (refundableCents === 0) {
    throw createConflict({
      code: 'not_refundable',
      detail: `chargeId ${charge.id} is ${charge.status} and has no refundable amount`,
      userMessage:
        charge.status === 'disputed'
          ? "A disputed payment can't be refunded."
          : 'This payment has nothing to refund.',
    });
  }
  if (amountCents > refundableCents) {
    throw createRefusal({
      code: 'refund_exceeds_charge',
      detail: `amountCents (${amountCents}) exceeds refundableCents (${refundableCents}) for chargeId ${charge.id}`,
      userMessage: `You can refund up to ${formatAmount(refundableCents, charge.currency)}.`,
      field: 'amountCents',
    });
  }
}

/** Takes a share of what is left, so that partial refunds add up to exactly `grossUsdCents`. */
function calculateRefundUsdCents(
  charge: Charge,
  earlierRefunds: RefundRow[],
  amountCents: number,
): number {
  const remainingUsdCents = earlierRefunds
    .filter((refund) => refund.status !== 'failed')
    .reduce((cents, refund) => cents - refund.usdCents, charge.grossUsdCents ?? 0);
  const refundableCents = calculateRefundableCents(charge, earlierRefunds);
  return prorateCents(remainingUsdCents, amountCents, refundableCents);
}

/** Holds the refund's amount. When the balance is short, it records a failed refund instead. */
export async function createRefund(
  transaction: OwnerTransaction,
  params: { chargeId: string; amountCents?: number },
): Promise<Refund | Problem> {
  const { db, userId, now } = transaction;
  const charge = await getCharge(db, { userId, id: params.chargeId });
  const earlierRefunds = await listRefundRows(db, charge.id);
  const refundableCents = calculateRefundableCents(charge, earlierRefunds);
  const amountCents = params.amountCents ?? refundableCents;
  assertRefundable(charge, refundableCents, amountCents);
  await requirePayoutAccount(transaction);

  const usdCents = calculateRefundUsdCents(charge, earlierRefunds, amountCents);
  // Without a Paidwick account there is no balance to check: the linked bank is debited by ACH.
  const account = (await listAccounts(db, { userId })).find(({ kind }) => kind === 'internal');
  const refusal = account && findDebitRefusal(account, usdCents);
  const refund = getOnlyRow(
    await db
      .insert(refunds)
      .values({
        userId,
        chargeId: charge.id,
        amountCents,
        usdCents,
        status: refusal ? 'failed' : 'pending',
        failureReason: refusal?.body.userMessage,
        createdAt: now,
      })
      .returning(),
  );
  if (refusal) return refusal;

  await refundOperation.create(transaction, { subjectId: refund.id, holdCents: usdCents });
  await recordPendingTransaction(transaction, {
    id: refund.id,
    amountCents: -usdCents,
    type: 'refund',
    description: charge.clientName,
    detail: charge.invoiceNumber ? `${charge.invoiceNumber} refunded` : 'Refund',
    target: { type: 'charge', id: charge.id },
  });
  return serializeRefund(refund);
}
