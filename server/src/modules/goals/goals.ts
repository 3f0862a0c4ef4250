import { and, eq, isNull, sql } from 'drizzle-orm';
import { defineStatement } from '@/db/database';
import { buildKeyset, buildPage, type Page, type PageQuery } from '@/http/pagination';
import { requireFound } from '@/http/problem';
import { sumBalances } from '@/journal/balances';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import type { Goal, GoalMovement } from './schemas';
import { goalMovements, goals } from './tables';
import { getNextEstimatedTaxDate } from './tax-dates';

/** An `OwnerTransaction`, or its three fields for a read that decides nothing. */
export type GoalReader = Pick<OwnerTransaction, 'db' | 'userId' | 'today'>;

const selectGoals = defineStatement((db) =>
  db
    .select({
      row: goals,
      balanceCents: sumBalances(goals.userId, sql`name = 'goal:' || ${goals.id}`),
    })
    .from(goals)
    .where(and(eq(goals.userId, sql.placeholder('userId')), isNull(goals.deletedAt)))
    .orderBy(goals.id)
    .prepare('select_goals'),
);

/** Lists the owner's goals, oldest first. `POLICY.goals.maximumCount` bounds the list. */
export async function listGoals({ db, userId, today }: GoalReader): Promise<Goal[]> {
  const results = await selectGoals(db).execute({ userId });
  return results.map(({ row, balanceCents }) => {
    const { createdAt, deletedAt, ...goal } = row;
    const nextTaxDate = goal.isTaxGoal ? getNextEstimatedTaxDate(today) : null;
    return { ...goal, balanceCents, nextTaxDate };
  });
}

export async function getGoal(reader: GoalReader, goalId: string): Promise<Goal> {
  const goal = (await listGoals(reader)).find(({ id }) => id === goalId);
  return requireFound(goal, 'goal', goalId);
}

export async function listGoalMovements(
  reader: GoalReader,
  params: { goalId: string } & PageQuery,
): Promise<Page<GoalMovement>> {
  await getGoal(reader, params.goalId);
  const { id, amountCents, reason, detail, createdAt } = goalMovements;
  const keyset = buildKeyset(createdAt, id, params);
  const rows = await reader.db
    .select({ id, amountCents, reason, detail, createdAt })
    .from(goalMovements)
    .where(and(eq(goalMovements.goalId, params.goalId), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return buildPage(rows, params, (item) => item.createdAt);
}
