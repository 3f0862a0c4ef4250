import type { Module } from '@/modules/module';
import { rateRoutes } from './routes';

export const ratesModule: Module = { routes: rateRoutes };
