import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { MoneyButton } from '@/components/ui/money-button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import type { PaymentReview } from '@/hooks/invoice-payments/use-record-payment';
import type { MoneyActionState } from '@/hooks/use-money-action';
import type { Invoice } from '@/lib/api/generated';
import { formatAmount } from '@/shared/amounts';

interface DebitSheetProps {
  invoice: Invoice;
  review: PaymentReview;
  action: MoneyActionState;
  onConfirm(): void;
  onClose(): void;
}

/** Confirms a payment whose recording takes the funding, or the guarantee's fee, from the account. */
export function DebitSheet(props: DebitSheetProps): ReactElement {
  const { invoice, review, action, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const { repaidCents, debitCents, availableAfterCents } = review.preview;
  const isRepayment = repaidCents > 0;
  const amount = formatAmount(debitCents);

  const footer = (
    <>
      <MoneyButton
        action={action}
        label={t('protection.record.confirm', { amount })}
        onPress={onConfirm}
      />
      <Button
        label={t('common.cancel')}
        variant="plain"
        isDisabled={action.isPending}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet
      isOpen
      title={t('protection.record.confirmTitle', { amount })}
      footer={footer}
      onClose={onClose}
    >
      <Text color="muted">
        {t(`protection.record.${isRepayment ? 'repaymentBody' : 'feeBody'}`, {
          number: invoice.number ?? '',
          client: invoice.clientName,
        })}
      </Text>
      {availableAfterCents < 0 && (
        <Notice
          tone="warning"
          title={t('protection.record.overdrawnTitle')}
          body={t('protection.record.overdrawnBody', {
            amount: formatAmount(-availableAfterCents),
          })}
        />
      )}
      <Card>
        <SummaryRow
          label={t('protection.record.availableNow')}
          value={formatAmount(availableAfterCents + debitCents)}
        />
        <SummaryRow
          label={t(`protection.record.${isRepayment ? 'repayment' : 'guaranteeFee'}`)}
          value={formatAmount(-debitCents)}
        />
        <Divider />
        <SummaryRow
          label={t('protection.record.availableAfter')}
          value={formatAmount(availableAfterCents)}
          valueColor={availableAfterCents < 0 ? 'error' : undefined}
          isTotal
        />
      </Card>
    </Sheet>
  );
}
