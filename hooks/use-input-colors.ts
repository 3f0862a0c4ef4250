import { Platform, type TextInputProps } from 'react-native';
import { useColors } from './use-colors';

const SELECTION_ALPHA_HEX = '4D';

/** Android paints `selectionColor` as given, so an opaque one would hide the selected text. */
export function useInputColors(): TextInputProps {
  const { primary } = useColors();
  return {
    selectionColor: Platform.OS === 'android' ? primary + SELECTION_ALPHA_HEX : primary,
    cursorColor: primary,
    selectionHandleColor: primary,
  };
}
