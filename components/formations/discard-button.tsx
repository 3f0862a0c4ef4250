import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { discardFormationMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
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
  const [isOpen, setIsOpen] = useState(false);
  const discard = useMutation({
    ...discardFormationMutation(),
    onSuccess() {
      setIsOpen(false);
      showToast(t('business.tracker.discarded'));
      onDiscarded?.();
    },
  });
  return (
    <>
      <IconButton
        icon="delete-outline"
        label={t('business.tracker.discard')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        isDestructive
        title={t('business.tracker.discardTitle')}
        body={t('business.tracker.discardBody')}
        confirmLabel={t('business.tracker.discard')}
        request={discard}
        onConfirm={() => discard.mutate({ path: { id: formationId } })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
