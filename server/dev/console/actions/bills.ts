import type { ConsoleAction } from '../action';

export const billActions: ConsoleAction[] = [];
