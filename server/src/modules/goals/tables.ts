import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { centsColumn, idColumn, instantColumn } from '@/db/columns';
import { ownerColumn } from '@/modules/users/tables';

export const GOAL_RULE_TYPES = ['percent', 'monthly'] as const;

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
    createdAt: instantColumn().notNull(),
    deletedAt: instantColumn(),
  },
  (table) => [index().on(table.userId)],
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
    reason: text({ enum: ['sweep', 'skipped', 'manual', 'reversal'] }).notNull(),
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
