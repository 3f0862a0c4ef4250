import { useIsFocused } from 'expo-router';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, BackHandler, Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LockScreen } from '@/components/auth/lock-screen';
import { useFocusedInputScroll } from '@/hooks/use-focused-input-scroll';
import { useIsLocked } from '@/hooks/use-is-locked';
import { useSlideIn } from '@/hooks/use-slide-in';
import { useLockStore } from '@/lib/stores/lock';
import { registerSheet, useSheetStore } from '@/lib/stores/sheets';
import { IconButton } from './icon-button';
import { Text } from './text';
import { ToastLayer } from './toast-host';

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
  /** Fixed above the scrolling content, such as a `SearchField`. */
  header?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the full height, for content that changes while the owner types. */
  isTall?: boolean;
  children: ReactNode;
}

const FILL_FROM_BOTTOM = { flex: 1, justifyContent: 'flex-end' } as const;

function SheetPanel({
  title,
  onClose,
  header,
  footer,
  isTall,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const slideStyle = useSlideIn(48);
  const scrollViewProps = useFocusedInputScroll();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={FILL_FROM_BOTTOM}
    >
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onClose}
        className="absolute inset-0 bg-scrim/50"
      />
      <Animated.View
        style={[slideStyle, { flexShrink: 1, flexGrow: isTall ? 1 : 0, marginTop: top + 24 }]}
      >
        <View
          className="shrink grow rounded-t-[24px] border-t border-border bg-background"
          style={{ paddingBottom: bottom + 8 }}
          onAccessibilityEscape={onClose}
        >
          <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {header ? <View className="px-5 pb-2 pt-1">{header}</View> : null}
          <ScrollView
            {...scrollViewProps}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerClassName="gap-4 px-5 pb-3 pt-1"
          >
            {children}
          </ScrollView>
          {footer ? <View className="gap-2 px-5 pb-1 pt-2">{footer}</View> : null}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A native modal covers the root view, so it repeats the root's lock screen and toast. */
function ModalContent({
  sheetId,
  children,
}: {
  sheetId: string;
  children: ReactNode;
}): ReactElement {
  const isLocked = useIsLocked();
  // The app switcher's blur covers the root view only.
  const isAppActive = useLockStore((state) => state.isAppActive);
  useEffect(() => registerSheet(sheetId), [sheetId]);
  return (
    <View className="flex-1" style={{ opacity: isAppActive ? 1 : 0 }} collapsable={false}>
      <View className="flex-1" aria-hidden={isLocked} collapsable={false}>
        {children}
      </View>
      {isLocked ? <LockScreen /> : <ToastLayer sheetId={sheetId} />}
    </View>
  );
}

/** A bottom sheet. Its children are mounted only while it is open, and stay so through a lock. */
export function Sheet(props: SheetProps): ReactElement {
  const sheetId = useId();
  const isLocked = useIsLocked();
  // A notification or a link can open another screen, which this sheet must not cover.
  const isScreenFocused = useIsFocused();
  // iOS leaves a modal stuck when it is dismissed before the one that it presents.
  const isCovered = useSheetStore(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));
  return (
    <Modal
      visible={props.isOpen && (isScreenFocused || isCovered)}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={isLocked ? BackHandler.exitApp : props.onClose}
    >
      <ModalContent sheetId={sheetId}>
        <SheetPanel {...props} />
      </ModalContent>
    </Modal>
  );
}
