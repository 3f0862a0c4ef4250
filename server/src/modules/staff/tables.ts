import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '@/db/columns';
import { ownerColumn, users } from '@/modules/users/tables';

/** The audit log. Rows are only ever inserted. */
export const staffDecisions = pgTable(
  'staff_decisions',
  {
    id: idColumn(),
    staffUserId: ownerColumn(),
    /** The owner whom the decision affects. */
    userId: uuid().references(() => users.id),
    action: text().notNull(),
    subjectId: text().notNull(),
    summary: text(),
    reason: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.userId, table.createdAt, table.id),
  ],
);

/** One signed-in browser. Only a keyed hash of its cookie is stored. */
export const staffSessions = pgTable('staff_sessions', {
  tokenHash: text().primaryKey(),
  userId: ownerColumn(),
  expiresAt: instantColumn().notNull(),
});
