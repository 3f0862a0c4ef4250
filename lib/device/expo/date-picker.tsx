import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useColors } from '@/hooks/use-colors';
import { formatCalendarDate, parseCalendarDate } from '@/lib/dates';
import type { DatePickerProps } from '../services';

export function ExpoDatePicker(props: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [value, setValue] = useState(() => parseCalendarDate(props.date));
  // Created once: Android reopens its dialog whenever one of these props changes identity.
  const [stableProps] = useState(() => ({
    minimumDate: parseCalendarDate(props.minimumDate),
    maximumDate: props.maximumDate ? parseCalendarDate(props.maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      Platform.OS === 'android' ? props.onSelect(formatCalendarDate(date)) : setValue(date),
    onDismiss: props.onDismiss,
  }));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...stableProps}
        mode="date"
        value={value}
        startOnYearSelection={props.isYearFirst}
      />
    );
  }
  return (
    <Sheet isOpen title={props.title} onClose={props.onDismiss}>
      <View className="items-center">
        <DateTimePicker
          {...stableProps}
          mode="date"
          display={props.isYearFirst ? 'spinner' : 'inline'}
          value={value}
          accentColor={colors.primary}
        />
      </View>
      <Button label={t('common.done')} onPress={() => props.onSelect(formatCalendarDate(value))} />
    </Sheet>
  );
}
