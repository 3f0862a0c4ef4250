import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { getErrorMessage } from '@/lib/api/errors';
import type { Transfer } from '@/lib/api/generated';
import { cancelTransferMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatShortDate } from '@/lib/dates';
import { useIsOffline } from '@/lib/stores/connection';
import { showToast } from '@/lib/stores/toast';
import { formatAmount, formatAmountInput } from '@/shared/amounts';

export function CancelTransferButton({ transfer }: { transfer: Transfer }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  // Toasts, because a transfer that has started loses this button, and the sheet with it.
  const cancellation = useMutation({
    ...cancelTransferMutation(),
    onSuccess: () => showToast(t('transfers.detail.cancelled')),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
    onSettled: () => setIsConfirming(false),
  });
  return (
    <>
      <Button
        label={t('transfers.detail.cancel')}
        variant="destructive"
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('transfers.detail.cancelTitle')}
        body={t('transfers.detail.cancelBody', {
          amount: formatAmount(transfer.amountCents),
          date: formatShortDate(transfer.scheduledFor),
        })}
        confirmLabel={t('transfers.detail.cancel')}
        cancelLabel={t('transfers.detail.keep')}
        isDestructive
        request={{ isPending: cancellation.isPending, error: null }}
        onConfirm={() => cancellation.mutate({ path: { id: transfer.id } })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/** Opens the form filled in. Automatic transfers have one account only, and cannot be repeated. */
export function RepeatTransferButton({ transfer }: { transfer: Transfer }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { fromAccountId: from, toAccountId: to, amountCents, memo, status } = transfer;
  if (!from || !to) return null;
  return (
    <Button
      label={t(status === 'failed' ? 'transfers.detail.tryAgain' : 'transfers.detail.repeat')}
      variant="secondary"
      isDisabled={isOffline}
      onPress={() =>
        router.push({
          pathname: '/transfers/new',
          params: { from, to, amount: formatAmountInput(amountCents), memo },
        })
      }
    />
  );
}
