import type { Module } from '@/modules/module';
import { endBankAccessJob } from './removal';
import { linkedBankRoutes } from './routes';
import { bankAccountEventHandler, periodicSyncWork } from './sync';

export const linkedBanksModule: Module = {
  routes: linkedBankRoutes,
  jobs: [endBankAccessJob],
  dueWork: [periodicSyncWork],
  eventHandlers: [bankAccountEventHandler],
};
