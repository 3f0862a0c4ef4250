import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type TextColor } from './text';

interface SummaryRowProps {
  label: string;
  value: string;
  valueColor?: TextColor;
  /** The last line of a calculation. Put a `Divider` above it. */
  isTotal?: boolean;
}

/** A label and its value, inside a `Card`. */
export function SummaryRow({ label, value, valueColor, isTotal }: SummaryRowProps): ReactElement {
  return (
    <View className="flex-row items-baseline justify-between gap-4 py-0.5">
      <Text
        variant={isTotal ? 'row' : 'body'}
        color={isTotal ? 'foreground' : 'muted'}
        className="min-w-[30%] flex-1"
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'section' : 'row'}
        color={valueColor}
        className="max-w-[64%] text-right"
      >
        {value}
      </Text>
    </View>
  );
}
