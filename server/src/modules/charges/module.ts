import type { Module } from '@/modules/module';

export const chargesModule: Module = {};
