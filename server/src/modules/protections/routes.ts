import { idParamsSchema } from '@/http/fields';
import { defineMoneyRoute } from '@/http/money-route';
import { defineRoute } from '@/http/route';
import { getProtectionOffer, requestProtection } from './offer';
import { getProtectionRow, serializeProtection } from './protections';
import { offerSchema, protectionInputSchema, protectionSchema } from './schemas';

export const protectionRoutes = [
  defineRoute({
    operationId: 'getProtectionOffer',
    method: 'get',
    path: '/invoices/:id/protection-offer',
    params: idParamsSchema,
    response: offerSchema,
    handle: ({ dependencies, userId, params }) =>
      getProtectionOffer(dependencies, { userId, invoiceId: params.id }),
  }),
  defineMoneyRoute({
    operationId: 'requestProtection',
    method: 'post',
    path: '/protections',
    status: 201,
    body: protectionInputSchema,
    response: protectionSchema,
    handle: (transaction, { body }) => requestProtection(transaction, body),
  }),
  defineRoute({
    operationId: 'getProtection',
    method: 'get',
    path: '/protections/:id',
    params: idParamsSchema,
    response: protectionSchema,
    handle: async ({ dependencies, userId, params }) =>
      serializeProtection(await getProtectionRow(dependencies.db, { userId, id: params.id })),
  }),
];
