import { count, isNotNull, sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import type { Country } from '@shared/countries';
import type { Currency } from '@shared/currencies';
import { centsColumn, dateColumn, idColumn, instantColumn } from '@/db/columns';
import { INTERVALS } from '@/intervals';
import { clients } from '@/modules/clients/tables';
import { ownerColumn, type Address } from '@/modules/users/tables';

export const INVOICE_STATUSES = ['draft', 'sent', 'paid', 'overdue', 'void'] as const;
export const OPEN_INVOICE_STATUSES = ['sent', 'overdue'] as const;
export const RECURRENCES = ['none', ...INTERVALS] as const;
export const INVOICE_EVENT_KINDS = [
  'sent',
  'resent',
  'viewed',
  'reminded',
  'delivery_failed',
  'payment_processing',
  'payment_failed',
  'payment_received',
  'payment_recorded',
  'payment_undone',
  'payment_returned',
  'refunded',
  'dispute_lost',
  'protection_requested',
  'protection_approved',
  'protection_rejected',
  'funded',
  'voided',
] as const;

export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];
export type InvoiceEventKind = (typeof INVOICE_EVENT_KINDS)[number];

export interface InvoiceItem {
  desc: string;
  qty: number;
  unitCents: number;
}

/** Amounts are in the minor unit of `currency`, except `totalUsdCents`. */
export const invoices = pgTable(
  'invoices',
  {
    id: idColumn(),
    userId: ownerColumn(),
    clientId: uuid()
      .notNull()
      .references(() => clients.id),
    status: text({ enum: INVOICE_STATUSES }).notNull(),

    items: jsonb().$type<InvoiceItem[]>().notNull(),
    currency: text().$type<Currency>().notNull(),
    subtotalCents: centsColumn().notNull(),
    discountCents: centsColumn().notNull(),
    taxRatePercent: numeric({ mode: 'number', precision: 6, scale: 3 }).notNull(),
    taxCents: centsColumn().notNull(),
    totalCents: centsColumn().notNull(),
    /** `totalCents` at the reference rate. */
    totalUsdCents: centsColumn().notNull(),
    dueDate: dateColumn().notNull(),
    overdueDate: dateColumn()
      .notNull()
      .generatedAlwaysAs(sql`due_date + 1`),
    poNumber: text(),
    notes: text(),
    recurring: text({ enum: RECURRENCES }).notNull(),
    /** The editor's toggle: the app opens the protection offer after sending. */
    wantsProtection: boolean().notNull(),

    /** Copied from the client and the owner when a draft is saved, and a last time at send. */
    clientName: text().notNull(),
    clientEmail: text().notNull(),
    clientCountry: text().$type<Country>().notNull(),
    clientAddress: text(),
    businessName: text().notNull(),
    businessEmail: text().notNull(),
    businessAddress: jsonb().$type<Address>(),

    /** Null on a draft, like `number`, `payToken`, `issueDate` and `sentAt`. */
    sequenceNumber: integer(),
    number: text(),
    payToken: text().unique(),
    issueDate: dateColumn(),
    sentAt: instantColumn(),
    viewedAt: instantColumn(),

    /** Written only by `updateInvoicePayment`, like the four columns below. */
    paidCents: centsColumn().notNull().default(0),
    paidAt: instantColumn(),
    isPaymentProcessing: boolean().notNull().default(false),
    remindersEnabled: boolean().notNull().default(true),
    nextReminderDate: dateColumn(),

    voidedAt: instantColumn(),
    /** The reissue of a void invoice. It can still be a draft. */
    replacedById: uuid().references((): AnyPgColumn => invoices.id, { onDelete: 'set null' }),
    seriesId: uuid().references((): AnyPgColumn => invoiceSeries.id),

    /** Lower-case, unaccented text that search matches. */
    searchText: text().notNull(),
    /** Orders lists: the last save of a draft, or else the last change of `status`. */
    listedAt: instantColumn().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.sequenceNumber),
    index().on(table.userId, table.listedAt, table.id),
    index().on(table.userId, table.status, table.listedAt, table.id),
    index().on(table.clientId, table.listedAt, table.id),
    index().on(table.clientId, table.status, table.listedAt),
    index('invoices_search_index').using('gin', table.userId, table.searchText.op('gin_trgm_ops')),
    index()
      .on(table.overdueDate)
      .where(sql`${table.status} = 'sent'`),
    index().on(table.nextReminderDate).where(isNotNull(table.nextReminderDate)),
    index().on(table.replacedById).where(isNotNull(table.replacedById)),
    check(
      'invoices_amounts_not_negative',
      sql`${table.totalCents} >= 0 and ${table.paidCents} >= 0`,
    ),
  ],
);

export type InvoiceRow = typeof invoices.$inferSelect;

/** Aggregates for a query of open invoices. */
export const openInvoiceCounts = {
  count: count(),
  overdueCount: sql`count(*) filter (where ${invoices.status} = 'overdue')`.mapWith(Number),
};

export const unpaidCents = sql`${invoices.totalCents} - ${invoices.paidCents}`;

/** Sums a part of each open invoice, whose `totalCents` is never zero, at the reference rate. */
export function sumUsdCents(partCents: SQL): SQL<number> {
  const partUsdCents = sql`round(${invoices.totalUsdCents}::numeric * (${partCents}) / ${invoices.totalCents})`;
  return sql`coalesce(sum(${partUsdCents}), 0)`.mapWith(Number);
}

/** The timeline of an invoice. */
export const invoiceEvents = pgTable(
  'invoice_events',
  {
    id: idColumn(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id, { onDelete: 'cascade' }),
    kind: text({ enum: INVOICE_EVENT_KINDS }).notNull(),
    /** Shown to the owner: the recipient of an e-mail, or a phrase such as "$375.50 by card". */
    detail: text(),
    occurredAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.invoiceId, table.occurredAt, table.id)],
);

export type InvoiceEventRow = typeof invoiceEvents.$inferSelect;

/** Sends a copy of its template invoice every week or month. */
export const invoiceSeries = pgTable(
  'invoice_series',
  {
    id: idColumn(),
    userId: ownerColumn(),
    templateInvoiceId: uuid()
      .notNull()
      .references((): AnyPgColumn => invoices.id),
    interval: text({ enum: INTERVALS }).notNull(),
    anchorDate: dateColumn().notNull(),
    /** Null once the series is stopped. */
    nextRunDate: dateColumn(),
  },
  (table) => [
    index().on(table.userId).where(isNotNull(table.nextRunDate)),
    index().on(table.nextRunDate).where(isNotNull(table.nextRunDate)),
  ],
);

export type InvoiceSeriesRow = typeof invoiceSeries.$inferSelect;
