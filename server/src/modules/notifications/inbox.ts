import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { buildKeyset, buildPage, type Page, type PageQuery } from '@/http/pagination';
import { requireFound } from '@/http/problem';
import type { Notification } from './schemas';
import { notifications } from './tables';

/** The badge shows "99+" past this count, so counting stops here. */
const MAXIMUM_UNREAD_COUNT = 100;

export async function listNotifications(
  db: Database,
  params: { userId: string } & PageQuery,
): Promise<Page<Notification>> {
  const keyset = buildKeyset(notifications.createdAt, notifications.id, params);
  const rows = await db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, params.userId), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return buildPage(
    rows.map(({ userId, ...notification }) => notification),
    params,
    (item) => item.createdAt,
  );
}

export async function countUnreadNotifications(
  db: Database,
  params: { userId: string },
): Promise<number> {
  const rows = await db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(eq(notifications.userId, params.userId), isNull(notifications.readAt)))
    .limit(MAXIMUM_UNREAD_COUNT);
  return rows.length;
}

export async function markNotificationRead(
  db: Database,
  { userId, id, now }: { userId: string; id: string; now: Date },
): Promise<void> {
  const [row] = await db
    .update(notifications)
    .set({ readAt: sql`coalesce(${notifications.readAt}, ${now.toISOString()})` })
    .where(and(eq(notifications.id, id), eq(notifications.userId, userId)))
    .returning({ id: notifications.id });
  requireFound(row, 'notification', id);
}

export async function markAllNotificationsRead(
  db: Database,
  { userId, now }: { userId: string; now: Date },
): Promise<void> {
  await db
    .update(notifications)
    .set({ readAt: now })
    .where(and(eq(notifications.userId, userId), isNull(notifications.readAt)));
}
