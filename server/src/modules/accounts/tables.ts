import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { centsColumn, idColumn, instantColumn } from '@/db/columns';
import type { RecordLink } from '@/http/record-link';
import { ownerColumn } from '@/modules/users/tables';

export const ACCOUNT_KINDS = ['internal', 'linked'] as const;
export const ACCOUNT_STATUSES = ['opening', 'active', 'frozen', 'closed'] as const;
export const TRANSACTION_STATUSES = ['pending', 'posted', 'failed'] as const;
export const TRANSACTION_TYPES = [
  'deposit',
  'transfer',
  'billpay',
  'card_settlement',
  'goal_sweep',
  'fee',
  'protection_funding',
  'refund',
  'dispute',
  'reversal',
] as const;

/** The Paidwick account (`internal`) takes its balances from the journal. */
export const accounts = pgTable(
  'accounts',
  {
    id: idColumn(),
    userId: ownerColumn(),
    kind: text({ enum: ACCOUNT_KINDS }).notNull(),
    name: text().notNull(),
    institution: text().notNull(),
    last4: text().notNull(),
    status: text({ enum: ACCOUNT_STATUSES }).notNull(),
    providerRef: text(),
    /** What a linked bank reported at `lastSyncedAt`. */
    syncedBalanceCents: centsColumn().notNull().default(0),
    syncedAvailableCents: centsColumn().notNull().default(0),
    lastSyncedAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.providerRef),
    uniqueIndex('accounts_one_internal_per_owner')
      .on(table.userId)
      .where(sql`${table.kind} = 'internal' and ${table.status} <> 'closed'`),
  ],
);

export type AccountRow = typeof accounts.$inferSelect;

/** The activity that an owner reads. The journal, not this table, is the source of balances. */
export const transactions = pgTable(
  'transactions',
  {
    id: idColumn(),
    userId: ownerColumn(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    /** Signed change of the account's available amount. */
    amountCents: centsColumn().notNull(),
    type: text({ enum: TRANSACTION_TYPES }).notNull(),
    /** The other party, such as "Northwind Films". */
    description: text().notNull(),
    /** A second line, such as "INV-0042 paid", or the owner's memo. */
    detail: text(),
    status: text({ enum: TRANSACTION_STATUSES }).notNull(),
    failureReason: text(),
    target: jsonb().$type<RecordLink>(),
    occurredAt: instantColumn().notNull(),
    postedAt: instantColumn(),
  },
  (table) => [index().on(table.accountId, table.occurredAt, table.id)],
);

export type TransactionRow = typeof transactions.$inferSelect;
