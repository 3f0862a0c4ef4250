import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '@/components/ui/amount-text';
import { Card, Divider } from '@/components/ui/card';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import type { DraftForm } from '@/hooks/invoice-editor/use-draft-form';
import { useUsdRate } from '@/hooks/invoice-editor/use-usd-rate';
import { calculateDraftTotals, readTaxRatePercent } from '@/lib/invoice-editor/draft-input';
import type { DraftValues } from '@/lib/invoice-editor/draft-values';
import { convertToUsdCents, formatAmount } from '@/shared/amounts';

function useDraftValues({ control }: DraftForm): DraftValues {
  return useWatch({ control }) as DraftValues;
}

/** How the lines add up to the total. Renders nothing while the total is just their sum. */
export function TotalsCard({ form }: { form: DraftForm }): ReactElement | null {
  const { t } = useTranslation();
  const values = useDraftValues(form);
  const { roundingCents, subtotalCents, discountCents, taxCents, totalCents } =
    calculateDraftTotals(values);
  const percent = readTaxRatePercent(values.taxRate);
  if (roundingCents === 0 && discountCents === 0 && percent === 0) return null;

  const renderRow = (label: string, amountCents: number, isTotal = false) => (
    <SummaryRow label={label} value={formatAmount(amountCents, values.currency)} {...{ isTotal }} />
  );
  return (
    <Card>
      {roundingCents !== 0 && renderRow(t('editor.totals.rounding'), roundingCents)}
      {renderRow(t('editor.totals.subtotal'), subtotalCents)}
      {discountCents > 0 && renderRow(t('editor.totals.discount'), -discountCents)}
      {percent > 0 && renderRow(t('editor.totals.tax', { percent }), taxCents)}
      <Divider />
      {renderRow(t('editor.totals.total'), totalCents, true)}
    </Card>
  );
}

/** The total above the buttons, with its approximate USD value for a foreign currency. */
export function LiveTotal({ form }: { form: DraftForm }): ReactElement {
  const { t } = useTranslation();
  const values = useDraftValues(form);
  const { currency } = values;
  const { totalCents } = calculateDraftTotals(values);
  const usdRate = useUsdRate(currency);
  return (
    <View accessible testID="live-total" className="flex-row items-center justify-between gap-3">
      <Text color="muted">{t('editor.totals.total')}</Text>
      <View className="shrink items-end">
        <AmountText variant="heading" amountCents={totalCents} currency={currency} />
        {usdRate !== undefined && (
          <Text variant="caption" color="muted">
            {t('editor.totals.usdValue', {
              amount: formatAmount(convertToUsdCents(totalCents, currency, usdRate)),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}
