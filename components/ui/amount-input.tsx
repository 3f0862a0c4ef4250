import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';
import { useInputColors } from '@/hooks/use-input-colors';
import { mergeClasses } from '@/lib/class-names';
import { Text } from './text';

export interface AmountInputProps extends Omit<TextInputProps, 'onFocus'> {
  label: string;
  value: string;
  prefix?: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

// Android's font padding would make the line taller than the input, which then scrolls.
const CENTERED_TEXT = { textAlign: 'center', includeFontPadding: false } as const;
const LONG_TEXT_LENGTH = 8;
const MAXIMUM_TEXT_LENGTH = 20;

function addSeparators(text: string): string {
  return /^\d+(\.\d{0,2})?$/.test(text) ? text.replace(/\B(?=(\d{3})+(\.|$))/g, ',') : text;
}

/** The large, centred amount at the top of a money form. */
export function AmountInput({
  label,
  value,
  prefix = '$',
  hint,
  error,
  onChangeText,
  onBlur,
  ...input
}: AmountInputProps): ReactElement {
  const colors = useColors();
  const inputColors = useInputColors();
  useAnnouncement(error);
  const [isFocused, setIsFocused] = useState(false);
  // Separators are never edited: deleting a digit of "1,234" would leave "1,23", which is 1.23.
  const shownValue = isFocused ? value : addSeparators(value);
  return (
    <View className="items-center gap-1 py-3">
      <TextInput
        aria-label={label}
        value={value === '' ? '' : prefix + shownValue}
        onChangeText={(text) => onChangeText?.(text.replaceAll(prefix, ''))}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        placeholder={`${prefix}0.00`}
        placeholderTextColor={colors.outline}
        {...inputColors}
        keyboardType="decimal-pad"
        maxLength={MAXIMUM_TEXT_LENGTH}
        maxFontSizeMultiplier={1}
        style={CENTERED_TEXT}
        className={mergeClasses(
          'h-[72px] w-full p-0 font-inter-extrabold text-foreground outline-none',
          addSeparators(value).length > LONG_TEXT_LENGTH ? 'text-[34px]' : 'text-[48px]',
        )}
        {...input}
      />
      <Text
        role={error ? 'alert' : undefined}
        aria-live="polite"
        variant={error ? 'label' : 'caption'}
        color={error ? 'error' : 'muted'}
        className="min-h-[18px] text-center"
      >
        {error ?? hint}
      </Text>
    </View>
  );
}
