import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorFallback } from '@/components/invoice-editor/editor-fallback';
import { InvoiceEditor } from '@/components/invoice-editor/invoice-editor';
import { isRefusal } from '@/lib/api/errors';
import { getInvoiceOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { convertInvoiceToValues } from '@/lib/invoice-editor/draft-values';
import { findLocalDraft } from '@/lib/stores/invoice-drafts';

export default function EditInvoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [initialValues, setInitialValues] = useState(() => findLocalDraft(id)?.values);
  const query = useQuery({ ...getInvoiceOptions({ path: { id } }), enabled: !initialValues });

  // A stale copy is edited only when the server cannot be asked: saving it replaces the server's.
  const invoice = query.isFetching || isRefusal(query.error) ? undefined : query.data;
  if (!initialValues && invoice) {
    if (invoice.status !== 'draft') return <Redirect href={`/invoices/${id}`} />;
    setInitialValues(convertInvoiceToValues(invoice));
  }

  const title = t('editor.editTitle');
  if (!initialValues) return <EditorFallback title={title} query={query} />;
  return <InvoiceEditor id={id} title={title} initialValues={initialValues} />;
}
