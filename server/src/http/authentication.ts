import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Request } from 'express';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Config } from '@/config';
import { defineStatement } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { sessions, users } from '@/modules/users/tables';
import { POLICY } from '@/policy';
import { createProblem, type Problem } from './problem';

export interface Caller {
  userId: string;
  sessionId: string;
  timeZone: string;
}

export function signAccessToken(
  config: Config,
  userId: string,
  sessionId: string,
): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(`${POLICY.signIn.accessTokenLifetimeMinutes}m`)
    .sign(config.keys.accessToken);
}

export function createUnauthenticatedProblem(detail: string): Problem {
  return createProblem(401, {
    code: 'unauthenticated',
    detail,
    userMessage: 'Sign in to continue.',
  });
}

async function readSessionId(config: Config, request: Request): Promise<string> {
  const token = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) throw createUnauthenticatedProblem('Authorization header has no bearer token');
  try {
    const options = { algorithms: ['HS256'] };
    return (await jwtVerify<{ sid: string }>(token, config.keys.accessToken, options)).payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw createUnauthenticatedProblem(`access token rejected: ${error.code}`);
    }
    throw error;
  }
}

const selectCaller = defineStatement((db) =>
  db
    .select({ userId: users.id, timeZone: users.timeZone, kycStatus: users.kycStatus })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), isNull(sessions.revokedAt)))
    .prepare('select_caller'),
);

/** Reads the session row on every request, so that revoking a device takes effect at once. */
export async function authenticateRequest(
  { db, config }: Dependencies,
  request: Request,
  access: 'signed-in' | 'approved',
): Promise<Caller> {
  const sessionId = await readSessionId(config, request);
  const [caller] = await selectCaller(db).execute({ sessionId });
  if (!caller) throw createUnauthenticatedProblem(`session ${sessionId} is revoked`);
  if (access === 'approved' && caller.kycStatus !== 'approved') {
    throw createProblem(403, {
      code: 'identity_not_approved',
      detail: `kycStatus is ${caller.kycStatus} for userId ${caller.userId}`,
      userMessage: 'This opens once your identity check is approved.',
    });
  }
  return { userId: caller.userId, sessionId, timeZone: caller.timeZone };
}
