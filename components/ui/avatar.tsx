import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TINT_CLASSES, type Tone } from '@/constants/tones';
import { mergeClasses } from '@/lib/class-names';
import { getInitials } from '@/shared/initials';
import { Text } from './text';

const AVATAR_TONES: Tone[] = ['primary', 'warning', 'success', 'error'];

/** The same name always has the same tone. */
function selectTone(name: string): Tone {
  const codeSum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[codeSum % AVATAR_TONES.length] ?? 'primary';
}

export function Avatar({
  name,
  tone = selectTone(name),
  className,
}: {
  name: string;
  tone?: Tone;
  className?: string;
}): ReactElement {
  return (
    <View
      aria-hidden
      className={mergeClasses(
        'h-10 w-10 items-center justify-center rounded-full',
        TINT_CLASSES[tone],
        className,
      )}
    >
      <Text variant="row" color={tone} className="font-inter-bold" maxFontSizeMultiplier={1.1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
