import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { Client, ClientInput } from '@/lib/api/generated';
import { createClient, updateClient } from '@/lib/api/generated/sdk.gen';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toast';
import { ClientFields, ClientSubmitButton, useClientForm } from './client-form';

/** The whole screen that edits `client`, or adds a new one. */
export function ClientEditor({ client }: { client?: Client }): ReactElement {
  const { t } = useTranslation();
  const form = useClientForm(client);
  const discardGuard = useDiscardGuard(form.formState.isDirty);
  // A retry after a timeout repeats this id, so it adds no second client.
  const [newClientId] = useState(randomUUID);

  const saving = useMutation({
    mutationFn: (body: ClientInput) =>
      client
        ? updateClient({ path: { id: client.id }, body, throwOnError: true })
        : createClient({ body: { ...body, id: newClientId }, throwOnError: true }),
    onSuccess({ data: { name } }) {
      showToast(t('clients.saved', { name }));
      discardGuard.release();
      goBack();
    },
  });

  const title = t(client ? 'clients.edit' : 'clients.add');
  return (
    <Screen
      header={<StackHeader title={title} leading="close" />}
      footer={
        <ClientSubmitButton form={form} label={t('common.save')} onSubmit={saving.mutateAsync} />
      }
    >
      <ClientFields form={form} />
      {discardGuard.sheet}
    </Screen>
  );
}
