import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSlideIn } from '@/hooks/use-slide-in';
import { useLockStore } from '@/lib/stores/lock';
import { IconButton } from './icon-button';
import { Text } from './text';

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
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL_FROM_BOTTOM}>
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
        >
          <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {header ? <View className="px-5 pb-2 pt-1">{header}</View> : null}
          <ScrollView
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

/** A bottom sheet. Its children are mounted only while it is open. */
export function Sheet(props: SheetProps): ReactElement {
  // A native modal would cover the lock screen.
  const isLocked = useLockStore((state) => state.isLocked);
  return (
    <Modal
      visible={props.isOpen && !isLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}
