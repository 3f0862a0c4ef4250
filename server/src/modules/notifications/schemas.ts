import { z } from 'zod';
import { instantField } from '@/http/fields';
import { recordLinkSchema } from '@/http/record-link';
import { NOTIFICATION_KINDS } from './tables';

export const notificationSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(NOTIFICATION_KINDS).meta({ id: 'NotificationKind' }),
    title: z.string(),
    body: z.string(),
    target: z.union([recordLinkSchema, z.null()]),
    createdAt: instantField,
    readAt: instantField.nullable(),
  })
  .meta({ id: 'Notification' });

export type Notification = z.infer<typeof notificationSchema>;
