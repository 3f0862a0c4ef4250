import { isAxiosError } from 'axios';
import { i18n } from '@/lib/i18n';
import type { Problem } from './generated';

/** Returns the server's problem response in `error`, if it has one. */
export function getProblem(error: unknown): Problem | null {
  const problem = isAxiosError<Problem | undefined>(error) ? error.response?.data : undefined;
  return problem?.userMessage ? problem : null;
}

/** True for a 4xx answer: the server decided, and repeating the request changes nothing. */
export function isRefusal(error: unknown): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status !== undefined && status < 500 && status !== 408;
}

function isTimeout(error: unknown): boolean {
  return isAxiosError(error) && (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT');
}

export function isNetworkFailure(error: unknown): boolean {
  return (
    isAxiosError(error) && !error.response && !isTimeout(error) && error.code !== 'ERR_CANCELED'
  );
}

/** Returns what to tell the user about any error. */
export function getErrorMessage(error: unknown): string {
  const problem = getProblem(error);
  if (problem) return problem.userMessage;
  if (isTimeout(error)) return i18n.t('common.errors.timeout');
  return i18n.t(isNetworkFailure(error) ? 'common.errors.offline' : 'common.errors.unexpected');
}
