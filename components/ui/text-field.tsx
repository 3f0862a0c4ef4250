import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import { useInputColors } from '@/hooks/use-input-colors';
import { mergeClasses } from '@/lib/class-names';
import { Field, getControlClasses, type FieldProps } from './field';
import { Text } from './text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** A unit before the text, such as "$". */
  prefix?: string;
  /** A unit after the text, such as "%". */
  suffix?: string;
  /** An `IconButton` at the end of the field. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  className,
  prefix,
  suffix,
  accessory,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const inputColors = useInputColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...{ label, hint, error, isOptional, className }}>
      <View className={getControlClasses({ error, isFocused })}>
        {prefix ? (
          <Text color="muted" className="-mr-2.5 pl-3.5 text-[16px]">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          {...inputColors}
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={mergeClasses(
            'min-w-0 flex-1 px-3.5 py-3 font-inter text-[16px] text-foreground outline-none',
            input.multiline && 'min-h-24',
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {suffix ? (
          <Text color="muted" className="pr-3.5 text-[16px]">
            {suffix}
          </Text>
        ) : null}
        {accessory}
      </View>
    </Field>
  );
}
