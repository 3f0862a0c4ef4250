import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/lib/i18n';
import { runExternalFlow } from '@/lib/stores/lock';
import type { DeviceServices, PermissionStatus } from '../services';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function convertPermission(
  response: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('default', {
    name: i18n.t('common.notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** On iOS, `content.data` holds only what a push nests under `body`. The rest is in the trigger. */
function readPushData({
  content,
  trigger,
}: Notifications.NotificationRequest): Record<string, unknown> {
  const payload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return { ...payload, ...content.data };
}

export const expoNotifications: DeviceServices['notifications'] = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createAndroidChannel();
    const { granted } = await runExternalFlow(() => Notifications.requestPermissionsAsync());
    return granted ? 'granted' : 'denied';
  },
  async getPushToken() {
    // Before Android 13 the permission is granted without `requestPermission`.
    await createAndroidChannel();
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
  subscribeToTaps(listener) {
    let reportedIdentifier: string | undefined;

    function reportTap(response: Notifications.NotificationResponse | null): void {
      const request = response?.notification.request;
      if (!request || request.identifier === reportedIdentifier) return;
      reportedIdentifier = request.identifier;
      Notifications.clearLastNotificationResponse();
      listener(readPushData(request));
    }

    reportTap(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
  subscribeToArrivals(listener) {
    const subscription = Notifications.addNotificationReceivedListener(listener);
    return () => subscription.remove();
  },
};
