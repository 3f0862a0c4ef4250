import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefundFlow } from '@/components/charges/refund-flow';
import { StackHeader } from '@/components/ui/header';
import { QueryFallback } from '@/components/ui/query-status';
import { Screen } from '@/components/ui/screen';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { useCharge } from '@/hooks/charges/use-charge';

export default function RefundScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCharge(id);
  if (query.data) return <RefundFlow charge={query.data} />;
  return (
    <Screen header={<StackHeader title={t('charges.refund.title')} leading="close" />}>
      <QueryFallback query={query} skeleton={<DetailSkeleton />} />
    </Screen>
  );
}
