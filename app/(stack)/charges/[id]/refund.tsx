import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefundFlow } from '@/components/charges/refund-flow';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { StackHeader } from '@/components/ui/header';
import { useCharge } from '@/hooks/charges/use-charge';

export default function RefundScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCharge(id);
  if (query.data) return <RefundFlow charge={query.data} />;
  return (
    <FallbackScreen
      header={<StackHeader title={t('charges.refund.title')} leading="close" />}
      query={query}
    />
  );
}
