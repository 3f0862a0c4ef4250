import { and, eq } from 'drizzle-orm';
import { MAXIMUM_BILL_LEAD_DAYS } from '@shared/bills';
import { addDays } from '@/dates';
import { getOnlyRow } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { createConflict, createRefusal, type Problem } from '@/http/problem';
import { isLocalDateReached, type DueWork } from '@/jobs/due-work';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { requireInternalAccount } from '@/modules/accounts/accounts';
import { getGoal } from '@/modules/goals/goals';
import { users } from '@/modules/users/tables';
import { getBillPayment, serializeBillPayment } from './history';
import { getPayeeRows } from './payees';
import type { BillPayment, BillPaymentInput } from './schemas';
import { billPaymentOperation, notifyFailure, sendBillPayment, updateBillPayment } from './sending';
import { billPayments } from './tables';

function assertSendDate(sendOn: string, today: string): void {
  const latestDate = addDays(today, MAXIMUM_BILL_LEAD_DAYS);
  if (sendOn >= today && sendOn <= latestDate) return;
  throw createRefusal({
    code: 'invalid_date',
    detail: `sendOn (${sendOn}) is outside ${today} to ${latestDate}`,
    userMessage: sendOn < today ? 'Choose today or a later date.' : 'Choose a date within a year.',
    field: 'sendOn',
  });
}

/** A payment dated today is sent at once. A later one holds nothing until its date. */
export async function createBillPayment(
  transaction: OwnerTransaction,
  input: BillPaymentInput,
): Promise<BillPayment | Problem> {
  const { db, userId, now, today } = transaction;
  await requireInternalAccount(transaction);
  assertSendDate(input.sendOn, today);
  const { payee, biller } = await getPayeeRows(db, { userId, id: input.payeeId });
  if (payee.removedAt || !biller.isListed) {
    throw createConflict({
      code: 'payee_unavailable',
      detail: `payeeId ${payee.id} is removed, or billerId ${biller.id} is not listed`,
      userMessage: "This payee can't be paid anymore. Search for the biller and add it again.",
    });
  }

  if (input.goalId) await getGoal(transaction, input.goalId);

  const row = getOnlyRow(
    await db
      .insert(billPayments)
      .values({ ...input, userId, status: 'scheduled', createdAt: now })
      .returning(),
  );
  const payment = serializeBillPayment({ payment: row, payee, biller });
  if (input.sendOn > today) return payment;
  return (await sendBillPayment(transaction, payment)) ?? { ...payment, status: 'sent' };
}

/** Calls the network for a payment that was just sent, and returns its current state. */
export async function completeBillPayment(
  dependencies: Dependencies,
  record: { userId: string; id: string },
): Promise<BillPayment> {
  await billPaymentOperation.runForSubject(dependencies, record.id);
  return getBillPayment(dependencies.db, record);
}

/** Cancelling again changes nothing, so a retry is safe. */
export async function cancelBillPayment(
  { db, userId }: OwnerTransaction,
  id: string,
): Promise<BillPayment> {
  const payment = await getBillPayment(db, { userId, id });
  if (payment.status === 'sent' || payment.status === 'failed') {
    throw createConflict({
      code: 'not_cancellable',
      detail: `bill payment ${id} is ${payment.status}`,
      userMessage:
        payment.status === 'sent'
          ? "This payment was already sent, so it can't be canceled."
          : "This payment didn't go through, so there's nothing to cancel.",
    });
  }
  await updateBillPayment(db, id, { status: 'cancelled' });
  return { ...payment, status: 'cancelled' };
}

async function sendDuePayment(transaction: OwnerTransaction, id: string): Promise<void> {
  const payment = await getBillPayment(transaction.db, { userId: transaction.userId, id });
  if (payment.status !== 'scheduled' || payment.sendOn > transaction.today) return;
  const refusal = await sendBillPayment(transaction, payment);
  if (refusal) await notifyFailure(transaction, payment, refusal.body.userMessage);
}

export const scheduledBillWork: DueWork = {
  name: 'scheduled_bill_payments',
  listDue: (db, { now, limit }) =>
    db
      .select({ id: billPayments.id, userId: billPayments.userId })
      .from(billPayments)
      .innerJoin(users, eq(users.id, billPayments.userId))
      .where(
        and(eq(billPayments.status, 'scheduled'), isLocalDateReached(billPayments.sendOn, now)),
      )
      .orderBy(billPayments.sendOn, billPayments.id)
      .limit(limit),
  run: (dependencies, { id, userId }) =>
    runOwnerTransaction(dependencies, userId, (transaction) => sendDuePayment(transaction, id)),
};
