import { getBalanceCents } from '@/journal/balances';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { listGoals } from '@/modules/goals/goals';
import { moveGoalFunds } from '@/modules/goals/movements';
import type { Goal } from '@/modules/goals/schemas';
import type { BillPayment } from './schemas';

/** Returns the goal that pays the bill, or undefined when there is none or it was deleted since. */
export async function findFundingGoal(
  transaction: OwnerTransaction,
  { goalId }: BillPayment,
): Promise<Goal | undefined> {
  if (!goalId) return undefined;
  return (await listGoals(transaction)).find(({ id }) => id === goalId);
}

export function withdrawGoalShare(
  transaction: OwnerTransaction,
  payment: BillPayment,
  { goal, goalCents }: { goal: Goal; goalCents: number },
): Promise<void> {
  return moveGoalFunds(transaction, goal, {
    entryKey: `bill_payment:${payment.id}:goal`,
    amountCents: -goalCents,
    reason: 'manual',
    detail: `Paid to ${payment.payee.name}`,
  });
}

/** Puts the goal's share of a failed payment back, as far as `available` covers it. */
export async function restoreGoalShare(
  transaction: OwnerTransaction,
  payment: BillPayment,
  goalCents: number,
): Promise<void> {
  const goal = await findFundingGoal(transaction, payment);
  if (!goal) return;
  const availableCents = Math.max(await getBalanceCents(transaction, 'available'), 0);
  await moveGoalFunds(transaction, goal, {
    entryKey: `bill_payment:${payment.id}:goal:reversal`,
    amountCents: Math.min(goalCents, availableCents),
    reason: 'reversal',
    detail: `${payment.payee.name} wasn't paid`,
  });
}
