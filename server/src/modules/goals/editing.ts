import { eq } from 'drizzle-orm';
import { calculateFreePercent } from '@shared/goals';
import { createId } from '@/db/columns';
import { createRefusal, requireFound } from '@/http/problem';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { requireInternalAccount } from '@/modules/accounts/accounts';
import { POLICY } from '@/policy';
import { getGoal, listGoals } from './goals';
import { getFirstOfNextMonth } from './monthly-sweeps';
import { moveGoalFunds } from './movements';
import type { Goal, GoalChanges, GoalInput } from './schemas';
import { goals, type GoalRow } from './tables';

type GoalValues = Omit<GoalRow, 'id' | 'userId' | 'createdAt' | 'deletedAt'>;

function requireRuleValue(input: GoalInput, field: 'rulePercent' | 'ruleMonthlyCents'): number {
  const value = input[field];
  if (value) return value;
  throw createRefusal({
    code: 'invalid_input',
    detail: `ruleType ${input.ruleType} requires ${field}`,
    userMessage: field === 'rulePercent' ? 'Enter a percent.' : 'Enter a monthly amount.',
    field,
  });
}

/** A monthly rule that keeps running keeps its date. A new or resumed one starts next month. */
function buildGoalValues(
  input: GoalInput & { nextSweepOn?: string | null },
  today: string,
): GoalValues {
  const { name, ruleType, targetCents = null, active = true, isTaxGoal = false } = input;
  const isMonthly = ruleType === 'monthly';
  return {
    name,
    targetCents,
    ruleType,
    active,
    isTaxGoal,
    rulePercent: isMonthly ? null : requireRuleValue(input, 'rulePercent'),
    ruleMonthlyCents: isMonthly ? requireRuleValue(input, 'ruleMonthlyCents') : null,
    nextSweepOn: isMonthly && active ? (input.nextSweepOn ?? getFirstOfNextMonth(today)) : null,
  };
}

function assertPercentIsFree({ active, rulePercent }: GoalValues, otherGoals: Goal[]): void {
  const freePercent = calculateFreePercent(otherGoals);
  if (!active || rulePercent === null || rulePercent <= freePercent) return;
  throw createRefusal({
    code: 'percent_total_exceeded',
    detail: `rulePercent (${rulePercent}) exceeds the ${freePercent} that other active goals leave`,
    userMessage: `Your goals can take 100% at most, and the others leave ${freePercent}%.`,
    field: 'rulePercent',
  });
}

export async function createGoal(transaction: OwnerTransaction, input: GoalInput): Promise<Goal> {
  const { db, userId, now, today } = transaction;
  await requireInternalAccount(transaction);
  const otherGoals = await listGoals(transaction);
  if (otherGoals.length >= POLICY.goals.maximumCount) {
    throw createRefusal({
      code: 'too_many_goals',
      detail: `userId ${userId} already has ${POLICY.goals.maximumCount} goals`,
      userMessage: `You can have up to ${POLICY.goals.maximumCount} goals. Delete one to add another.`,
    });
  }
  const values = buildGoalValues(input, today);
  assertPercentIsFree(values, otherGoals);

  const id = createId();
  await db.insert(goals).values({ ...values, id, userId, createdAt: now });
  return getGoal(transaction, id);
}

export async function updateGoal(
  transaction: OwnerTransaction,
  goalId: string,
  changes: GoalChanges,
): Promise<Goal> {
  const ownerGoals = await listGoals(transaction);
  const goal = requireFound(
    ownerGoals.find(({ id }) => id === goalId),
    'goal',
    goalId,
  );
  const values = buildGoalValues({ ...goal, ...changes }, transaction.today);
  assertPercentIsFree(
    values,
    ownerGoals.filter(({ id }) => id !== goalId),
  );

  await transaction.db.update(goals).set(values).where(eq(goals.id, goalId));
  return getGoal(transaction, goalId);
}

/** Returns the goal's balance to `available`. The row stays, because the journal names it. */
export async function deleteGoal(transaction: OwnerTransaction, goalId: string): Promise<void> {
  const goal = await getGoal(transaction, goalId);
  await moveGoalFunds(transaction, goal, {
    entryKey: `goal:${goalId}:delete`,
    amountCents: -goal.balanceCents,
    reason: 'manual',
    detail: 'Goal deleted',
  });
  await transaction.db
    .update(goals)
    .set({ deletedAt: transaction.now, active: false, nextSweepOn: null })
    .where(eq(goals.id, goalId));
}
