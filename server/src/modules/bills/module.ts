import type { Module } from '@/modules/module';

export const billsModule: Module = {};
