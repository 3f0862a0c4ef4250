import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard } from '@/components/ui/hero-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { calculateOutgoingCents } from '@/lib/accounts';
import type { Account } from '@/lib/api/generated';
import { formatAccountName } from '@/shared/account-names';

/** The Paidwick account, with the parts that add up to its balance. */
export function AccountCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const heading = (
    <View className="mb-3 flex-row items-center gap-2">
      <Text variant="row" color="on-hero" className="flex-1">
        {formatAccountName(account)}
      </Text>
      <Icon name="chevron-right" color="hero-label" />
    </View>
  );
  return (
    <HeroCard
      heading={heading}
      label={t('accounts.available')}
      amountCents={account.availableCents}
      subtotals={[
        { label: t('accounts.setAside'), amountCents: account.setAsideCents },
        { label: t('accounts.outgoing'), amountCents: calculateOutgoingCents(account) },
        { label: t('accounts.balance'), amountCents: account.balanceCents },
      ]}
      onPress={() => router.push(`/accounts/${account.id}`)}
    />
  );
}
