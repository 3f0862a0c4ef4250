import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Receipt } from '@/components/ui/receipt';
import { SummaryRow } from '@/components/ui/summary-row';
import type { Invoice, InvoicePayment, OutsidePaymentPreview } from '@/lib/api/generated';
import { formatShortDate } from '@/lib/dates';
import { formatAmount } from '@/shared/amounts';

interface PaymentReceiptProps {
  invoice: Invoice;
  payment: InvoicePayment;
  preview: OutsidePaymentPreview;
}

export function PaymentReceipt({ invoice, payment, preview }: PaymentReceiptProps): ReactElement {
  const { t } = useTranslation();
  const { remainingCents, debitCents } = preview;
  return (
    <Receipt
      title={t('protection.record.doneTitle')}
      amountCents={payment.amountCents}
      currency={invoice.currency}
      body={t(`protection.record.${remainingCents > 0 ? 'doneRemaining' : 'donePaid'}`, {
        number: invoice.number ?? '',
        amount: formatAmount(remainingCents, invoice.currency),
      })}
    >
      <Card>
        <SummaryRow
          label={t('protection.record.method')}
          value={t(`protection.methods.${payment.method}`)}
        />
        <SummaryRow
          label={t('protection.record.date')}
          value={formatShortDate(payment.receivedOn)}
        />
        {debitCents > 0 && (
          <SummaryRow label={t('protection.record.debited')} value={formatAmount(debitCents)} />
        )}
      </Card>
    </Receipt>
  );
}
