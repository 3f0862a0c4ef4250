import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Notice } from '@/components/ui/notice';
import type { PushPermission } from '@/hooks/notifications/use-push-permission';
import { useDeviceServices } from '@/lib/device/services';

/** Offers the system's prompt, or explains how to reverse a refusal. */
export function PushPermissionNotice({
  permission,
}: {
  permission: PushPermission;
}): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = useDeviceServices();

  if (permission.status === 'undetermined') {
    return (
      <Notice
        icon="notifications-active"
        title={t('notifications.permission.askTitle')}
        body={t('notifications.permission.askBody')}
        action={{ label: t('notifications.permission.ask'), onPress: permission.requestPermission }}
      />
    );
  }
  if (permission.status !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('notifications.permission.deniedTitle')}
      body={t(`notifications.permission.deniedBody.${Platform.OS === 'ios' ? 'ios' : 'android'}`)}
      action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
    />
  );
}
