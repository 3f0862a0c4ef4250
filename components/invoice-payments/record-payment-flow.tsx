import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { FormError } from '@/components/ui/form-fields';
import { MoneyButton } from '@/components/ui/money-button';
import { Screen } from '@/components/ui/screen';
import { useRecordPayment } from '@/hooks/invoice-payments/use-record-payment';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { Invoice } from '@/lib/api/generated';
import { goBack } from '@/lib/navigation';
import { isInvoiceOpen } from '@/shared/invoice-rules';
import { DebitSheet } from './debit-sheet';
import { PaymentFields } from './payment-fields';
import { PaymentReceipt } from './payment-receipt';

function UnpayableState({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const reason = invoice.isPaymentProcessing ? 'processing' : 'closed';
  return (
    <EmptyState
      icon={invoice.isPaymentProcessing ? 'hourglass-top' : 'task-alt'}
      title={t(`protection.record.${reason}Title`)}
      body={t(`protection.record.${reason}Body`, { client: invoice.clientName })}
      action={{ label: t('protection.offer.backToInvoice'), onPress: goBack }}
    />
  );
}

interface RecordPaymentFlowProps {
  invoice: Invoice;
  header: ReactElement;
}

export function RecordPaymentFlow({ invoice, header }: RecordPaymentFlowProps): ReactElement {
  const { t } = useTranslation();
  const { form, action, review, isPreviewing, submitForm, recordPayment, cancelReview } =
    useRecordPayment(invoice);
  // While the request is unanswered, a refreshed invoice may already show this very payment.
  const isPayable = action.isPending || (isInvoiceOpen(invoice) && !invoice.isPaymentProcessing);
  const guard = useDiscardGuard(form.formState.isDirty && isPayable && !action.result);

  if (action.result && review) {
    return <PaymentReceipt invoice={invoice} payment={action.result} preview={review.preview} />;
  }
  if (!isPayable) {
    return (
      <Screen header={header}>
        <UnpayableState invoice={invoice} />
      </Screen>
    );
  }

  const debitReview = review && review.preview.debitCents > 0 ? review : null;
  const footer = (
    <>
      <FormError control={form.control} />
      <MoneyButton
        action={debitReview ? undefined : action}
        label={t('protection.record.submit')}
        isLoading={isPreviewing}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <PaymentFields control={form.control} invoice={invoice} />
      {debitReview && (
        <DebitSheet
          invoice={invoice}
          review={debitReview}
          action={action}
          onConfirm={() => recordPayment(debitReview)}
          onClose={cancelReview}
        />
      )}
      {guard.sheet}
    </Screen>
  );
}
