import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { centsColumn, dateColumn, idColumn, instantColumn } from '@/db/columns';
import { ownerColumn } from '@/modules/users/tables';

export const GOAL_RULE_TYPES = ['percent', 'monthly'] as const;
export const GOAL_MOVEMENT_REASONS = ['sweep', 'skipped', 'manual', 'reversal'] as const;

/** A goal's balance is its ledger account, `goal:{id}`. */
export const goals = pgTable(
  'goals',
  {
    id: idColumn(),
    userId: ownerColumn(),
    name: text().notNull(),
    targetCents: centsColumn(),
    ruleType: text({ enum: GOAL_RULE_TYPES }).notNull(),
    rulePercent: integer(),
    ruleMonthlyCents: centsColumn(),
    active: boolean().notNull().default(true),
    /** A tax goal shows the next estimated-tax date. It computes no tax. */
    isTaxGoal: boolean().notNull().default(false),
    /** Set only while a monthly rule is active. */
    nextSweepOn: dateColumn(),
    createdAt: instantColumn().notNull(),
    deletedAt: instantColumn(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.nextSweepOn, table.id).where(isNotNull(table.nextSweepOn)),
  ],
);

export type GoalRow = typeof goals.$inferSelect;

/** A goal's history. */
export const goalMovements = pgTable(
  'goal_movements',
  {
    id: idColumn(),
    userId: ownerColumn(),
    goalId: uuid()
      .notNull()
      .references(() => goals.id),
    /** Positive into the goal. For a skipped sweep, the amount that was not moved. */
    amountCents: centsColumn().notNull(),
    reason: text({ enum: GOAL_MOVEMENT_REASONS }).notNull(),
    detail: text().notNull(),
    /** Key of the income entry that caused a percent sweep. */
    incomeEntryKey: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.goalId, table.createdAt, table.id),
    index().on(table.userId, table.incomeEntryKey),
  ],
);
