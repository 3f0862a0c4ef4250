import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { dateColumn, instantColumn } from '@/db/columns';
import { ownerColumn, type Address } from '@/modules/users/tables';

/** The identity check of a deleted owner. 31 CFR 1020.220 requires it for five years more. */
export const retainedIdentities = pgTable('retained_identities', {
  userId: ownerColumn().primaryKey(),
  legalName: text(),
  dob: dateColumn(),
  address: jsonb().$type<Address>(),
  /** The verifier's record of the check, which holds the tax id. */
  identityRef: text(),
  deletedAt: instantColumn().notNull(),
});
