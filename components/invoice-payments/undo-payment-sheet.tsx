import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { MoneyButton } from '@/components/ui/money-button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMoneyAction } from '@/hooks/use-money-action';
import type { InvoicePayment } from '@/lib/api/generated';
import { showToast } from '@/lib/stores/toast';
import { formatAmount } from '@/shared/amounts';
import type { Currency } from '@/shared/currencies';

interface UndoPaymentSheetProps {
  payment: InvoicePayment;
  currency: Currency;
  onClose(): void;
}

export function UndoPaymentSheet({
  payment,
  currency,
  onClose,
}: UndoPaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const action = useMoneyAction('undoOutsidePayment');
  const amount = formatAmount(payment.amountCents, currency);
  const creditCents = payment.repaidCents + payment.guaranteeFeeCents;

  function undoPayment(): void {
    action.submit({
      variables: { path: { id: payment.id } },
      summary: t('protection.payments.undoSummary', { amount }),
      onSuccess() {
        onClose();
        showToast(t('protection.payments.undoDone'));
      },
    });
  }

  const footer = (
    <>
      <MoneyButton
        action={action}
        label={t('protection.payments.undo')}
        variant="destructive"
        onPress={undoPayment}
      />
      <Button
        label={t('protection.payments.keep')}
        variant="plain"
        isDisabled={action.isPending}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet isOpen title={t('protection.payments.undoTitle')} footer={footer} onClose={onClose}>
      <Text color="muted">{t('protection.payments.undoBody', { amount })}</Text>
      {creditCents > 0 && (
        <Notice body={t('protection.payments.undoCredit', { amount: formatAmount(creditCents) })} />
      )}
    </Sheet>
  );
}
