import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import type { Invoice } from '@/lib/api/generated';
import {
  resendInvoice,
  sendInvoiceReminder,
  stopInvoiceSeries,
  voidInvoice,
} from '@/lib/api/generated/sdk.gen';
import { cacheInvoice } from '@/lib/invoices/cache';
import { showToast } from '@/lib/stores/toast';
import { formatAmount } from '@/shared/amounts';

export type ConfirmedAction = 'remind' | 'resend' | 'stopSeries' | 'void' | 'reissue';

function sendActionRequest(action: ConfirmedAction, id: string): Promise<{ data: Invoice }> {
  const options = { path: { id }, throwOnError: true } as const;
  switch (action) {
    case 'remind':
      return sendInvoiceReminder(options);
    case 'resend':
      return resendInvoice(options);
    case 'stopSeries':
      return stopInvoiceSeries(options);
    case 'void':
    case 'reissue':
      return voidInvoice({ ...options, body: { reissue: action === 'reissue' } });
  }
}

interface ActionSheetProps {
  action: ConfirmedAction;
  invoice: Invoice;
  onClose(): void;
}

/** Confirms an action that mails the client or cannot be undone. Mount it only while it is open. */
export function ActionSheet({ action, invoice, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const values = {
    number: invoice.number ?? '',
    client: invoice.clientName,
    amount: formatAmount(invoice.amountDueCents, invoice.currency),
  };
  const request = useMutation({
    mutationFn: () => sendActionRequest(action, invoice.id),
    onSuccess({ data: result }) {
      cacheInvoice(result);
      onClose();
      if (action === 'reissue') router.replace(`/invoices/${result.replacedById}/edit`);
      else showToast(t(`invoices.${action}.done`, values));
    },
  });

  const isVoiding = action === 'void' || action === 'reissue';
  const { series } = invoice;
  const endsSeries = series?.templateInvoiceId === invoice.id && series.nextRunDate !== null;
  return (
    <ConfirmSheet
      isOpen
      title={t(`invoices.${action}.title`, values)}
      body={t(`invoices.${action}.body`, values)}
      confirmLabel={t(`invoices.${action}.confirm`)}
      cancelLabel={action === 'stopSeries' ? t('invoices.stopSeries.cancel') : undefined}
      isDestructive={isVoiding || action === 'stopSeries'}
      request={request}
      onConfirm={() => request.mutate()}
      onClose={onClose}
    >
      {isVoiding && invoice.protectionId !== null && (
        <Notice tone="warning" body={t('invoices.void.endsProtection')} />
      )}
      {action === 'void' && endsSeries && (
        <Notice tone="warning" body={t('invoices.void.endsSeries')} />
      )}
    </ConfirmSheet>
  );
}
