import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '@/dependencies';
import { signText } from '@/signatures';
import { createProblem } from './problem';

export interface RateLimit {
  name: string;
  maximumCount: number;
  windowSeconds: number;
  /** Names the limit in the user's words. */
  userMessage: string;
}

/**
 * Counts one use of `limit` by `subject`, in PostgreSQL so that all processes share the count, and
 * throws 429 past the limit. It takes a pool connection: call it before opening a transaction.
 */
export async function consumeRateLimit(
  { db, config }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maximumCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(signText(config.keys.hash, subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw createProblem(429, {
      code: 'rate_limited',
      detail: `${limit.name} exceeds ${limit.maximumCount} in ${limit.windowSeconds} seconds`,
      userMessage: limit.userMessage,
    });
  }
}
