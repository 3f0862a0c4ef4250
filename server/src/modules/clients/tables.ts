import { sql } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import type { Country } from '@shared/countries';
import { idColumn, instantColumn } from '@/db/columns';
import { ownerColumn } from '@/modules/users/tables';

export const clients = pgTable(
  'clients',
  {
    id: idColumn(),
    userId: ownerColumn(),
    name: text().notNull(),
    email: text().notNull(),
    country: text().$type<Country>().notNull(),
    /** A billing address of one or more lines, printed on invoices. */
    address: text(),
    vaultCustomerRef: text(),
    /** The name and e-mail address after `normalizeText`. */
    searchText: text().notNull(),
    createdAt: instantColumn().notNull(),
    /** A removed client leaves the list. The row stays, because invoices and charges refer to it. */
    removedAt: instantColumn(),
  },
  (table) => [
    index('clients_name_index').on(table.userId, sql`lower(${table.name})`, table.id),
    index('clients_search_index').using('gin', table.userId, table.searchText.op('gin_trgm_ops')),
  ],
);

export type ClientRow = typeof clients.$inferSelect;
