import type { ConsoleAction } from '../action';

export const filingActions: ConsoleAction[] = [];
