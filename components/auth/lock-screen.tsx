import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAndroidBack } from '@/hooks/use-android-back';
import { signOut } from '@/lib/api/client';
import { useDeviceServices } from '@/lib/device/services';
import { useLockStore } from '@/lib/stores/lock';
import { BrandMark } from './brand-mark';

/** Covers the app while it is locked. With `promptsOnce` it starts the first prompt by itself. */
export function LockScreen({ promptsOnce = false }: { promptsOnce?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { unlock } = useDeviceServices();
  const { bottom } = useSafeAreaInsets();
  const [lacksPasscode, setLacksPasscode] = useState(false);
  const hasPrompted = useRef(false);

  const requestUnlock = useCallback(async () => {
    const hasPasscode = await unlock.hasPasscode();
    setLacksPasscode(!hasPasscode);
    if (hasPasscode && (await unlock.authenticate(t('auth.lock.prompt'))))
      useLockStore.setState({ isLocked: false });
  }, [unlock, t]);

  // The back button would otherwise close the screens under this one.
  useAndroidBack(() => {
    BackHandler.exitApp();
    return true;
  });

  useEffect(() => {
    if (!promptsOnce) return;
    // The prompt itself changes the app state, so prompting on every change would loop.
    function promptOnce(): void {
      if (hasPrompted.current || AppState.currentState === 'background') return;
      hasPrompted.current = true;
      void requestUnlock();
    }
    Keyboard.dismiss();
    promptOnce();
    const subscription = AppState.addEventListener(
      'change',
      (status) => status === 'active' && promptOnce(),
    );
    return () => subscription.remove();
  }, [promptsOnce, requestUnlock]);

  return (
    <View
      className="absolute inset-0 gap-2 bg-background px-5"
      style={{ paddingBottom: bottom + 12 }}
    >
      <View className="flex-1 items-center justify-center gap-2">
        <BrandMark size={88} />
        <Text role="heading" variant="heading" className="mt-4 text-center">
          {t(lacksPasscode ? 'auth.lock.noPasscodeTitle' : 'auth.lock.title')}
        </Text>
        <Text color="muted" className="max-w-[300px] text-center">
          {lacksPasscode
            ? t(`auth.lock.noPasscodeBody.${Platform.OS === 'android' ? 'android' : 'ios'}`)
            : t('auth.lock.body')}
        </Text>
      </View>
      <Button
        label={t(lacksPasscode ? 'auth.lock.checkAgain' : 'auth.lock.unlock')}
        onPress={requestUnlock}
      />
      <Button label={t('auth.signOut')} variant="plain" onPress={signOut} />
    </View>
  );
}
