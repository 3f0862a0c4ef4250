import { useEffect } from 'react';
import {
  set,
  useForm,
  type FieldErrors,
  type ResolverResult,
  type UseFormReturn,
} from 'react-hook-form';
import { i18n } from '@/lib/i18n';
import { saveDraftEdits } from '@/lib/invoice-editor/draft-storage';
import { listDraftErrors } from '@/lib/invoice-editor/draft-validation';
import type { DraftValues } from '@/lib/invoice-editor/draft-values';
import { findLocalDraft, useOpenDraftStore } from '@/lib/stores/invoice-drafts';
import { showToast } from '@/lib/stores/toast';

export type DraftForm = UseFormReturn<DraftValues>;

/** A resolver also validates the collapsed lines, whose fields are not mounted. */
function resolveDraft(values: DraftValues): ResolverResult<DraftValues> {
  const draftErrors = listDraftErrors(values);
  if (draftErrors.length === 0) return { values, errors: {} };
  const errors: FieldErrors<DraftValues> = {};
  for (const { name, message } of draftErrors) set(errors, name, { type: 'validate', message });
  return { values: {}, errors };
}

/** The editor's form. Each change is saved on the phone, and synced after the editor closes. */
export function useDraftForm(id: string, initialValues: DraftValues): DraftForm {
  const form = useForm<DraftValues>({
    defaultValues: initialValues,
    mode: 'onTouched',
    resolver: resolveDraft,
    shouldFocusError: false,
  });
  const { subscribe, getValues, clearErrors } = form;

  useEffect(() => {
    const initialJson = JSON.stringify(getValues());
    let savedJson = initialJson;
    // The form mutates its values in place, and also notifies when a field is only mounted.
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values, errors }) {
        const json = JSON.stringify(values);
        if (json === savedJson) return;
        savedJson = json;
        saveDraftEdits(id, JSON.parse(json) as DraftValues);
        if (errors?.root) clearErrors('root');
      },
    });
    return () => {
      unsubscribe();
      if (savedJson !== initialJson && findLocalDraft(id)) showToast(i18n.t('editor.saved'));
    };
  }, [id, subscribe, getValues, clearErrors]);

  useEffect(() => {
    useOpenDraftStore.setState(({ openIds }) => ({ openIds: [...openIds, id] }));
    return () =>
      useOpenDraftStore.setState(({ openIds }) => ({
        openIds: openIds.filter((openId) => openId !== id),
      }));
  }, [id]);

  return form;
}
