import type { Module } from '@/modules/module';

export const linkedBanksModule: Module = {};
