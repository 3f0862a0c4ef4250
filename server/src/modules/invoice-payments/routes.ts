import { idParamsSchema } from '@/http/fields';
import { defineMoneyRoute } from '@/http/money-route';
import { createPageSchema, pageQuerySchema } from '@/http/pagination';
import { defineRoute } from '@/http/route';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { getInvoice } from '@/modules/invoices/invoices';
import { invoiceSchema } from '@/modules/invoices/schemas';
import { getCreditProfile } from './credit-profile';
import {
  previewOutsidePayment,
  recordOutsidePayment,
  undoOutsidePayment,
} from './outside-payments';
import { listInvoicePayments } from './payments';
import {
  creditProfileSchema,
  invoicePaymentSchema,
  outsidePaymentInputSchema,
  paymentPreviewSchema,
  previewQuerySchema,
  voidInputSchema,
} from './schemas';
import { voidInvoice } from './voiding';

export const invoicePaymentRoutes = [
  defineRoute({
    operationId: 'listInvoicePayments',
    method: 'get',
    path: '/invoices/:id/payments',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(invoicePaymentSchema),
    handle: ({ dependencies, userId, params, query }) =>
      listInvoicePayments(dependencies.db, { userId, invoiceId: params.id, ...query }),
  }),
  defineRoute({
    operationId: 'previewOutsidePayment',
    method: 'get',
    path: '/invoices/:id/payment-preview',
    params: idParamsSchema,
    query: previewQuerySchema,
    response: paymentPreviewSchema,
    handle: ({ dependencies, userId, params, query }) =>
      previewOutsidePayment(dependencies.db, { userId, invoiceId: params.id, ...query }),
  }),
  defineMoneyRoute({
    operationId: 'recordOutsidePayment',
    method: 'post',
    path: '/invoices/:id/payments',
    status: 201,
    params: idParamsSchema,
    body: outsidePaymentInputSchema,
    response: invoicePaymentSchema,
    handle: (transaction, { params, body }) =>
      recordOutsidePayment(transaction, { ...body, invoiceId: params.id }),
  }),
  defineMoneyRoute({
    operationId: 'undoOutsidePayment',
    method: 'post',
    path: '/invoice-payments/:id/undo',
    params: idParamsSchema,
    response: invoicePaymentSchema,
    handle: (transaction, { params }) => undoOutsidePayment(transaction, params.id),
  }),
  defineRoute({
    operationId: 'voidInvoice',
    method: 'post',
    path: '/invoices/:id/void',
    params: idParamsSchema,
    body: voidInputSchema,
    response: invoiceSchema,
    async handle({ dependencies, userId, params: { id }, body }) {
      await runOwnerTransaction(dependencies, userId, (transaction) =>
        voidInvoice(transaction, { id, isReissued: body.reissue ?? false }),
      );
      return getInvoice(dependencies, { userId, id });
    },
  }),
  defineRoute({
    operationId: 'getCreditProfile',
    method: 'get',
    path: '/credit-profile',
    response: creditProfileSchema,
    handle: ({ dependencies, userId }) => getCreditProfile(dependencies.db, userId),
  }),
];
