import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { centsColumn, dateColumn, idColumn, instantColumn } from '@/db/columns';
import { invoices } from '@/modules/invoices/tables';
import { ownerColumn } from '@/modules/users/tables';

export const OUTSIDE_METHODS = ['check', 'cash', 'wire', 'other'] as const;
export const PAYMENT_METHODS = ['online', ...OUTSIDE_METHODS] as const;

export const invoicePayments = pgTable(
  'invoice_payments',
  {
    id: idColumn(),
    userId: ownerColumn(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    /** Set on online payments only. */
    chargeId: uuid().unique(),
    /** In the invoice's currency, like `reducedCents` and `repaidInvoiceCents`. */
    amountCents: centsColumn().notNull(),
    /** The total of refunds and lost disputes. */
    reducedCents: centsColumn().notNull().default(0),
    repaidInvoiceCents: centsColumn().notNull(),
    repaidCents: centsColumn().notNull(),
    guaranteeFeeCents: centsColumn().notNull(),
    receivedOn: dateColumn().notNull(),
    isOnTime: boolean().notNull(),
    note: text(),
    createdAt: instantColumn().notNull(),
    /** When the bank returned the payment, or the owner undid it. */
    reversedAt: instantColumn(),
  },
  (table) => [
    index().on(table.invoiceId, table.createdAt, table.id),
    index().on(table.userId, table.method),
    check(
      'invoice_payments_reduction_bound',
      sql`${table.reducedCents} between 0 and ${table.amountCents}`,
    ),
  ],
);

export type InvoicePaymentRow = typeof invoicePayments.$inferSelect;
