import type { Module } from '@/modules/module';
import { homeRoutes } from './routes';

export const homeModule: Module = { routes: homeRoutes };
