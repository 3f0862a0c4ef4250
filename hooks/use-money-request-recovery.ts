import { useEffect } from 'react';
import { getErrorMessage } from '@/lib/api/errors';
import {
  listInterruptedRequests,
  sendMoneyRequest,
  type MoneyRequest,
} from '@/lib/api/money-requests';
import { queryClient } from '@/lib/api/query-client';
import { i18n } from '@/lib/i18n';
import { useSessionStore } from '@/lib/stores/session';
import { showToast } from '@/lib/stores/toast';

/** Resolves to the reason that the request failed, or to null when it was accepted. */
async function findFailureReason(request: MoneyRequest): Promise<string | null> {
  try {
    // A partner can refuse a request that the server accepted, which leaves a failed record.
    const record = (await sendMoneyRequest(request)) as { failureReason?: string | null };
    return record.failureReason ?? null;
  } catch (error) {
    return getErrorMessage(error);
  }
}

async function finishRequest(request: MoneyRequest): Promise<void> {
  const { summary } = request;
  const reason = await findFailureReason(request);
  if (!useSessionStore.getState().tokens) return;
  if (reason) showToast(i18n.t('common.checking.refused', { summary, reason }), 'error');
  else showToast(i18n.t('common.checking.confirmed', { summary }));
  await queryClient.invalidateQueries();
}

/** Finishes the money requests that were in flight when the app was closed, and reports each. */
export function useMoneyRequestRecovery(isEnabled: boolean): void {
  useEffect(() => {
    if (isEnabled) listInterruptedRequests().forEach((request) => void finishRequest(request));
  }, [isEnabled]);
}
