import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

// Leaves room for the field's hint or error.
const INPUT_MARGIN = 32;

/**
 * Returns the props of a `ScrollView` that the keyboard shrinks. iOS scrolls to an input when it
 * gains focus, which is before the view has shrunk, so it would leave a low input out of sight.
 */
export function useFocusedInputScroll(): ScrollViewProps & { ref: RefObject<ScrollView | null> } {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const offset = top + height + INPUT_MARGIN - viewportHeight.current;
          if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset });
        },
        // The focused input is outside this view, such as a search field above it.
        () => undefined,
      );
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    innerViewRef: contentRef as RefObject<View>,
    onLayout: ({ nativeEvent }) => void (viewportHeight.current = nativeEvent.layout.height),
  };
}
