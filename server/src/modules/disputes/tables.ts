import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytesColumn, centsColumn, idColumn, instantColumn } from '@/db/columns';
import { charges } from '@/modules/charges/tables';
import { ownerColumn } from '@/modules/users/tables';
import { DISPUTE_REASONS } from '@/providers/card-disputes';

export const DISPUTE_STATUSES = ['open', 'evidence_submitted', 'won', 'lost'] as const;
export const DISPUTE_RESPONSES = ['evidence', 'accepted'] as const;
export const DISPUTE_RESPONDERS = ['owner', 'staff', 'automatic'] as const;
export const EVIDENCE_KINDS = ['invoice', 'receipt', 'timeline', 'upload'] as const;

export const disputes = pgTable(
  'disputes',
  {
    id: idColumn(),
    userId: ownerColumn(),
    chargeId: uuid()
      .notNull()
      .references(() => charges.id),
    providerRef: text().notNull().unique(),
    reason: text({ enum: DISPUTE_REASONS }).notNull(),
    /** USD, like `feeCents`. */
    amountCents: centsColumn().notNull(),
    feeCents: centsColumn().notNull(),
    /** The disputed amount in the currency of the charge. */
    chargeAmountCents: centsColumn().notNull(),
    status: text({ enum: DISPUTE_STATUSES }).notNull(),
    respondBy: instantColumn().notNull(),
    statement: text().notNull().default(''),
    /** An accepted dispute stays `open` until the network reports it as lost. */
    response: text({ enum: DISPUTE_RESPONSES }),
    respondedBy: text({ enum: DISPUTE_RESPONDERS }),
    respondedAt: instantColumn(),
    /** The next reminder, or `respondBy` after the last one. Null once no response is needed. */
    nextActionAt: instantColumn(),
    decidedAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.chargeId),
    index().on(table.nextActionAt).where(isNotNull(table.nextActionAt)),
    index('disputes_undecided_index')
      .on(table.userId, table.respondBy)
      .where(sql`${table.status} in ('open', 'evidence_submitted')`),
  ],
);

export type DisputeRow = typeof disputes.$inferSelect;

export const evidenceFiles = pgTable(
  'evidence_files',
  {
    id: idColumn(),
    userId: ownerColumn(),
    disputeId: uuid()
      .notNull()
      .references(() => disputes.id),
    kind: text({ enum: EVIDENCE_KINDS }).notNull(),
    fileName: text().notNull(),
    contentType: text().notNull(),
    /** Null, like `content`, until an automatically attached document is first read. */
    sizeBytes: integer(),
    content: bytesColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.disputeId)],
);

export type EvidenceFileRow = typeof evidenceFiles.$inferSelect;
