import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { SummaryRow } from '@/components/ui/summary-row';
import { formatLongDate } from '@/lib/dates';

interface TransferSummaryProps {
  fromName: string;
  toName: string;
  scheduledFor: string;
  memo: string;
  arrival?: string;
}

export function TransferSummary({
  fromName,
  toName,
  scheduledFor,
  memo,
  arrival,
}: TransferSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SummaryRow label={t('transfers.from')} value={fromName} />
      <SummaryRow label={t('transfers.to')} value={toName} />
      <SummaryRow label={t('transfers.date')} value={formatLongDate(scheduledFor)} />
      {arrival ? <SummaryRow label={t('transfers.arrives')} value={arrival} /> : null}
      <SummaryRow label={t('transfers.fee')} value={t('transfers.free')} />
      {memo ? <SummaryRow label={t('transfers.memo')} value={memo} /> : null}
    </Card>
  );
}
