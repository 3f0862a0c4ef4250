import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BillerSearch } from '@/components/bills/biller-search';

/** Chooses a tax office, then opens bill pay with this goal as the source. */
export default function PayTaxScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: goalId } = useLocalSearchParams<{ id: string }>();
  return (
    <BillerSearch
      title={t('goals.tax.chooseOffice')}
      category="tax"
      onSelectPayee={({ id }) => router.replace(`/bills/pay?payeeId=${id}&goalId=${goalId}`)}
    />
  );
}
