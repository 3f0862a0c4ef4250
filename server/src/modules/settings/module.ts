import type { Module } from '@/modules/module';

export const settingsModule: Module = {};
