import { isNull, sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { BILLER_CATEGORIES } from '@shared/bills';
import { centsColumn, dateColumn, idColumn, instantColumn } from '@/db/columns';
import { goals } from '@/modules/goals/tables';
import { ownerColumn } from '@/modules/users/tables';

export const BILL_PAYMENT_STATUSES = ['scheduled', 'sent', 'failed', 'cancelled'] as const;

/** Our searchable copy of the `Billers` directory. */
export const billers = pgTable(
  'billers',
  {
    id: idColumn(),
    providerRef: text().notNull().unique(),
    name: text().notNull(),
    /** `name` through `normalizeBillerName`. */
    searchName: text().notNull(),
    category: text({ enum: BILLER_CATEGORIES }).notNull(),
    region: text(),
    /** False once the biller has left the directory. Payees and payments still refer to it. */
    isListed: boolean().notNull().default(true),
  },
  (table) => [
    // GiST, not GIN: it returns the nearest names in order, without ranking every match.
    index('billers_similarity_index').using('gist', table.searchName.op('gist_trgm_ops')),
  ],
);

export type BillerRow = typeof billers.$inferSelect;

/** Has one row once the directory is loaded. */
export const billerDirectoryState = pgTable('biller_directory_state', {
  id: boolean().primaryKey().default(true),
  nextRefreshAt: instantColumn().notNull(),
});

export const payees = pgTable(
  'payees',
  {
    id: idColumn(),
    userId: ownerColumn(),
    billerId: uuid()
      .notNull()
      .references(() => billers.id),
    /** The account number at the biller. Only `Billers` receives it decrypted. */
    encryptedAccount: text().notNull(),
    /** A keyed hash of the number, by which a repeated payee is found. */
    accountHash: text().notNull(),
    /** Such as "··4417". */
    maskedAccount: text().notNull(),
    nickname: text(),
    createdAt: instantColumn().notNull(),
    removedAt: instantColumn(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('payees_one_per_account')
      .on(table.userId, table.billerId, table.accountHash)
      .where(isNull(table.removedAt)),
  ],
);

export type PayeeRow = typeof payees.$inferSelect;

export const billPayments = pgTable(
  'bill_payments',
  {
    id: idColumn(),
    userId: ownerColumn(),
    payeeId: uuid()
      .notNull()
      .references(() => payees.id),
    amountCents: centsColumn().notNull(),
    /** The goal that pays first, and what it paid when the payment was sent. */
    goalId: uuid().references(() => goals.id),
    goalCents: centsColumn().notNull().default(0),
    sendOn: dateColumn().notNull(),
    status: text({ enum: BILL_PAYMENT_STATUSES }).notNull(),
    failureReason: text(),
    /** The network's reference. Null while a sent payment is unconfirmed. */
    confirmationNumber: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.sendOn, table.id),
    index().on(table.payeeId, table.sendOn, table.id),
    index('bill_payments_due_index')
      .on(table.sendOn, table.id)
      .where(sql`${table.status} = 'scheduled'`),
    index('bill_payments_upcoming_index')
      .on(table.userId, table.sendOn, table.id)
      .where(sql`${table.status} = 'scheduled'`),
  ],
);

export type BillPaymentRow = typeof billPayments.$inferSelect;
