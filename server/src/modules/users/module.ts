import type { Module } from '@/modules/module';
import { identityCheckOperation } from './identity';
import { userRoutes } from './routes';

export const usersModule: Module = { routes: userRoutes, operations: [identityCheckOperation] };
