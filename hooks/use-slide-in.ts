import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 220;
const USES_NATIVE_DRIVER = Platform.select({ native: true, default: false });

/** A style that fades a view in from `distance` points below, unless motion is reduced. */
export function useSlideIn(distance: number): Animated.WithAnimatedObject<ViewStyle> {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: USES_NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);
  return {
    opacity: progress,
    transform: [
      { translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] }) },
    ],
  };
}
