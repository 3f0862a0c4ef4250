import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import type { Account, Home } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/dates';
import { openRecord } from '@/lib/navigation';
import { formatAmount } from '@/shared/amounts';

function AccountAlert({ account }: { account: Account }): ReactElement | null {
  const { t } = useTranslation();
  const { id, kind, status, institution, availableCents, needsReconnect } = account;
  const openAccount = (): void => openRecord({ type: 'account', id });
  if (status === 'frozen') {
    return (
      <Notice
        tone="error"
        icon="ac-unit"
        title={t('home.alerts.frozen.title')}
        body={t('home.alerts.frozen.body')}
        action={{ label: t('home.alerts.frozen.action'), onPress: openAccount }}
      />
    );
  }
  if (kind === 'internal' && availableCents < 0) {
    return (
      <Notice
        tone="error"
        title={t('home.alerts.negative.title')}
        body={t('home.alerts.negative.body', { amount: formatAmount(-availableCents) })}
        action={{
          label: t('home.alerts.negative.action'),
          onPress: () => router.push(`/transfers/new?to=${id}`),
        }}
      />
    );
  }
  return needsReconnect ? (
    <Notice
      tone="warning"
      icon="link-off"
      title={t('home.alerts.reconnect.title', { institution })}
      body={t('home.alerts.reconnect.body')}
      action={{ label: t('home.alerts.reconnect.action'), onPress: openAccount }}
    />
  ) : null;
}

/** What the owner has to act on. */
export function HomeAlerts({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {home.openDisputes.map(({ id, amountCents, respondBy }) => (
        <Notice
          key={id}
          tone="warning"
          icon="gavel"
          title={t('home.alerts.dispute.title', { amount: formatAmount(amountCents) })}
          body={t('home.alerts.dispute.body', { deadline: formatDateTime(respondBy) })}
          action={{
            label: t('home.alerts.dispute.action'),
            onPress: () => openRecord({ type: 'dispute', id }),
          }}
        />
      ))}
      {home.accounts.map((account) => (
        <AccountAlert key={account.id} account={account} />
      ))}
    </>
  );
}
