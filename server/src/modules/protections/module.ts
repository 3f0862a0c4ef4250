import type { Module } from '@/modules/module';

export const protectionsModule: Module = {};
