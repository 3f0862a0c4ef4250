import { idParamsSchema } from '@/http/fields';
import { createPageSchema } from '@/http/pagination';
import { defineRoute } from '@/http/route';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { getClientRow, saveClient } from './clients';
import { getClient, listClients } from './list';
import { removeClient } from './removal';
import { clientInputSchema, clientQuerySchema, clientSchema, newClientSchema } from './schemas';

export const clientRoutes = [
  defineRoute({
    operationId: 'listClients',
    method: 'get',
    path: '/clients',
    query: clientQuerySchema,
    response: createPageSchema(clientSchema),
    handle: ({ dependencies, userId, query }) => listClients(dependencies.db, { userId, ...query }),
  }),
  defineRoute({
    operationId: 'createClient',
    method: 'post',
    path: '/clients',
    status: 201,
    body: newClientSchema,
    response: clientSchema,
    async handle({ dependencies: { db, clock }, userId, body }) {
      const { id } = await saveClient({ db, userId, now: clock.now() }, body);
      return getClient(db, { userId, id });
    },
  }),
  defineRoute({
    operationId: 'getClient',
    method: 'get',
    path: '/clients/:id',
    params: idParamsSchema,
    response: clientSchema,
    handle: ({ dependencies, userId, params }) => getClient(dependencies.db, { userId, ...params }),
  }),
  defineRoute({
    operationId: 'updateClient',
    method: 'put',
    path: '/clients/:id',
    params: idParamsSchema,
    body: clientInputSchema,
    response: clientSchema,
    async handle({ dependencies: { db, clock }, userId, params, body }) {
      const { id } = await getClientRow(db, { userId, ...params });
      await saveClient({ db, userId, now: clock.now() }, { ...body, id });
      return getClient(db, { userId, id });
    },
  }),
  defineRoute({
    operationId: 'removeClient',
    method: 'delete',
    path: '/clients/:id',
    params: idParamsSchema,
    handle: ({ dependencies, userId, params }) =>
      runOwnerTransaction(dependencies, userId, (transaction) =>
        removeClient(transaction, params.id),
      ),
  }),
];
