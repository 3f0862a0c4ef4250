import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { registerPushToken } from '@/lib/api/generated/sdk.gen';
import { markNotificationReadMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { useDeviceServices } from '@/lib/device/services';
import { openRecord } from '@/lib/navigation';
import { parsePushData, type PushTap } from '@/lib/notifications/push-data';
import { useIsOffline } from '@/lib/stores/connection';
import { useSessionStore } from '@/lib/stores/session';
import { usePushPermission } from './use-push-permission';

/** Sends the token after every unlock: the phone can replace it, and a failed attempt needs a retry. */
function usePushRegistration(isEnabled: boolean): void {
  const { notifications } = useDeviceServices();
  const { status } = usePushPermission(isEnabled);
  const isOffline = useIsOffline();
  const { mutate: registerToken } = useMutation({
    meta: { isReadOnly: true },
    mutationFn: async () => registerPushToken({ body: await notifications.getPushToken() }),
  });

  useEffect(() => {
    if (isEnabled && status === 'granted' && !isOffline) registerToken();
  }, [isEnabled, status, isOffline, registerToken]);
}

/** Holds a tap until the app is unlocked, then opens its record once. */
function usePushTaps(isEnabled: boolean): void {
  const { notifications } = useDeviceServices();
  const isSignedIn = useSessionStore(({ tokens }) => tokens !== null);
  const waitingTap = useRef<PushTap | null>(null);
  const { mutate: markRead } = useMutation(markNotificationReadMutation());

  const openWaitingTap = useEffectEvent(() => {
    const tap = waitingTap.current;
    // The next owner to sign in must not be taken to this owner's record.
    if (isEnabled || !isSignedIn) waitingTap.current = null;
    if (!tap || !isEnabled) return;
    if (tap.target) openRecord(tap.target);
    else router.push('/notifications');
    if (tap.notificationId) markRead({ path: { id: tap.notificationId } });
  });

  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        waitingTap.current = parsePushData(data);
        openWaitingTap();
      }),
    [notifications],
  );
  useEffect(() => openWaitingTap(), [isEnabled, isSignedIn]);
}

/** Mounted once. `isEnabled` is true while an approved owner is signed in and the app is unlocked. */
export function usePushNotifications(isEnabled: boolean): void {
  const { notifications } = useDeviceServices();
  usePushRegistration(isEnabled);
  usePushTaps(isEnabled);

  useEffect(() => {
    if (!isEnabled) return;
    return notifications.subscribeToArrivals(() => void queryClient.invalidateQueries());
  }, [isEnabled, notifications]);
}
