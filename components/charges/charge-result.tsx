import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { StackHeader } from '@/components/ui/header';
import { Receipt } from '@/components/ui/receipt';
import { Screen } from '@/components/ui/screen';
import { SummaryRow } from '@/components/ui/summary-row';
import { isAwaitingAnswer, useCharge } from '@/hooks/charges/use-charge';
import type { Charge, Plan } from '@/lib/api/generated';
import { formatLongDate } from '@/lib/dates';
import { goBack } from '@/lib/navigation';
import { ChargeAmounts } from './charge-amounts';

/** Ends a flow that has no success to show, yet or at all. */
function UnsettledResult({
  failureTitle,
  body,
  action,
}: {
  failureTitle?: string;
  body: string;
  action: { label: string; onPress(): void };
}): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('common.done')} onPress={goBack} />
      <Button variant="plain" {...action} />
    </>
  );
  return (
    <Screen footer={footer}>
      {failureTitle ? (
        <EmptyState icon="credit-card-off" tone="error" title={failureTitle} body={body} />
      ) : (
        <EmptyState icon="hourglass-top" title={t('charges.result.checking')} body={body} />
      )}
    </Screen>
  );
}

/** The receipt of a charge. It follows a charge whose outcome is still unknown. */
export function ChargeResult({
  chargeId,
  initialCharge,
}: {
  chargeId: string;
  initialCharge?: Charge;
}): ReactElement {
  const { t } = useTranslation();
  const query = useCharge(chargeId);
  const charge = query.data ?? initialCharge;
  const viewAction = {
    label: t('charges.result.view'),
    onPress: () => router.replace(`/charges/${chargeId}`),
  };

  if (!charge) {
    return <FallbackScreen header={<StackHeader leading="close" />} query={query} />;
  }
  if (isAwaitingAnswer(charge))
    return <UnsettledResult body={t('charges.detail.cardPending')} action={viewAction} />;
  if (charge.failureReason)
    return (
      <UnsettledResult
        failureTitle={t('charges.review.declined')}
        body={charge.failureReason}
        action={viewAction}
      />
    );

  const isProcessing = charge.status === 'pending';
  return (
    <Receipt
      icon={isProcessing ? 'schedule' : 'check'}
      title={
        isProcessing
          ? t('charges.result.processing')
          : t('charges.result.paid', { name: charge.clientName })
      }
      body={t(isProcessing ? 'charges.detail.bankPending' : 'charges.result.paidBody')}
      amountCents={charge.amountCents}
      secondaryAction={viewAction}
    >
      <ChargeAmounts charge={charge} />
    </Receipt>
  );
}

export function PlanResult({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const viewAction = {
    label: t('charges.result.viewPlan'),
    onPress: () => router.replace(`/plans/${plan.id}`),
  };
  if (plan.lastRun.failureReason) {
    const body = t('charges.result.planDeclinedBody', { reason: plan.lastRun.failureReason });
    return (
      <UnsettledResult
        failureTitle={t('charges.result.planDeclined')}
        body={body}
        action={viewAction}
      />
    );
  }
  return (
    <Receipt
      title={t('charges.result.planStarted')}
      body={t('charges.result.planBody', { name: plan.clientName })}
      amountCents={plan.amountCents}
      secondaryAction={viewAction}
    >
      <Card>
        <SummaryRow
          label={t('charges.result.repeats')}
          value={t(`charges.every.${plan.interval}`)}
        />
        <SummaryRow label={t('charges.result.nextCharge')} value={formatLongDate(plan.nextRunAt)} />
        <SummaryRow label={t('charges.detail.paidWith')} value={plan.methodLabel} />
      </Card>
    </Receipt>
  );
}
