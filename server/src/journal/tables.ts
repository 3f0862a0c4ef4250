import { sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { centsColumn, instantColumn } from '@/db/columns';
import { ownerColumn } from '@/modules/users/tables';

/** The last five are the platform's side. Each owner has their own rows, which sum to zero. */
export type LedgerAccountName =
  | 'available'
  | 'hold'
  | `goal:${string}`
  | 'bank_settlement'
  | 'processor_clearing'
  | 'fee_revenue'
  | 'protection_receivable'
  | 'protection_loss';

/** A balance is the sum of postings into the account minus the sum of postings out of it. */
export const ledgerAccounts = pgTable(
  'ledger_accounts',
  {
    userId: ownerColumn(),
    name: text().$type<LedgerAccountName>().notNull(),
    balanceCents: centsColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.name] }),
    check('ledger_accounts_safe_integer', sql`abs(${table.balanceCents}) <= 9007199254740991`),
  ],
);

export const journalEntries = pgTable(
  'journal_entries',
  { userId: ownerColumn(), entryKey: text().notNull(), createdAt: instantColumn().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.entryKey] })],
);

export const postings = pgTable(
  'postings',
  {
    userId: uuid().notNull(),
    entryKey: text().notNull(),
    postingIndex: smallint().notNull(),
    source: text().$type<LedgerAccountName>().notNull(),
    destination: text().$type<LedgerAccountName>().notNull(),
    amountCents: centsColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.entryKey, table.postingIndex] }),
    foreignKey({
      name: 'postings_entry_fk',
      columns: [table.userId, table.entryKey],
      foreignColumns: [journalEntries.userId, journalEntries.entryKey],
    }),
    index('postings_deposit_index')
      .on(table.entryKey)
      .where(sql`${table.entryKey} like 'deposit:%'`),
    check('postings_positive_amount', sql`${table.amountCents} between 1 and 9007199254740991`),
    check('postings_distinct_accounts', sql`${table.source} <> ${table.destination}`),
  ],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: ownerColumn(),
    key: text().notNull(),
    requestHash: text().notNull(),
    outcome: json().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
