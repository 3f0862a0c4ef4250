import { runOwnerTransaction } from '@/journal/owner-transaction';
import { createGoal } from '@/modules/goals/editing';
import { addToGoal } from '@/modules/goals/manual-movements';
import type { Goal, GoalInput } from '@/modules/goals/schemas';
import type { Sandbox } from '../sandbox';

export const TAX_GOAL: GoalInput = {
  name: 'Taxes',
  ruleType: 'percent',
  rulePercent: 25,
  isTaxGoal: true,
};

/** Creates a goal, by default 25% for taxes, and moves `balanceCents` of `available` into it. */
export function createSavingsGoal(
  { dependencies }: Sandbox,
  {
    userId,
    balanceCents = 0,
    ...input
  }: Partial<GoalInput> & { userId: string; balanceCents?: number },
): Promise<Goal> {
  return runOwnerTransaction(dependencies, userId, async (transaction) => {
    const goal = await createGoal(transaction, { ...TAX_GOAL, isTaxGoal: !input.name, ...input });
    if (balanceCents === 0) return goal;
    return addToGoal(transaction, { goalId: goal.id, amountCents: balanceCents });
  });
}
