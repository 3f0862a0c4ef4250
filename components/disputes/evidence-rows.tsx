import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ServerImage } from '@/components/ui/server-image';
import { Text } from '@/components/ui/text';
import type { EvidenceUpload, EvidenceUploads } from '@/hooks/disputes/use-evidence-uploads';
import type { EvidenceFile } from '@/lib/api/generated';
import { formatFileSize } from '@/lib/disputes/file-size';

const THUMBNAIL_SIZE = 44;
const THUMBNAIL_STYLE = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: 10 };

const KIND_ICONS: Record<EvidenceFile['kind'], IconName> = {
  invoice: 'description',
  receipt: 'receipt-long',
  timeline: 'history',
  upload: 'picture-as-pdf',
};

export function isImageType(contentType: string): boolean {
  return contentType.startsWith('image/');
}

function FileTile({
  icon,
  isFailed,
  isLoading,
}: {
  icon: IconName;
  isFailed?: boolean;
  isLoading?: boolean;
}): ReactElement {
  return (
    <View
      className={`h-11 w-11 items-center justify-center rounded-[10px] ${isFailed ? 'bg-error-tint' : 'bg-primary-tint'}`}
    >
      {isLoading ? (
        <ActivityIndicator />
      ) : (
        <Icon name={icon} color={isFailed ? 'error' : 'primary'} />
      )}
    </View>
  );
}

function FileName({ name }: { name: string }): ReactElement {
  return (
    <Text variant="row" numberOfLines={1} ellipsizeMode="middle">
      {name}
    </Text>
  );
}

interface EvidenceRowProps {
  file: EvidenceFile;
  isOpening: boolean;
  onOpen(): void;
  /** Absent when the file cannot be removed. */
  onRemove?(): void;
}

export function EvidenceRow({ file, isOpening, onOpen, onRemove }: EvidenceRowProps): ReactElement {
  const { t } = useTranslation();
  const name = file.fileName;
  return (
    <View className="flex-row items-center pr-1">
      <Pressable
        role="button"
        aria-label={t('disputes.evidence.open', { name })}
        disabled={isOpening}
        onPress={() => onOpen()}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-4 pr-2 active:opacity-60"
      >
        {isImageType(file.contentType) ? (
          <View className="rounded-[10px] bg-muted-tint">
            <ServerImage path={file.uri} label={name} size={THUMBNAIL_SIZE} />
          </View>
        ) : (
          <FileTile icon={KIND_ICONS[file.kind]} isLoading={isOpening} />
        )}
        <View className="flex-1">
          <FileName name={name} />
          <Text variant="caption" color="muted">
            {file.kind === 'upload'
              ? formatFileSize(file.sizeBytes ?? 0)
              : t('disputes.evidence.automatic')}
          </Text>
        </View>
      </Pressable>
      {onRemove && (
        <IconButton
          icon="delete-outline"
          label={t('disputes.evidence.remove', { name })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

interface UploadRowProps {
  upload: EvidenceUpload;
  uploads: EvidenceUploads;
  isRetryDisabled: boolean;
}

export function UploadRow({
  upload: { file, progress, failure },
  uploads,
  isRetryDisabled,
}: UploadRowProps): ReactElement {
  const { t } = useTranslation();
  const { name } = file;

  if (failure) {
    return (
      <View className="flex-row items-center py-2.5 pl-4 pr-1">
        <FileTile icon="error-outline" isFailed />
        <View className="flex-1 pl-3">
          <FileName name={name} />
          <Text role="alert" variant="caption" color="error">
            {failure.message}
          </Text>
        </View>
        {failure.canRetry && (
          <IconButton
            icon="refresh"
            label={t('disputes.evidence.retry', { name })}
            isDisabled={isRetryDisabled}
            onPress={() => uploads.start(file)}
          />
        )}
        <IconButton
          icon="close"
          label={t('disputes.evidence.dismiss', { name })}
          onPress={() => uploads.dismiss(file)}
        />
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-3 px-4 py-2.5">
      {isImageType(file.mimeType) ? (
        <Image
          source={file.uri}
          accessibilityLabel={name}
          cachePolicy="none"
          style={THUMBNAIL_STYLE}
        />
      ) : (
        <FileTile icon={KIND_ICONS.upload} />
      )}
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <FileName name={name} />
          </View>
          <Text variant="caption" color="muted">
            {progress > 0 ? `${Math.round(progress * 100)}%` : t('disputes.evidence.waiting')}
          </Text>
        </View>
        <ProgressBar fraction={progress} label={t('disputes.evidence.uploading', { name })} />
      </View>
    </View>
  );
}
