import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/ui/card';
import { SummaryRow } from '@/components/ui/summary-row';
import { formatAmount } from '@/shared/amounts';
import type { Currency } from '@/shared/currencies';
import type { InvoiceTotals } from '@/shared/invoice-totals';

interface TotalRowsProps {
  totals: InvoiceTotals;
  taxRatePercent: number;
  currency: Currency;
}

/** The rows of a `Card` that lead from an invoice's lines to its total. */
export function TotalRows({ totals, taxRatePercent, currency }: TotalRowsProps): ReactElement {
  const { t } = useTranslation();
  const { roundingCents, subtotalCents, discountCents, taxCents, totalCents } = totals;
  const renderRow = (label: string, amountCents: number, isTotal = false): ReactElement => (
    <SummaryRow label={label} value={formatAmount(amountCents, currency)} isTotal={isTotal} />
  );
  return (
    <>
      {roundingCents !== 0 && renderRow(t('invoices.lines.rounding'), roundingCents)}
      {(discountCents > 0 || taxRatePercent > 0) &&
        renderRow(t('invoices.lines.subtotal'), subtotalCents)}
      {discountCents > 0 && renderRow(t('invoices.lines.discount'), -discountCents)}
      {taxRatePercent > 0 && renderRow(t('invoices.lines.tax', { rate: taxRatePercent }), taxCents)}
      <Divider />
      {renderRow(t('invoices.lines.total'), totalCents, true)}
    </>
  );
}
