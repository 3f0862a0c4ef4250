import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountAlert } from '@/components/accounts/account-alert';
import { Notice } from '@/components/ui/notice';
import type { Home } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/dates';
import { openRecord } from '@/lib/navigation';
import { formatAmount } from '@/shared/amounts';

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
          title={t('home.dispute.title', { amount: formatAmount(amountCents) })}
          body={t('home.dispute.body', { deadline: formatDateTime(respondBy) })}
          action={{
            label: t('home.dispute.action'),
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
