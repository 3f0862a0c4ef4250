import type { Module } from '@/modules/module';
import { revokePartnerAccessJob } from './partner-revocation';
import { settingsRoutes } from './routes';

export const settingsModule: Module = { routes: settingsRoutes, jobs: [revokePartnerAccessJob] };
