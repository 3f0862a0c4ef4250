import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AmountText } from '@/components/ui/amount-text';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Account } from '@/lib/api/generated';
import { formatAccountName } from '@/shared/account-names';
import { AccountBadge } from './account-row';

/** The Paidwick account, with the parts that add up to its balance. */
export function AccountCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { balanceCents, availableCents, setAsideCents } = account;
  const figures = [
    { label: t('accounts.setAside'), amountCents: setAsideCents },
    { label: t('accounts.outgoing'), amountCents: balanceCents - availableCents - setAsideCents },
    { label: t('accounts.balance'), amountCents: balanceCents },
  ];
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/accounts/${account.id}`)}
      className="gap-4 rounded-[20px] bg-hero p-5 active:opacity-90"
    >
      <View className="flex-row items-center gap-2">
        <Text variant="row" color="on-hero" className="flex-1">
          {formatAccountName(account)}
        </Text>
        <AccountBadge account={account} />
        <Icon name="chevron-right" color="hero-label" />
      </View>
      <View>
        <Text variant="label" color="hero-label">
          {t('accounts.available')}
        </Text>
        <AmountText variant="amount" color="on-hero" amountCents={availableCents} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 border-t border-on-hero/20 pt-3">
        {figures.map(({ label, amountCents }) => (
          <View key={label}>
            <Text variant="caption" color="hero-label">
              {label}
            </Text>
            <AmountText color="on-hero" amountCents={amountCents} />
          </View>
        ))}
      </View>
    </Pressable>
  );
}
