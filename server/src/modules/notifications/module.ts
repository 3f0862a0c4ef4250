import type { Module } from '@/modules/module';
import { deliverNotificationJob, emailNotificationJob, pushNotificationJob } from './delivery';
import { notificationRoutes } from './routes';

export const notificationsModule: Module = {
  routes: notificationRoutes,
  jobs: [deliverNotificationJob, emailNotificationJob, pushNotificationJob],
};
