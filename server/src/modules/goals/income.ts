import { and, eq, isNull } from 'drizzle-orm';
import { calculateSweepCents } from '@shared/goals';
import { getBalanceCents } from '@/journal/balances';
import { buildReversal, calculateNetChangeCents, type Entry } from '@/journal/entries';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { postActivity, type Activity } from '@/modules/accounts/activity';
import { moveGoalFunds, sweepIntoGoal } from './movements';
import { goalMovements, goals } from './tables';

/**
 * Posts income (a deposit, a settlement or protection funding) and gives each percent goal its
 * share of the net amount credited to `available`. Returns false when it was already posted.
 */
export async function creditIncome(
  transaction: OwnerTransaction,
  entry: Entry,
  activity: Activity,
): Promise<boolean> {
  if (!(await postActivity(transaction, entry, activity))) return false;

  const incomeCents = Math.max(calculateNetChangeCents(entry.postings, 'available'), 0);
  const percentGoals = await transaction.db
    .select()
    .from(goals)
    .where(
      and(
        eq(goals.userId, transaction.userId),
        eq(goals.ruleType, 'percent'),
        eq(goals.active, true),
        isNull(goals.deletedAt),
      ),
    )
    .orderBy(goals.id);
  for (const goal of percentGoals) {
    await sweepIntoGoal(transaction, goal, {
      entryKey: `sweep:${goal.id}:${entry.entryKey}`,
      amountCents: calculateSweepCents(incomeCents, goal.rulePercent ?? 0),
      detail: `${goal.rulePercent}% of ${activity.type === 'deposit' ? 'deposit' : 'payment'}`,
      payerName: activity.description,
      incomeEntryKey: entry.entryKey,
    });
  }
  return true;
}

/**
 * Undoes an entry that `creditIncome` or `postActivity` posted, with its sweeps. A goal gives back
 * no more than it still holds. Returns false when there is nothing left to reverse.
 */
export async function reverseIncome(
  transaction: OwnerTransaction,
  entryKey: string,
  activity: Activity,
): Promise<boolean> {
  if (!(await postActivity(transaction, await buildReversal(transaction, entryKey), activity)))
    return false;

  const sweeps = await transaction.db
    .select({ goal: goals, sweptCents: goalMovements.amountCents })
    .from(goalMovements)
    .innerJoin(goals, eq(goals.id, goalMovements.goalId))
    .where(
      and(
        eq(goalMovements.userId, transaction.userId),
        eq(goalMovements.incomeEntryKey, entryKey),
        eq(goalMovements.reason, 'sweep'),
      ),
    );
  for (const { goal, sweptCents } of sweeps) {
    const balanceCents = await getBalanceCents(transaction, `goal:${goal.id}`);
    await moveGoalFunds(transaction, goal, {
      entryKey: `sweep:${goal.id}:${entryKey}:reversal`,
      amountCents: -Math.min(sweptCents, balanceCents),
      reason: 'reversal',
      detail: 'The payment was reversed',
    });
  }
  return true;
}
