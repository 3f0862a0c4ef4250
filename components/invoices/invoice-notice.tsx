import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import type { Invoice } from '@/lib/api/generated';
import { isInvoiceUndelivered } from '@/lib/invoices/timeline';

/** Explains the state that needs it: a pending payment, a refused e-mail or a reissue. */
export function InvoiceNotice({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { t } = useTranslation();
  if (invoice.isPaymentProcessing) {
    return (
      <Notice
        icon="hourglass-top"
        title={t('invoices.detail.processing.title')}
        body={t('invoices.detail.processing.body')}
      />
    );
  }
  if (isInvoiceUndelivered(invoice)) {
    return (
      <Notice
        tone="warning"
        title={t('invoices.detail.undelivered.title')}
        body={t('invoices.detail.undelivered.body', { email: invoice.clientEmail })}
        action={{
          label: t('invoices.detail.undelivered.action'),
          onPress: () => router.push(`/clients/${invoice.clientId}/edit`),
        }}
      />
    );
  }
  if (!invoice.replacedById) return null;
  return (
    <Notice
      body={t('invoices.detail.replaced.body')}
      action={{
        label: t('invoices.detail.replaced.action'),
        onPress: () => router.push(`/invoices/${invoice.replacedById}`),
      }}
    />
  );
}
