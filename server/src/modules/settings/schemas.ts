import { z } from 'zod';
import { LIMITS } from '@shared/limits';
import { createTextField, instantField } from '@/http/fields';
import { addressSchema, phoneField, timeZoneField } from '@/modules/users/schemas';

export const profileChangesSchema = z
  .object({
    businessName: createTextField(LIMITS.nameLength).nullable(),
    address: addressSchema,
    phone: phoneField.nullable(),
    timeZone: timeZoneField,
  })
  .partial()
  .meta({ id: 'ProfileChanges' });

export type ProfileChanges = z.output<typeof profileChangesSchema>;

export const logoSchema = z.object({ dataUri: z.string().nullable() }).meta({ id: 'Logo' });

export type Logo = z.infer<typeof logoSchema>;

export const deviceSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    isCurrent: z.boolean(),
    signedInAt: instantField,
    lastActiveAt: instantField,
  })
  .meta({ id: 'Device' });

export type Device = z.infer<typeof deviceSchema>;

/** Each amount, count and flag blocks the deletion until it is zero or false. */
export const deletionChecklistSchema = z
  .object({
    canDelete: z.boolean(),
    remainingCents: z.int(),
    owedCents: z.int(),
    scheduledPaymentCount: z.int(),
    pendingItemCount: z.int(),
    openProtectionCount: z.int(),
    openDisputeCount: z.int(),
    isRestricted: z.boolean(),
  })
  .meta({ id: 'DeletionChecklist' });

export type DeletionChecklist = z.infer<typeof deletionChecklistSchema>;
