import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** `handleBack` returns true when it has handled Android's back button, so that no screen closes. */
export function useAndroidBack(handleBack: () => boolean): void {
  const onBackPress = useEffectEvent(handleBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onBackPress());
    return () => subscription.remove();
  }, []);
}
