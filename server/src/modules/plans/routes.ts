import { idParamsSchema } from '@/http/fields';
import { defineMoneyRoute } from '@/http/money-route';
import { createPageSchema, pageQuerySchema } from '@/http/pagination';
import { consumeRateLimit } from '@/http/rate-limit';
import { defineRoute } from '@/http/route';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { RATE_LIMITS } from '@/policy';
import { setPlanActive } from './activation';
import { createPlan } from './billing';
import { getPlan, listPlanRuns, listPlans } from './plans';
import { completeLastRun } from './retries';
import {
  planChangesSchema,
  planInputSchema,
  planQuerySchema,
  planRunSchema,
  planSchema,
} from './schemas';

export const planRoutes = [
  defineMoneyRoute({
    operationId: 'createPlan',
    method: 'post',
    path: '/plans',
    status: 201,
    body: planInputSchema,
    response: planSchema,
    handle: (transaction, { body }) => createPlan(transaction, body),
    complete: completeLastRun,
  }),
  defineRoute({
    operationId: 'listPlans',
    method: 'get',
    path: '/plans',
    query: planQuerySchema,
    response: createPageSchema(planSchema),
    handle: ({ dependencies: { db, clock }, userId, query }) =>
      listPlans(db, { userId, now: clock.now(), ...query }),
  }),
  defineRoute({
    operationId: 'getPlan',
    method: 'get',
    path: '/plans/:id',
    params: idParamsSchema,
    response: planSchema,
    handle: ({ dependencies: { db, clock }, userId, params }) =>
      getPlan(db, { userId, id: params.id, now: clock.now() }),
  }),
  defineRoute({
    operationId: 'updatePlan',
    method: 'patch',
    path: '/plans/:id',
    params: idParamsSchema,
    body: planChangesSchema,
    response: planSchema,
    async handle({ dependencies, userId, params: { id }, body: { active } }) {
      if (active)
        await consumeRateLimit(dependencies, RATE_LIMITS.planReactivations, `${userId}:${id}`);
      return runOwnerTransaction(dependencies, userId, (transaction) =>
        setPlanActive(transaction, { id, active }),
      );
    },
  }),
  defineRoute({
    operationId: 'listPlanRuns',
    method: 'get',
    path: '/plans/:id/runs',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(planRunSchema),
    handle: ({ dependencies, userId, params, query }) =>
      listPlanRuns(dependencies.db, { userId, id: params.id, ...query }),
  }),
];
