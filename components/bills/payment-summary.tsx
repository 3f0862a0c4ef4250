import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { SummaryRow } from '@/components/ui/summary-row';
import { useGoals } from '@/hooks/goals/use-goals';
import type { Payee } from '@/lib/api/generated';
import { formatLongDate } from '@/lib/dates';

/** Renders nothing for a goal that has since been deleted. */
function GoalSummaryRow({ goalId }: { goalId: string }): ReactElement | null {
  const { t } = useTranslation();
  const goal = useGoals().data?.items.find(({ id }) => id === goalId);
  return goal ? <SummaryRow label={t('bills.payment.goal')} value={goal.name} /> : null;
}

interface PaymentSummaryProps {
  payee: Payee;
  sendOn: string;
  goalId?: string | null;
  confirmationNumber?: string | null;
  /** `SummaryRow`s that come first. */
  children?: ReactNode;
}

/** The card that a payment's review, receipt and detail share. */
export function PaymentSummary({
  payee,
  sendOn,
  goalId,
  confirmationNumber,
  children,
}: PaymentSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {children}
      {goalId ? <GoalSummaryRow goalId={goalId} /> : null}
      <SummaryRow label={t('transfers.to')} value={payee.billerName} />
      <SummaryRow label={t('bills.payment.account')} value={payee.accountAtBiller} />
      <SummaryRow label={t('transfers.date')} value={formatLongDate(sendOn)} />
      <SummaryRow label={t('transfers.fee')} value={t('transfers.free')} />
      {confirmationNumber ? (
        <SummaryRow label={t('bills.payment.confirmation')} value={confirmationNumber} />
      ) : null}
    </Card>
  );
}
