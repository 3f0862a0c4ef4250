import type { Logger } from 'pino';
import { createProblem } from '@/http/problem';

/** Awaits a provider call that moves no money. Its failure becomes a 503 that invites a retry. */
export async function awaitProviderResponse<Result>(
  logger: Logger,
  request: Promise<Result>,
  problem: { code: string; userMessage: string },
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    logger.warn({ err: error, code: problem.code }, 'provider request failed');
    throw createProblem(503, { ...problem, detail: 'the provider did not answer' });
  }
}
