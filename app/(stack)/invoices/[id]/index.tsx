import { useQuery } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoicePaymentList } from '@/components/invoice-payments/invoice-payment-list';
import { ActionSheet } from '@/components/invoices/action-sheet';
import { DuplicateSheet } from '@/components/invoices/duplicate-sheet';
import {
  InvoiceMenu,
  InvoiceQuickActions,
  type InvoiceSheetName,
} from '@/components/invoices/invoice-actions';
import { InvoiceHero } from '@/components/invoices/invoice-hero';
import { InvoiceLines } from '@/components/invoices/invoice-lines';
import { InvoiceNotice } from '@/components/invoices/invoice-notice';
import { InvoiceSettings } from '@/components/invoices/invoice-settings';
import { InvoiceProtectionCard } from '@/components/protection/invoice-protection-card';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/header';
import { QueryScreen } from '@/components/ui/query-screen';
import { Timeline } from '@/components/ui/timeline';
import { useToday } from '@/hooks/use-current-user';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { getInvoiceOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { buildTimelineSteps } from '@/lib/invoices/timeline';
import { useIsOffline } from '@/lib/stores/connection';
import { isInvoiceOpen } from '@/shared/invoice-rules';

export default function InvoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const today = useToday();
  const isOffline = useIsOffline();
  const query = useQuery(getInvoiceOptions({ path: { id } }));
  useRefetchOnFocus(query);
  const [sheetName, setSheetName] = useState<InvoiceSheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);

  // The cache can still hold the draft of an invoice that was just sent, so wait for the refetch.
  const isDraft = query.data?.status === 'draft';
  if (isDraft && !query.isFetching) return <Redirect href={`/invoices/${id}/edit`} />;
  const data = isDraft ? undefined : query.data;

  return (
    <QueryScreen
      query={{ ...query, data }}
      header={
        <StackHeader title={data?.number ?? t('invoices.invoice')}>
          {data && <InvoiceMenu invoice={data} onOpenSheet={setSheetName} />}
        </StackHeader>
      }
      footer={(invoice) =>
        isInvoiceOpen(invoice) && (
          <Button
            variant="secondary"
            label={t('invoices.detail.recordPayment')}
            isDisabled={isOffline || invoice.isPaymentProcessing}
            onPress={() => router.push(`/invoices/${id}/record-payment`)}
          />
        )
      }
    >
      {(invoice) => (
        <>
          <InvoiceHero invoice={invoice} />
          <InvoiceQuickActions invoice={invoice} onOpenSheet={setSheetName} />
          <InvoiceNotice invoice={invoice} />
          <Timeline steps={buildTimelineSteps(invoice, today)} />
          <InvoiceProtectionCard invoice={invoice} />
          <InvoiceLines invoice={invoice} />
          <InvoicePaymentList invoice={invoice} />
          <InvoiceSettings invoice={invoice} onStopSeries={() => setSheetName('stopSeries')} />
          {sheetName === 'duplicate' && <DuplicateSheet invoice={invoice} onClose={closeSheet} />}
          {sheetName !== null && sheetName !== 'duplicate' && (
            <ActionSheet action={sheetName} invoice={invoice} onClose={closeSheet} />
          )}
        </>
      )}
    </QueryScreen>
  );
}
