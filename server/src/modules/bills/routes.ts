import { idParamsSchema } from '@/http/fields';
import { defineMoneyRoute } from '@/http/money-route';
import { createPageSchema } from '@/http/pagination';
import { defineRoute } from '@/http/route';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { getBillPayment, listBillPayments } from './history';
import { createPayee, getPayeeRows, listPayees, removePayee, serializePayee } from './payees';
import { cancelBillPayment, completeBillPayment, createBillPayment } from './payments';
import {
  billerQuerySchema,
  billerSchema,
  billPaymentInputSchema,
  billPaymentQuerySchema,
  billPaymentSchema,
  payeeInputSchema,
  payeeSchema,
} from './schemas';
import { searchBillers } from './search';

export const billRoutes = [
  defineRoute({
    operationId: 'searchBillers',
    method: 'get',
    path: '/billers',
    query: billerQuerySchema,
    response: createPageSchema(billerSchema),
    handle: async ({ dependencies, query }) => ({
      items: await searchBillers(dependencies, query),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: 'listPayees',
    method: 'get',
    path: '/payees',
    response: createPageSchema(payeeSchema),
    handle: async ({ dependencies, userId }) => ({
      items: await listPayees(dependencies.db, { userId }),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: 'createPayee',
    method: 'post',
    path: '/payees',
    status: 201,
    body: payeeInputSchema,
    response: payeeSchema,
    handle: ({ dependencies, userId, body }) =>
      runOwnerTransaction(dependencies, userId, (transaction) => createPayee(transaction, body)),
  }),
  defineRoute({
    operationId: 'getPayee',
    method: 'get',
    path: '/payees/:id',
    params: idParamsSchema,
    response: payeeSchema,
    handle: async ({ dependencies, userId, params }) =>
      serializePayee(await getPayeeRows(dependencies.db, { userId, id: params.id })),
  }),
  defineRoute({
    operationId: 'removePayee',
    method: 'delete',
    path: '/payees/:id',
    params: idParamsSchema,
    handle: ({ dependencies, userId, params }) =>
      runOwnerTransaction(dependencies, userId, (transaction) =>
        removePayee(transaction, params.id),
      ),
  }),
  defineRoute({
    operationId: 'listBillPayments',
    method: 'get',
    path: '/bill-payments',
    query: billPaymentQuerySchema,
    response: createPageSchema(billPaymentSchema),
    handle: ({ dependencies, userId, query }) =>
      listBillPayments(dependencies.db, { userId, ...query }),
  }),
  defineMoneyRoute({
    operationId: 'createBillPayment',
    method: 'post',
    path: '/bill-payments',
    status: 201,
    body: billPaymentInputSchema,
    response: billPaymentSchema,
    handle: (transaction, { body }) => createBillPayment(transaction, body),
    complete: completeBillPayment,
  }),
  defineRoute({
    operationId: 'getBillPayment',
    method: 'get',
    path: '/bill-payments/:id',
    params: idParamsSchema,
    response: billPaymentSchema,
    handle: ({ dependencies, userId, params }) =>
      getBillPayment(dependencies.db, { userId, id: params.id }),
  }),
  defineRoute({
    operationId: 'cancelBillPayment',
    method: 'post',
    path: '/bill-payments/:id/cancel',
    params: idParamsSchema,
    response: billPaymentSchema,
    handle: ({ dependencies, userId, params }) =>
      runOwnerTransaction(dependencies, userId, (transaction) =>
        cancelBillPayment(transaction, params.id),
      ),
  }),
];
