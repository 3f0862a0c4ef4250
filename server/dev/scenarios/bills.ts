import { eq } from 'drizzle-orm';
import { Problem, requireFound } from '@/http/problem';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { createPayee } from '@/modules/bills/payees';
import { completeBillPayment, createBillPayment } from '@/modules/bills/payments';
import type { BillPayment, BillPaymentInput, Payee } from '@/modules/bills/schemas';
import { searchBillers } from '@/modules/bills/search';
import { providerOperations } from '@/providers/tables';
import { runUntilIdle, type Sandbox } from '../sandbox';

/** Adds the best match for `billerName` as a payee. */
export async function addPayee(
  { dependencies }: Sandbox,
  options: { userId: string; billerName?: string; accountAtBiller?: string; nickname?: string },
): Promise<Payee> {
  const {
    userId,
    billerName = 'City Power & Light',
    accountAtBiller = '880214417',
    nickname,
  } = options;
  const [biller] = await searchBillers(dependencies, { query: billerName });
  const billerId = requireFound(biller, 'biller', billerName).id;
  return runOwnerTransaction(dependencies, userId, (transaction) =>
    createPayee(transaction, { billerId, accountAtBiller, nickname }),
  );
}

/** Pays today, or schedules the payment when `sendOn` is later. */
export async function payBill(
  { dependencies }: Sandbox,
  { userId, ...input }: { userId: string; sendOn?: string } & Omit<BillPaymentInput, 'sendOn'>,
): Promise<BillPayment> {
  const outcome = await runOwnerTransaction(dependencies, userId, (transaction) =>
    createBillPayment(transaction, { ...input, sendOn: input.sendOn ?? transaction.today }),
  );
  if (outcome instanceof Problem) throw outcome;
  return completeBillPayment(dependencies, { userId, id: outcome.id });
}

/** Has the biller send a delivered payment back, and runs the jobs that it causes. */
export async function returnBillPayment(
  sandbox: Sandbox,
  { billPaymentId }: { billPaymentId: string },
): Promise<void> {
  const [operation] = await sandbox.dependencies.db
    .select()
    .from(providerOperations)
    .where(eq(providerOperations.subjectId, billPaymentId));
  await sandbox.fakes.billers.returnPayment(
    requireFound(operation, 'sent payment', billPaymentId).id,
  );
  await runUntilIdle(sandbox);
}
