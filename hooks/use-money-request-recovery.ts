import { useEffect } from 'react';
import { getErrorMessage, isRefusal } from '@/lib/api/errors';
import {
  listInterruptedRequests,
  sendMoneyRequest,
  type MoneyRequest,
} from '@/lib/api/money-requests';
import { queryClient } from '@/lib/api/query-client';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/stores/toast';

async function finishRequest(request: MoneyRequest): Promise<void> {
  const { summary } = request;
  try {
    await sendMoneyRequest(request);
    showToast(i18n.t('common.checking.confirmed', { summary }));
  } catch (error) {
    if (isRefusal(error))
      showToast(
        i18n.t('common.checking.refused', { summary, reason: getErrorMessage(error) }),
        'error',
      );
  }
  await queryClient.invalidateQueries();
}

/** Finishes the money requests that were in flight when the app was closed, and reports each. */
export function useMoneyRequestRecovery(isEnabled: boolean): void {
  useEffect(() => {
    if (isEnabled) listInterruptedRequests().forEach((request) => void finishRequest(request));
  }, [isEnabled]);
}
