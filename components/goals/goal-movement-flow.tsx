import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormAmountInput, FormError } from '@/components/ui/form-fields';
import { StackHeader } from '@/components/ui/header';
import { MoneyButton } from '@/components/ui/money-button';
import { Receipt } from '@/components/ui/receipt';
import { ReviewScreen } from '@/components/ui/review-screen';
import { Screen } from '@/components/ui/screen';
import { SummaryRow } from '@/components/ui/summary-row';
import { showRequestError, useAppForm } from '@/hooks/use-app-form';
import { useMoneyAction } from '@/hooks/use-money-action';
import { useReviewStep } from '@/hooks/use-review-step';
import type { Account, Goal } from '@/lib/api/generated';
import { createAmountValidator, readAmountCents } from '@/lib/validation';
import { formatAmount, formatAmountInput } from '@/shared/amounts';

interface GoalMovementFlowProps {
  direction: 'add' | 'withdraw';
  goal: Goal;
  account: Account;
}

/** Moves money between `available` and a goal: form, review, receipt. */
export function GoalMovementFlow({
  direction,
  goal,
  account,
}: GoalMovementFlowProps): ReactElement {
  const { t } = useTranslation();
  const isAdding = direction === 'add';
  const form = useAppForm({ amount: '' });
  const action = useMoneyAction(isAdding ? 'addToGoal' : 'withdrawFromGoal');
  const review = useReviewStep(form.formState.isDirty, action);

  const { name } = goal;
  const amountCents = readAmountCents(form.getValues('amount')) ?? 0;
  const amount = formatAmount(amountCents);
  const limitCents = isAdding ? account.availableCents : goal.balanceCents;
  const limit = { amount: formatAmount(limitCents) };

  function validateAmount(text: string): string | undefined {
    const exceedsLimit = (readAmountCents(text) ?? 0) > limitCents;
    return (
      createAmountValidator()(text) ??
      (exceedsLimit ? t(`goals.move.${direction}.tooMuch`, limit) : undefined)
    );
  }

  function fillWholeBalance(): void {
    form.setValue('amount', formatAmountInput(limitCents), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function submitMovement(): void {
    action.submit({
      variables: { path: { id: goal.id }, body: { amountCents } },
      summary: t(`goals.move.${direction}.summary`, { amount, name }),
      onError(error) {
        review.closeReview();
        showRequestError(form, error, { amountCents: 'amount' });
      },
    });
  }

  if (action.result) {
    return (
      <Receipt
        title={t(`goals.move.${direction}.done`)}
        amountCents={amountCents}
        body={t('goals.move.balance', { name, amount: formatAmount(action.result.balanceCents) })}
      />
    );
  }

  const routeRows = (
    <>
      <SummaryRow label={t('transfers.from')} value={isAdding ? account.name : name} />
      <SummaryRow label={t('transfers.to')} value={isAdding ? name : account.name} />
    </>
  );
  if (review.isOpen) {
    return (
      <ReviewScreen
        review={review}
        title={t('goals.move.review')}
        label={t(`goals.move.${direction}.reviewLabel`, { name })}
        amountCents={amountCents}
        confirmLabel={t(`goals.move.${direction}.confirm`, { amount })}
        action={action}
        onConfirm={submitMovement}
      >
        <Card>
          {routeRows}
          <SummaryRow label={t('transfers.arrives')} value={t('goals.move.instantly')} />
          <SummaryRow label={t('transfers.fee')} value={t('transfers.free')} />
        </Card>
      </ReviewScreen>
    );
  }

  const footer = (
    <>
      <FormError control={form.control} />
      <MoneyButton label={t('goals.move.review')} onPress={form.handleSubmit(review.openReview)} />
    </>
  );
  return (
    <Screen
      header={<StackHeader leading="close" title={t(`goals.move.${direction}.title`)} />}
      footer={footer}
    >
      <FormAmountInput
        control={form.control}
        name="amount"
        validate={validateAmount}
        label={t('transfers.form.amount')}
        hint={t(`goals.move.${direction}.hint`, limit)}
        autoFocus
      />
      <Card>{routeRows}</Card>
      {!isAdding && (
        <Button variant="plain" label={t('goals.move.everything')} onPress={fillWholeBalance} />
      )}
      {review.discardSheet}
    </Screen>
  );
}
