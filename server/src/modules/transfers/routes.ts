import { LIMITS } from '@shared/limits';
import { idParamsSchema } from '@/http/fields';
import { defineMoneyRoute } from '@/http/money-route';
import { createPageSchema, pageQuerySchema } from '@/http/pagination';
import { defineRoute } from '@/http/route';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { listAccounts } from '@/modules/accounts/accounts';
import { createTransfer, estimateTransferArrival } from './creation';
import { cancelTransfer } from './scheduling';
import {
  arrivalEstimateSchema,
  estimateQuerySchema,
  transferInputSchema,
  transferSchema,
} from './schemas';
import { getTransfer, listTransfers, listUpcomingTransfers } from './transfers';

export const transferRoutes = [
  defineRoute({
    operationId: 'listTransfers',
    method: 'get',
    path: '/transfers',
    query: pageQuerySchema,
    response: createPageSchema(transferSchema),
    handle: ({ dependencies, userId, query }) =>
      listTransfers(dependencies.db, { userId, ...query }),
  }),
  defineRoute({
    operationId: 'listUpcomingTransfers',
    method: 'get',
    path: '/transfers/upcoming',
    response: createPageSchema(transferSchema),
    handle: async ({ dependencies, userId }) => ({
      items: await listUpcomingTransfers(dependencies.db, { userId, limit: LIMITS.pageRowCount }),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: 'estimateTransferArrival',
    method: 'get',
    path: '/transfers/estimate',
    query: estimateQuerySchema,
    response: arrivalEstimateSchema,
    handle: ({ dependencies, timeZone, query }) =>
      estimateTransferArrival({ now: dependencies.clock.now(), timeZone, ...query }),
  }),
  defineMoneyRoute({
    operationId: 'createTransfer',
    method: 'post',
    path: '/transfers',
    status: 201,
    body: transferInputSchema,
    response: transferSchema,
    read: listAccounts,
    handle: (transaction, { body }, accounts) => createTransfer(transaction, body, accounts),
  }),
  defineRoute({
    operationId: 'getTransfer',
    method: 'get',
    path: '/transfers/:id',
    params: idParamsSchema,
    response: transferSchema,
    handle: ({ dependencies, userId, params }) =>
      getTransfer(dependencies.db, { userId, id: params.id }),
  }),
  defineRoute({
    operationId: 'cancelTransfer',
    method: 'post',
    path: '/transfers/:id/cancel',
    params: idParamsSchema,
    response: transferSchema,
    handle: ({ dependencies, userId, params }) =>
      runOwnerTransaction(dependencies, userId, (transaction) =>
        cancelTransfer(transaction, params.id),
      ),
  }),
];
