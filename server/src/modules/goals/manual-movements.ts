import { formatAmount } from '@shared/amounts';
import { createId } from '@/db/columns';
import { createRefusal } from '@/http/problem';
import { getBalanceCents } from '@/journal/balances';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { findDebitRefusal, requireInternalAccount } from '@/modules/accounts/accounts';
import { getGoal } from './goals';
import { moveGoalFunds } from './movements';
import type { Goal } from './schemas';

interface GoalAmount {
  goalId: string;
  amountCents: number;
}

async function moveManually(
  transaction: OwnerTransaction,
  goal: Goal,
  amountCents: number,
): Promise<Goal> {
  await moveGoalFunds(transaction, goal, {
    entryKey: `goal:${goal.id}:manual:${createId()}`,
    amountCents,
    reason: 'manual',
    detail: amountCents > 0 ? 'Added by you' : 'Withdrawn by you',
  });
  return { ...goal, balanceCents: goal.balanceCents + amountCents };
}

export async function addToGoal(
  transaction: OwnerTransaction,
  { goalId, amountCents }: GoalAmount,
): Promise<Goal> {
  const goal = await getGoal(transaction, goalId);
  const { id } = await requireInternalAccount(transaction);
  const availableCents = await getBalanceCents(transaction, 'available');
  // The money stays inside the account, so a freeze does not block it.
  const refusal = findDebitRefusal({ id, status: 'active', availableCents }, amountCents);
  if (refusal) throw refusal;
  return moveManually(transaction, goal, amountCents);
}

export async function withdrawFromGoal(
  transaction: OwnerTransaction,
  { goalId, amountCents }: GoalAmount,
): Promise<Goal> {
  const goal = await getGoal(transaction, goalId);
  if (amountCents > goal.balanceCents) {
    throw createRefusal({
      code: 'insufficient_funds',
      detail: `amountCents (${amountCents}) exceeds balanceCents (${goal.balanceCents}) for goalId ${goalId}`,
      userMessage: `This goal holds ${formatAmount(goal.balanceCents)}.`,
      field: 'amountCents',
    });
  }
  return moveManually(transaction, goal, -amountCents);
}
