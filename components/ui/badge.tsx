import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TINT_CLASSES, type Tone } from '@/constants/tones';
import { mergeClasses } from '@/lib/class-names';
import { Text } from './text';

export function Badge({
  label,
  tone = 'muted',
  className,
}: {
  label: string;
  tone?: Tone;
  className?: string;
}): ReactElement {
  return (
    <View className={mergeClasses('rounded-full px-2 py-0.5', TINT_CLASSES[tone], className)}>
      <Text variant="badge" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}
