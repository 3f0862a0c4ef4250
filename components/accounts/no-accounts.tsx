import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

export function NoAccounts(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="account-balance-wallet"
      title={t('accounts.empty.title')}
      body={t('accounts.empty.body')}
      action={{
        label: t('accounts.empty.open'),
        onPress: () => router.push('/accounts/new?choice=open'),
      }}
    >
      <Button
        variant="plain"
        label={t('accounts.empty.link')}
        onPress={() => router.push('/accounts/new?choice=link')}
      />
    </EmptyState>
  );
}
