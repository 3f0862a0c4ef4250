import type { EventSource } from './provider';

export type Filings = EventSource;
