import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';

export function SettingsButton({ variant }: { variant?: 'surface' }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="settings"
      variant={variant}
      label={t('settings.title')}
      onPress={() => router.push('/settings')}
    />
  );
}
