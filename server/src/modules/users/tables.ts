import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { BUSINESS_TYPES, type UsState } from '@shared/identity';
import { bytesColumn, dateColumn, idColumn, instantColumn } from '@/db/columns';

export interface Address {
  line1: string;
  line2?: string;
  city: string;
  state: UsState;
  zip: string;
}

export const KYC_STATUSES = ['pending', 'approved', 'rejected'] as const;
export const ROLES = ['owner', 'staff'] as const;

export const users = pgTable('users', {
  id: idColumn(),
  email: text().notNull().unique(),
  role: text({ enum: ROLES }).notNull().default('owner'),
  kycStatus: text({ enum: KYC_STATUSES }).notNull().default('pending'),
  /** Null until onboarding is submitted, like the identity columns below. */
  identitySubmittedAt: instantColumn(),
  identityRef: text(),
  legalName: text(),
  dob: dateColumn(),
  ssnToken: text(),
  address: jsonb().$type<Address>(),
  phone: text(),
  businessType: text({ enum: BUSINESS_TYPES }),
  businessName: text(),
  timeZone: text().notNull().default('America/New_York'),
  createdAt: instantColumn().notNull(),
  deletedAt: instantColumn(),
});

export type UserRow = typeof users.$inferSelect;

/** The `userId` column of a table whose rows belong to one owner. */
export function ownerColumn() {
  return uuid()
    .notNull()
    .references(() => users.id);
}

/** One signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: ownerColumn(),
    deviceName: text().notNull(),
    /** Counts refresh-token rotations. Only the token of the current generation refreshes. */
    generation: integer().notNull().default(0),
    rotatedAt: instantColumn().notNull(),
    createdAt: instantColumn().notNull(),
    revokedAt: instantColumn(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instantColumn().notNull(),
});

/** An owner's business logo, printed on invoices. */
export const logos = pgTable('logos', {
  userId: ownerColumn().primaryKey(),
  contentType: text().notNull(),
  content: bytesColumn().notNull(),
  updatedAt: instantColumn().notNull(),
});
