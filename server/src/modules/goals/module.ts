import type { Module } from '@/modules/module';
import { depositEventHandler } from './deposits';
import { monthlySweepWork } from './monthly-sweeps';
import { goalRoutes } from './routes';

export const goalsModule: Module = {
  routes: goalRoutes,
  dueWork: [monthlySweepWork],
  eventHandlers: [depositEventHandler],
};
