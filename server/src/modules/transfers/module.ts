import type { Module } from '@/modules/module';

export const transfersModule: Module = {};
