import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSlideIn } from '@/hooks/use-slide-in';
import { useDeviceServices } from '@/lib/device/services';
import { useSheetStore } from '@/lib/stores/sheets';
import { useToastStore } from '@/lib/stores/toast';
import { Icon } from './icon';
import { Text } from './text';

const DURATIONS_MS = { success: 3_000, error: 6_000 };
// A toast covers the header's title, and leaves its buttons and the content below it visible.
const HEADER_BUTTON_CLEARANCE = 52;

function ToastCard({
  message,
  tone,
}: {
  message: string;
  tone: 'success' | 'error';
}): ReactElement {
  const { top } = useSafeAreaInsets();
  const slideStyle = useSlideIn(-12);
  return (
    <Animated.View
      style={[
        slideStyle,
        {
          position: 'absolute',
          top: top + 6,
          left: HEADER_BUTTON_CLEARANCE,
          right: HEADER_BUTTON_CLEARANCE,
          alignItems: 'center',
          pointerEvents: 'none',
        },
      ]}
    >
      <View
        role="status"
        className="max-w-full flex-row items-center gap-2.5 rounded-[22px] bg-foreground px-4 py-3"
      >
        <Icon name={tone === 'success' ? 'check-circle' : 'error'} size={20} color="background" />
        <Text variant="row" color="background" className="shrink">
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

/** Draws the current toast in the top layer: the sheet `sheetId`, or without it the root view. */
export function ToastLayer({ sheetId }: { sheetId?: string }): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const isTopLayer = useSheetStore(({ sheetIds }) => sheetIds.at(-1) === sheetId);
  return toast && isTopLayer ? <ToastCard key={toast.message} {...toast} /> : null;
}

export function ToastHost(): ReactElement {
  const { haptics } = useDeviceServices();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    if (toast.tone === 'success') haptics.signalSuccess();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => useToastStore.setState({ toast: null }),
      DURATIONS_MS[toast.tone],
    );
    return () => clearTimeout(timer);
  }, [toast, haptics]);

  return <ToastLayer />;
}
