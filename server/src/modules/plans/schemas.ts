import { z } from 'zod';
import { LIMITS } from '@shared/limits';
import { amountCentsField, createTextField, idField, instantField } from '@/http/fields';
import { pageQuerySchema } from '@/http/pagination';
import { INTERVALS } from '@/intervals';
import { CHARGE_STATUSES } from '@/modules/charges/tables';
import { PLAN_STOP_REASONS } from './tables';

export const planRunSchema = z
  .object({
    id: z.uuid(),
    chargeId: z.uuid(),
    periodDate: z.iso.date(),
    retryIndex: z.int(),
    status: z.enum(CHARGE_STATUSES),
    failureReason: z.string().nullable(),
    retryOn: z.iso.date().nullable(),
    createdAt: instantField,
  })
  .meta({ id: 'PlanRun' });

export type PlanRun = z.infer<typeof planRunSchema>;

export const planSchema = z
  .object({
    id: z.uuid(),
    clientId: z.uuid(),
    clientName: z.string(),
    amountCents: z.int(),
    description: z.string().nullable(),
    interval: z.enum(INTERVALS),
    nextRunAt: z.iso.date().describe('For an inactive plan, the date that it would resume on.'),
    active: z.boolean(),
    stopReason: z.enum(PLAN_STOP_REASONS).nullable(),
    stoppedAt: instantField.nullable(),
    methodLabel: z.string(),
    consentText: z.string(),
    consentedAt: instantField,
    lastRun: planRunSchema,
    createdAt: instantField,
  })
  .meta({ id: 'Plan' });

export type Plan = z.infer<typeof planSchema>;

export const planInputSchema = z
  .object({
    clientId: idField,
    amountCents: amountCentsField,
    interval: z.enum(INTERVALS),
    description: createTextField(LIMITS.memoLength).optional(),
  })
  .meta({ id: 'PlanInput' });

export type PlanInput = z.infer<typeof planInputSchema>;

export const planChangesSchema = z.object({ active: z.boolean() });

export const planQuerySchema = pageQuerySchema.extend({ clientId: idField.optional() });

export type PlanQuery = z.output<typeof planQuerySchema>;
