import type { EventSource } from './provider';

export type CardProcessor = EventSource;
