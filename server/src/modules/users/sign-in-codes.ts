import { randomInt } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import moment from 'moment';
import { runTransaction } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { createProblem, type Problem } from '@/http/problem';
import { consumeRateLimit } from '@/http/rate-limit';
import { enqueueMail } from '@/mail/mail-queue';
import { POLICY, RATE_LIMITS } from '@/policy';
import { signText } from '@/signatures';
import { signInCodes } from './tables';

const { codeLifetimeMinutes, codeAttemptCount } = POLICY.signIn;

/** Replaces any earlier code. Known and unknown addresses are treated alike. */
export async function sendSignInCode(
  dependencies: Dependencies,
  { email, ipAddress }: { email: string; ipAddress: string },
): Promise<void> {
  const { config } = dependencies;
  await consumeRateLimit(dependencies, RATE_LIMITS.codesPerNetwork, ipAddress);
  await consumeRateLimit(dependencies, RATE_LIMITS.codesPerEmail, email);
  await consumeRateLimit(dependencies, RATE_LIMITS.dailyCodesPerEmail, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const values = {
    codeHash: signText(config.keys.hash, `${email}:${code}`),
    attemptCount: 0,
    expiresAt: moment().add(codeLifetimeMinutes, 'minutes').toDate(),
  };
  await runTransaction(dependencies.db, async (db) => {
    await db
      .insert(signInCodes)
      .values({ email, ...values })
      .onConflictDoUpdate({ target: signInCodes.email, set: values });
    await enqueueMail(
      { db, config },
      {
        to: email,
        subject: `${code} is your Paidwick code`,
        heading: 'Your sign-in code',
        highlight: code,
        paragraphs: [
          `It works once and expires in ${codeLifetimeMinutes} minutes.`,
          "We will never ask you for this code. If you didn't request it, you can ignore this email.",
        ],
      },
    );
  });
}

function createCodeProblem(status: number, code: string, userMessage: string): Problem {
  return createProblem(status, {
    code,
    detail: `sign-in code rejected: ${code}`,
    userMessage,
    field: 'code',
  });
}

/** Consumes the code. Throws 401 for a wrong or expired code, and 429 after too many tries. */
export async function consumeSignInCode(
  { db, config }: Dependencies,
  { email, code }: { email: string; code: string },
): Promise<void> {
  const isCurrentCode = and(eq(signInCodes.email, email), gt(signInCodes.expiresAt, new Date()));
  // The try is counted first, in its own statement, so that parallel guesses are all counted.
  const [attempt] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(isCurrentCode)
    .returning();
  if (!attempt)
    throw createCodeProblem(401, 'code_expired', 'That code has expired. Ask for a new one.');
  if (attempt.attemptCount > codeAttemptCount) {
    throw createCodeProblem(429, 'too_many_attempts', 'Too many tries. Ask for a new code.');
  }

  const codeHash = signText(config.keys.hash, `${email}:${code}`);
  const { rowCount } = await db
    .delete(signInCodes)
    .where(and(isCurrentCode, eq(signInCodes.codeHash, codeHash)));
  if (!rowCount)
    throw createCodeProblem(401, 'wrong_code', "That code isn't right. Check it and try again.");
}
