import { and, eq, lte, ne } from 'drizzle-orm';
import { formatAmount } from '@shared/amounts';
import { addDays, formatLongDate } from '@/dates';
import type { Dependencies } from '@/dependencies';
import { isLocalDateReached, type DueWork } from '@/jobs/due-work';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { formatMethodLabel, getChargeRow } from '@/modules/charges/charges';
import { runCharge } from '@/modules/charges/creation';
import { mailClient } from '@/modules/charges/receipts';
import { charges, type ChargeRow } from '@/modules/charges/tables';
import { users } from '@/modules/users/tables';
import { getBusinessName } from '@/modules/users/users';
import { POLICY } from '@/policy';
import { stopPlan } from './activation';
import { startRun } from './billing';
import { buildCancelLink, notifyPlanOwner } from './messages';
import { getPlan, getPlanRow } from './plans';
import type { Plan } from './schemas';
import { planRuns, type PlanRow, type PlanRunRow } from './tables';

interface DeclinedRun {
  plan: PlanRow;
  run: PlanRunRow;
  charge: ChargeRow;
}

function describeDecline(charge: ChargeRow): string {
  return `We couldn't charge ${formatAmount(charge.amountCents)} to your ${formatMethodLabel(charge)}.`;
}

async function scheduleRetry(
  transaction: OwnerTransaction,
  { plan, run, charge }: DeclinedRun,
): Promise<void> {
  const retryOn = addDays(transaction.today, POLICY.plans.retryIntervalDays);
  await transaction.db.update(planRuns).set({ retryOn }).where(eq(planRuns.id, run.id));
  await mailClient(transaction, plan.clientId, {
    subject: `Your payment to ${getBusinessName(transaction.owner)} didn't go through`,
    heading: "Your payment didn't go through",
    paragraphs: [
      `${describeDecline(charge)} We'll try again on ${formatLongDate(retryOn)}.`,
      'To pay another way, reply to this email.',
    ],
    secondaryAction: buildCancelLink(transaction.config, plan),
  });
  // The charges module has already told the owner about a failed bank payment.
  if (charge.method === 'bank') return;
  await notifyPlanOwner(transaction, plan, {
    title: 'A plan payment was declined',
    body: `We'll try again on ${formatLongDate(retryOn)}.`,
  });
}

async function pauseDeclinedPlan(
  transaction: OwnerTransaction,
  { plan, run, charge }: DeclinedRun,
): Promise<void> {
  const attemptCount = run.retryIndex + 1;
  await stopPlan(transaction, plan.id, 'declined');
  await notifyPlanOwner(transaction, plan, {
    title: 'A plan is paused',
    body: `Their payment was declined ${attemptCount} times. Ask them for another way to pay.`,
  });
  await mailClient(transaction, plan.clientId, {
    subject: `Your payments to ${getBusinessName(transaction.owner)} are paused`,
    heading: 'Your recurring payment is paused',
    paragraphs: [
      `${describeDecline(charge)} We tried ${attemptCount} times and have stopped trying.`,
      'To pay another way, reply to this email.',
    ],
    secondaryAction: buildCancelLink(transaction.config, plan),
  });
}

/** Acts once on the final status of a run's charge. Does nothing while the charge is pending. */
async function resolveRun(transaction: OwnerTransaction, runId: string): Promise<void> {
  const { db, userId } = transaction;
  const [run] = await db.select().from(planRuns).where(eq(planRuns.id, runId));
  if (!run || run.isResolved) return;
  const charge = await getChargeRow(db, { userId, id: run.chargeId });
  if (charge.status === 'pending') return;

  await db.update(planRuns).set({ isResolved: true }).where(eq(planRuns.id, runId));
  const plan = await getPlanRow(db, { userId, id: run.planId });
  if (charge.status !== 'failed' || !plan.active) return;
  const declinedRun = { plan, run, charge };
  if (run.retryIndex < POLICY.plans.retryCount) await scheduleRetry(transaction, declinedRun);
  else await pauseDeclinedPlan(transaction, declinedRun);
}

/** Sends a new plan's first charge now, so that the response carries its outcome. */
export async function completeLastRun(
  dependencies: Dependencies,
  { userId, id }: { userId: string; id: string },
): Promise<Plan> {
  const { db, clock } = dependencies;
  const { lastRun } = await getPlan(db, { userId, id, now: clock.now() });
  await runCharge(dependencies, lastRun.chargeId);
  return runOwnerTransaction(dependencies, userId, async (transaction) => {
    await resolveRun(transaction, lastRun.id);
    return getPlan(transaction.db, { userId, id, now: transaction.now });
  });
}

export const planRunResolutionWork: DueWork = {
  name: 'plan_run_resolution',
  listDue: (db, { limit }) =>
    db
      .select({ id: planRuns.id, userId: planRuns.userId })
      .from(planRuns)
      .innerJoin(charges, eq(charges.id, planRuns.chargeId))
      .where(and(eq(planRuns.isResolved, false), ne(charges.status, 'pending')))
      .limit(limit),
  run: (dependencies, { id, userId }) =>
    runOwnerTransaction(dependencies, userId, (transaction) => resolveRun(transaction, id)),
};

export const planRetryWork: DueWork = {
  name: 'plan_retries',
  listDue: (db, { now, limit }) =>
    db
      .select({ id: planRuns.id, userId: planRuns.userId })
      .from(planRuns)
      .innerJoin(users, eq(users.id, planRuns.userId))
      .where(isLocalDateReached(planRuns.retryOn, now))
      .orderBy(planRuns.retryOn)
      .limit(limit),
  run: (dependencies, { id, userId }) =>
    runOwnerTransaction(dependencies, userId, async (transaction) => {
      const { db, today } = transaction;
      const [run] = await db
        .update(planRuns)
        .set({ retryOn: null })
        .where(and(eq(planRuns.id, id), lte(planRuns.retryOn, today)))
        .returning();
      if (!run) return;
      const plan = await getPlanRow(db, { userId, id: run.planId });
      await startRun(transaction, plan, { ...run, retryIndex: run.retryIndex + 1 });
    }),
};
