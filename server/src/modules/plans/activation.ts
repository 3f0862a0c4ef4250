import { eq } from 'drizzle-orm';
import { formatLongDate } from '@/dates';
import type { Database } from '@/db/database';
import { createConflict } from '@/http/problem';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { isLinkToken } from '@/link-tokens';
import { requirePayoutAccount } from '@/modules/accounts/accounts';
import { mailClient } from '@/modules/charges/receipts';
import { requireSavedMethod } from '@/modules/charges/saved-methods';
import { getBusinessName } from '@/modules/users/users';
import { buildCancelLink, describePlan, notifyPlanOwner } from './messages';
import { getPlan, getPlanRow, getResumeDate } from './plans';
import type { Plan } from './schemas';
import { planRuns, plans, type PlanRow } from './tables';

/** Ends future runs and waiting retries. A charge that is already in flight finishes, unretried. */
export async function stopPlan(
  { db, now }: OwnerTransaction,
  planId: string,
  stopReason: NonNullable<PlanRow['stopReason']>,
): Promise<void> {
  await db
    .update(plans)
    .set({ active: false, stopReason, stoppedAt: now })
    .where(eq(plans.id, planId));
  await db
    .update(planRuns)
    .set({ isResolved: true, retryOn: null })
    .where(eq(planRuns.planId, planId));
}

async function reactivatePlan(transaction: OwnerTransaction, plan: PlanRow): Promise<void> {
  if (plan.stopReason === 'cancelled_by_client') {
    throw createConflict({
      code: 'plan_cancelled',
      detail: `planId ${plan.id} has stopReason cancelled_by_client`,
      userMessage: 'Your client canceled this plan. Start a new one if they agree to it.',
    });
  }
  await requirePayoutAccount(transaction);
  await requireSavedMethod(transaction, plan.clientId);
  const nextRunAt = getResumeDate(plan, transaction.today);
  await transaction.db
    .update(plans)
    .set({ active: true, stopReason: null, stoppedAt: null, nextRunAt })
    .where(eq(plans.id, plan.id));
  await mailClient(transaction, plan.clientId, {
    subject: `Your payments to ${getBusinessName(transaction.owner)} are resuming`,
    heading: 'Your recurring payment is back on',
    paragraphs: [
      `You'll be charged ${describePlan(plan)}, starting ${formatLongDate(nextRunAt)}. You won't be charged for the time that it was paused.`,
    ],
    secondaryAction: buildCancelLink(transaction.config, plan),
  });
}

export async function setPlanActive(
  transaction: OwnerTransaction,
  { id, active }: { id: string; active: boolean },
): Promise<Plan> {
  const { db, userId, now } = transaction;
  const plan = await getPlanRow(db, { userId, id });
  if (active && !plan.active) await reactivatePlan(transaction, plan);
  if (!active && plan.active) await stopPlan(transaction, id, 'deactivated');
  return getPlan(db, { userId, id, now });
}

/** Accepts any text from a URL. */
export async function findPlanByCancelToken(
  db: Database,
  cancelToken: string,
): Promise<PlanRow | undefined> {
  if (!isLinkToken(cancelToken)) return undefined;
  const [plan] = await db.select().from(plans).where(eq(plans.cancelToken, cancelToken));
  return plan;
}

/** The client withdraws their consent, so the owner cannot reactivate the plan. */
export async function cancelPlanForClient(
  transaction: OwnerTransaction,
  id: string,
): Promise<void> {
  const plan = await getPlanRow(transaction.db, { userId: transaction.userId, id });
  if (plan.stopReason === 'cancelled_by_client') return;

  await stopPlan(transaction, id, 'cancelled_by_client');
  await notifyPlanOwner(transaction, plan, {
    title: 'A client canceled their plan',
    body: "They won't be charged again.",
  });
  await mailClient(transaction, plan.clientId, {
    subject: `You canceled your payments to ${getBusinessName(transaction.owner)}`,
    heading: 'Recurring payment canceled',
    paragraphs: [`Your payment of ${describePlan(plan)} has ended. You won't be charged again.`],
  });
}
