import { and, eq, gt, isNull, ne, type SQL } from 'drizzle-orm';
import moment from 'moment';
import { runTransaction, type Database, type PooledDatabase } from '@/db/database';
import { sessions } from '@/modules/users/tables';
import { POLICY } from '@/policy';
import type { PushTokenInput } from './schemas';
import { pushTokens } from './tables';

/** Matches the owner's sessions that are neither revoked nor expired. Sessions use system time. */
export function matchActiveSessions(userId: string): SQL | undefined {
  const idleCutoff = moment().subtract(POLICY.signIn.sessionIdleDays, 'days').toDate();
  return and(
    eq(sessions.userId, userId),
    isNull(sessions.revokedAt),
    gt(sessions.rotatedAt, idleCutoff),
  );
}

/** Takes the token over from any earlier session, so a phone never gets a former owner's alerts. */
export function registerPushToken(
  pooledDb: PooledDatabase,
  { sessionId, token, platform }: { sessionId: string } & PushTokenInput,
): Promise<void> {
  return runTransaction(pooledDb, async (db) => {
    // Serializes one device's concurrent registrations, which would collide on either unique key.
    await db.select().from(sessions).where(eq(sessions.id, sessionId)).for('no key update');
    await db
      .delete(pushTokens)
      .where(and(eq(pushTokens.sessionId, sessionId), ne(pushTokens.token, token)));
    await db
      .insert(pushTokens)
      .values({ sessionId, token, platform })
      .onConflictDoUpdate({ target: pushTokens.token, set: { sessionId, platform } });
  });
}

export function listPushTokens(
  db: Database,
  params: { userId: string },
): Promise<(typeof pushTokens.$inferSelect)[]> {
  return db
    .select({
      sessionId: pushTokens.sessionId,
      token: pushTokens.token,
      platform: pushTokens.platform,
    })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(matchActiveSessions(params.userId));
}
