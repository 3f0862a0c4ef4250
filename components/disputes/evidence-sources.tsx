import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { QuickActions } from '@/components/ui/quick-actions';
import { useDeviceServices, type PickedFile } from '@/lib/device/services';
import { showToast } from '@/lib/stores/toast';

interface EvidenceSourcesProps {
  isDisabled: boolean;
  onPick(file: PickedFile): void;
}

/** The camera, the photo library and the file picker. A denied camera offers the picker instead. */
export function EvidenceSources({ isDisabled, onPick }: EvidenceSourcesProps): ReactElement {
  const { t } = useTranslation();
  const { files, openSystemSettings } = useDeviceServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickFiles(openPicker: () => Promise<PickedFile[] | 'denied'>): Promise<void> {
    try {
      const result = await openPicker();
      setIsCameraDenied(result === 'denied');
      if (result !== 'denied') result.forEach((file) => onPick(file));
    } catch {
      showToast(t('disputes.evidence.pickFailed'), 'error');
    }
  }

  const takePhoto = () => pickFiles(files.takePhoto);
  const pickPhotos = () => pickFiles(() => files.pickPhotos({ isMultiple: true }));
  const pickDocuments = () => pickFiles(files.pickDocuments);

  return (
    <>
      <QuickActions
        actions={[
          {
            icon: 'photo-camera',
            label: t('disputes.evidence.camera'),
            isDisabled,
            onPress: takePhoto,
          },
          {
            icon: 'photo-library',
            label: t('disputes.evidence.photos'),
            isDisabled,
            onPress: pickPhotos,
          },
          {
            icon: 'attach-file',
            label: t('disputes.evidence.files'),
            isDisabled,
            onPress: pickDocuments,
          },
        ]}
      />
      {isCameraDenied && !isDisabled && (
        <View className="gap-2">
          <Notice
            tone="warning"
            icon="no-photography"
            title={t('disputes.cameraDenied.title')}
            body={t('disputes.cameraDenied.body')}
            action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
          />
          <Button
            variant="tinted"
            label={t('disputes.cameraDenied.chooseFile')}
            onPress={pickDocuments}
          />
        </View>
      )}
    </>
  );
}
