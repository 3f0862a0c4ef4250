import type { ConsoleAction } from '../action';

export const disputeActions: ConsoleAction[] = [];
