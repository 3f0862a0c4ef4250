import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useConfirmation } from '@/hooks/use-confirmation';
import type { Client } from '@/lib/api/generated';
import { removeClient } from '@/lib/api/generated/sdk.gen';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toast';

export function RemoveClientButton({ client: { id, name } }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const removal = useConfirmation({
    sendRequest: () => removeClient({ path: { id } }),
    onSuccess() {
      showToast(t('clients.remove.done', { name }));
      goBack();
    },
  });
  const label = t('clients.remove.action');
  return (
    <>
      <IconButton icon="delete-outline" label={label} onPress={removal.openSheet} />
      <ConfirmSheet
        {...removal.sheetProps}
        title={t('clients.remove.title', { name })}
        body={t('clients.remove.body')}
        confirmLabel={label}
        isDestructive
      />
    </>
  );
}
