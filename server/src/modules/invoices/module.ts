import type { Module } from '@/modules/module';

export const invoicesModule: Module = {};
