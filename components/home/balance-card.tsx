import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { AmountText } from '@/components/ui/amount-text';
import { Text } from '@/components/ui/text';
import type { Home, HomeTotals } from '@/lib/api/generated';
import { mergeClasses } from '@/lib/class-names';

const MINIMUM_COLUMN_LAYOUT_WIDTH = 360;
const MAXIMUM_COLUMN_LAYOUT_CENTS = 9_999_999;

/** Three columns, or three rows when the screen is narrow, the text large or the total long. */
function Subtotals({ totals }: { totals: HomeTotals }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasColumns =
    width / fontScale >= MINIMUM_COLUMN_LAYOUT_WIDTH &&
    totals.totalCents <= MAXIMUM_COLUMN_LAYOUT_CENTS;
  const subtotals = [
    { label: t('home.setAside'), amountCents: totals.setAsideCents },
    { label: t('home.linkedBanks'), amountCents: totals.linkedCents },
    { label: t('home.total'), amountCents: totals.totalCents },
  ];
  return (
    <View
      className={mergeClasses(
        'mt-2.5 gap-1 border-t border-on-hero/20 pt-3.5',
        hasColumns && 'flex-row justify-between',
      )}
    >
      {subtotals.map(({ label, amountCents }) => (
        <View
          key={label}
          className={
            hasColumns ? undefined : 'flex-row flex-wrap items-baseline justify-between gap-x-2'
          }
        >
          <Text variant="label" color="hero-label">
            {label}
          </Text>
          <AmountText amountCents={amountCents} color="on-hero" className="font-inter-bold" />
        </View>
      ))}
    </View>
  );
}

/** An owner with only linked banks has nothing to break down, so their card shows one figure. */
export function BalanceCard({ home: { accounts, totals, isDemo } }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const internalAccount = accounts.find(({ kind }) => kind === 'internal');
  return (
    <Pressable
      role="button"
      onPress={() =>
        router.navigate(internalAccount ? `/accounts/${internalAccount.id}` : '/money')
      }
      className="rounded-[20px] bg-hero p-5 active:opacity-90"
    >
      <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-2">
        <Text variant="label" color="hero-label">
          {t(internalAccount ? 'home.available' : 'home.inLinkedBanks')}
        </Text>
        {isDemo && (
          <Text variant="caption" color="hero-label" className="text-[11px]">
            {t('common.demo')}
          </Text>
        )}
      </View>
      <AmountText
        variant="amount"
        color="on-hero"
        amountCents={internalAccount ? totals.availableCents : totals.linkedCents}
      />
      {internalAccount && <Subtotals totals={totals} />}
    </Pressable>
  );
}
