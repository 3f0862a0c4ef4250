import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '@/components/ui/amount-text';
import { FormTextField } from '@/components/ui/form-fields';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { DraftForm } from '@/hooks/invoice-editor/use-draft-form';
import { readLine } from '@/lib/invoice-editor/draft-input';
import { formatAmountInput } from '@/shared/amounts';
import { CURRENCIES, type Currency } from '@/shared/currencies';
import { calculateLineCents } from '@/shared/invoice-totals';

// Grows with the text, from the height of a one-line field.
const DESCRIPTION_STYLE = { minHeight: 46 };

interface LineFieldsProps {
  form: DraftForm;
  index: number;
  currency: Currency;
  /** Omitted for the only line. */
  onRemove?(): void;
}

/** The line that is being edited. */
export function LineFields({ form, index, currency, onRemove }: LineFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const name = `lines.${index}` as const;
  const item = readLine(useWatch({ control, name }), currency);
  const number = index + 1;
  return (
    <View className="gap-3 px-4 pb-4 pt-1">
      <View className="-mb-2 min-h-11 flex-row items-center gap-2">
        <Text variant="label" color="muted" className="flex-1">
          {t('editor.lines.heading', { number })}
        </Text>
        <AmountText
          amountCents={item ? calculateLineCents(item) : 0}
          currency={currency}
          color={item ? 'foreground' : 'muted'}
        />
        {onRemove && (
          <View className="-ml-1 -mr-2.5">
            <IconButton
              icon="remove-circle-outline"
              label={t('editor.lines.remove', { number })}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
      <FormTextField
        control={control}
        name={`${name}.description`}
        label={t('editor.lines.description')}
        placeholder={t('editor.lines.descriptionPlaceholder')}
        multiline
        style={DESCRIPTION_STYLE}
        autoComplete="off"
      />
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name={`${name}.quantity`}
          label={t('editor.lines.quantity')}
          className="flex-[2]"
          keyboardType="decimal-pad"
          selectTextOnFocus
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(`${name}.unitPrice`)}
        />
        <FormTextField
          control={control}
          name={`${name}.unitPrice`}
          label={t('editor.lines.unitPrice')}
          className="flex-[3]"
          prefix={CURRENCIES[currency].prefix}
          placeholder={formatAmountInput(0, currency)}
          keyboardType="decimal-pad"
          returnKeyType="done"
        />
      </View>
    </View>
  );
}
