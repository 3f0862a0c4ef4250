import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryRow } from '@/components/ui/summary-row';
import { formatAmount } from '@/shared/amounts';

interface FeeRowProps {
  terms: { feeBasisPoints: number; feeCents: number };
}

export function FeeRow({ terms }: FeeRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SummaryRow
      label={t('protection.rows.fee', { percent: terms.feeBasisPoints / 100 })}
      value={formatAmount(-terms.feeCents)}
    />
  );
}
