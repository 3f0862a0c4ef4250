import type { ReactElement } from 'react';
import { AmountText } from '@/components/ui/amount-text';
import { ListRow } from '@/components/ui/list-row';
import type { BillPayment } from '@/lib/api/generated';
import { formatDay } from '@/lib/dates';
import { openRecord } from '@/lib/navigation';
import { CategoryIcon } from './category-icon';
import { PaymentBadge } from './payment-badge';

interface PaymentRowProps {
  payment: BillPayment;
  /** False in one payee's history, where the date leads. */
  showsPayee?: boolean;
}

export function PaymentRow({ payment, showsPayee = true }: PaymentRowProps): ReactElement {
  const { id, payee, amountCents, sendOn, status, failureReason } = payment;
  const isUnpaid = status === 'failed' || status === 'cancelled';
  return (
    <ListRow
      title={showsPayee ? payee.name : formatDay(sendOn)}
      subtitle={[showsPayee && formatDay(sendOn), failureReason].filter(Boolean).join(' · ')}
      leading={showsPayee && <CategoryIcon category={payee.category} />}
      trailing={
        <>
          <AmountText amountCents={amountCents} color={isUnpaid ? 'muted' : undefined} />
          <PaymentBadge payment={payment} />
        </>
      }
      onPress={() => openRecord({ type: 'bill_payment', id })}
    />
  );
}
