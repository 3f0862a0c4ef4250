import { idParamsSchema } from '@/http/fields';
import { defineRoute } from '@/http/route';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { getAccount } from '@/modules/accounts/accounts';
import { accountSchema } from '@/modules/accounts/schemas';
import { choosePayoutAccount } from './linked-accounts';
import { completeBankLink, startBankLink } from './linking';
import { removeLinkedAccount } from './removal';
import { bankLinkInputSchema, bankLinkSchema } from './schemas';
import { syncLinkedAccount } from './sync';

export const linkedBankRoutes = [
  defineRoute({
    operationId: 'startBankLink',
    method: 'post',
    path: '/bank-links',
    status: 201,
    body: bankLinkInputSchema,
    response: bankLinkSchema,
    handle: ({ dependencies, userId, body }) => startBankLink(dependencies, { userId, ...body }),
  }),
  defineRoute({
    operationId: 'completeBankLink',
    method: 'post',
    path: '/bank-links/:id/complete',
    params: idParamsSchema,
    response: accountSchema,
    handle: ({ dependencies, userId, params }) =>
      completeBankLink(dependencies, { userId, id: params.id }),
  }),
  defineRoute({
    operationId: 'syncLinkedAccount',
    method: 'post',
    path: '/accounts/:id/sync',
    params: idParamsSchema,
    response: accountSchema,
    async handle({ dependencies, userId, params }) {
      await syncLinkedAccount(dependencies, { userId, id: params.id });
      return getAccount(dependencies.db, { userId, id: params.id });
    },
  }),
  defineRoute({
    operationId: 'choosePayoutAccount',
    method: 'post',
    path: '/accounts/:id/use-for-payouts',
    params: idParamsSchema,
    handle: ({ dependencies, userId, params }) =>
      runOwnerTransaction(dependencies, userId, (transaction) =>
        choosePayoutAccount(transaction, params.id),
      ),
  }),
  defineRoute({
    operationId: 'removeLinkedAccount',
    method: 'delete',
    path: '/accounts/:id',
    params: idParamsSchema,
    handle: ({ dependencies, userId, params }) =>
      runOwnerTransaction(dependencies, userId, (transaction) =>
        removeLinkedAccount(transaction, params.id),
      ),
  }),
];
