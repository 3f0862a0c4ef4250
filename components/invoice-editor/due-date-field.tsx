import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips } from '@/components/ui/choices';
import { DateField } from '@/components/ui/date-field';
import { Notice } from '@/components/ui/notice';
import { useToday } from '@/hooks/use-current-user';
import { addDays } from '@/lib/dates';
import type { DraftValues } from '@/lib/invoice-editor/draft-values';

const PRESET_DAY_COUNTS = [0, 7, 15, 30, 60];

export function DueDateField({ control }: { control: Control<DraftValues> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'dueDate' });
  const presets = PRESET_DAY_COUNTS.map((count) => ({
    value: addDays(today, count),
    label: count === 0 ? t('editor.terms.dueToday') : t('editor.terms.dueInDays', { count }),
  }));
  return (
    <View className="gap-2.5">
      <DateField
        label={t('editor.terms.dueDate')}
        value={field.value}
        error={fieldState.error?.message}
        minimumDate={today}
        onChange={field.onChange}
      />
      <Chips options={presets} value={field.value} onChange={field.onChange} />
      {field.value < today && <Notice tone="warning" body={t('editor.terms.pastDueDate')} />}
    </View>
  );
}
