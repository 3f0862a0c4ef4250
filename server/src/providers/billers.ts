import type { EventSource } from './provider';

export type Billers = EventSource;
