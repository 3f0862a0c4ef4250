import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TotalRows } from '@/components/invoices/total-rows';
import { AmountText } from '@/components/ui/amount-text';
import { Card } from '@/components/ui/card';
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
  const values = useDraftValues(form);
  const totals = calculateDraftTotals(values);
  const taxRatePercent = readTaxRatePercent(values.taxRate);
  if (totals.roundingCents === 0 && totals.discountCents === 0 && taxRatePercent === 0) return null;
  return (
    <Card>
      <TotalRows totals={totals} taxRatePercent={taxRatePercent} currency={values.currency} />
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
      <Text color="muted">{t('invoices.lines.total')}</Text>
      <View className="shrink items-end">
        <AmountText variant="heading" amountCents={totalCents} currency={currency} />
        {usdRate !== undefined && (
          <Text variant="caption" color="muted">
            {t('invoices.approximate', {
              amount: formatAmount(convertToUsdCents(totalCents, currency, usdRate)),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}
