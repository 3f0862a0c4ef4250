import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '@/components/ui/card';
import { FormPickerField, FormTextField } from '@/components/ui/form-fields';
import { IconDisc } from '@/components/ui/icon';
import { SwitchRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import type { DraftForm } from '@/hooks/invoice-editor/use-draft-form';
import { useUsdRate } from '@/hooks/invoice-editor/use-usd-rate';
import { CurrencyField } from './currency-field';
import { DueDateField } from './due-date-field';

const RECURRENCES = ['none', 'weekly', 'monthly'] as const;

export function TermsFields({ form }: { form: DraftForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const [currency, recurring, wantsProtection] = useWatch({
    control,
    name: ['currency', 'recurring', 'wantsProtection'],
  });
  const rate = useUsdRate(currency);
  return (
    <>
      <SectionHeader title={t('editor.terms.title')} />
      <DueDateField control={control} />
      <ListGroup>
        <SwitchRow
          title={t('editor.terms.protect')}
          subtitle={t('editor.terms.protectHint')}
          leading={<IconDisc name="verified-user" />}
          value={wantsProtection}
          onValueChange={(value) => form.setValue('wantsProtection', value)}
        />
      </ListGroup>
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <CurrencyField form={form} currency={currency} className="flex-1" />
          <FormPickerField
            control={control}
            name="recurring"
            label={t('editor.terms.recurring')}
            options={RECURRENCES.map((value) => ({
              value,
              label: t(`editor.terms.recurrences.${value}`),
            }))}
            className="flex-1"
          />
        </View>
        {rate !== undefined && (
          <Text variant="caption" color="muted">
            {t('editor.terms.rate', { currency, rate })}
          </Text>
        )}
        {recurring !== 'none' && (
          <Text variant="caption" color="muted">
            {t(`editor.terms.recurringHints.${recurring}`)}
          </Text>
        )}
      </View>
      <FormTextField
        control={control}
        name="notes"
        label={t('editor.terms.notes')}
        placeholder={t('editor.terms.notesPlaceholder')}
        isOptional
        multiline
        autoComplete="off"
      />
    </>
  );
}
