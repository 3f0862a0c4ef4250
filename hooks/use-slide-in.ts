import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewStyle } from 'react-native';

const DURATION_MS = 220;
const USES_NATIVE_DRIVER = Platform.select({ native: true, default: false });

/** A style that fades a view in from `distance` points below, unless motion is reduced. */
export function useSlideIn(distance: number): Animated.WithAnimatedObject<ViewStyle> {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      // The native driver throws when it attaches to a view that is gone.
      if (!isMounted) return;
      Animated.timing(progress, {
        toValue: 1,
        duration: isMotionReduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: USES_NATIVE_DRIVER,
      }).start();
    });
    return () => void (isMounted = false);
  }, [progress]);
  return {
    opacity: progress,
    transform: [
      { translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] }) },
    ],
  };
}
