import type { ConsoleAction } from '../action';

export const protectionActions: ConsoleAction[] = [];
