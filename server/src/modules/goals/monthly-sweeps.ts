import { eq } from 'drizzle-orm';
import moment from 'moment';
import { getOnlyRow } from '@/db/database';
import { isLocalDateReached, type DueWork } from '@/jobs/due-work';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { users } from '@/modules/users/tables';
import { sweepIntoGoal } from './movements';
import { goals } from './tables';

export function getFirstOfNextMonth(date: string): string {
  return moment.utc(date).add(1, 'month').format('YYYY-MM-01');
}

/** Runs each month that has begun, so that downtime only delays a sweep. */
async function runMonthlySweeps(transaction: OwnerTransaction, goalId: string): Promise<void> {
  const { db, today } = transaction;
  const goal = getOnlyRow(await db.select().from(goals).where(eq(goals.id, goalId)));
  if (goal.nextSweepOn === null || goal.ruleMonthlyCents === null) return;

  let sweepOn = goal.nextSweepOn;
  while (sweepOn <= today) {
    const month = moment.utc(sweepOn);
    await sweepIntoGoal(transaction, goal, {
      entryKey: `sweep:${goal.id}:${month.format('YYYY-MM')}`,
      amountCents: goal.ruleMonthlyCents,
      detail: `${month.format('MMMM')} savings`,
    });
    sweepOn = getFirstOfNextMonth(sweepOn);
  }
  await db.update(goals).set({ nextSweepOn: sweepOn }).where(eq(goals.id, goalId));
}

export const monthlySweepWork: DueWork = {
  name: 'monthly_goal_sweeps',
  listDue: (db, { now, limit }) =>
    db
      .select({ id: goals.id, userId: goals.userId })
      .from(goals)
      .innerJoin(users, eq(users.id, goals.userId))
      .where(isLocalDateReached(goals.nextSweepOn, now))
      .orderBy(goals.nextSweepOn, goals.id)
      .limit(limit),
  run: (dependencies, { id, userId }) =>
    runOwnerTransaction(dependencies, userId, (transaction) => runMonthlySweeps(transaction, id)),
};
