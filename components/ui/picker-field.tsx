import { Picker } from '@react-native-picker/picker';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import { Button } from './button';
import { PressableField, type FieldProps } from './field';
import { Sheet } from './sheet';

export interface PickerFieldProps<Value extends string> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  /** Empty until the owner chooses. */
  value: Value | '';
  onChange(value: Value): void;
}

const INVISIBLE_OVERLAY = { width: '100%', height: '100%', opacity: 0 } as const;

/** The platform's own picker: a wheel in a sheet on iOS, and the system dialog on Android. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  className,
  ...field
}: PickerFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const pickerRef = useRef<Picker<Value | ''>>(null);

  const picker = (
    <Picker
      ref={pickerRef}
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={value}
      onValueChange={(selectedValue) => selectedValue !== '' && onChange(selectedValue)}
      style={isWheel ? undefined : INVISIBLE_OVERLAY}
      itemStyle={{ color: colors.foreground }}
    >
      {value === '' && <Picker.Item value="" label={t('common.choose')} />}
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <View className={className}>
      <PressableField
        {...field}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(isWheel)}
        // TalkBack skips the invisible overlay, which takes every tap.
        onActivate={isWheel ? undefined : () => pickerRef.current?.focus()}
      />
      {!isWheel && <View className="absolute inset-0">{picker}</View>}
      <Sheet isOpen={isOpen} title={field.label} onClose={() => setIsOpen(false)}>
        {picker}
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </View>
  );
}
