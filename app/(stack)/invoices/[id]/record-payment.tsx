import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordPaymentFlow } from '@/components/invoice-payments/record-payment-flow';
import { StackHeader } from '@/components/ui/header';
import { QueryFallback } from '@/components/ui/query-status';
import { Screen } from '@/components/ui/screen';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { getInvoiceOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export default function RecordPaymentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getInvoiceOptions({ path: { id } }));
  const header = <StackHeader title={t('protection.record.header')} leading="close" />;

  if (query.data) return <RecordPaymentFlow invoice={query.data} header={header} />;
  return (
    <Screen header={header}>
      <QueryFallback query={query} skeleton={<DetailSkeleton />} />
    </Screen>
  );
}
