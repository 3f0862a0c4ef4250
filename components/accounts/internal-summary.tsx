import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountHero } from '@/components/ui/amount-hero';
import { QuickActions, type QuickAction } from '@/components/ui/quick-actions';
import { useShareDownload } from '@/hooks/use-share-download';
import { calculateOutgoingCents } from '@/lib/accounts';
import type { Account } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n';
import { useIsOffline } from '@/lib/stores/connection';
import { formatAmount } from '@/shared/amounts';
import { AccountAlert } from './account-alert';
import { AccountNumbers } from './account-numbers';
import { StatementSheet } from './statement-sheet';

/** "Balance $8,705.00", then the parts of it that cannot be spent. */
function describeBalance(account: Account): string {
  const { balanceCents, setAsideCents } = account;
  const outgoingCents = calculateOutgoingCents(account);
  const parts = [
    setAsideCents > 0 && i18n.t('accounts.setAsideAmount', { amount: formatAmount(setAsideCents) }),
    outgoingCents > 0 && i18n.t('accounts.outgoingAmount', { amount: formatAmount(outgoingCents) }),
  ].filter(Boolean);
  const balance = i18n.t('accounts.detail.balanceCaption', { balance: formatAmount(balanceCents) });
  return parts.length > 0 ? `${balance}\n${parts.join(' · ')}` : balance;
}

export interface AccountSummaryProps {
  account: Account;
  exportAction: QuickAction;
}

/** The top of the Paidwick account's screen. */
export function InternalSummary({ account, exportAction }: AccountSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const statement = useShareDownload();
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const { id, status, availableCents } = account;

  function shareStatement(month: string): void {
    statement.mutate({
      path: `/accounts/${id}/statements/${month}`,
      fileName: `statement-${month}.pdf`,
      mimeType: 'application/pdf',
    });
  }

  if (status === 'opening') return <AccountAlert account={account} />;
  return (
    <>
      <AmountHero
        label={t('accounts.available')}
        amountCents={availableCents}
        caption={describeBalance(account)}
      />
      <AccountAlert account={account} />
      <QuickActions
        actions={[
          {
            icon: 'swap-horiz',
            label: t('accounts.transfer'),
            isDisabled: isOffline || status === 'frozen',
            onPress: () => router.push(`/transfers/new?from=${id}`),
          },
          {
            icon: 'add',
            label: t('accounts.addMoney'),
            isDisabled: isOffline,
            onPress: () => router.push(`/transfers/new?to=${id}`),
          },
          {
            icon: 'description',
            label: t(
              statement.isPending
                ? 'accounts.documents.preparing'
                : 'accounts.documents.statements',
            ),
            isDisabled: isOffline || statement.isPending,
            onPress: () => setIsChoosingMonth(true),
          },
          exportAction,
        ]}
      />
      <AccountNumbers account={account} />
      <StatementSheet
        account={account}
        isOpen={isChoosingMonth}
        onSelect={shareStatement}
        onClose={() => setIsChoosingMonth(false)}
      />
    </>
  );
}
