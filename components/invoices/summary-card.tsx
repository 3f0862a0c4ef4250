import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AmountText } from '@/components/ui/amount-text';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { InvoiceSummary } from '@/lib/api/generated';
import { mergeClasses } from '@/lib/class-names';
import { formatAmount } from '@/shared/amounts';

const CHART_HEIGHT = 72;
const MINIMUM_BAR_HEIGHT = 4;

function formatMonth(month: string, format: 'MMM' | 'MMMM'): string {
  return moment(month, 'YYYY-MM').format(format);
}

function Figure(props: { label: string; amountCents: number; className?: string }): ReactElement {
  return (
    <View className={props.className}>
      <Text variant="caption" color="muted">
        {props.label}
      </Text>
      <AmountText variant="heading" amountCents={props.amountCents} />
    </View>
  );
}

/** What is unpaid, above a chart of what was paid. Pressing a bar shows that month's figure. */
export function SummaryCard({ summary }: { summary: InvoiceSummary }): ReactElement {
  const { t } = useTranslation();
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const { paidByMonth } = summary;
  const selection = paidByMonth.find(({ month }) => month === selectedMonth);
  const highlightedMonth = (selection ?? paidByMonth.at(-1))?.month;
  const amounts = paidByMonth.map(({ totalUsdCents }) => totalUsdCents);
  const largestCents = Math.max(...amounts);
  const describeMonth = (month: string): string =>
    t('invoices.list.paidIn', { month: formatMonth(month, 'MMMM') });

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-1">
        <Figure label={t('invoices.list.waiting')} amountCents={summary.amountDueUsdCents} />
        <Figure
          className="grow items-end"
          label={selection ? describeMonth(selection.month) : t('invoices.list.paidRecently')}
          amountCents={selection?.totalUsdCents ?? amounts.reduce((sum, cents) => sum + cents, 0)}
        />
      </View>
      <View className="-mx-2 flex-row items-end">
        {paidByMonth.map(({ month, totalUsdCents }) => (
          <Pressable
            key={month}
            role="button"
            aria-label={`${describeMonth(month)}, ${formatAmount(totalUsdCents)}`}
            onPress={() => setSelectedMonth(month === selectedMonth ? null : month)}
            className="min-h-11 flex-1 justify-end gap-1.5 self-stretch px-2 active:opacity-70"
          >
            <View
              className={mergeClasses(
                'rounded-md',
                month === highlightedMonth ? 'bg-primary' : 'bg-primary/35',
              )}
              style={{
                height: MINIMUM_BAR_HEIGHT + (CHART_HEIGHT * totalUsdCents) / (largestCents || 1),
              }}
            />
            <Text
              variant="caption"
              color={month === selectedMonth ? 'foreground' : 'muted'}
              maxFontSizeMultiplier={1.2}
              className="-mx-2 text-center"
            >
              {formatMonth(month, 'MMM')}
            </Text>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
