import type { Href } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsButton } from '@/components/settings/settings-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useSupport } from '@/hooks/use-support';
import type { User } from '@/lib/api/generated';
import { useOnboardingStore } from '@/lib/stores/onboarding';

function finishOnboarding(nextHref: Href | null): void {
  useOnboardingStore.setState({ hasUnseenResult: false, nextHref });
}

export function IdentityResult({ kycStatus }: { kycStatus: User['kycStatus'] }): ReactElement {
  const { t } = useTranslation();
  const { supportEmail, contactSupport } = useSupport();

  useEffect(() => {
    if (kycStatus === 'pending') useOnboardingStore.setState({ hasUnseenResult: true });
  }, [kycStatus]);

  if (kycStatus === 'approved') {
    const footer = (
      <>
        <Button
          label={t('accounts.empty.open')}
          onPress={() => finishOnboarding('/accounts/new?choice=open')}
        />
        <Button
          label={t('accounts.empty.link')}
          variant="secondary"
          onPress={() => finishOnboarding('/accounts/new?choice=link')}
        />
        <Button
          label={t('auth.onboarding.approved.later')}
          variant="plain"
          onPress={() => finishOnboarding(null)}
        />
      </>
    );
    return (
      <Screen footer={footer}>
        <EmptyState
          icon="verified"
          tone="success"
          title={t('auth.onboarding.approved.title')}
          body={t('auth.onboarding.approved.body')}
        />
      </Screen>
    );
  }

  const header = (
    <StackHeader leading="none">
      <SettingsButton />
    </StackHeader>
  );
  return (
    <Screen header={header}>
      {kycStatus === 'pending' ? (
        <EmptyState
          icon="hourglass-top"
          title={t('auth.onboarding.pending.title')}
          body={t('auth.onboarding.pending.body')}
        />
      ) : (
        <EmptyState
          icon="person-search"
          tone="warning"
          title={t('auth.onboarding.rejected.title')}
          body={t('auth.onboarding.rejected.body', {
            email: supportEmail ?? t('auth.onboarding.rejected.fallbackContact'),
          })}
          action={{ label: t('common.contactSupport'), onPress: contactSupport }}
        />
      )}
    </Screen>
  );
}
