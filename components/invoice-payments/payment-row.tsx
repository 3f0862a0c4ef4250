import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '@/components/ui/amount-text';
import { Badge } from '@/components/ui/badge';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { InvoicePayment } from '@/lib/api/generated';
import { formatDay } from '@/lib/dates';
import { openRecord } from '@/lib/navigation';
import { formatAmount } from '@/shared/amounts';
import type { Currency } from '@/shared/currencies';

const METHOD_ICONS: Record<InvoicePayment['method'], IconName> = {
  online: 'credit-card',
  check: 'receipt-long',
  cash: 'payments',
  wire: 'account-balance',
  other: 'attach-money',
};

interface PaymentRowProps {
  payment: InvoicePayment;
  currency: Currency;
  onUndo(): void;
}

/** An online payment opens its charge. A recorded one offers to undo it. */
export function PaymentRow({ payment, currency, onUndo }: PaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const { method, chargeId, reducedCents } = payment;
  const isReversed = payment.reversedAt !== null;
  const undoHandler = !chargeId && !isReversed ? onUndo : undefined;
  const reduction =
    reducedCents > 0 &&
    t('protection.payments.reduced', { amount: formatAmount(reducedCents, currency) });
  return (
    <ListRow
      leading={<IconDisc name={METHOD_ICONS[method]} tone={isReversed ? 'muted' : 'success'} />}
      title={t(`protection.methods.${method}`)}
      subtitle={[formatDay(payment.receivedOn), payment.note, reduction]
        .filter(Boolean)
        .join(' · ')}
      subtitleLineCount={8}
      onPress={chargeId ? () => openRecord({ type: 'charge', id: chargeId }) : undoHandler}
      trailing={
        <>
          <AmountText
            amountCents={payment.amountCents}
            currency={currency}
            color={isReversed ? 'muted' : 'foreground'}
          />
          {isReversed && (
            <Badge label={t(`protection.payments.${chargeId ? 'returned' : 'undone'}`)} />
          )}
          {undoHandler && (
            <Text variant="label" color="primary">
              {t('protection.payments.undoLink')}
            </Text>
          )}
        </>
      }
    />
  );
}
