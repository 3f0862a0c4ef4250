import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountHero } from '@/components/ui/amount-hero';
import { Badge } from '@/components/ui/badge';
import { QuickActions } from '@/components/ui/quick-actions';
import { useLinkedBankActions } from '@/hooks/accounts/use-linked-bank-actions';
import { formatSyncTime } from '@/lib/accounts';
import { goBack } from '@/lib/navigation';
import { useIsOffline } from '@/lib/stores/connection';
import { addAccountMask } from '@/shared/account-names';
import { formatAmount } from '@/shared/amounts';
import { AccountAlert } from './account-alert';
import type { AccountSummaryProps } from './internal-summary';
import { LinkedBankMenu } from './linked-bank-menu';

/** The top of a linked bank's screen. */
export function LinkedSummary({ account, exportAction }: AccountSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { isSyncing, syncAccount } = useLinkedBankActions(account);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const cannotRead = isOffline || account.needsReconnect;
  return (
    <>
      <AmountHero
        label={t('accounts.detail.bankAvailable', {
          name: addAccountMask(account.name, account.last4),
        })}
        amountCents={account.availableCents}
        caption={t('accounts.detail.balanceCaption', {
          balance: formatAmount(account.balanceCents),
        })}
      >
        <Badge label={t('accounts.linked.readMostly')} />
        <Badge
          label={formatSyncTime(account)}
          tone={account.needsReconnect ? 'warning' : 'muted'}
        />
        {account.isPayoutAccount && <Badge label={t('accounts.linked.payouts')} tone="primary" />}
      </AmountHero>
      <AccountAlert account={account} />
      <QuickActions
        actions={[
          {
            icon: 'swap-horiz',
            label: t('accounts.transfer'),
            isDisabled: cannotRead,
            onPress: () => router.push(`/transfers/new?from=${account.id}`),
          },
          {
            icon: 'sync',
            label: t(isSyncing ? 'accounts.linked.syncing' : 'accounts.linked.sync'),
            isDisabled: cannotRead || isSyncing,
            onPress: syncAccount,
          },
          exportAction,
          {
            icon: 'more-horiz',
            label: t('accounts.money.manage'),
            onPress: () => setIsMenuOpen(true),
          },
        ]}
      />
      <LinkedBankMenu
        account={account}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onRemoved={goBack}
      />
    </>
  );
}
