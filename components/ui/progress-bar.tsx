import type { ReactElement } from 'react';
import { View } from 'react-native';
// The package root also bundles react-native-svg, for shapes that the app does not draw.
import Bar from 'react-native-progress/Bar';
import type { Tone } from '@/constants/tones';
import { useColors } from '@/hooks/use-colors';

/** `fraction` is from 0 to 1. */
export function ProgressBar({
  fraction,
  label,
  tone = 'primary',
}: {
  fraction: number;
  label: string;
  tone?: Tone;
}): ReactElement {
  const colors = useColors();
  const progress = Math.min(Math.max(fraction, 0), 1);
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        width={null}
        height={8}
        borderWidth={0}
        borderRadius={4}
        animated={false}
        color={colors[tone]}
        unfilledColor={colors.border}
      />
    </View>
  );
}
