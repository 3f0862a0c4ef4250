import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountInput } from '@/components/ui/amount-input';
import { createAmountValidator } from '@/lib/validation';
import { formatAmount } from '@/shared/amounts';

const validateAmount = createAmountValidator();

interface DebitAmountInputProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  hint?: string;
  /** What the source can pay. Set it only while the amount exceeds that. */
  exceededLimitCents: number | undefined;
}

/** It has no blur handler: choosing the source or the date before the amount is not an error. */
export function DebitAmountInput<Values extends FieldValues>({
  control,
  name,
  hint,
  exceededLimitCents,
}: DebitAmountInputProps<Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { validate: validateAmount } });
  const error =
    exceededLimitCents === undefined
      ? fieldState.error?.message
      : t('accounts.insufficientFunds', { amount: formatAmount(exceededLimitCents) });
  return (
    <AmountInput
      ref={ref}
      label={t('transfers.form.amount')}
      autoFocus={value === ''}
      value={value}
      onChangeText={onChange}
      hint={hint}
      error={error}
    />
  );
}
