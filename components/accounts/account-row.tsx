import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '@/components/ui/amount-text';
import { Badge } from '@/components/ui/badge';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { Account } from '@/lib/api/generated';
import { addAccountMask, getAccountTitle } from '@/shared/account-names';

export function AccountIcon({ account }: { account: Account }): ReactElement {
  return account.kind === 'internal' ? (
    <IconDisc name="account-balance-wallet" />
  ) : (
    <IconDisc name="account-balance" tone="muted" />
  );
}

function AccountBadge({ account }: { account: Account }): ReactElement | null {
  const { t } = useTranslation();
  if (account.needsReconnect)
    return <Badge label={t('accounts.linked.reconnect')} tone="warning" />;
  if (account.status === 'frozen')
    return <Badge label={t('accounts.status.frozen')} tone="error" />;
  if (account.status === 'opening')
    return <Badge label={t('accounts.status.opening')} tone="warning" />;
  return account.isPayoutAccount ? (
    <Badge label={t('accounts.linked.payouts')} tone="primary" />
  ) : null;
}

/** Opens the account unless `onPress` is given. */
export function AccountRow({
  account,
  onPress,
}: {
  account: Account;
  onPress?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { kind, name, last4 } = account;
  return (
    <ListRow
      title={getAccountTitle(account)}
      subtitle={addAccountMask(kind === 'linked' ? name : t('common.appName'), last4)}
      leading={<AccountIcon account={account} />}
      trailing={
        <>
          <AmountText amountCents={account.balanceCents} />
          <AccountBadge account={account} />
        </>
      }
      onPress={onPress ?? (() => router.push(`/accounts/${account.id}`))}
    />
  );
}
