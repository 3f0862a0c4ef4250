import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Receipt } from '@/components/ui/receipt';
import type { Account } from '@/lib/api/generated';
import { formatAccountName } from '@/shared/account-names';

export function SetupReceipt({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  if (account.status === 'opening') {
    return (
      <Receipt
        icon="hourglass-top"
        title={t('accounts.setup.open.pendingTitle')}
        body={t('accounts.setup.open.pendingBody')}
      />
    );
  }

  const choice = account.kind === 'internal' ? 'open' : 'link';
  const name = formatAccountName(account);
  return (
    <Receipt
      title={t(`accounts.setup.${choice}.doneTitle`)}
      body={
        account.isPayoutAccount
          ? t('accounts.setup.link.payoutBody', { name })
          : t(`accounts.setup.${choice}.doneBody`, { name })
      }
      secondaryAction={{
        label: t('accounts.setup.viewAccount'),
        onPress: () => router.replace(`/accounts/${account.id}`),
      }}
    />
  );
}
