import type { Module } from '@/modules/module';

export const disputesModule: Module = {};
