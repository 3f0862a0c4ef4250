import { and, desc, eq } from 'drizzle-orm';
import { LIMITS } from '@shared/limits';
import type { Database } from '@/db/database';
import { requireFound } from '@/http/problem';
import { matchActiveSessions } from '@/modules/notifications/push-tokens';
import { revokeSession } from '@/modules/users/sessions';
import { sessions } from '@/modules/users/tables';
import type { Device } from './schemas';

/** Lists the calling device first, then the others by their last token refresh. */
export async function listDevices(
  db: Database,
  { userId, sessionId }: { userId: string; sessionId: string },
): Promise<Device[]> {
  const rows = await db
    .select()
    .from(sessions)
    .where(matchActiveSessions(userId))
    .orderBy(desc(eq(sessions.id, sessionId)), desc(sessions.rotatedAt))
    .limit(LIMITS.pageRowCount);
  return rows.map((session) => ({
    id: session.id,
    name: session.deviceName,
    isCurrent: session.id === sessionId,
    signedInAt: session.createdAt,
    lastActiveAt: session.rotatedAt,
  }));
}

export async function revokeDevice(
  db: Database,
  { userId, id }: { userId: string; id: string },
): Promise<void> {
  const [session] = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.id, id), eq(sessions.userId, userId)));
  await revokeSession(db, requireFound(session, 'device', id).id);
}
