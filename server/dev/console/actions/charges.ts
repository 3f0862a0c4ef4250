import type { ConsoleAction } from '../action';

export const chargeActions: ConsoleAction[] = [];
