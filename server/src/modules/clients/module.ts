import type { Module } from '@/modules/module';
import { clientRoutes } from './routes';

export const clientsModule: Module = { routes: clientRoutes };
