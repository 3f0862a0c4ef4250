import type { Module } from '@/modules/module';
import { einOperation } from './ein';
import { filingOperation } from './filing';
import { formationRoutes } from './routes';

export const formationsModule: Module = {
  routes: formationRoutes,
  operations: [filingOperation, einOperation],
};
