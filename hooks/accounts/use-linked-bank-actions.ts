import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/lib/api/errors';
import type { Account } from '@/lib/api/generated';
import {
  choosePayoutAccountMutation,
  syncLinkedAccountMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/lib/stores/toast';
import { formatAccountName } from '@/shared/account-names';
import { useBankLink } from './use-bank-link';

export interface LinkedBankActions {
  isSyncing: boolean;
  syncAccount(): void;
  reconnectAccount(): void;
  chooseForPayouts(): void;
}

function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

/** The one-tap actions on a linked bank. Each reports its outcome in a toast. */
export function useLinkedBankActions(account: Account): LinkedBankActions {
  const { t } = useTranslation();
  const path = { id: account.id };
  const bankLink = useBankLink();
  const sync = useMutation({
    ...syncLinkedAccountMutation(),
    onSuccess: ({ needsReconnect }) =>
      needsReconnect
        ? showToast(t('accounts.alerts.reconnect.title', { name: account.institution }), 'error')
        : showToast(t('accounts.linked.syncDone')),
    onError: showErrorToast,
  });
  const payoutChoice = useMutation({
    ...choosePayoutAccountMutation(),
    onSuccess: () =>
      showToast(t('accounts.linked.payoutsChosen', { name: formatAccountName(account) })),
    onError: showErrorToast,
  });

  function reconnectAccount(): void {
    if (bankLink.isPending) return;
    bankLink.mutate(
      { accountId: account.id },
      {
        onSuccess: (result) => result && showToast(t('accounts.linked.reconnected')),
        onError: showErrorToast,
      },
    );
  }

  return {
    isSyncing: sync.isPending,
    syncAccount: () => sync.mutate({ path }),
    reconnectAccount,
    chooseForPayouts: () => payoutChoice.mutate({ path }),
  };
}
