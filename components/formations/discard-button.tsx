import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useConfirmation } from '@/hooks/use-confirmation';
import { discardFormation } from '@/lib/api/generated/sdk.gen';
import { showToast } from '@/lib/stores/toast';

/** Deletes a draft or a rejected filing after a confirmation. */
export function DiscardButton({
  formationId,
  onDiscarded,
}: {
  formationId: string;
  onDiscarded?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const discard = useConfirmation({
    sendRequest: () => discardFormation({ path: { id: formationId } }),
    onSuccess() {
      showToast(t('business.tracker.discarded'));
      onDiscarded?.();
    },
  });
  return (
    <>
      <IconButton
        icon="delete-outline"
        label={t('business.tracker.discard')}
        onPress={discard.openSheet}
      />
      <ConfirmSheet
        {...discard.sheetProps}
        isDestructive
        title={t('business.tracker.discardTitle')}
        body={t('business.tracker.discardBody')}
        confirmLabel={t('business.tracker.discard')}
      />
    </>
  );
}
