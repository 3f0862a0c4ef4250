import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFileSize } from '@/lib/disputes/file-size';
import { getErrorMessage, isRefusal } from '@/lib/api/errors';
import type { Dispute } from '@/lib/api/generated';
import { uploadFile } from '@/lib/api/uploads';
import type { PickedFile } from '@/lib/device/services';
import { showToast } from '@/lib/stores/toast';
import { LIMITS } from '@/shared/limits';
import { useCacheDispute } from './use-dispute';

/** A picked file that the server has not stored. `file.uri` identifies it. */
export interface EvidenceUpload {
  file: PickedFile;
  /** From 0 to 1. */
  progress: number;
  failure?: { message: string; canRetry: boolean };
}

export interface EvidenceUploads {
  items: EvidenceUpload[];
  isUploading: boolean;
  start(file: PickedFile): void;
  dismiss(file: PickedFile): void;
}

/** Uploads files one after another. A failed file stays listed and does not stop the others. */
export function useEvidenceUploads(disputeId: string): EvidenceUploads {
  const { t } = useTranslation();
  const cacheDispute = useCacheDispute();
  const [items, setItems] = useState<EvidenceUpload[]>([]);

  function updateUpload(file: PickedFile, changes: Partial<EvidenceUpload>): void {
    setItems((current) =>
      current.map((item) => (item.file.uri === file.uri ? { ...item, ...changes } : item)),
    );
  }

  function dismissUpload(file: PickedFile): void {
    setItems((current) => current.filter((item) => item.file.uri !== file.uri));
  }

  const { mutate } = useMutation({
    scope: { id: `evidence:${disputeId}` },
    mutationFn: (file: PickedFile) =>
      uploadFile<Dispute>({
        method: 'post',
        path: `/disputes/${disputeId}/evidence`,
        file,
        onProgress: (progress) => updateUpload(file, { progress }),
      }),
    onSuccess(dispute, file) {
      cacheDispute(dispute);
      dismissUpload(file);
    },
    onError(error, file) {
      updateUpload(file, {
        failure: { message: getErrorMessage(error), canRetry: !isRefusal(error) },
      });
      // Uploads continue after the owner leaves the screen, where the row would go unseen.
      showToast(t('disputes.evidence.failed', { name: file.name }), 'error');
    },
  });

  function startUpload(file: PickedFile): void {
    dismissUpload(file);
    setItems((current) => [...current, { file, progress: 0 }]);
    if (file.sizeBytes <= LIMITS.evidenceFileBytes) return mutate(file);
    const message = t('disputes.evidence.tooLarge', {
      size: formatFileSize(LIMITS.evidenceFileBytes),
    });
    updateUpload(file, { failure: { message, canRetry: false } });
  }

  return {
    items,
    isUploading: items.some((item) => !item.failure),
    start: startUpload,
    dismiss: dismissUpload,
  };
}
