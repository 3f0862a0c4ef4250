import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '@/components/ui/card';
import { Receipt } from '@/components/ui/receipt';
import { SummaryRow } from '@/components/ui/summary-row';
import type { Protection } from '@/lib/api/generated';
import { formatShortDate } from '@/lib/dates';
import { formatAmount } from '@/shared/amounts';
import { FeeRow } from './fee-row';

export function RequestReceipt({ protection }: { protection: Protection }): ReactElement {
  const { t } = useTranslation();
  const { option, guaranteeDate, netCents } = protection;
  return (
    <Receipt title={t('protection.offer.doneTitle')} body={t('protection.offer.doneBody')}>
      <Card>
        <SummaryRow label={t('protection.rows.option')} value={t(`protection.options.${option}`)} />
        <SummaryRow
          label={t('protection.rows.paidOn')}
          value={
            guaranteeDate
              ? t('protection.rows.byDate', { date: formatShortDate(guaranteeDate) })
              : t('protection.rows.onApproval')
          }
        />
        <FeeRow terms={protection} />
        <Divider />
        <SummaryRow
          label={t('protection.rows.youReceive')}
          value={formatAmount(netCents)}
          isTotal
        />
      </Card>
    </Receipt>
  );
}
