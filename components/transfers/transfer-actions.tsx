import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useConfirmation } from '@/hooks/use-confirmation';
import type { Transfer } from '@/lib/api/generated';
import { cancelTransfer } from '@/lib/api/generated/sdk.gen';
import { formatShortDate } from '@/lib/dates';
import { useIsOffline } from '@/lib/stores/connection';
import { showToast } from '@/lib/stores/toast';
import { formatAmount, formatAmountInput } from '@/shared/amounts';

export function CancelTransferButton({ transfer }: { transfer: Transfer }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const cancellation = useConfirmation({
    sendRequest: () => cancelTransfer({ path: { id: transfer.id } }),
    onSuccess: () => showToast(t('transfers.detail.cancelled')),
    showsErrorAsToast: true,
  });
  return (
    <>
      <Button
        label={t('transfers.detail.cancel')}
        variant="destructive"
        isDisabled={isOffline}
        onPress={cancellation.openSheet}
      />
      <ConfirmSheet
        {...cancellation.sheetProps}
        title={t('transfers.detail.cancelTitle')}
        body={t('transfers.detail.cancelBody', {
          amount: formatAmount(transfer.amountCents),
          date: formatShortDate(transfer.scheduledFor),
        })}
        confirmLabel={t('transfers.detail.cancel')}
        cancelLabel={t('transfers.detail.keep')}
        isDestructive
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
