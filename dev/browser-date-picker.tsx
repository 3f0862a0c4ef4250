import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { DatePickerProps } from '@/lib/device/services';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(props.date);
  return (
    <Sheet isOpen title={props.title} onClose={props.onDismiss}>
      <input
        type="date"
        aria-label="Date picker"
        value={date}
        min={props.minimumDate}
        max={props.maximumDate}
        onChange={(event) => setDate(event.target.value)}
        style={{ padding: 12, font: '16px Inter-Regular' }}
      />
      <Button label="Done" onPress={() => props.onSelect(date)} />
    </Sheet>
  );
}
