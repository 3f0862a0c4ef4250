import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import type { BillPayment } from '@/lib/api/generated';

const STATUS_TONES = {
  scheduled: 'primary',
  checking: 'warning',
  sent: 'success',
  failed: 'error',
  cancelled: 'muted',
} as const;

/** True while the network has yet to answer for a payment that we sent. */
export function isUnconfirmed(payment: BillPayment | undefined): boolean {
  return payment?.status === 'sent' && payment.confirmationNumber === null;
}

export function PaymentBadge({ payment }: { payment: BillPayment }): ReactElement {
  const { t } = useTranslation();
  const status = isUnconfirmed(payment) ? 'checking' : payment.status;
  return <Badge label={t(`bills.status.${status}`)} tone={STATUS_TONES[status]} />;
}
