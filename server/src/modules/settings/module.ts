import type { Module } from '@/modules/module';
import { settingsRoutes } from './routes';

export const settingsModule: Module = { routes: settingsRoutes };
