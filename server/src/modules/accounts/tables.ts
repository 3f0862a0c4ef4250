import { isNotNull, sql, type SQL } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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
    syncCursor: text(),
    /** Null for the Paidwick account, and while a linked bank cannot be read. */
    nextSyncAt: instantColumn(),
    needsReconnect: boolean().notNull().default(false),
    /** Set only on the payout account: the linked bank of an owner with no Paidwick account. */
    nextSettlementAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.providerRef),
    index().on(table.nextSyncAt).where(isNotNull(table.nextSyncAt)),
    uniqueIndex('accounts_one_payout_account_per_owner')
      .on(table.userId)
      .where(isNotNull(table.nextSettlementAt)),
    uniqueIndex('accounts_one_internal_per_owner')
      .on(table.userId)
      .where(sql`${table.kind} = 'internal' and ${table.status} <> 'closed'`),
  ],
);

export type AccountRow = typeof accounts.$inferSelect;

/**
 * Drops case, accents, apostrophes and the symbols of an amount, from rows and queries alike.
 * A generated column cannot call `unaccent`, which is not immutable.
 */
export function normalizeSearchText(value: SQL): SQL {
  return sql`lower(regexp_replace(normalize(${value}, nfkd), '[\\u0300-\\u036f\\u2019''$,]', '', 'g'))`;
}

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
    /** The linked bank's own id for a synced row. */
    externalId: text(),
    searchText: text().generatedAlwaysAs(
      normalizeSearchText(
        sql`description || ' ' || coalesce(detail, '') || ' ' || round(abs(amount_cents) / 100.0, 2)::text`,
      ),
    ),
  },
  (table) => [
    index().on(table.accountId, table.occurredAt, table.id),
    index('transactions_incoming_index')
      .on(table.accountId, table.occurredAt, table.id)
      .where(sql`${table.amountCents} > 0`),
    index().on(table.accountId, table.postedAt).where(isNotNull(table.postedAt)),
    uniqueIndex().on(table.accountId, table.externalId).where(isNotNull(table.externalId)),
    index('transactions_search_index').using(
      'gin',
      table.accountId,
      table.searchText.op('gin_trgm_ops'),
    ),
  ],
);

export type TransactionRow = typeof transactions.$inferSelect;
