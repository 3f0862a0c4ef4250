import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { formatDay } from '@/lib/dates';
import { useDeviceServices } from '@/lib/device/services';
import { IconDisc } from './icon';
import { ListRow } from './list-row';

interface DateRowProps {
  pickerTitle: string;
  subtitle: string;
  date: string;
  /** The owner's date, which is also the earliest choice. */
  today: string;
  maximumDate?: string;
  onChange(date: string): void;
}

/** The row of a money form that chooses between today and a later date. */
export function DateRow({
  pickerTitle,
  subtitle,
  date,
  today,
  maximumDate,
  onChange,
}: DateRowProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(selectedDate: string): void {
    setIsOpen(false);
    onChange(selectedDate);
  }

  return (
    <>
      <ListRow
        title={date === today ? t('common.today') : formatDay(date)}
        subtitle={subtitle}
        leading={<IconDisc name="event" tone="muted" />}
        onPress={openPicker}
      />
      {isOpen && (
        <DatePicker
          title={pickerTitle}
          date={date}
          minimumDate={today}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
