import type { Module } from '@/modules/module';
import { refreshDirectoryJob } from './directory';
import { scheduledBillWork } from './payments';
import { billRoutes } from './routes';
import { billPaymentOperation } from './sending';

export const billsModule: Module = {
  routes: billRoutes,
  jobs: [refreshDirectoryJob],
  dueWork: [scheduledBillWork],
  operations: [billPaymentOperation],
};
