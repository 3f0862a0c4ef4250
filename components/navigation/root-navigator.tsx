import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { LockScreen } from '@/components/auth/lock-screen';
import { ICON_FONT_SOURCE } from '@/components/ui/icon';
import { ToastHost } from '@/components/ui/toast-host';
import { FONT_SOURCES } from '@/constants/fonts';
import { useDraftSync } from '@/hooks/invoice-editor/use-draft-sync';
import { useActivityPolling } from '@/hooks/notifications/use-activity-polling';
import { usePushNotifications } from '@/hooks/notifications/use-push-notifications';
import { useAppLifecycle } from '@/hooks/use-app-lifecycle';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useIsLocked } from '@/hooks/use-is-locked';
import { useMoneyRequestRecovery } from '@/hooks/use-money-request-recovery';
import { useOnboardingStore } from '@/lib/stores/onboarding';
import { useSessionStore } from '@/lib/stores/session';

function GuardedStack(): ReactElement {
  const isSignedIn = useSessionStore(({ tokens }) => tokens !== null);
  const isLocked = useIsLocked();
  const hasUnseenResult = useOnboardingStore((state) => state.hasUnseenResult);
  const isApproved = useCurrentUser().data?.kycStatus === 'approved' && isSignedIn;
  const hasFullAccess = isApproved && !hasUnseenResult;

  useMoneyRequestRecovery(hasFullAccess && !isLocked);
  usePushNotifications(hasFullAccess && !isLocked);
  useActivityPolling(hasFullAccess && !isLocked);
  useDraftSync(hasFullAccess && !isLocked);

  // The stack stays mounted under the lock screen, so that an open form keeps its input.
  // Without `collapsable`, toggling `aria-hidden` would move the native stack to another parent.
  return (
    <>
      <View className="flex-1" aria-hidden={isLocked} collapsable={false}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={hasFullAccess}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="(stack)" />
          </Stack.Protected>
          <Stack.Protected guard={isSignedIn && !hasFullAccess}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="settings" />
          </Stack.Protected>
        </Stack>
      </View>
      {isLocked ? <LockScreen promptsOnce /> : <ToastHost />}
    </>
  );
}

/** Keeps the splash screen up until the fonts, the session and the cache are loaded. */
export function RootNavigator(): ReactElement | null {
  useAppLifecycle();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...ICON_FONT_SOURCE });
  const isSessionRestored = useSessionStore(({ services }) => services !== null);
  const isCacheRestored = !useIsRestoring();
  const isReady = (areFontsLoaded || fontError !== null) && isSessionRestored && isCacheRestored;

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return isReady ? <GuardedStack /> : null;
}
