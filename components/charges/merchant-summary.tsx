import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '@/components/ui/amount-text';
import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ChargeSummary } from '@/lib/api/generated';

function Figure({ label, amountCents }: { label: string; amountCents: number }): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <AmountText amountCents={amountCents} />
    </View>
  );
}

export function MerchantSummary({ summary }: { summary: ChargeSummary }): ReactElement {
  const { t } = useTranslation();
  const { statementDescriptor } = summary;
  return (
    <Card className="gap-3">
      <View accessible>
        <Text variant="caption" color="muted">
          {t('charges.tab.received', { count: summary.periodDays })}
        </Text>
        <AmountText variant="amount" amountCents={summary.netCents} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        <Figure label={t('charges.tab.charged')} amountCents={summary.grossCents} />
        <Figure label={t('charges.tab.fees')} amountCents={summary.feeCents} />
        <Figure label={t('charges.tab.refunded')} amountCents={summary.refundedCents} />
      </View>
      <Divider />
      <View className="flex-row items-center gap-2">
        <Icon name={statementDescriptor ? 'verified' : 'hourglass-top'} size={16} color="primary" />
        <Text variant="caption" color="muted" className="flex-1">
          {statementDescriptor
            ? t('charges.tab.descriptor', { name: statementDescriptor })
            : t('charges.tab.merchantPending')}
        </Text>
      </View>
    </Card>
  );
}
