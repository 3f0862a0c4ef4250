import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '@/hooks/use-refresh-control';

const PAGE_PADDING = 20;
const FILL_CONTAINER = { flexGrow: 1 };

/** The home indicator's height, or zero inside the tabs, whose bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return isInTabs ? 0 : bottom;
}

interface ScreenFrameProps {
  /** A `TabHeader` or a `StackHeader`. */
  header?: ReactNode;
  /** The main buttons. They stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  onFooterHeightChange?(height: number): void;
  children: ReactNode;
}

/** Safe areas, header and footer around content that scrolls itself, such as a `PagedList`. */
export function ScreenFrame({
  header,
  footer,
  onFooterHeightChange,
  children,
}: ScreenFrameProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      {header}
      {children}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="gap-2 bg-background px-5 pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
            onLayout={({ nativeEvent }) => onFooterHeightChange?.(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

interface ScreenProps extends Omit<ScreenFrameProps, 'onFooterHeightChange'> {
  onRefresh?(): Promise<unknown>;
}

/** A scrolling screen that keeps the focused field clear of the keyboard and the footer. */
export function Screen({ header, footer, onRefresh, children }: ScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame header={header} footer={footer} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + PAGE_PADDING}
        contentContainerStyle={FILL_CONTAINER}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
      >
        <View
          className="grow gap-4 px-5 pt-1"
          style={{ paddingBottom: PAGE_PADDING + (footer ? 0 : bottomInset) }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
