import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { MenuSheet, type MenuItem } from '@/components/ui/menu-sheet';
import { useAccounts } from '@/hooks/accounts/use-accounts';
import { useLinkedBankActions } from '@/hooks/accounts/use-linked-bank-actions';
import { useConfirmation } from '@/hooks/use-confirmation';
import { formatSyncTime } from '@/lib/accounts';
import type { Account } from '@/lib/api/generated';
import { removeLinkedAccount } from '@/lib/api/generated/sdk.gen';
import { useIsOffline } from '@/lib/stores/connection';
import { showToast } from '@/lib/stores/toast';
import { formatAccountName } from '@/shared/account-names';

interface LinkedBankMenuProps {
  account: Account;
  isOpen: boolean;
  /** Listed first, and available offline. */
  extraItems?: MenuItem[];
  onClose(): void;
  onRemoved?(): void;
}

export function LinkedBankMenu({
  account,
  extraItems = [],
  onRemoved,
  ...sheet
}: LinkedBankMenuProps): ReactElement {
  const { t } = useTranslation();
  const isDisabled = useIsOffline();
  const actions = useLinkedBankActions(account);
  const needsPayouts = useAccounts().data?.every(({ kind }) => kind === 'linked');
  const removal = useConfirmation({
    sendRequest: () => removeLinkedAccount({ path: { id: account.id } }),
    onSuccess() {
      showToast(t('accounts.linked.removed'));
      onRemoved?.();
    },
  });

  const items: MenuItem[] = [
    ...extraItems,
    account.needsReconnect
      ? {
          icon: 'link',
          label: t('accounts.linked.reconnect'),
          description: formatSyncTime(account),
          isDisabled,
          onPress: actions.reconnectAccount,
        }
      : {
          icon: 'sync',
          label: t('accounts.linked.sync'),
          description: formatSyncTime(account),
          isDisabled,
          onPress: actions.syncAccount,
        },
  ];
  if (needsPayouts && !account.isPayoutAccount) {
    items.push({
      icon: 'payments',
      label: t('accounts.linked.usePayouts'),
      isDisabled,
      onPress: actions.chooseForPayouts,
    });
  }
  items.push({
    icon: 'link-off',
    label: t('accounts.linked.remove'),
    isDestructive: true,
    isDisabled,
    onPress: removal.openSheet,
  });

  return (
    <>
      <MenuSheet {...sheet} title={formatAccountName(account)} items={items} />
      <ConfirmSheet
        {...removal.sheetProps}
        title={t('accounts.linked.removeTitle', { name: account.institution })}
        body={t('accounts.linked.removeBody')}
        confirmLabel={t('accounts.linked.remove')}
        isDestructive
      />
    </>
  );
}
