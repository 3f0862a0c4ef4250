import { idParamsSchema } from '@/http/fields';
import { createPageSchema, pageQuerySchema } from '@/http/pagination';
import { defineRoute } from '@/http/route';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './inbox';
import { listPreferences, updatePreference } from './preferences';
import { registerPushToken } from './push-tokens';
import {
  notificationSchema,
  preferenceChangesSchema,
  preferenceParamsSchema,
  preferenceSchema,
  pushTokenSchema,
  unreadCountSchema,
} from './schemas';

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
  defineRoute({
    operationId: 'getUnreadCount',
    method: 'get',
    path: '/notifications/unread-count',
    response: unreadCountSchema,
    handle: async ({ dependencies, userId }) => ({
      unreadCount: await countUnreadNotifications(dependencies.db, { userId }),
    }),
  }),
  defineRoute({
    operationId: 'markAllNotificationsRead',
    method: 'post',
    path: '/notifications/read',
    handle: ({ dependencies: { db, clock }, userId }) =>
      markAllNotificationsRead(db, { userId, now: clock.now() }),
  }),
  defineRoute({
    operationId: 'markNotificationRead',
    method: 'post',
    path: '/notifications/:id/read',
    params: idParamsSchema,
    handle: ({ dependencies: { db, clock }, userId, params }) =>
      markNotificationRead(db, { userId, id: params.id, now: clock.now() }),
  }),
  defineRoute({
    operationId: 'listNotificationPreferences',
    method: 'get',
    path: '/notification-preferences',
    access: 'signed-in',
    response: createPageSchema(preferenceSchema),
    handle: async ({ dependencies, userId }) => ({
      items: await listPreferences(dependencies.db, { userId }),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: 'updateNotificationPreference',
    method: 'patch',
    path: '/notification-preferences/:kind',
    access: 'signed-in',
    params: preferenceParamsSchema,
    body: preferenceChangesSchema,
    handle: ({ dependencies, userId, params, body }) =>
      updatePreference(dependencies.db, { userId, kind: params.kind }, body),
  }),
  defineRoute({
    operationId: 'registerPushToken',
    method: 'put',
    path: '/me/push-token',
    access: 'signed-in',
    body: pushTokenSchema,
    handle: ({ dependencies, sessionId, body }) =>
      registerPushToken(dependencies.db, { sessionId, ...body }),
  }),
];
