import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountHero } from '@/components/ui/amount-hero';
import { Avatar } from '@/components/ui/avatar';
import { Card, Divider, ListGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { FormAmountInput } from '@/components/ui/form-fields';
import { StackHeader } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { MoneyButton } from '@/components/ui/money-button';
import { Notice } from '@/components/ui/notice';
import { Receipt } from '@/components/ui/receipt';
import { Screen } from '@/components/ui/screen';
import { SummaryRow } from '@/components/ui/summary-row';
import { useAppForm } from '@/hooks/use-app-form';
import { useBackStep } from '@/hooks/use-back-step';
import { useMoneyAction } from '@/hooks/use-money-action';
import type { ChargeDetail } from '@/lib/api/generated';
import { createAmountValidator, readAmountCents } from '@/lib/validation';
import { formatAmount, formatAmountInput, prorateCents } from '@/shared/amounts';
import { CURRENCIES } from '@/shared/currencies';

function RefundEffects({ charge: { invoiceNumber } }: { charge: ChargeDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      body={
        invoiceNumber
          ? t('charges.refund.invoiceNotice', { number: invoiceNumber })
          : t('charges.refund.feeNotice')
      }
    />
  );
}

function RefundReview({
  charge,
  amountCents,
  onEdit,
}: {
  charge: ChargeDetail;
  amountCents: number;
  onEdit(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { id, clientName: name, methodLabel, currency } = charge;
  const refunding = useMoneyAction('createRefund');
  const failureReason = refunding.result?.failureReason;
  const acceptedRefund = failureReason ? undefined : refunding.result;
  const amount = formatAmount(amountCents, currency);
  useBackStep(!refunding.isPending && !acceptedRefund, onEdit);

  if (acceptedRefund) {
    return (
      <Receipt
        title={t(
          acceptedRefund.status === 'pending' ? 'charges.refund.pending' : 'charges.refund.sent',
        )}
        body={t('charges.refund.sentBody', { name, method: methodLabel })}
        amountCents={amountCents}
        currency={currency}
      />
    );
  }

  function submitRefund(): void {
    refunding.submit({
      summary: t('charges.refund.summary', { amount, name }),
      variables: { path: { id }, body: { amountCents } },
    });
  }

  const footer = (
    <>
      {failureReason ? <Notice tone="error" body={failureReason} /> : null}
      <MoneyButton
        action={refunding}
        label={t('charges.refund.action', { amount })}
        onPress={submitRefund}
      />
    </>
  );
  return (
    <Screen header={<StackHeader title={t('charges.review.title')} />} footer={footer}>
      <AmountHero
        label={t('charges.refund.label', { name })}
        amountCents={amountCents}
        currency={currency}
      />
      <Card>
        <SummaryRow label={t('charges.refund.to')} value={methodLabel} />
        <SummaryRow label={t('charges.refund.arrives')} value={t('charges.refund.arrivesValue')} />
        <SummaryRow label={t('charges.refund.fee')} value={t('charges.refund.free')} />
        <Divider />
        <SummaryRow
          isTotal
          label={t('charges.refund.youPay')}
          value={formatAmount(
            prorateCents(charge.grossUsdCents ?? 0, amountCents, charge.amountCents),
          )}
        />
      </Card>
      <RefundEffects charge={charge} />
    </Screen>
  );
}

/** Amount, review and receipt of a whole or partial refund. */
export function RefundFlow({ charge }: { charge: ChargeDetail }): ReactElement {
  const { t } = useTranslation();
  const { currency, refundableCents } = charge;
  const form = useAppForm({ amount: formatAmountInput(refundableCents, currency) });
  const [reviewedCents, setReviewedCents] = useState<number | null>(null);
  const limit = formatAmount(refundableCents, currency);
  const header = <StackHeader title={t('charges.refund.title')} leading="close" />;

  function validateAmount(text: string): string | undefined {
    const exceedsLimit = (readAmountCents(text, currency) ?? 0) > refundableCents;
    return exceedsLimit
      ? t('charges.refund.exceeds', { amount: limit })
      : createAmountValidator({ currency })(text);
  }

  if (reviewedCents !== null)
    return (
      <RefundReview
        charge={charge}
        amountCents={reviewedCents}
        onEdit={() => setReviewedCents(null)}
      />
    );
  if (refundableCents === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="undo"
          tone="muted"
          title={t('charges.refund.unavailableTitle')}
          body={t('charges.refund.unavailableBody')}
        />
      </Screen>
    );
  }

  const reviewRefund = form.handleSubmit(({ amount }) =>
    setReviewedCents(readAmountCents(amount, currency)),
  );
  return (
    <Screen
      header={header}
      footer={<MoneyButton label={t('charges.refund.review')} onPress={reviewRefund} />}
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
          leading={<Avatar name={charge.clientName} />}
          title={charge.clientName}
          subtitle={t('charges.refund.destination', { method: charge.methodLabel })}
        />
      </ListGroup>
      <RefundEffects charge={charge} />
    </Screen>
  );
}
