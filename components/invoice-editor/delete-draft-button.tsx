import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { deleteDraft, DRAFT_MUTATION_SCOPE } from '@/lib/invoice-editor/draft-storage';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toast';

export function DeleteDraftButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ scope: DRAFT_MUTATION_SCOPE, mutationFn: deleteDraft });

  function startConfirming(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  function leaveEditor(): void {
    setIsConfirming(false);
    showToast(t('editor.deletion.done'));
    goBack();
  }

  return (
    <>
      <IconButton
        icon="delete-outline"
        label={t('editor.deletion.action')}
        onPress={startConfirming}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('editor.deletion.title')}
        body={t('editor.deletion.body')}
        confirmLabel={t('editor.deletion.confirm')}
        isDestructive
        request={deletion}
        onConfirm={() => deletion.mutate(id, { onSuccess: leaveEditor })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
