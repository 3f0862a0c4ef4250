import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { centsColumn, dateColumn, idColumn, instantColumn } from '@/db/columns';
import { invoices } from '@/modules/invoices/tables';
import { ownerColumn } from '@/modules/users/tables';

export const PROTECTION_OPTIONS = ['immediate', 'guarantee30'] as const;
export const PROTECTION_STATES = [
  'requested',
  'approved',
  'rejected',
  'funded',
  'recovered',
  'written_off',
  'closed',
] as const;

export type ProtectionOption = (typeof PROTECTION_OPTIONS)[number];
export type ProtectionState = (typeof PROTECTION_STATES)[number];

/** Amounts are in USD, except the `…InvoiceCents` columns, which are in the invoice's currency. */
export const protections = pgTable(
  'protections',
  {
    id: idColumn(),
    userId: ownerColumn(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    option: text({ enum: PROTECTION_OPTIONS }).notNull(),
    state: text({ enum: PROTECTION_STATES }).notNull(),
    /** The amount due at acceptance. With `coveredCents` it freezes the exchange rate. */
    coveredInvoiceCents: centsColumn().notNull(),
    coveredCents: centsColumn().notNull(),
    feeBasisPoints: integer().notNull(),
    feeCents: centsColumn().notNull(),
    isFeeCollected: boolean().notNull().default(false),
    termsVersion: text().notNull(),
    guaranteeDate: dateColumn(),
    /** Before the fee. */
    fundedCents: centsColumn().notNull().default(0),
    /** The part of the funding that no payment has repaid yet. */
    outstandingInvoiceCents: centsColumn().notNull().default(0),
    outstandingCents: centsColumn().notNull().default(0),
    rejectionReason: text(),
    createdAt: instantColumn().notNull(),
    approvedAt: instantColumn(),
    fundedAt: instantColumn(),
    writtenOffAt: instantColumn(),
    /** Set by a void, a refund or a lost dispute. An ended protection is never funded. */
    endedAt: instantColumn(),
  },
  (table) => [
    index().on(table.invoiceId, table.id),
    index().on(table.userId, table.state),
    index().on(table.state, table.createdAt),
    index('protections_guarantee_date_index')
      .on(table.guaranteeDate)
      .where(sql`${table.state} = 'approved'`),
    uniqueIndex('protections_one_per_invoice')
      .on(table.invoiceId)
      .where(sql`${table.state} <> 'rejected'`),
    check(
      'protections_outstanding_within_funding',
      sql`${table.outstandingCents} between 0 and ${table.fundedCents}`,
    ),
  ],
);

export type ProtectionRow = typeof protections.$inferSelect;
