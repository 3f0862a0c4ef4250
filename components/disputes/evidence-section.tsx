import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ListGroup } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SectionHeader } from '@/components/ui/section-header';
import { ServerImage } from '@/components/ui/server-image';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCacheDispute } from '@/hooks/disputes/use-dispute';
import type { EvidenceUploads } from '@/hooks/disputes/use-evidence-uploads';
import { useShareDownload } from '@/hooks/use-share-download';
import type { Dispute, EvidenceFile } from '@/lib/api/generated';
import { removeEvidenceMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsOffline } from '@/lib/stores/connection';
import { showToast } from '@/lib/stores/toast';
import { LIMITS } from '@/shared/limits';
import type { DisputeStage } from '@/lib/disputes/dispute-stage';
import { EvidenceRow, isImageType, UploadRow } from './evidence-rows';
import { EvidenceSources } from './evidence-sources';
import { formatFileSize } from '@/lib/disputes/file-size';

const SHEET_PADDING = 20;

/** Uploads come first, so that a finished one stays beside the buttons and its progress row. */
function sortEvidenceFiles(files: EvidenceFile[]): EvidenceFile[] {
  const uploadedFiles = files.filter(({ kind }) => kind === 'upload').reverse();
  return [...uploadedFiles, ...files.filter(({ kind }) => kind !== 'upload')];
}

interface FileSheetProps {
  file: EvidenceFile;
  onClose(): void;
}

function ImageSheet({ file, onClose }: FileSheetProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <Sheet isOpen title={file.fileName} onClose={onClose}>
      <View className="rounded-[10px] bg-surface">
        <ServerImage
          path={file.uri}
          label={file.fileName}
          size={width - 2 * SHEET_PADDING}
          contentFit="contain"
        />
      </View>
    </Sheet>
  );
}

function RemovalSheet({
  disputeId,
  file,
  onClose,
}: FileSheetProps & { disputeId: string }): ReactElement {
  const { t } = useTranslation();
  const cacheDispute = useCacheDispute();
  const removal = useMutation({
    ...removeEvidenceMutation(),
    onSuccess(dispute) {
      cacheDispute(dispute);
      onClose();
      showToast(t('disputes.evidence.removed'));
    },
  });
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('disputes.evidence.removeTitle')}
      body={t('disputes.evidence.removeBody', { name: file.fileName })}
      confirmLabel={t('disputes.evidence.removeConfirm')}
      request={removal}
      onConfirm={() => removal.mutate({ path: { id: disputeId, fileId: file.id } })}
      onClose={onClose}
    />
  );
}

interface EvidenceSectionProps {
  dispute: Dispute;
  stage: DisputeStage;
  uploads: EvidenceUploads;
}

export function EvidenceSection({ dispute, stage, uploads }: EvidenceSectionProps): ReactElement {
  const { t } = useTranslation();
  const download = useShareDownload();
  const isOffline = useIsOffline();
  const [viewedImage, setViewedImage] = useState<EvidenceFile | null>(null);
  const [fileToRemove, setFileToRemove] = useState<EvidenceFile | null>(null);
  const canEdit = stage === 'needs_response' && !isOffline;
  const hasMissedDeadline =
    stage === 'expired' || (stage === 'in_review' && dispute.respondedBy === 'automatic');

  function openFile(file: EvidenceFile): void {
    if (isImageType(file.contentType)) setViewedImage(file);
    else download.mutate({ path: file.uri, fileName: file.fileName, mimeType: file.contentType });
  }

  return (
    <>
      <SectionHeader title={t('disputes.evidence.title')} />
      {(stage === 'needs_response' || hasMissedDeadline) && (
        <>
          <Text variant="caption" color="muted" className="-mt-1.5">
            {hasMissedDeadline
              ? t('disputes.evidence.locked')
              : t('disputes.evidence.limits', {
                  fileCount: LIMITS.evidenceFileCount,
                  size: formatFileSize(LIMITS.evidenceFileBytes),
                })}
          </Text>
          <EvidenceSources isDisabled={!canEdit} onPick={uploads.start} />
        </>
      )}
      <ListGroup>
        {uploads.items.map((upload) => (
          <UploadRow
            key={upload.file.uri}
            upload={upload}
            uploads={uploads}
            isRetryDisabled={!canEdit}
          />
        ))}
        {sortEvidenceFiles(dispute.evidenceFiles).map((file) => (
          <EvidenceRow
            key={file.id}
            file={file}
            isOpening={download.isPending && download.variables.path === file.uri}
            onOpen={() => openFile(file)}
            onRemove={canEdit && file.kind === 'upload' ? () => setFileToRemove(file) : undefined}
          />
        ))}
      </ListGroup>
      {viewedImage && <ImageSheet file={viewedImage} onClose={() => setViewedImage(null)} />}
      {fileToRemove && (
        <RemovalSheet
          disputeId={dispute.id}
          file={fileToRemove}
          onClose={() => setFileToRemove(null)}
        />
      )}
    </>
  );
}
