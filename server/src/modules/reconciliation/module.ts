import type { Module } from '@/modules/module';
import { reconciliationJob } from './reconciliation';

export const reconciliationModule: Module = { jobs: [reconciliationJob] };
