import { and, eq, isNull } from 'drizzle-orm';
import moment from 'moment';
import type { Config } from '@/config';
import { getOnlyRow, runTransaction, type Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { createUnauthenticatedProblem, signAccessToken } from '@/http/authentication';
import { notifyOwner } from '@/modules/notifications/notifications';
import { POLICY } from '@/policy';
import { signText, verifySignature } from '@/signatures';
import type { Session } from './schemas';
import { sessions, users } from './tables';
import { getUserRow, serializeUser } from './users';

type SessionRow = typeof sessions.$inferSelect;

/** A refresh token is `<sessionId>.<generation>.<signature>`, so the database stores no token. */
function parseRefreshToken(
  config: Config,
  refreshToken: string,
): { sessionId: string; generation: number } | null {
  const [sessionId = '', generation = '', signature = ''] = refreshToken.split('.');
  const isAuthentic = verifySignature(
    config.keys.refreshToken,
    `${sessionId}.${generation}`,
    signature,
  );
  return isAuthentic ? { sessionId, generation: Number(generation) } : null;
}

async function issueTokens({ db, config }: Dependencies, session: SessionRow): Promise<Session> {
  const payload = `${session.id}.${session.generation}`;
  return {
    accessToken: await signAccessToken(config, session.userId, session.id),
    refreshToken: `${payload}.${signText(config.keys.refreshToken, payload)}`,
    user: serializeUser(await getUserRow(db, session.userId)),
  };
}

/** Signs a device in to a verified address, and creates the user on the first sign-in. */
export async function startSession(
  dependencies: Dependencies,
  { email, deviceName }: { email: string; deviceName?: string },
): Promise<Session> {
  const now = dependencies.clock.now();
  const session = await runTransaction(dependencies.db, async (db) => {
    const newUsers = await db
      .insert(users)
      .values({ email, createdAt: now })
      .onConflictDoNothing()
      .returning();
    const { id: userId } = getOnlyRow(await db.select().from(users).where(eq(users.email, email)));
    const values = {
      userId,
      deviceName: deviceName || 'Unknown device',
      createdAt: now,
      rotatedAt: new Date(),
    };
    if (newUsers.length === 0) {
      await notifyOwner(
        { db, userId, now },
        {
          kind: 'security',
          title: 'New sign-in',
          body: `${values.deviceName} signed in to your account. If this wasn't you, remove it in Settings.`,
          target: { type: 'devices' },
        },
      );
    }
    return getOnlyRow(await db.insert(sessions).values(values).returning());
  });
  return issueTokens(dependencies, session);
}

export async function revokeSession(db: Database, sessionId: string): Promise<void> {
  await db
    .update(sessions)
    .set({ revokedAt: new Date() })
    .where(and(eq(sessions.id, sessionId), isNull(sessions.revokedAt)));
}

/** Returns the session to issue tokens for, or null when the token must be refused. */
async function rotateSession(
  db: Database,
  sessionId: string,
  generation: number,
): Promise<SessionRow | null> {
  const isSession = eq(sessions.id, sessionId);
  const [session] = await db.select().from(sessions).where(isSession).for('no key update');
  if (!session || session.revokedAt) return null;

  const { refreshGraceSeconds, sessionIdleDays } = POLICY.signIn;
  const isIdle = moment().diff(session.rotatedAt, 'days') >= sessionIdleDays;
  if (generation === session.generation && !isIdle) {
    const rotation = { generation: generation + 1, rotatedAt: new Date() };
    return getOnlyRow(await db.update(sessions).set(rotation).where(isSession).returning());
  }
  // The device may have lost the previous response: repeat it during the grace period.
  const isWithinGrace = moment().diff(session.rotatedAt, 'seconds') < refreshGraceSeconds;
  if (generation === session.generation - 1 && isWithinGrace) return session;

  await revokeSession(db, sessionId);
  return null;
}

export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<Session> {
  const token = parseRefreshToken(dependencies.config, refreshToken);
  const session =
    token &&
    (await runTransaction(dependencies.db, (db) =>
      rotateSession(db, token.sessionId, token.generation),
    ));
  if (!session) throw createUnauthenticatedProblem('refreshToken is invalid, reused or revoked');
  return issueTokens(dependencies, session);
}

export async function endSession(
  { db, config }: Dependencies,
  refreshToken: string,
): Promise<void> {
  const token = parseRefreshToken(config, refreshToken);
  if (token) await revokeSession(db, token.sessionId);
}
