import { z } from 'zod';
import { LIMITS } from '@shared/limits';
import { amountCentsField, instantField, nameField } from '@/http/fields';
import { createPageSchema } from '@/http/pagination';
import { GOAL_MOVEMENT_REASONS, GOAL_RULE_TYPES } from './tables';

const PERCENT_MESSAGE = `Enter a whole percent from 1 to ${LIMITS.goalPercent}.`;

const goalFieldsSchema = z.object({
  name: nameField,
  targetCents: amountCentsField.nullish(),
  ruleType: z.enum(GOAL_RULE_TYPES),
  rulePercent: z
    .int(PERCENT_MESSAGE)
    .min(1, PERCENT_MESSAGE)
    .max(LIMITS.goalPercent, PERCENT_MESSAGE)
    .nullish(),
  ruleMonthlyCents: amountCentsField.nullish(),
  active: z.boolean().optional(),
  isTaxGoal: z.boolean().optional(),
});

export const goalInputSchema = goalFieldsSchema.meta({ id: 'GoalInput' });
export type GoalInput = z.output<typeof goalInputSchema>;

export const goalChangesSchema = goalFieldsSchema.partial().meta({ id: 'GoalChanges' });
export type GoalChanges = z.output<typeof goalChangesSchema>;

export const goalAmountSchema = z
  .object({ amountCents: amountCentsField })
  .meta({ id: 'GoalAmountInput' });

export const goalSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    name: z.string(),
    targetCents: z.int().nullable(),
    ruleType: z.enum(GOAL_RULE_TYPES),
    rulePercent: z.int().nullable(),
    ruleMonthlyCents: z.int().nullable(),
    balanceCents: z.int(),
    active: z.boolean(),
    isTaxGoal: z.boolean(),
    nextSweepOn: z.iso.date().nullable(),
    /** The next federal estimated-tax date, for a tax goal. */
    nextTaxDate: z.iso.date().nullable(),
  })
  .meta({ id: 'Goal' });

export type Goal = z.infer<typeof goalSchema>;

export const goalListSchema = createPageSchema(goalSchema)
  .extend({ nextTaxDate: z.iso.date() })
  .meta({ id: 'GoalList' });

export const goalMovementSchema = z
  .object({
    id: z.uuid(),
    amountCents: z.int(),
    reason: z.enum(GOAL_MOVEMENT_REASONS),
    detail: z.string(),
    createdAt: instantField,
  })
  .meta({ id: 'GoalMovement' });

export type GoalMovement = z.infer<typeof goalMovementSchema>;
