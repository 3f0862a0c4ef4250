import { useColorScheme } from 'react-native';
import { PALETTE, type ColorName } from '@/shared/palette';

/** The current palette, for props that take a colour and not a class. */
export function useColors(): Record<ColorName, string> {
  return PALETTE[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
