import type { Module } from '@/modules/module';
import { accountOpeningOperation } from './opening';
import { accountRoutes } from './routes';

export const accountsModule: Module = {
  routes: accountRoutes,
  operations: [accountOpeningOperation],
};
