import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '@/components/ui/hero-card';
import type { Home } from '@/lib/api/generated';

/** An owner with only linked banks has nothing to break down, so their card shows one figure. */
export function BalanceCard({ home: { accounts, totals, isDemo } }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const internalAccount = accounts.find(({ kind }) => kind === 'internal');
  const note = isDemo ? t('common.demo') : undefined;
  if (!internalAccount) {
    return (
      <HeroCard
        label={t('home.inLinkedBanks')}
        note={note}
        amountCents={totals.linkedCents}
        onPress={() => router.navigate('/money')}
      />
    );
  }
  return (
    <HeroCard
      label={t('accounts.available')}
      note={note}
      amountCents={totals.availableCents}
      subtotals={[
        { label: t('accounts.setAside'), amountCents: totals.setAsideCents },
        { label: t('accounts.linked.title'), amountCents: totals.linkedCents },
        { label: t('home.total'), amountCents: totals.totalCents },
      ]}
      onPress={() => router.push(`/accounts/${internalAccount.id}`)}
    />
  );
}
