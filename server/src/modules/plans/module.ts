import type { Module } from '@/modules/module';

export const plansModule: Module = {};
