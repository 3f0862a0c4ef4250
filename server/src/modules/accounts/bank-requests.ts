import type { Logger } from 'pino';
import { awaitProviderResponse } from '@/providers/lookups';

export function awaitBankResponse<Result>(
  logger: Logger,
  request: Promise<Result>,
): Promise<Result> {
  return awaitProviderResponse(logger, request, {
    code: 'bank_unavailable',
    userMessage: "We couldn't reach the bank. Please try again in a moment.",
  });
}
