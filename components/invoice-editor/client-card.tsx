import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ClientField } from '@/components/clients/client-field';
import type { DraftValues } from '@/lib/invoice-editor/draft-values';

interface ClientCardProps {
  control: Control<DraftValues>;
  isPickerOpen: boolean;
  onPickerOpenChange(isOpen: boolean): void;
}

export function ClientCard({
  control,
  isPickerOpen,
  onPickerOpenChange,
}: ClientCardProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'client' });
  return (
    <ClientField
      allowsOffline
      client={field.value}
      hint={t('editor.client.chooseHint')}
      error={fieldState.error?.message}
      isPickerOpen={isPickerOpen}
      onPickerOpenChange={onPickerOpenChange}
      onChange={field.onChange}
    />
  );
}
