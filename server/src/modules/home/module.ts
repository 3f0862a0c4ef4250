import type { Module } from '@/modules/module';

export const homeModule: Module = {};
