import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientField } from '@/components/clients/client-field';
import type { ClientSummary } from '@/lib/clients/client-summary';

interface PayerFieldProps {
  payer: ClientSummary | undefined;
  /** Shows an error while no client is chosen. */
  isSubmitted: boolean;
  onChange(payer: ClientSummary): void;
}

export function PayerField({ payer, isSubmitted, onChange }: PayerFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <ClientField
      client={payer}
      hint={t('charges.form.clientHint')}
      error={isSubmitted ? t('charges.form.clientRequired') : undefined}
      isPickerOpen={isPickerOpen}
      onPickerOpenChange={setIsPickerOpen}
      onChange={onChange}
    />
  );
}
