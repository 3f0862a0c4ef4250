import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Receipt } from '@/components/ui/receipt';
import type { BillPayment } from '@/lib/api/generated';
import { isUnconfirmed } from './payment-badge';
import { PaymentSummary } from './payment-summary';

/** A payment that the biller rejected or has yet to confirm gets its detail screen instead. */
export function PaymentReceipt({ payment }: { payment: BillPayment }): ReactElement {
  const { t } = useTranslation();
  const detailHref = `/bills/payments/${payment.id}` as const;
  if (payment.status === 'failed' || isUnconfirmed(payment)) return <Redirect href={detailHref} />;

  const isScheduled = payment.status === 'scheduled';
  return (
    <Receipt
      icon={isScheduled ? 'event-available' : 'check'}
      title={t(isScheduled ? 'bills.pay.scheduledTitle' : 'bills.pay.sentTitle')}
      amountCents={payment.amountCents}
      secondaryAction={{ label: t('bills.pay.view'), onPress: () => router.replace(detailHref) }}
    >
      <PaymentSummary {...payment} />
    </Receipt>
  );
}
