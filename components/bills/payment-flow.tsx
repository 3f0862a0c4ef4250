import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { FormAmountInput, FormError } from '@/components/ui/form-fields';
import { StackHeader } from '@/components/ui/header';
import { MoneyButton } from '@/components/ui/money-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SummaryRow } from '@/components/ui/summary-row';
import { useReviewStep } from '@/hooks/bills/use-review-step';
import { showRequestError, useAppForm } from '@/hooks/use-app-form';
import { useToday } from '@/hooks/use-current-user';
import { useMoneyAction } from '@/hooks/use-money-action';
import type { Account, Payee } from '@/lib/api/generated';
import { addDays } from '@/lib/dates';
import { createAmountValidator, readAmountCents } from '@/lib/validation';
import { formatAmount } from '@/shared/amounts';
import { MAXIMUM_BILL_LEAD_DAYS } from '@/shared/bills';
import { PayeeRow } from './payee-row';
import { PaymentReceipt } from './payment-receipt';
import { PaymentSummary } from './payment-summary';
import { ReviewScreen } from './review-screen';

/** Pays one payee: form, review, receipt. */
export function PaymentFlow({ payee, account }: { payee: Payee; account: Account }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const form = useAppForm({ amount: '', sendOn: today });
  const dateInput = useController({ control: form.control, name: 'sendOn' });
  const action = useMoneyAction('createBillPayment');
  const review = useReviewStep(form.formState.isDirty, action);

  // A form that stays open past midnight still means "today".
  const isScheduled = dateInput.field.value > today;
  const sendOn = isScheduled ? dateInput.field.value : today;
  const timingHint = t(isScheduled ? 'bills.pay.laterHint' : 'bills.pay.todayHint');
  const amountCents = readAmountCents(form.getValues('amount')) ?? 0;
  const amount = formatAmount(amountCents);
  const available = { amount: formatAmount(account.availableCents) };

  // A later payment holds nothing now, so it may exceed today's balance.
  function validateAmount(text: string): string | undefined {
    const isShort =
      form.getValues('sendOn') <= today && (readAmountCents(text) ?? 0) > account.availableCents;
    return (
      createAmountValidator()(text) ??
      (isShort ? t('bills.pay.insufficient', available) : undefined)
    );
  }

  function changeDate(date: string): void {
    dateInput.field.onChange(date);
    if (form.getValues('amount') !== '') void form.trigger('amount');
  }

  function submitPayment(): void {
    action.submit({
      variables: { body: { payeeId: payee.id, amountCents, sendOn } },
      summary: t('bills.pay.summary', { amount, name: payee.name }),
      onError(error) {
        review.close();
        showRequestError(form, error, { amountCents: 'amount' });
      },
    });
  }

  if (action.result) return <PaymentReceipt payment={action.result} />;
  if (review.isOpen) {
    return (
      <ReviewScreen
        label={t('bills.pay.reviewLabel', { name: payee.name })}
        amountCents={amountCents}
        note={timingHint}
        confirmLabel={t(isScheduled ? 'bills.pay.confirmLater' : 'bills.pay.confirmNow', {
          amount,
        })}
        action={action}
        onConfirm={submitPayment}
      >
        <SummaryRow label={t('bills.review.from')} value={account.name} />
        <PaymentSummary payee={payee} sendOn={sendOn} />
      </ReviewScreen>
    );
  }

  const footer = (
    <>
      <FormError control={form.control} />
      <MoneyButton label={t('bills.pay.review')} onPress={form.handleSubmit(review.open)} />
    </>
  );
  return (
    <Screen header={<StackHeader leading="close" title={t('bills.pay.title')} />} footer={footer}>
      {account.status === 'frozen' && (
        <Notice
          tone="error"
          title={t('home.alerts.frozen.title')}
          body={t('home.alerts.frozen.body')}
        />
      )}
      <FormAmountInput
        control={form.control}
        name="amount"
        validate={validateAmount}
        label={t('bills.pay.amount')}
        hint={t('bills.pay.available', available)}
        autoFocus
      />
      <ListGroup>
        <PayeeRow payee={payee} />
      </ListGroup>
      <DateField
        label={t('bills.pay.sendOn')}
        hint={timingHint}
        error={dateInput.fieldState.error?.message}
        value={sendOn}
        minimumDate={today}
        maximumDate={addDays(today, MAXIMUM_BILL_LEAD_DAYS)}
        onChange={changeDate}
      />
      {payee.category === 'tax' && account.setAsideCents > 0 && (
        <Notice
          icon="savings"
          body={t('bills.pay.setAsideHint', { amount: formatAmount(account.setAsideCents) })}
          action={{ label: t('goals.missing.action'), onPress: () => router.push('/goals') }}
        />
      )}
      {review.discardSheet}
    </Screen>
  );
}
