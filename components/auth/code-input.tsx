import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/class-names';

export const CODE_LENGTH = 6;

// iOS sends no touches to a view with an opacity below 0.01, which would disable pasting.
const HIDDEN_INPUT_STYLE = { opacity: 0.015 };

interface CodeInputProps {
  label: string;
  value: string;
  hasError: boolean;
  onChange(digits: string): void;
}

/** Six boxes over one real input, so that pasting and one-time-code autofill work. */
export function CodeInput({ label, value, hasError, onChange }: CodeInputProps): ReactElement {
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={mergeClasses(
              'h-14 flex-1 items-center justify-center rounded-xl border border-outline',
              index === value.length && 'border-2 border-primary',
              hasError && 'border-error',
            )}
          >
            <Text variant="title" className="text-[24px] leading-[30px]">
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete="one-time-code"
        className="absolute inset-0 text-transparent"
        style={HIDDEN_INPUT_STYLE}
      />
    </View>
  );
}
