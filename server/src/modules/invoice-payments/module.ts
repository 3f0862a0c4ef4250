import type { Module } from '@/modules/module';

export const invoicePaymentsModule: Module = {};
