import { isNotNull, isNull } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { centsColumn, idColumn, instantColumn } from '@/db/columns';
import { ownerColumn, users } from '@/modules/users/tables';

/** One call to a provider. `pending` means that the provider is not known to have accepted it. */
export const providerOperations = pgTable(
  'provider_operations',
  {
    id: idColumn(),
    userId: ownerColumn(),
    kind: text().notNull(),
    /** Id of the domain record, such as a transfer or a charge. */
    subjectId: uuid().notNull(),
    status: text({ enum: ['pending', 'processing', 'succeeded', 'failed', 'returned'] }).notNull(),
    holdCents: centsColumn().notNull(),
    providerRef: text(),
    attemptCount: integer().notNull().default(0),
    /** Null once the status is final. */
    nextCheckAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.subjectId),
    index().on(table.nextCheckAt).where(isNotNull(table.nextCheckAt)),
  ],
);

export type OperationRow = typeof providerOperations.$inferSelect;

export const providerEvents = pgTable(
  'provider_events',
  {
    provider: text().notNull(),
    eventId: text().notNull(),
    type: text().notNull(),
    ref: text().notNull(),
    receivedAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.eventId] })],
);

const DISCREPANCY_KINDS = [
  'contradiction',
  'invariant',
  'statement',
  'stuck_operation',
  'excess_reversal',
  'deleted_owner',
] as const;

/** A difference between our records and a provider's, or a broken invariant, for staff to resolve. */
export const discrepancies = pgTable(
  'discrepancies',
  {
    id: idColumn(),
    /** Names the fact, so that finding it again adds no row. */
    key: text().notNull().unique(),
    kind: text({ enum: DISCREPANCY_KINDS }).notNull(),
    userId: uuid().references(() => users.id),
    detail: text().notNull(),
    createdAt: instantColumn().notNull(),
    resolvedAt: instantColumn(),
  },
  (table) => [index().on(table.createdAt, table.id).where(isNull(table.resolvedAt))],
);
