import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useLinkedBankActions } from '@/hooks/accounts/use-linked-bank-actions';
import { useSupport } from '@/hooks/use-support';
import type { Account } from '@/lib/api/generated';
import { formatAmount, formatAmountInput } from '@/shared/amounts';

function FrozenAlert(): ReactElement {
  const { t } = useTranslation();
  const { contactSupport } = useSupport();
  return (
    <Notice
      tone="error"
      icon="lock"
      title={t('accounts.alerts.frozen.title')}
      body={t('accounts.alerts.frozen.body')}
      action={{ label: t('common.contactSupport'), onPress: contactSupport }}
    />
  );
}

function NegativeBalanceAlert({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const owedCents = -account.availableCents;
  return (
    <Notice
      tone="error"
      title={t('accounts.alerts.negative.title', { amount: formatAmount(owedCents) })}
      body={t('accounts.alerts.negative.body')}
      action={{
        label: t('accounts.addMoney'),
        onPress: () =>
          router.push(`/transfers/new?to=${account.id}&amount=${formatAmountInput(owedCents)}`),
      }}
    />
  );
}

function ReconnectAlert({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { reconnectAccount } = useLinkedBankActions(account);
  return (
    <Notice
      tone="warning"
      icon="link-off"
      title={t('accounts.alerts.reconnect.title', { name: account.institution })}
      body={t('accounts.alerts.reconnect.body')}
      action={{ label: t('accounts.linked.reconnect'), onPress: reconnectAccount }}
    />
  );
}

/** Says why money cannot leave an account, with the action that fixes it. Renders nothing otherwise. */
export function AccountAlert({ account }: { account: Account }): ReactElement | null {
  const { t } = useTranslation();
  if (account.status === 'opening') {
    return (
      <Notice
        icon="hourglass-top"
        title={t('accounts.setup.open.pendingTitle')}
        body={t('accounts.setup.open.pendingBody')}
      />
    );
  }
  if (account.status === 'frozen') return <FrozenAlert />;
  if (account.needsReconnect) return <ReconnectAlert account={account} />;
  const isNegative = account.kind === 'internal' && account.availableCents < 0;
  return isNegative ? <NegativeBalanceAlert account={account} /> : null;
}
