import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { dateColumn } from '@/db/columns';
import { providerOperations } from '@/providers/tables';

/** The last statement date that was compared, for each provider. */
export const reconciledStatements = pgTable('reconciled_statements', {
  provider: text().primaryKey(),
  lastDate: dateColumn().notNull(),
});

/** Operations that have appeared on a statement. */
export const matchedOperations = pgTable('matched_operations', {
  operationId: uuid()
    .primaryKey()
    .references(() => providerOperations.id),
});
