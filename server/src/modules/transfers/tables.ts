import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { centsColumn, dateColumn, idColumn, instantColumn } from '@/db/columns';
import { accounts } from '@/modules/accounts/tables';
import { ownerColumn } from '@/modules/users/tables';

export const TRANSFER_STATUSES = [
  'scheduled',
  'processing',
  'completed',
  'failed',
  'cancelled',
] as const;

/**
 * `outbound` and `inbound` leave and enter the Paidwick account, and `external` joins two linked
 * banks. `payout` and `collection` settle the balance of an owner with only linked banks.
 */
export const TRANSFER_KINDS = ['outbound', 'inbound', 'external', 'payout', 'collection'] as const;

export const transfers = pgTable(
  'transfers',
  {
    id: idColumn(),
    userId: ownerColumn(),
    kind: text({ enum: TRANSFER_KINDS }).notNull(),
    /** Null for a payout. */
    fromAccountId: uuid().references(() => accounts.id),
    /** Null for a collection. */
    toAccountId: uuid().references(() => accounts.id),
    /** The names are copied, so that history still reads after a bank is removed. */
    fromName: text().notNull(),
    toName: text().notNull(),
    amountCents: centsColumn().notNull(),
    memo: text().notNull(),
    scheduledFor: dateColumn().notNull(),
    earliestArrivalOn: dateColumn().notNull(),
    latestArrivalOn: dateColumn().notNull(),
    status: text({ enum: TRANSFER_STATUSES }).notNull(),
    failureReason: text(),
    createdAt: instantColumn().notNull(),
    /** A failed transfer that has this instant arrived, and a bank returned it later. */
    completedAt: instantColumn(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index('transfers_due_index')
      .on(table.scheduledFor, table.id)
      .where(sql`${table.status} = 'scheduled'`),
    index('transfers_open_index')
      .on(table.userId, table.status, table.scheduledFor, table.id)
      .where(sql`${table.status} in ('scheduled', 'processing')`),
    check('transfers_positive_amount', sql`${table.amountCents} between 1 and 9007199254740991`),
  ],
);

export type TransferRow = typeof transfers.$inferSelect;
