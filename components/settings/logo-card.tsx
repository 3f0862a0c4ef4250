import { useMutation, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconDisc } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useConfirmation } from '@/hooks/use-confirmation';
import type { Logo } from '@/lib/api/generated';
import { removeLogo } from '@/lib/api/generated/sdk.gen';
import { getLogoOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { uploadFile } from '@/lib/api/uploads';
import { useDeviceServices } from '@/lib/device/services';
import { useIsOffline } from '@/lib/stores/connection';
import { showToast } from '@/lib/stores/toast';
import { MAXIMUM_LOGO_BYTES } from '@/shared/logo';

const MAXIMUM_LOGO_WIDTH = 600;
const PREVIEW_STYLE = { width: 52, height: 52, borderRadius: 10 };

export function LogoCard(): ReactElement {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const isOffline = useIsOffline();
  // Transient: an image would fill the saved cache.
  const dataUri = useQuery({ ...getLogoOptions(), meta: { isTransient: true } }).data?.dataUri;

  const upload = useMutation({
    async mutationFn(): Promise<'cancelled' | 'too_large' | 'saved'> {
      const [file] = await files.pickPhotos({
        isMultiple: false,
        maximumWidth: MAXIMUM_LOGO_WIDTH,
      });
      if (!file) return 'cancelled';
      if (file.sizeBytes > MAXIMUM_LOGO_BYTES) return 'too_large';
      await uploadFile<Logo>({ method: 'put', path: '/me/logo', file });
      showToast(t('settings.logo.saved'));
      return 'saved';
    },
  });
  const removal = useConfirmation({
    sendRequest: () => removeLogo(),
    onSuccess: () => showToast(t('settings.logo.removed')),
  });

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {dataUri ? (
          <Image
            source={dataUri}
            accessibilityLabel={t('settings.logo.title')}
            cachePolicy="memory"
            contentFit="contain"
            style={PREVIEW_STYLE}
          />
        ) : (
          <IconDisc name="add-photo-alternate" size="medium" />
        )}
        <View className="flex-1">
          <Text variant="row">{t('settings.logo.title')}</Text>
          <Text variant="caption" color="muted">
            {t('settings.logo.hint')}
          </Text>
        </View>
        {dataUri ? (
          <IconButton
            icon="delete-outline"
            label={t('settings.logo.remove')}
            isDisabled={isOffline}
            onPress={removal.openSheet}
          />
        ) : null}
      </View>
      {upload.data === 'too_large' && <Notice tone="error" body={t('settings.logo.tooLarge')} />}
      <ErrorNotice error={upload.error} />
      <Button
        label={t(dataUri ? 'settings.logo.change' : 'settings.logo.add')}
        variant="secondary"
        className="min-h-11"
        isLoading={upload.isPending}
        isDisabled={isOffline}
        onPress={() => upload.mutate()}
      />
      <ConfirmSheet
        {...removal.sheetProps}
        isDestructive
        title={t('settings.logo.removeTitle')}
        body={t('settings.logo.removeBody')}
        confirmLabel={t('settings.logo.remove')}
      />
    </Card>
  );
}
