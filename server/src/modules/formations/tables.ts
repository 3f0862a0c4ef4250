import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  ENTITY_TYPES,
  FORMATION_STATES,
  FORMATION_STEPS,
  type Member,
  type RegisteredAgent,
} from '@shared/formation';
import { idColumn, instantColumn } from '@/db/columns';
import { ownerColumn } from '@/modules/users/tables';

export const FORMATION_STATUSES = ['draft', 'submitted', 'filed', 'rejected'] as const;
export const EIN_STATUSES = ['none', 'requested', 'issued'] as const;

/** A draft may be incomplete. Its rules are checked on submission. */
export const formations = pgTable(
  'formations',
  {
    id: idColumn(),
    userId: ownerColumn(),
    entityType: text({ enum: ENTITY_TYPES }),
    state: text({ enum: FORMATION_STATES }),
    name: text().notNull().default(''),
    members: jsonb().$type<Member[]>().notNull().default([]),
    registeredAgent: jsonb().$type<RegisteredAgent>(),
    /** The wizard step at which a draft resumes. */
    step: text({ enum: FORMATION_STEPS }).notNull().default('entity'),
    status: text({ enum: FORMATION_STATUSES }).notNull().default('draft'),
    /** New on each submission, so that a staff decision applies to the version that was read. */
    submissionId: uuid().unique(),
    submittedAt: instantColumn(),
    /** When staff approved the current submission. The status stays `submitted` until filed. */
    approvedAt: instantColumn(),
    filedAt: instantColumn(),
    filingRef: text(),
    fileNumber: text(),
    rejectedAt: instantColumn(),
    rejectionReason: text(),
    einStatus: text({ enum: EIN_STATUSES }).notNull().default('none'),
    ein: text(),
    einRequestedAt: instantColumn(),
    einIssuedAt: instantColumn(),
    einFailureReason: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index('formations_review_queue_index')
      .on(table.submittedAt, table.id)
      .where(sql`${table.status} = 'submitted' and ${table.approvedAt} is null`),
  ],
);

export type FormationRow = typeof formations.$inferSelect;
