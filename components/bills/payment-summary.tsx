import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryRow } from '@/components/ui/summary-row';
import type { Payee } from '@/lib/api/generated';
import { formatLongDate } from '@/lib/dates';

interface PaymentSummaryProps {
  payee: Payee;
  sendOn: string;
  confirmationNumber?: string | null;
}

/** The rows that a payment's review, receipt and detail share. Render it inside a `Card`. */
export function PaymentSummary({
  payee,
  sendOn,
  confirmationNumber,
}: PaymentSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SummaryRow label={t('bills.payment.biller')} value={payee.billerName} />
      <SummaryRow label={t('bills.payment.account')} value={payee.accountAtBiller} />
      <SummaryRow label={t('bills.payment.date')} value={formatLongDate(sendOn)} />
      {confirmationNumber ? (
        <SummaryRow label={t('bills.payment.confirmation')} value={confirmationNumber} />
      ) : null}
    </>
  );
}
