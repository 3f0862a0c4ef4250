import { idParamsSchema } from '@/http/fields';
import { createPageSchema, pageQuerySchema } from '@/http/pagination';
import { defineFileRoute, defineRoute } from '@/http/route';
import { getAccountNumbers } from './account-numbers';
import { getAccount, listAccounts } from './accounts';
import { exportTransactions } from './export';
import { openAccount } from './opening';
import {
  accountNumbersSchema,
  accountSchema,
  partnerBankSchema,
  statementParamsSchema,
  transactionFilterSchema,
  transactionSchema,
} from './schemas';
import { renderStatement } from './statements';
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
    operationId: 'getPartnerBank',
    method: 'get',
    path: '/accounts/partner-bank',
    response: partnerBankSchema,
    handle: async ({ dependencies }) => ({
      name: await dependencies.providers.ledger.getBankName(),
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
    operationId: 'getAccountNumbers',
    method: 'get',
    path: '/accounts/:id/numbers',
    params: idParamsSchema,
    response: accountNumbersSchema,
    handle: ({ dependencies, userId, params }) =>
      getAccountNumbers(dependencies, { userId, id: params.id }),
  }),
  defineRoute({
    operationId: 'listTransactions',
    method: 'get',
    path: '/accounts/:id/transactions',
    params: idParamsSchema,
    query: pageQuerySchema.extend(transactionFilterSchema.shape),
    response: createPageSchema(transactionSchema),
    handle: ({ dependencies, userId, timeZone, params, query }) =>
      listTransactions(dependencies.db, { userId, timeZone, accountId: params.id, ...query }),
  }),
  defineFileRoute({
    operationId: 'exportTransactions',
    method: 'get',
    path: '/accounts/:id/transactions.csv',
    params: idParamsSchema,
    query: transactionFilterSchema,
    fileContentType: 'text/csv',
    handle: ({ dependencies, userId, timeZone, params, query }) =>
      exportTransactions(dependencies.db, { userId, timeZone, accountId: params.id, ...query }),
  }),
  defineFileRoute({
    operationId: 'getStatement',
    method: 'get',
    path: '/accounts/:id/statements/:month',
    params: statementParamsSchema,
    fileContentType: 'application/pdf',
    handle: ({ dependencies, userId, params }) =>
      renderStatement(dependencies, { userId, ...params }),
  }),
];
