import type { Module } from '@/modules/module';

export const formationsModule: Module = {};
