import { pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '@/db/columns';
import { ownerColumn } from '@/modules/users/tables';

/** One visit to the provider's hosted link page. Only the owner who started it can complete it. */
export const bankLinkSessions = pgTable('bank_link_sessions', {
  id: idColumn(),
  userId: ownerColumn(),
  providerRef: text().notNull(),
  createdAt: instantColumn().notNull(),
});
