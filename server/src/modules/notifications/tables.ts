import { isNull } from 'drizzle-orm';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '@/db/columns';
import type { RecordLink } from '@/http/record-link';
import { ownerColumn } from '@/modules/users/tables';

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
