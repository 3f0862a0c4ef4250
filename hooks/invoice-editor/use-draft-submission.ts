import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showRequestError } from '@/hooks/use-app-form';
import { getProblem } from '@/lib/api/errors';
import type { Invoice } from '@/lib/api/generated';
import { getInvoiceHtml } from '@/lib/api/generated/sdk.gen';
import { useDeviceServices } from '@/lib/device/services';
import {
  calculateDraftTotals,
  mapApiFieldNames,
  type TextFieldName,
} from '@/lib/invoice-editor/draft-input';
import { DRAFT_MUTATION_SCOPE, uploadDraft } from '@/lib/invoice-editor/draft-storage';
import { listDraftErrors } from '@/lib/invoice-editor/draft-validation';
import type { DraftValues } from '@/lib/invoice-editor/draft-values';
import { removeLocalDraft } from '@/lib/stores/invoice-drafts';
import { showToast } from '@/lib/stores/toast';
import type { DraftForm } from './use-draft-form';

export interface DraftSubmission {
  previewDraft(): void;
  /** Saves the draft on the server, and then sets `invoiceToSend`. */
  reviewDraft(): void;
  pendingAction: 'preview' | 'review' | null;
  invoiceToSend: Invoice | null;
  isDeletedElsewhere: boolean;
  dismissOutcome(): void;
}

interface DraftSubmissionOptions {
  id: string;
  form: DraftForm;
  revealField(name: TextFieldName | 'client'): void;
}

export function useDraftSubmission({
  id,
  form,
  revealField,
}: DraftSubmissionOptions): DraftSubmission {
  const { t } = useTranslation();
  const { documents } = useDeviceServices();
  const [isDeletedElsewhere, setIsDeletedElsewhere] = useState(false);
  const review = useMutation({
    scope: DRAFT_MUTATION_SCOPE,
    mutationFn: (values: DraftValues) => uploadDraft(id, values),
  });
  const preview = useMutation({
    scope: DRAFT_MUTATION_SCOPE,
    async mutationFn(values: DraftValues) {
      await uploadDraft(id, values);
      const { data: html } = await getInvoiceHtml({ path: { id } });
      return String(html);
    },
  });

  function showFailure(error: unknown): void {
    const problem = getProblem(error);
    if (problem?.code === 'invoice_not_draft') {
      removeLocalDraft(id);
      showToast(problem.userMessage, 'error');
      router.replace(`/invoices/${id}`);
    } else if (problem?.code === 'not_found') {
      setIsDeletedElsewhere(true);
    } else {
      const fieldNames = mapApiFieldNames(form.getValues());
      showRequestError(form, error, fieldNames);
      const invalidName = fieldNames[Object.keys(problem?.fieldErrors ?? {})[0] ?? ''];
      if (invalidName) revealField(invalidName);
    }
  }

  function revealFirstError(): void {
    const [firstError] = listDraftErrors(form.getValues());
    if (firstError) revealField(firstError.name);
  }

  function startPreview(values: DraftValues): void {
    Keyboard.dismiss();
    preview.mutate(values, {
      onSuccess: (html) => void documents.previewHtml(html).catch(showFailure),
      onError: showFailure,
    });
  }

  function startReview(values: DraftValues): void {
    if (calculateDraftTotals(values).totalCents === 0) {
      form.setError('root.request', { message: t('editor.validation.zeroTotal') });
      return;
    }
    Keyboard.dismiss();
    review.mutate(values, { onError: showFailure });
  }

  function dismissOutcome(): void {
    review.reset();
    setIsDeletedElsewhere(false);
  }

  return {
    previewDraft: form.handleSubmit(startPreview, revealFirstError),
    reviewDraft: form.handleSubmit(startReview, revealFirstError),
    pendingAction: preview.isPending ? 'preview' : review.isPending ? 'review' : null,
    invoiceToSend: review.data ?? null,
    isDeletedElsewhere,
    dismissOutcome,
  };
}
