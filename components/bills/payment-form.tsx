import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountAlert } from '@/components/accounts/account-alert';
import { DebitAmountInput } from '@/components/accounts/debit-amount-input';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/card';
import { DateRow } from '@/components/ui/date-row';
import { FormError } from '@/components/ui/form-fields';
import { StackHeader } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { MoneyButton } from '@/components/ui/money-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import type { PaymentDraft, PaymentValues } from '@/hooks/bills/use-payment-form';
import { useToday } from '@/hooks/use-current-user';
import type { Account, Goal, Payee } from '@/lib/api/generated';
import { addDays } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { formatAmount, formatAmountInput } from '@/shared/amounts';
import { MAXIMUM_BILL_LEAD_DAYS } from '@/shared/bills';
import { CategoryIcon } from './category-icon';
import { SourceRow } from './source-row';

function describeGoalShortfall(draft: PaymentDraft, account: Account): string | undefined {
  const shortfallCents = draft.amountCents - draft.goalShareCents;
  if (!draft.goal || draft.isScheduled || shortfallCents === 0) return undefined;
  return i18n.t('bills.pay.shortfall', {
    amount: formatAmount(shortfallCents),
    name: account.name,
  });
}

interface PaymentFormProps {
  form: UseFormReturn<PaymentValues>;
  draft: PaymentDraft;
  payee: Payee;
  account: Account;
  goals: Goal[];
  onReview(): void;
}

export function PaymentForm({
  form,
  draft,
  payee,
  account,
  goals,
  onReview,
}: PaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control } = form;
  const { goal, amountCents, goalShareCents, sendOn, isScheduled } = draft;
  const payableCents = account.availableCents + goalShareCents;
  // A later payment holds nothing now, so it may exceed today's balances.
  const isShort = !isScheduled && amountCents > Math.max(payableCents, 0);
  const isFrozen = account.status === 'frozen';
  const taxGoal = goals.find(({ isTaxGoal, balanceCents }) => isTaxGoal && balanceCents > 0);

  /** A refusal of the amount no longer holds once the source or the date changes. */
  function changeOption(name: 'goalId' | 'sendOn', option: string): void {
    form.setValue(name, option);
    form.clearErrors();
  }

  const footer = (
    <>
      <FormError control={control} />
      <MoneyButton
        label={t('bills.pay.review')}
        isDisabled={isFrozen || isShort}
        onPress={form.handleSubmit(onReview)}
      />
    </>
  );
  return (
    <Screen header={<StackHeader leading="close" title={t('bills.pay.title')} />} footer={footer}>
      {isFrozen && <AccountAlert account={account} />}
      <DebitAmountInput
        control={control}
        name="amount"
        hint={describeGoalShortfall(draft, account)}
        exceededLimitCents={isShort ? payableCents : undefined}
      />
      <ListGroup>
        <SourceRow
          account={account}
          goals={goals}
          goalId={goal?.id ?? ''}
          onChange={(goalId) => changeOption('goalId', goalId)}
        />
        <ListRow
          title={payee.name}
          subtitle={t('bills.pay.toCaption', { number: payee.accountAtBiller })}
          leading={<CategoryIcon category={payee.category} />}
        />
        <DateRow
          pickerTitle={t('transfers.form.dateTitle')}
          subtitle={t(isScheduled ? 'bills.pay.laterCaption' : 'bills.pay.todayCaption')}
          date={sendOn}
          today={today}
          maximumDate={addDays(today, MAXIMUM_BILL_LEAD_DAYS)}
          onChange={(date) => changeOption('sendOn', date)}
        />
      </ListGroup>
      {goal && goal.balanceCents > 0 && (
        <Button
          variant="plain"
          label={t('bills.pay.wholeGoal', { amount: formatAmount(goal.balanceCents) })}
          onPress={() =>
            form.setValue('amount', formatAmountInput(goal.balanceCents), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
      {!goal && taxGoal && payee.category === 'tax' && (
        <Notice
          icon="savings"
          body={t('bills.pay.taxGoalOffer', { amount: formatAmount(taxGoal.balanceCents) })}
          action={{
            label: t('bills.pay.payFromGoal', { name: taxGoal.name }),
            onPress: () => changeOption('goalId', taxGoal.id),
          }}
        />
      )}
    </Screen>
  );
}
