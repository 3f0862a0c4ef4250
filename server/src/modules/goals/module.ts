import type { Module } from '@/modules/module';
import { depositEventHandler } from './deposits';

export const goalsModule: Module = { eventHandlers: [depositEventHandler] };
