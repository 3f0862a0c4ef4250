import { and, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { check, index, jsonb, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { CURRENCY_CODES } from '@shared/currencies';
import { centsColumn, idColumn, instantColumn } from '@/db/columns';
import { INTERVALS } from '@/intervals';
import { clients } from '@/modules/clients/tables';
import { invoices } from '@/modules/invoices/tables';
import { ownerColumn } from '@/modules/users/tables';

export const CHARGE_METHODS = ['card_present', 'card_not_present', 'bank'] as const;
export const CHARGE_STATUSES = ['pending', 'succeeded', 'failed', 'refunded', 'disputed'] as const;
export const REFUND_STATUSES = ['pending', 'succeeded', 'failed'] as const;

function clientColumn() {
  return uuid()
    .notNull()
    .references(() => clients.id);
}

export const merchantAccounts = pgTable('merchant_accounts', {
  userId: ownerColumn().primaryKey(),
  providerRef: text().notNull(),
  statementDescriptor: text().notNull(),
  createdAt: instantColumn().notNull(),
});

export type MerchantAccountRow = typeof merchantAccounts.$inferSelect;

export const charges = pgTable(
  'charges',
  {
    id: idColumn(),
    userId: ownerColumn(),
    clientId: clientColumn(),
    invoiceId: uuid().references(() => invoices.id),
    planId: uuid(),
    description: text(),
    /** In the minor unit of `currency`, like `refundedCents`. */
    amountCents: centsColumn().notNull(),
    currency: text({ enum: CURRENCY_CODES }).notNull(),
    method: text({ enum: CHARGE_METHODS }).notNull(),
    /** The vault's or the card reader's token. */
    token: text().notNull(),
    /** Null for a card reader's charge until the processor answers. */
    brand: text(),
    last4: text(),
    providerRef: text(),
    /** A partly refunded charge stays `succeeded`. A returned bank payment becomes `failed`. */
    status: text({ enum: CHARGE_STATUSES }).notNull(),
    failureReason: text(),
    /** Null until the charge succeeds, like the three USD amounts. */
    settlementRate: numeric({ mode: 'number' }),
    grossUsdCents: centsColumn(),
    feeCents: centsColumn(),
    netCents: centsColumn(),
    /** What the invoice's protection took from the payment: its fee, and the funding repaid. */
    guaranteeFeeCents: centsColumn().notNull().default(0),
    repaidCents: centsColumn().notNull().default(0),
    /** The total of succeeded refunds. */
    refundedCents: centsColumn().notNull().default(0),
    /** Set when the client agreed to save the method, which happens once the charge succeeds. */
    consentText: text(),
    /** An extra link on the client's receipt. */
    receiptAction: jsonb().$type<{ label: string; url: string }>(),
    createdAt: instantColumn().notNull(),
    settledAt: instantColumn(),
    returnedAt: instantColumn(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.userId, table.status, table.createdAt, table.id),
    index().on(table.userId, table.method, table.createdAt, table.id),
    index().on(table.clientId, table.createdAt, table.id),
    index().on(table.invoiceId),
    check('charges_refund_bound', sql`${table.refundedCents} between 0 and ${table.amountCents}`),
  ],
);

export type ChargeRow = typeof charges.$inferSelect;

export const refunds = pgTable(
  'refunds',
  {
    id: idColumn(),
    userId: ownerColumn(),
    chargeId: uuid()
      .notNull()
      .references(() => charges.id),
    /** In the charge's currency. */
    amountCents: centsColumn().notNull(),
    /** What the owner pays, at the charge's settlement rate. */
    usdCents: centsColumn().notNull(),
    status: text({ enum: REFUND_STATUSES }).notNull(),
    failureReason: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.chargeId)],
);

export type RefundRow = typeof refunds.$inferSelect;

/** A client's row without `removedAt` is their saved method. Removed rows record past consent. */
export const savedMethods = pgTable(
  'saved_methods',
  {
    id: idColumn(),
    userId: ownerColumn(),
    clientId: clientColumn(),
    method: text({ enum: ['card_not_present', 'bank'] }).notNull(),
    token: text().notNull(),
    brand: text().notNull(),
    last4: text().notNull(),
    /** The sentence that the client agreed to. */
    consentText: text().notNull(),
    consentedAt: instantColumn().notNull(),
    removedAt: instantColumn(),
  },
  (table) => [index().on(table.clientId), index().on(table.userId)],
);

export type SavedMethodRow = typeof savedMethods.$inferSelect;

/**
 * A link to the hosted page. With an amount, the client pays it once. With an interval too, they
 * start a plan. With neither, they only save a payment method.
 */
export const paymentRequests = pgTable(
  'payment_requests',
  {
    id: idColumn(),
    userId: ownerColumn(),
    clientId: clientColumn(),
    /** The secret part of the link. */
    token: text().notNull().unique(),
    amountCents: centsColumn(),
    interval: text({ enum: INTERVALS }),
    description: text(),
    /** The latest attempt to pay. */
    chargeId: uuid().references(() => charges.id),
    createdAt: instantColumn().notNull(),
    emailedAt: instantColumn(),
    expiresAt: instantColumn().notNull(),
    /** When the client submitted the form. A failed one-time charge clears it. */
    completedAt: instantColumn(),
    cancelledAt: instantColumn(),
  },
  (table) => [index().on(table.userId, table.expiresAt), index().on(table.chargeId)],
);

export type PaymentRequestRow = typeof paymentRequests.$inferSelect;

/** Matches the links that still wait for the client. */
export function matchOpenRequests(now: Date): SQL | undefined {
  const { expiresAt, completedAt, cancelledAt } = paymentRequests;
  return and(gt(expiresAt, now), isNull(completedAt), isNull(cancelledAt));
}
