import { z } from 'zod';
import { instantField } from '@/http/fields';
import { recordLinkSchema } from '@/http/record-link';
import { PUSH_PLATFORMS } from '@/providers/push-sender';
import { NOTIFICATION_KINDS } from './tables';

const kindField = z.enum(NOTIFICATION_KINDS).meta({ id: 'NotificationKind' });

export type NotificationKind = z.infer<typeof kindField>;

export const notificationSchema = z
  .object({
    id: z.uuid(),
    kind: kindField,
    title: z.string(),
    body: z.string(),
    target: z.union([recordLinkSchema, z.null()]),
    createdAt: instantField,
    readAt: instantField.nullable(),
  })
  .meta({ id: 'Notification' });

export type Notification = z.infer<typeof notificationSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() }).meta({ id: 'UnreadCount' });

export const preferenceSchema = z
  .object({ kind: kindField, email: z.boolean(), push: z.boolean(), isEmailRequired: z.boolean() })
  .meta({ id: 'NotificationPreference' });

export type Preference = z.infer<typeof preferenceSchema>;

export const preferenceParamsSchema = z.object({ kind: kindField });

export const preferenceChangesSchema = z.object({
  email: z.boolean().optional(),
  push: z.boolean().optional(),
});

export type PreferenceChanges = z.infer<typeof preferenceChangesSchema>;

export const pushTokenSchema = z.object({
  token: z.string().regex(/^[\x21-\x7e]{1,1024}$/),
  platform: z.enum(PUSH_PLATFORMS),
});

export type PushTokenInput = z.infer<typeof pushTokenSchema>;
