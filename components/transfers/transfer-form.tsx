import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountAlert } from '@/components/accounts/account-alert';
import { AmountInput } from '@/components/ui/amount-input';
import { FormTextField } from '@/components/ui/form-fields';
import { StackHeader } from '@/components/ui/header';
import { MoneyButton } from '@/components/ui/money-button';
import { Screen } from '@/components/ui/screen';
import type { TransferDraft, TransferValues } from '@/hooks/transfers/use-transfer-form';
import type { Account } from '@/lib/api/generated';
import { createAmountValidator, createTextValidator } from '@/lib/validation';
import { formatAmount } from '@/shared/amounts';
import { LIMITS } from '@/shared/limits';
import { TransferOptions } from './transfer-options';

const validateAmount = createAmountValidator();
const validateMemo = createTextValidator({ isRequired: false, maximumLength: LIMITS.memoLength });

interface TransferFormProps {
  form: UseFormReturn<TransferValues>;
  draft: TransferDraft;
  accounts: Account[];
  onReview(): void;
}

export function TransferForm({ form, draft, accounts, onReview }: TransferFormProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'amount', rules: { validate: validateAmount } });
  const { source, amountCents, scheduledFor } = draft;
  // A later transfer holds nothing now, so only a freeze stops it from being scheduled.
  const isBlocked = source.status === 'frozen' || (source.needsReconnect && !scheduledFor);
  const isShort = !scheduledFor && amountCents > Math.max(source.availableCents, 0);
  const fundsProblem = isShort
    ? t('accounts.insufficientFunds', { amount: formatAmount(source.availableCents) })
    : undefined;

  function changeAccounts(fromAccountId: string, toAccountId: string): void {
    form.setValue('fromAccountId', fromAccountId);
    form.setValue('toAccountId', toAccountId);
  }

  return (
    <Screen
      header={<StackHeader leading="close" title={t('transfers.transfer')} />}
      footer={
        <MoneyButton
          label={t('transfers.form.review')}
          isDisabled={isBlocked || isShort}
          onPress={form.handleSubmit(onReview)}
        />
      }
    >
      {isBlocked && <AccountAlert account={source} />}
      {/* It has no blur handler: choosing the accounts before the amount is not an error. */}
      <AmountInput
        ref={ref}
        label={t('transfers.form.amount')}
        autoFocus={value === ''}
        value={value}
        onChangeText={onChange}
        error={fundsProblem ?? fieldState.error?.message}
      />
      <TransferOptions
        accounts={accounts}
        draft={draft}
        onAccountsChange={changeAccounts}
        onDateChange={(date) => form.setValue('scheduledFor', date)}
      />
      <FormTextField
        control={control}
        name="memo"
        label={t('transfers.memo')}
        placeholder={t('transfers.form.memoPlaceholder')}
        isOptional
        returnKeyType="done"
        validate={validateMemo}
      />
    </Screen>
  );
}
