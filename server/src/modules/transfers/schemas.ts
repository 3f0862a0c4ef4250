import { z } from 'zod';
import { LIMITS } from '@shared/limits';
import { amountCentsField, createTextField, dateField, idField, instantField } from '@/http/fields';
import { TRANSFER_KINDS, TRANSFER_STATUSES } from './tables';

export const arrivalEstimateSchema = z
  .object({ earliestArrivalOn: z.iso.date(), latestArrivalOn: z.iso.date() })
  .meta({ id: 'ArrivalEstimate' });

export const transferSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(TRANSFER_KINDS),
    fromAccountId: z.uuid().nullable(),
    toAccountId: z.uuid().nullable(),
    fromName: z.string(),
    toName: z.string(),
    amountCents: z.int(),
    memo: z.string(),
    scheduledFor: z.iso.date(),
    ...arrivalEstimateSchema.shape,
    status: z.enum(TRANSFER_STATUSES),
    failureReason: z.string().nullable(),
    createdAt: instantField,
    completedAt: instantField.nullable(),
  })
  .meta({ id: 'Transfer' });

export type Transfer = z.infer<typeof transferSchema>;

export const transferInputSchema = z
  .object({
    fromAccountId: idField,
    toAccountId: idField,
    amountCents: amountCentsField,
    memo: createTextField(LIMITS.memoLength).optional(),
    scheduledFor: dateField.optional(),
  })
  .refine(({ fromAccountId, toAccountId }) => fromAccountId !== toAccountId, {
    path: ['toAccountId'],
    message: 'Choose two different accounts.',
  })
  .meta({ id: 'TransferInput' });

export type TransferInput = z.output<typeof transferInputSchema>;

export const estimateQuerySchema = z.object({ scheduledFor: dateField.optional() });
