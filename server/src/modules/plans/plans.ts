import { and, desc, eq } from 'drizzle-orm';
import { getLocalDate, getNextSeriesDate } from '@/dates';
import type { Database } from '@/db/database';
import { buildKeyset, buildPage, type Page, type PageQuery } from '@/http/pagination';
import { requireFound } from '@/http/problem';
import { formatMethodLabel } from '@/modules/charges/charges';
import { charges, savedMethods } from '@/modules/charges/tables';
import { clients } from '@/modules/clients/tables';
import { users } from '@/modules/users/tables';
import type { Plan, PlanQuery, PlanRun } from './schemas';
import { planRuns, plans, type PlanRow } from './tables';

interface PlanParams {
  userId: string;
  id: string;
}

/** The first period after `today` that has not been charged. Periods in the gap are never billed. */
export function getResumeDate(plan: PlanRow, today: string): string {
  return plan.nextRunAt > today
    ? plan.nextRunAt
    : getNextSeriesDate(plan.anchorDate, plan.interval, today);
}

function selectRuns(db: Database) {
  return db
    .select({
      id: planRuns.id,
      chargeId: planRuns.chargeId,
      periodDate: planRuns.periodDate,
      retryIndex: planRuns.retryIndex,
      status: charges.status,
      failureReason: charges.failureReason,
      retryOn: planRuns.retryOn,
      createdAt: planRuns.createdAt,
    })
    .from(planRuns)
    .innerJoin(charges, eq(charges.id, planRuns.chargeId));
}

function selectPlans(db: Database) {
  const lastRun = selectRuns(db)
    .where(eq(planRuns.planId, plans.id))
    .orderBy(desc(planRuns.createdAt), desc(planRuns.id))
    .limit(1)
    .as('last_run');
  const latestMethod = db
    .select({ brand: savedMethods.brand, last4: savedMethods.last4 })
    .from(savedMethods)
    .where(eq(savedMethods.clientId, plans.clientId))
    .orderBy(desc(savedMethods.id))
    .limit(1)
    .as('latest_method');
  return db
    .select()
    .from(plans)
    .innerJoin(users, eq(users.id, plans.userId))
    .innerJoin(clients, eq(clients.id, plans.clientId))
    .innerJoin(savedMethods, eq(savedMethods.id, plans.savedMethodId))
    .crossJoinLateral(lastRun)
    .crossJoinLateral(latestMethod);
}

function serializePlan(result: Awaited<ReturnType<typeof selectPlans>>[number], now: Date): Plan {
  const { userId, anchorDate, savedMethodId, cancelToken, ...plan } = result.plans;
  const today = getLocalDate(now, result.users.timeZone);
  return {
    ...plan,
    nextRunAt: plan.active ? plan.nextRunAt : getResumeDate(result.plans, today),
    clientName: result.clients.name,
    methodLabel: formatMethodLabel(result.latest_method),
    consentText: result.saved_methods.consentText,
    consentedAt: result.saved_methods.consentedAt,
    lastRun: result.last_run,
  };
}

export async function getPlanRow(db: Database, { userId, id }: PlanParams): Promise<PlanRow> {
  const [row] = await db
    .select()
    .from(plans)
    .where(and(eq(plans.userId, userId), eq(plans.id, id)));
  return requireFound(row, 'plan', id);
}

export async function getPlan(
  db: Database,
  { userId, id, now }: PlanParams & { now: Date },
): Promise<Plan> {
  const [result] = await selectPlans(db).where(and(eq(plans.userId, userId), eq(plans.id, id)));
  return serializePlan(requireFound(result, 'plan', id), now);
}

export async function listPlans(
  db: Database,
  params: PlanQuery & { userId: string; now: Date },
): Promise<Page<Plan>> {
  const keyset = buildKeyset(plans.createdAt, plans.id, params);
  const results = await selectPlans(db)
    .where(
      and(
        eq(plans.userId, params.userId),
        params.clientId ? eq(plans.clientId, params.clientId) : undefined,
        keyset.where,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  const items = results.map((result) => serializePlan(result, params.now));
  return buildPage(items, params, (plan) => plan.createdAt);
}

export async function listPlanRuns(
  db: Database,
  params: PlanParams & PageQuery,
): Promise<Page<PlanRun>> {
  const plan = await getPlanRow(db, params);
  const keyset = buildKeyset(planRuns.createdAt, planRuns.id, params);
  const runs = await selectRuns(db)
    .where(and(eq(planRuns.planId, plan.id), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return buildPage(runs, params, (run) => run.createdAt);
}
