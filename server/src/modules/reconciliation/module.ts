import type { Module } from '@/modules/module';

export const reconciliationModule: Module = {};
