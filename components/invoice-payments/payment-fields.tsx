import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { FormAmountInput, FormDateField, FormTextField } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { PaymentValues } from '@/hooks/invoice-payments/use-record-payment';
import { useToday } from '@/hooks/use-current-user';
import type { Invoice, OutsideMethod } from '@/lib/api/generated';
import { addDays } from '@/lib/dates';
import { createAmountValidator, createTextValidator, readAmountCents } from '@/lib/validation';
import { formatAmount } from '@/shared/amounts';
import { CURRENCIES } from '@/shared/currencies';
import { LIMITS } from '@/shared/limits';

const METHODS: OutsideMethod[] = ['check', 'cash', 'wire', 'other'];

/** A client may have paid a deposit before the invoice was issued. */
const DEPOSIT_DAY_COUNT = 365;

const validateNote = createTextValidator({ isRequired: false, maximumLength: LIMITS.memoLength });

interface PaymentFieldsProps {
  control: Control<PaymentValues>;
  invoice: Invoice;
}

export function PaymentFields({ control, invoice }: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { field: method } = useController({ control, name: 'method' });
  const { currency, amountDueCents, protection } = invoice;
  const amountDue = formatAmount(amountDueCents, currency);

  function validateAmount(text: string): string | undefined {
    const exceedsDue = (readAmountCents(text, currency) ?? 0) > amountDueCents;
    if (exceedsDue) return t('protection.record.exceedsDue', { amount: amountDue });
    return createAmountValidator({ currency })(text);
  }

  return (
    <>
      <View>
        <Text color="muted" className="text-center">
          {t('protection.record.prompt', { client: invoice.clientName })}
        </Text>
        <FormAmountInput
          control={control}
          name="amount"
          label={t('protection.record.amount')}
          prefix={CURRENCIES[currency].prefix}
          hint={t('protection.record.amountHint', {
            amount: amountDue,
            number: invoice.number ?? '',
          })}
          selectTextOnFocus
          validate={validateAmount}
        />
      </View>
      {(protection?.state === 'funded' || protection?.state === 'written_off') && (
        <Notice tone="warning" body={t('protection.record.fundedNotice')} />
      )}
      <Field label={t('protection.record.method')}>
        <SegmentedControl
          options={METHODS.map((value) => ({ value, label: t(`protection.methods.${value}`) }))}
          value={method.value}
          onChange={method.onChange}
        />
      </Field>
      <FormDateField
        control={control}
        name="receivedOn"
        label={t('protection.record.date')}
        minimumDate={addDays(invoice.issueDate ?? today, -DEPOSIT_DAY_COUNT)}
        maximumDate={today}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('protection.record.note')}
        hint={t('protection.record.noteHint')}
        isOptional
        returnKeyType="done"
        validate={validateNote}
      />
    </>
  );
}
