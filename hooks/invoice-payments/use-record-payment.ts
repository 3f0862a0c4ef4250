import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showRequestError, useAppForm } from '@/hooks/use-app-form';
import { useToday } from '@/hooks/use-current-user';
import { useMoneyAction } from '@/hooks/use-money-action';
import type {
  Invoice,
  OutsideMethod,
  OutsidePaymentInput,
  OutsidePaymentPreview,
} from '@/lib/api/generated';
import { previewOutsidePayment } from '@/lib/api/generated/sdk.gen';
import { readAmountCents } from '@/lib/validation';
import { formatAmount, formatAmountInput } from '@/shared/amounts';

export interface PaymentValues {
  amount: string;
  method: OutsideMethod;
  receivedOn: string;
  note: string;
}

/** A payment that is ready to record, with what the server says it will do. */
export interface PaymentReview {
  input: OutsidePaymentInput;
  preview: OutsidePaymentPreview;
}

/** Records a payment at once when it moves no money, and otherwise after the owner confirms. */
export function useRecordPayment(invoice: Invoice) {
  const { t } = useTranslation();
  const { id, currency } = invoice;
  const form = useAppForm<PaymentValues>({
    amount: formatAmountInput(invoice.amountDueCents, currency),
    method: 'check',
    receivedOn: useToday(),
    note: '',
  });
  const action = useMoneyAction('recordOutsidePayment');
  const [review, setReview] = useState<PaymentReview | null>(null);

  function showRefusal(error: unknown): void {
    setReview(null);
    action.reset();
    showRequestError(form, error, { amountCents: 'amount' });
  }

  function recordPayment({ input, preview }: PaymentReview): void {
    action.submit({
      variables: { path: { id }, body: { ...input, confirmedDebitCents: preview.debitCents } },
      summary: t('protection.record.summary', {
        amount: formatAmount(input.amountCents, currency),
      }),
      onError: showRefusal,
    });
  }

  const previewMutation = useMutation({
    meta: { isReadOnly: true },
    async mutationFn({ amount, ...details }: PaymentValues): Promise<PaymentReview> {
      const amountCents = readAmountCents(amount, currency) ?? 0;
      const { data } = await previewOutsidePayment({
        path: { id },
        query: { amountCents },
        throwOnError: true,
      });
      return { input: { ...details, amountCents }, preview: data };
    },
  });

  function acceptReview(newReview: PaymentReview): void {
    setReview(newReview);
    if (newReview.preview.debitCents === 0) recordPayment(newReview);
  }

  return {
    form,
    action,
    review,
    isPreviewing: previewMutation.isPending,
    submitForm: form.handleSubmit((values) =>
      previewMutation.mutate(values, { onSuccess: acceptReview, onError: showRefusal }),
    ),
    recordPayment,
    cancelReview(): void {
      if (!action.isPending) setReview(null);
    },
  };
}
