import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '@/components/ui/card';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import type { Charge } from '@/lib/api/generated';
import { formatAmount } from '@/shared/amounts';

/** Gross, fees and net. Renders nothing for a charge that has not settled, or was returned. */
export function ChargeAmounts({ charge }: { charge: Charge }): ReactElement | null {
  const { t } = useTranslation();
  const {
    currency,
    settlementRate,
    grossUsdCents,
    feeCents,
    netCents,
    guaranteeFeeCents,
    repaidCents,
  } = charge;
  if (grossUsdCents === null || feeCents === null || netCents === null || charge.returnedAt)
    return null;
  return (
    <Card>
      <SummaryRow
        label={t('charges.amounts.gross')}
        value={formatAmount(charge.amountCents, currency)}
      />
      {currency !== 'USD' && settlementRate !== null && (
        <>
          <SummaryRow
            label={t('charges.amounts.rate')}
            value={t('charges.amounts.rateValue', { currency, rate: settlementRate })}
          />
          <SummaryRow label={t('charges.amounts.grossUsd')} value={formatAmount(grossUsdCents)} />
        </>
      )}
      <SummaryRow label={t('charges.amounts.fee')} value={formatAmount(-feeCents)} />
      {guaranteeFeeCents > 0 && (
        <SummaryRow
          label={t('charges.amounts.guaranteeFee')}
          value={formatAmount(-guaranteeFeeCents)}
        />
      )}
      {repaidCents > 0 && (
        <SummaryRow label={t('charges.amounts.repaid')} value={formatAmount(-repaidCents)} />
      )}
      <Divider />
      <SummaryRow isTotal label={t('charges.amounts.received')} value={formatAmount(netCents)} />
      {repaidCents > 0 && (
        <Text variant="caption" color="muted">
          {t('charges.amounts.repaidNote')}
        </Text>
      )}
    </Card>
  );
}
