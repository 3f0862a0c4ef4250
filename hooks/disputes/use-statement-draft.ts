import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/lib/api/errors';
import type { Dispute } from '@/lib/api/generated';
import { saveDisputeStatement } from '@/lib/api/generated/sdk.gen';
import { LIMITS } from '@/shared/limits';
import { useCacheDispute } from './use-dispute';

export interface StatementDraft {
  text: string;
  setText(text: string): void;
  hasChanges: boolean;
  isTooLong: boolean;
  isSaving: boolean;
  error: string | undefined;
  /** Rejects when the server does not store the text. */
  save(): Promise<unknown>;
}

/** The owner's written statement. Typed text takes precedence over what a refetch returns. */
export function useStatementDraft(id: string, savedText: string): StatementDraft {
  const { t } = useTranslation();
  const cacheDispute = useCacheDispute();
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? savedText;
  const isTooLong = text.trim().length > LIMITS.notesLength;

  const saving = useMutation({
    mutationFn: async (statement: string): Promise<Dispute> =>
      (await saveDisputeStatement({ path: { id }, body: { statement } })).data,
    onSuccess(dispute, statement) {
      cacheDispute(dispute);
      setTypedText((current) => (current === statement ? null : current));
    },
  });

  const requestError = saving.error ? getErrorMessage(saving.error) : undefined;
  const lengthError = t('common.validation.tooLong', {
    limit: LIMITS.notesLength.toLocaleString('en-US'),
  });
  return {
    text,
    setText: setTypedText,
    hasChanges: text.trim() !== savedText,
    isTooLong,
    isSaving: saving.isPending,
    error: isTooLong ? lengthError : requestError,
    save: () => saving.mutateAsync(text),
  };
}
