import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormTextField } from '@/components/ui/form-fields';
import { useAppForm } from '@/hooks/use-app-form';
import { deleteMeMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { clearSession } from '@/lib/stores/session';
import { showToast } from '@/lib/stores/toast';

/** Mount it only while open, so that the confirmation is typed anew each time. */
export function DeletionSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm<{ confirmation: string }>({ confirmation: '' });
  const deletion = useMutation({
    ...deleteMeMutation(),
    async onSuccess() {
      onClose();
      await clearSession();
      showToast(t('settings.deletion.done'));
    },
  });

  function validateConfirmation(text: string): string | undefined {
    const isConfirmed = text.trim().toUpperCase() === t('settings.deletion.confirmWord');
    return isConfirmed ? undefined : t('settings.deletion.confirmError');
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('settings.deletion.confirmTitle')}
      body={t('settings.deletion.confirmBody')}
      confirmLabel={t('settings.deletion.confirm')}
      request={deletion}
      onConfirm={form.handleSubmit(() => deletion.mutate({}))}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="confirmation"
        validate={validateConfirmation}
        label={t('settings.deletion.confirmLabel')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
