import { idParamsSchema } from '@/http/fields';
import { defineMoneyRoute } from '@/http/money-route';
import { createPageSchema } from '@/http/pagination';
import { consumeRateLimit } from '@/http/rate-limit';
import { defineFileRoute, defineRoute } from '@/http/route';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { RATE_LIMITS } from '@/policy';
import { getCharge, getChargeDetail, listCharges } from './charges';
import { chargeClient, runCharge } from './creation';
import {
  cancelPaymentRequest,
  createPaymentRequest,
  getPaymentRequest,
  listOpenPaymentRequests,
} from './payment-requests';
import { renderReceiptPdf } from './receipt-pdf';
import { createRefund, getRefund, refundOperation } from './refunds';
import {
  chargeDetailSchema,
  chargeInputSchema,
  chargeQuerySchema,
  chargeQuoteSchema,
  chargeSchema,
  chargeSummarySchema,
  paymentRequestInputSchema,
  paymentRequestSchema,
  quoteQuerySchema,
  refundInputSchema,
  refundSchema,
} from './schemas';
import { getChargeQuote, getChargeSummary } from './summary';

export const chargeRoutes = [
  defineRoute({
    operationId: 'listCharges',
    method: 'get',
    path: '/charges',
    query: chargeQuerySchema,
    response: createPageSchema(chargeSchema),
    handle: ({ dependencies, userId, query }) => listCharges(dependencies.db, { userId, ...query }),
  }),
  defineMoneyRoute({
    operationId: 'createCharge',
    method: 'post',
    path: '/charges',
    status: 201,
    body: chargeInputSchema,
    response: chargeSchema,
    handle: (transaction, { body }) => chargeClient(transaction, body),
    async complete(dependencies, charge) {
      await runCharge(dependencies, charge.id);
      return getCharge(dependencies.db, charge);
    },
  }),
  defineRoute({
    operationId: 'getChargeSummary',
    method: 'get',
    path: '/charges/summary',
    response: chargeSummarySchema,
    handle: ({ dependencies, userId }) => getChargeSummary(dependencies, userId),
  }),
  defineRoute({
    operationId: 'getChargeQuote',
    method: 'get',
    path: '/charges/quote',
    query: quoteQuerySchema,
    response: chargeQuoteSchema,
    handle: ({ dependencies, userId, query }) => getChargeQuote(dependencies, { userId, ...query }),
  }),
  defineRoute({
    operationId: 'getCharge',
    method: 'get',
    path: '/charges/:id',
    params: idParamsSchema,
    response: chargeDetailSchema,
    handle: ({ dependencies, userId, params }) =>
      getChargeDetail(dependencies.db, { userId, id: params.id }),
  }),
  defineFileRoute({
    operationId: 'getChargeReceipt',
    method: 'get',
    path: '/charges/:id/receipt',
    params: idParamsSchema,
    fileContentType: 'application/pdf',
    handle: async ({ dependencies, userId, params }) => ({
      fileName: 'Receipt.pdf',
      content: await renderReceiptPdf(dependencies, { userId, id: params.id }),
    }),
  }),
  defineMoneyRoute({
    operationId: 'createRefund',
    method: 'post',
    path: '/charges/:id/refunds',
    status: 201,
    params: idParamsSchema,
    body: refundInputSchema,
    response: refundSchema,
    handle: (transaction, { params, body }) =>
      createRefund(transaction, { chargeId: params.id, ...body }),
    async complete(dependencies, { id }) {
      await refundOperation.runForSubject(dependencies, id);
      return getRefund(dependencies.db, id);
    },
  }),
];

export const paymentRequestRoutes = [
  defineRoute({
    operationId: 'listPaymentRequests',
    method: 'get',
    path: '/payment-requests',
    response: createPageSchema(paymentRequestSchema),
    handle: async ({ dependencies: { db, config, clock }, userId }) => ({
      items: await listOpenPaymentRequests({ db, config, userId, now: clock.now() }),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: 'createPaymentRequest',
    method: 'post',
    path: '/payment-requests',
    status: 201,
    body: paymentRequestInputSchema,
    response: paymentRequestSchema,
    async handle({ dependencies, userId, body }) {
      await consumeRateLimit(dependencies, RATE_LIMITS.paymentRequests, userId);
      return runOwnerTransaction(dependencies, userId, (transaction) =>
        createPaymentRequest(transaction, body),
      );
    },
  }),
  defineRoute({
    operationId: 'getPaymentRequest',
    method: 'get',
    path: '/payment-requests/:id',
    params: idParamsSchema,
    response: paymentRequestSchema,
    handle: ({ dependencies: { db, config, clock }, userId, params }) =>
      getPaymentRequest({ db, config, userId, now: clock.now() }, params.id),
  }),
  defineRoute({
    operationId: 'cancelPaymentRequest',
    method: 'post',
    path: '/payment-requests/:id/cancel',
    params: idParamsSchema,
    response: paymentRequestSchema,
    handle: ({ dependencies, userId, params }) =>
      runOwnerTransaction(dependencies, userId, (transaction) =>
        cancelPaymentRequest(transaction, params.id),
      ),
  }),
];
