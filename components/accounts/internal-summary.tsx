import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountHero } from '@/components/ui/amount-hero';
import { Notice } from '@/components/ui/notice';
import { QuickActions, type QuickAction } from '@/components/ui/quick-actions';
import { useShareDownload } from '@/hooks/use-share-download';
import { useSupport } from '@/hooks/use-support';
import type { Account } from '@/lib/api/generated';
import { useIsOffline } from '@/lib/stores/connection';
import { formatAmount } from '@/shared/amounts';
import { AccountNumbers } from './account-numbers';
import { StatementSheet } from './statement-sheet';

function FrozenNotice(): ReactElement {
  const { t } = useTranslation();
  const { contactSupport } = useSupport();
  return (
    <Notice
      tone="error"
      icon="lock"
      title={t('accounts.detail.frozenTitle')}
      body={t('accounts.detail.frozenBody')}
      action={{ label: t('common.contactSupport'), onPress: contactSupport }}
    />
  );
}

/** The top of the Paidwick account's screen. */
export function InternalSummary({
  account,
  exportAction,
}: {
  account: Account;
  exportAction: QuickAction;
}): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const statement = useShareDownload();
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const { id, status, availableCents, balanceCents, setAsideCents } = account;

  function shareStatement(month: string): void {
    statement.mutate({
      path: `/accounts/${id}/statements/${month}`,
      fileName: `statement-${month}.pdf`,
      mimeType: 'application/pdf',
    });
  }

  if (status === 'opening') {
    return (
      <Notice
        icon="hourglass-top"
        title={t('accounts.setup.open.pendingTitle')}
        body={t('accounts.setup.open.pendingBody')}
      />
    );
  }
  return (
    <>
      <AmountHero
        label={t('accounts.available')}
        amountCents={availableCents}
        caption={t(
          setAsideCents > 0 ? 'accounts.detail.goalsCaption' : 'accounts.detail.balanceCaption',
          {
            balance: formatAmount(balanceCents),
            setAside: formatAmount(setAsideCents),
          },
        )}
      />
      {status === 'frozen' && <FrozenNotice />}
      {availableCents < 0 && (
        <Notice
          tone="warning"
          title={t('accounts.detail.negativeTitle', { amount: formatAmount(-availableCents) })}
          body={t('accounts.detail.negativeBody')}
        />
      )}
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
