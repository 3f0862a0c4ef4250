import type { Module } from '@/modules/module';
import { achTransferOperation } from './ach';
import { transferRoutes } from './routes';
import { scheduledTransferWork } from './scheduling';
import { balanceSettlementWork } from './settlement';

export const transfersModule: Module = {
  routes: transferRoutes,
  operations: [achTransferOperation],
  dueWork: [scheduledTransferWork, balanceSettlementWork],
};
