import { randomBytes } from 'node:crypto';
import { and, eq, gt, isNull, lt } from 'drizzle-orm';
import moment from 'moment';
import type { Dependencies } from '@/dependencies';
import { createProblem } from '@/http/problem';
import { consumeSignInCode } from '@/modules/users/sign-in-codes';
import { users } from '@/modules/users/tables';
import { POLICY } from '@/policy';
import { signText } from '@/signatures';
import { staffSessions } from './tables';

export interface StaffUser {
  id: string;
  email: string;
}

const isStaff = and(eq(users.role, 'staff'), isNull(users.deletedAt));

export function createSessionToken(): string {
  return randomBytes(32).toString('base64url');
}

/**
 * Returns the new session's token. The role is checked after the code, so only the holder of an
 * address can learn whether it belongs to staff.
 */
export async function startStaffSession(
  dependencies: Dependencies,
  { email, code }: { email: string; code: string },
): Promise<string> {
  const { db, config } = dependencies;
  await consumeSignInCode(dependencies, { email, code });
  const [user] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.email, email), isStaff));
  if (!user) {
    throw createProblem(403, {
      code: 'staff_only',
      detail: 'email does not belong to a user with role staff',
      userMessage: "This address doesn't have staff access.",
    });
  }

  const token = createSessionToken();
  await db.delete(staffSessions).where(lt(staffSessions.expiresAt, new Date()));
  await db.insert(staffSessions).values({
    tokenHash: signText(config.keys.hash, token),
    userId: user.id,
    expiresAt: moment().add(POLICY.signIn.staffSessionHours, 'hours').toDate(),
  });
  return token;
}

export async function findStaffUser(
  { db, config }: Dependencies,
  token: string,
): Promise<StaffUser | undefined> {
  const [user] = await db
    .select({ id: users.id, email: users.email })
    .from(staffSessions)
    .innerJoin(users, eq(users.id, staffSessions.userId))
    .where(
      and(
        eq(staffSessions.tokenHash, signText(config.keys.hash, token)),
        gt(staffSessions.expiresAt, new Date()),
        isStaff,
      ),
    );
  return user;
}

export async function endStaffSession({ db, config }: Dependencies, token: string): Promise<void> {
  await db
    .delete(staffSessions)
    .where(eq(staffSessions.tokenHash, signText(config.keys.hash, token)));
}
