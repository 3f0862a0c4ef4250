import { isNull } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '@/db/columns';
import type { RecordLink } from '@/http/record-link';
import { ownerColumn, sessions } from '@/modules/users/tables';
import { PUSH_PLATFORMS } from '@/providers/push-sender';

/** Owners choose e-mail and push for each kind. */
export const NOTIFICATION_KINDS = [
  'payments',
  'invoices',
  'protection',
  'banking',
  'goals',
  'disputes',
  'business',
  'account',
  'security',
] as const;

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    userId: ownerColumn(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    target: jsonb().$type<RecordLink>(),
    createdAt: instantColumn().notNull(),
    readAt: instantColumn(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index').on(table.userId).where(isNull(table.readAt)),
  ],
);

/** A kind without a row is delivered on both channels. */
export const notificationPreferences = pgTable(
  'notification_preferences',
  {
    userId: ownerColumn(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    email: boolean().notNull().default(true),
    push: boolean().notNull().default(true),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind] })],
);

/** A token names one installation of the app, so it belongs to the last session that sent it. */
export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
  platform: text({ enum: PUSH_PLATFORMS }).notNull(),
});
