import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordPaymentFlow } from '@/components/invoice-payments/record-payment-flow';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { StackHeader } from '@/components/ui/header';
import { getInvoiceOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export default function RecordPaymentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getInvoiceOptions({ path: { id } }));
  const header = <StackHeader title={t('protection.record.header')} leading="close" />;

  if (query.data) return <RecordPaymentFlow invoice={query.data} header={header} />;
  return <FallbackScreen header={header} query={query} />;
}
