import type { Module } from '@/modules/module';

export const clientsModule: Module = {};
