import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import type { ProtectionOffer } from '@/lib/api/generated';
import { goBack } from '@/lib/navigation';

interface IneligibleStateProps {
  ineligibility: NonNullable<ProtectionOffer['ineligibility']>;
}

export function IneligibleState({ ineligibility }: IneligibleStateProps): ReactElement {
  const { t } = useTranslation();
  const { code, message } = ineligibility;
  if (code === 'account_required') {
    return (
      <EmptyState
        icon="account-balance-wallet"
        title={t('protection.offer.accountTitle')}
        body={message}
        action={{
          label: t('protection.offer.openAccount'),
          onPress: () => router.push('/accounts/new?choice=open'),
        }}
      />
    );
  }
  const isRequested = code === 'already_protected';
  return (
    <EmptyState
      icon={isRequested ? 'verified-user' : 'remove-moderator'}
      tone={isRequested ? 'primary' : 'muted'}
      title={t(`protection.offer.${isRequested ? 'alreadyRequestedTitle' : 'ineligibleTitle'}`)}
      body={message}
      action={{ label: t('protection.offer.backToInvoice'), onPress: goBack }}
    />
  );
}
