import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import type { Client } from '@/lib/api/generated';
import { removeClientMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toast';

export function RemoveClientButton({ client: { id, name } }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({
    ...removeClientMutation(),
    onSuccess() {
      setIsConfirming(false);
      showToast(t('invoices.clients.remove.done', { name }));
      goBack();
    },
  });

  function openSheet(): void {
    removal.reset();
    setIsConfirming(true);
  }

  const label = t('invoices.clients.remove.action');
  return (
    <>
      <IconButton icon="delete-outline" label={label} onPress={openSheet} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('invoices.clients.remove.title', { name })}
        body={t('invoices.clients.remove.body')}
        confirmLabel={label}
        isDestructive
        request={removal}
        onConfirm={() => removal.mutate({ path: { id } })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
