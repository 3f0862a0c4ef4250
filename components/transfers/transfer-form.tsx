import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountAlert } from '@/components/accounts/account-alert';
import { DebitAmountInput } from '@/components/accounts/debit-amount-input';
import { FormTextField } from '@/components/ui/form-fields';
import { StackHeader } from '@/components/ui/header';
import { MoneyButton } from '@/components/ui/money-button';
import { Screen } from '@/components/ui/screen';
import type { TransferDraft, TransferValues } from '@/hooks/transfers/use-transfer-form';
import type { Account } from '@/lib/api/generated';
import { createTextValidator } from '@/lib/validation';
import { LIMITS } from '@/shared/limits';
import { TransferOptions } from './transfer-options';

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
  const { source, amountCents, scheduledFor } = draft;
  // A later transfer holds nothing now, so only a freeze stops it from being scheduled.
  const isBlocked = source.status === 'frozen' || (source.needsReconnect && !scheduledFor);
  const isShort = !scheduledFor && amountCents > Math.max(source.availableCents, 0);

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
      <DebitAmountInput
        control={control}
        name="amount"
        exceededLimitCents={isShort ? source.availableCents : undefined}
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
