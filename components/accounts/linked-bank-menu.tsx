import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { MenuSheet, type MenuItem } from '@/components/ui/menu-sheet';
import { useAccounts } from '@/hooks/accounts/use-accounts';
import { useLinkedBankActions } from '@/hooks/accounts/use-linked-bank-actions';
import type { Account } from '@/lib/api/generated';
import { removeLinkedAccountMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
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
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({
    ...removeLinkedAccountMutation(),
    onSuccess() {
      setIsConfirming(false);
      showToast(t('accounts.linked.removed'));
      onRemoved?.();
    },
  });

  function confirmRemoval(): void {
    removal.reset();
    setIsConfirming(true);
  }

  const name = formatAccountName(account);
  const items: MenuItem[] = [
    ...extraItems,
    account.needsReconnect
      ? {
          icon: 'link',
          label: t('accounts.linked.reconnect'),
          isDisabled,
          onPress: actions.reconnectAccount,
        }
      : {
          icon: 'sync',
          label: t('accounts.linked.sync'),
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
    onPress: confirmRemoval,
  });

  return (
    <>
      <MenuSheet {...sheet} title={name} items={items} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('accounts.linked.removeTitle', { name })}
        body={t('accounts.linked.removeBody')}
        confirmLabel={t('accounts.linked.remove')}
        isDestructive
        request={removal}
        onConfirm={() => removal.mutate({ path: { id: account.id } })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
