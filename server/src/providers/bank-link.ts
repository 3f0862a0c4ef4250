import type { EventSource } from './provider';

export type BankLink = EventSource;
