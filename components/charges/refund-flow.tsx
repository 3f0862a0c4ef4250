import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Card, Divider, ListGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { FormAmountInput } from '@/components/ui/form-fields';
import { StackHeader } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { MoneyButton } from '@/components/ui/money-button';
import { Notice } from '@/components/ui/notice';
import { Receipt } from '@/components/ui/receipt';
import { ReviewScreen } from '@/components/ui/review-screen';
import { Screen } from '@/components/ui/screen';
import { SummaryRow } from '@/components/ui/summary-row';
import { useAppForm } from '@/hooks/use-app-form';
import { useMoneyAction } from '@/hooks/use-money-action';
import { useReviewStep } from '@/hooks/use-review-step';
import type { ChargeDetail } from '@/lib/api/generated';
import { createAmountValidator, readAmountCents } from '@/lib/validation';
import { formatAmount, formatAmountInput, prorateCents } from '@/shared/amounts';
import { CURRENCIES } from '@/shared/currencies';

function RefundSummary({
  charge,
  amountCents,
}: {
  charge: ChargeDetail;
  amountCents: number;
}): ReactElement {
  const { t } = useTranslation();
  const debitCents = prorateCents(charge.grossUsdCents ?? 0, amountCents, charge.amountCents);
  return (
    <Card>
      <SummaryRow label={t('charges.refund.to')} value={charge.methodLabel} />
      <SummaryRow label={t('charges.refund.arrives')} value={t('charges.refund.arrivesValue')} />
      <SummaryRow label={t('charges.refund.fee')} value={t('charges.refund.free')} />
      <Divider />
      <SummaryRow isTotal label={t('charges.refund.youPay')} value={formatAmount(debitCents)} />
    </Card>
  );
}

/** Amount, review and receipt of a whole or partial refund. */
export function RefundFlow({ charge }: { charge: ChargeDetail }): ReactElement {
  const { t } = useTranslation();
  const { id, clientName: name, currency, invoiceNumber, refundableCents } = charge;
  const form = useAppForm({ amount: formatAmountInput(refundableCents, currency) });
  const refunding = useMoneyAction('createRefund');
  // A declined refund moved no money, so it can be edited and sent again.
  const failureReason = refunding.result?.failureReason;
  const acceptedRefund = failureReason ? undefined : refunding.result;
  const review = useReviewStep(form.formState.isDirty, { ...refunding, result: acceptedRefund });

  const amountCents = readAmountCents(form.getValues('amount'), currency) ?? 0;
  const amount = formatAmount(amountCents, currency);
  const limit = formatAmount(refundableCents, currency);
  const note = invoiceNumber
    ? t('charges.refund.invoiceNotice', { number: invoiceNumber })
    : t('charges.refund.feeNotice');

  function validateAmount(text: string): string | undefined {
    const exceedsLimit = (readAmountCents(text, currency) ?? 0) > refundableCents;
    return exceedsLimit
      ? t('charges.refund.exceeds', { amount: limit })
      : createAmountValidator({ currency })(text);
  }

  function submitRefund(): void {
    refunding.submit({
      summary: t('charges.refund.summary', { amount, name }),
      variables: { path: { id }, body: { amountCents } },
    });
  }

  if (acceptedRefund) {
    return (
      <Receipt
        title={t(`charges.refund.${acceptedRefund.status === 'pending' ? 'pending' : 'sent'}`)}
        amountCents={amountCents}
        currency={currency}
      >
        <RefundSummary charge={charge} amountCents={amountCents} />
      </Receipt>
    );
  }
  if (review.isOpen) {
    return (
      <ReviewScreen
        review={review}
        title={t('charges.refund.review')}
        label={t('charges.refund.label', { name })}
        amountCents={amountCents}
        currency={currency}
        note={note}
        confirmLabel={t('charges.refund.action', { amount })}
        action={refunding}
        onConfirm={submitRefund}
      >
        {failureReason ? <Notice tone="error" body={failureReason} /> : null}
        <RefundSummary charge={charge} amountCents={amountCents} />
      </ReviewScreen>
    );
  }

  const header = <StackHeader title={t('charges.refund.title')} leading="close" />;
  if (refundableCents === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="undo"
          tone="muted"
          title={t('charges.refund.unavailableTitle')}
          body={t('charges.refund.unavailableBody')}
        />
        {review.discardSheet}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <MoneyButton
          label={t('charges.refund.review')}
          onPress={form.handleSubmit(review.openReview)}
        />
      }
    >
      <FormAmountInput
        control={form.control}
        name="amount"
        validate={validateAmount}
        label={t('charges.refund.amount')}
        prefix={CURRENCIES[currency].prefix}
        hint={t('charges.refund.hint', { amount: limit })}
      />
      <ListGroup>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={t('charges.refund.destination', { method: charge.methodLabel })}
        />
      </ListGroup>
      <Notice body={note} />
      {review.discardSheet}
    </Screen>
  );
}
