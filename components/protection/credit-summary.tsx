import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { CreditProfile } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n';

/** Rounds down, so that a rate just short of a goal never shows as the goal. */
export function formatOnTimeRate({ onTimeCount, paidCount }: CreditProfile): string {
  if (paidCount === 0) return i18n.t('protection.credit.noRate');
  return `${Math.floor((onTimeCount * 100) / paidCount)}%`;
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-1">
      <Text variant="label" color="hero-label">
        {label}
      </Text>
      <Text variant="amount" color="on-hero" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </View>
  );
}

export function CreditSummary({ profile }: { profile: CreditProfile }): ReactElement {
  const { t } = useTranslation();
  const { protectedCount, paidCount, onTimeCount } = profile;
  return (
    <View className="gap-3 rounded-[20px] bg-hero p-5">
      <View className="flex-row items-end gap-2">
        <Figure label={t('protection.credit.protectedCount')} value={String(protectedCount)} />
        <Figure label={t('protection.credit.onTimeRate')} value={formatOnTimeRate(profile)} />
      </View>
      <View className="h-px bg-on-hero/20" />
      <Text variant="caption" color="hero-label">
        {paidCount > 0
          ? t('protection.credit.rateBasis', { count: paidCount, onTimeCount })
          : t('protection.credit.noPayments')}
      </Text>
    </View>
  );
}
