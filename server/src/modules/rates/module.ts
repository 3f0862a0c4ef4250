import type { Module } from '@/modules/module';

export const ratesModule: Module = {};
