import type { Module } from '@/modules/module';
import { deliverNotificationJob } from './delivery';
import { notificationRoutes } from './routes';

export const notificationsModule: Module = {
  routes: notificationRoutes,
  jobs: [deliverNotificationJob],
};
