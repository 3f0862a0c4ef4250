import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorFallback } from '@/components/invoice-editor/editor-fallback';
import { InvoiceEditor } from '@/components/invoice-editor/invoice-editor';
import { useToday } from '@/hooks/use-current-user';
import { getClientOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { createDraftValues, type DraftValues } from '@/lib/invoice-editor/draft-values';

export default function NewInvoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const { clientId = '' } = useLocalSearchParams<{ clientId?: string }>();
  const today = useToday();
  const [id] = useState(randomUUID);
  const [initialValues, setInitialValues] = useState<DraftValues | null>(null);
  const client = useQuery({
    ...getClientOptions({ path: { id: clientId } }),
    enabled: clientId !== '' && !initialValues,
  });

  // A client who cannot be loaded is left for the owner to choose.
  if (!initialValues && !client.isLoading) setInitialValues(createDraftValues(today, client.data));

  const title = t('editor.newTitle');
  if (!initialValues) return <EditorFallback title={title} query={client} />;
  return <InvoiceEditor id={id} title={title} initialValues={initialValues} />;
}
