import { bigint, customType, date, timestamp, uuid } from 'drizzle-orm/pg-core';
import { v7 } from 'uuid';

/** Version 7 UUIDs sort by creation, so they break ties between equal timestamps. */
export function createId(): string {
  return v7();
}

export function idColumn() {
  return uuid().primaryKey().$defaultFn(createId);
}

export function centsColumn() {
  return bigint({ mode: 'number' });
}

/** Millisecond precision matches `Date`; with microseconds, keyset pages would skip rows. */
export function instantColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function dateColumn() {
  return date({ mode: 'string' });
}

export const bytesColumn = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
