import { getLocalDate } from '@/dates';
import type { Dependencies } from '@/dependencies';
import type { Caller } from '@/http/authentication';
import { idParamsSchema } from '@/http/fields';
import { defineMoneyRoute } from '@/http/money-route';
import { createPageSchema, pageQuerySchema } from '@/http/pagination';
import { defineRoute } from '@/http/route';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { createGoal, deleteGoal, updateGoal } from './editing';
import { getGoal, listGoalMovements, listGoals, type GoalReader } from './goals';
import { addToGoal, withdrawFromGoal } from './manual-movements';
import {
  goalAmountSchema,
  goalChangesSchema,
  goalInputSchema,
  goalListSchema,
  goalMovementSchema,
  goalSchema,
} from './schemas';
import { getNextEstimatedTaxDate } from './tax-dates';

function buildReader(context: Caller & { dependencies: Dependencies }): GoalReader {
  const { db, clock } = context.dependencies;
  return { db, userId: context.userId, today: getLocalDate(clock.now(), context.timeZone) };
}

export const goalRoutes = [
  defineRoute({
    operationId: 'listGoals',
    method: 'get',
    path: '/goals',
    response: goalListSchema,
    async handle(context) {
      const reader = buildReader(context);
      const nextTaxDate = getNextEstimatedTaxDate(reader.today);
      return { items: await listGoals(reader), nextCursor: null, nextTaxDate };
    },
  }),
  defineRoute({
    operationId: 'createGoal',
    method: 'post',
    path: '/goals',
    status: 201,
    body: goalInputSchema,
    response: goalSchema,
    handle: ({ dependencies, userId, body }) =>
      runOwnerTransaction(dependencies, userId, (transaction) => createGoal(transaction, body)),
  }),
  defineRoute({
    operationId: 'getGoal',
    method: 'get',
    path: '/goals/:id',
    params: idParamsSchema,
    response: goalSchema,
    handle: (context) => getGoal(buildReader(context), context.params.id),
  }),
  defineRoute({
    operationId: 'updateGoal',
    method: 'patch',
    path: '/goals/:id',
    params: idParamsSchema,
    body: goalChangesSchema,
    response: goalSchema,
    handle: ({ dependencies, userId, params, body }) =>
      runOwnerTransaction(dependencies, userId, (transaction) =>
        updateGoal(transaction, params.id, body),
      ),
  }),
  defineRoute({
    operationId: 'deleteGoal',
    method: 'delete',
    path: '/goals/:id',
    params: idParamsSchema,
    handle: ({ dependencies, userId, params }) =>
      runOwnerTransaction(dependencies, userId, (transaction) =>
        deleteGoal(transaction, params.id),
      ),
  }),
  defineRoute({
    operationId: 'listGoalMovements',
    method: 'get',
    path: '/goals/:id/movements',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(goalMovementSchema),
    handle: (context) =>
      listGoalMovements(buildReader(context), { goalId: context.params.id, ...context.query }),
  }),
  defineMoneyRoute({
    operationId: 'addToGoal',
    method: 'post',
    path: '/goals/:id/add',
    params: idParamsSchema,
    body: goalAmountSchema,
    response: goalSchema,
    handle: (transaction, { params, body }) =>
      addToGoal(transaction, { goalId: params.id, ...body }),
  }),
  defineMoneyRoute({
    operationId: 'withdrawFromGoal',
    method: 'post',
    path: '/goals/:id/withdraw',
    params: idParamsSchema,
    body: goalAmountSchema,
    response: goalSchema,
    handle: (transaction, { params, body }) =>
      withdrawFromGoal(transaction, { goalId: params.id, ...body }),
  }),
];
