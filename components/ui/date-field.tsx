import { useState, type ReactElement } from 'react';
import { formatLongDate } from '@/lib/dates';
import { useDeviceServices, type DatePickerProps } from '@/lib/device/services';
import { PressableField, type FieldProps } from './field';

export interface DateFieldProps
  extends FieldProps, Pick<DatePickerProps, 'minimumDate' | 'maximumDate' | 'isYearFirst'> {
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  /** Where the picker opens while `value` is empty. Defaults to `minimumDate`. */
  initialDate?: string;
  onChange(date: string): void;
}

export function DateField({
  value,
  initialDate,
  onChange,
  minimumDate,
  maximumDate,
  isYearFirst,
  ...field
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PressableField
        {...field}
        icon="calendar-today"
        text={value && formatLongDate(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          {...{ minimumDate, maximumDate, isYearFirst }}
          title={field.label}
          date={value || (initialDate ?? minimumDate)}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
