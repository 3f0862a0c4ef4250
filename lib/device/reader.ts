export type Reader = object;
