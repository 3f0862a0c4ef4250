import { idParamsSchema } from '@/http/fields';
import { createPageSchema, pageQuerySchema } from '@/http/pagination';
import { defineRoute } from '@/http/route';
import { getAccount, listAccounts } from './accounts';
import { openAccount } from './opening';
import { accountSchema, transactionSchema } from './schemas';
import { listTransactions } from './transactions';

export const accountRoutes = [
  defineRoute({
    operationId: 'listAccounts',
    method: 'get',
    path: '/accounts',
    response: createPageSchema(accountSchema),
    handle: async ({ dependencies, userId }) => ({
      items: await listAccounts(dependencies.db, { userId }),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: 'openAccount',
    method: 'post',
    path: '/accounts',
    status: 201,
    response: accountSchema,
    handle: ({ dependencies, userId }) => openAccount(dependencies, userId),
  }),
  defineRoute({
    operationId: 'getAccount',
    method: 'get',
    path: '/accounts/:id',
    params: idParamsSchema,
    response: accountSchema,
    handle: ({ dependencies, userId, params }) =>
      getAccount(dependencies.db, { userId, id: params.id }),
  }),
  defineRoute({
    operationId: 'listTransactions',
    method: 'get',
    path: '/accounts/:id/transactions',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(transactionSchema),
    handle: ({ dependencies, userId, params, query }) =>
      listTransactions(dependencies.db, { userId, accountId: params.id, ...query }),
  }),
];
