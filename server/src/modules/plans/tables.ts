import { isNotNull, sql } from 'drizzle-orm';
import { boolean, index, pgTable, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';
import { centsColumn, dateColumn, idColumn, instantColumn } from '@/db/columns';
import { INTERVALS } from '@/intervals';
import { charges, savedMethods } from '@/modules/charges/tables';
import { clients } from '@/modules/clients/tables';
import { ownerColumn } from '@/modules/users/tables';

export const PLAN_STOP_REASONS = [
  'deactivated',
  'declined',
  'method_removed',
  'cancelled_by_client',
] as const;

export const plans = pgTable(
  'plans',
  {
    id: idColumn(),
    userId: ownerColumn(),
    clientId: uuid()
      .notNull()
      .references(() => clients.id),
    amountCents: centsColumn().notNull(),
    description: text(),
    interval: text({ enum: INTERVALS }).notNull(),
    /** The date of the first charge. Every later date is computed from it. */
    anchorDate: dateColumn().notNull(),
    /** The first period that has not been charged. It is not advanced while the plan is inactive. */
    nextRunAt: dateColumn().notNull(),
    active: boolean().notNull(),
    stopReason: text({ enum: PLAN_STOP_REASONS }),
    stoppedAt: instantColumn(),
    /** Records the consent that the plan began with. Runs charge the client's current method. */
    savedMethodId: uuid()
      .notNull()
      .references(() => savedMethods.id),
    /** The secret part of the client's cancel link. */
    cancelToken: text().notNull().unique(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.clientId),
    index()
      .on(table.nextRunAt)
      .where(sql`${table.active}`),
  ],
);

export type PlanRow = typeof plans.$inferSelect;

/** One attempt to charge one period of a plan. */
export const planRuns = pgTable(
  'plan_runs',
  {
    id: idColumn(),
    userId: ownerColumn(),
    planId: uuid()
      .notNull()
      .references(() => plans.id),
    periodDate: dateColumn().notNull(),
    /** 0 for the period's first attempt. */
    retryIndex: smallint().notNull(),
    chargeId: uuid()
      .notNull()
      .references(() => charges.id),
    /** False until the plan has acted on the final status of the charge. */
    isResolved: boolean().notNull().default(false),
    /** Set while a declined run waits for its retry. */
    retryOn: dateColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique().on(table.planId, table.periodDate, table.retryIndex),
    index().on(table.planId, table.createdAt, table.id),
    index().on(table.retryOn).where(isNotNull(table.retryOn)),
    index('plan_runs_unresolved_index')
      .on(table.chargeId)
      .where(sql`not ${table.isResolved}`),
  ],
);

export type PlanRunRow = typeof planRuns.$inferSelect;
