import type { Logger } from 'pino';
import { createProblem } from '@/http/problem';

/** Awaits a bank call that moves no money, and turns its failure into a 503 that invites a retry. */
export async function awaitBankResponse<Result>(
  logger: Logger,
  request: Promise<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    logger.warn({ err: error }, 'bank request failed');
    throw createProblem(503, {
      code: 'bank_unavailable',
      detail: 'the bank provider did not answer',
      userMessage: "We couldn't reach the bank. Please try again in a moment.",
    });
  }
}
