import { and, eq } from 'drizzle-orm';
import { getNextSeriesDate } from '@/dates';
import { getOnlyRow } from '@/db/database';
import { isLocalDateReached, type DueWork } from '@/jobs/due-work';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { createLinkToken } from '@/link-tokens';
import { requirePayoutAccount } from '@/modules/accounts/accounts';
import { createCharge } from '@/modules/charges/creation';
import { findSavedMethod, requireSavedMethod } from '@/modules/charges/saved-methods';
import { users } from '@/modules/users/tables';
import { stopPlan } from './activation';
import { buildCancelLink, notifyPlanOwner } from './messages';
import { getPlan, getPlanRow } from './plans';
import type { Plan, PlanInput } from './schemas';
import { planRuns, plans, type PlanRow, type PlanRunRow } from './tables';

/** Charges the client's current saved method, or pauses the plan when they no longer have one. */
export async function startRun(
  transaction: OwnerTransaction,
  plan: PlanRow,
  { periodDate, retryIndex }: Pick<PlanRunRow, 'periodDate' | 'retryIndex'>,
): Promise<void> {
  const { db, config, userId, now } = transaction;
  const savedMethod = await findSavedMethod(transaction, plan.clientId);
  if (!savedMethod) {
    await stopPlan(transaction, plan.id, 'method_removed');
    await notifyPlanOwner(transaction, plan, {
      title: 'A plan is paused',
      body: 'They no longer have a saved card or bank account.',
    });
    return;
  }

  const { id: planId, clientId, amountCents, description } = plan;
  const charge = await createCharge(transaction, {
    planId,
    clientId,
    amountCents,
    description,
    source: savedMethod,
    receiptAction: buildCancelLink(config, plan),
  });
  await db
    .insert(planRuns)
    .values({ userId, planId, periodDate, retryIndex, chargeId: charge.id, createdAt: now });
}

/** The next date follows the period, not today, so a late run moves no later date. */
async function billNextPeriod(transaction: OwnerTransaction, plan: PlanRow): Promise<void> {
  const periodDate = plan.nextRunAt;
  await transaction.db
    .update(plans)
    .set({ nextRunAt: getNextSeriesDate(plan.anchorDate, plan.interval, periodDate) })
    .where(eq(plans.id, plan.id));
  await startRun(transaction, plan, { periodDate, retryIndex: 0 });
}

/** Creates a plan and its first charge, `lastRun.chargeId`, which is still pending. */
export async function createPlan(transaction: OwnerTransaction, input: PlanInput): Promise<Plan> {
  const { db, userId, now, today } = transaction;
  const savedMethod = await requireSavedMethod(transaction, input.clientId);
  await requirePayoutAccount(transaction);
  const plan = getOnlyRow(
    await db
      .insert(plans)
      .values({
        ...input,
        description: input.description || null,
        userId,
        anchorDate: today,
        nextRunAt: today,
        active: true,
        savedMethodId: savedMethod.id,
        cancelToken: createLinkToken(),
        createdAt: now,
      })
      .returning(),
  );
  await billNextPeriod(transaction, plan);
  return getPlan(db, { userId, id: plan.id, now });
}

export const planBillingWork: DueWork = {
  name: 'plan_billing',
  listDue: (db, { now, limit }) =>
    db
      .select({ id: plans.id, userId: plans.userId })
      .from(plans)
      .innerJoin(users, eq(users.id, plans.userId))
      .where(and(eq(plans.active, true), isLocalDateReached(plans.nextRunAt, now)))
      .orderBy(plans.nextRunAt)
      .limit(limit),
  run: (dependencies, item) =>
    runOwnerTransaction(dependencies, item.userId, async (transaction) => {
      const plan = await getPlanRow(transaction.db, item);
      if (plan.active && plan.nextRunAt <= transaction.today) {
        await billNextPeriod(transaction, plan);
      }
    }),
};
