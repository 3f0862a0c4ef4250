import { createPageSchema, pageQuerySchema } from '@/http/pagination';
import { defineRoute } from '@/http/route';
import { listNotifications } from './inbox';
import { notificationSchema } from './schemas';

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    method: 'get',
    path: '/notifications',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: ({ dependencies, userId, query }) =>
      listNotifications(dependencies.db, { userId, ...query }),
  }),
];
