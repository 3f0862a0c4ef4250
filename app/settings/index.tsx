import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { ListGroup } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { StackHeader } from '@/components/ui/header';
import { Icon, IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useSupport } from '@/hooks/use-support';
import { buildServerUrl, signOut } from '@/lib/api/client';
import type { User } from '@/lib/api/generated';
import { useDeviceServices } from '@/lib/device/services';
import { useOnboardingStore } from '@/lib/stores/onboarding';

const LEGAL_PAGES = [
  { page: 'terms', icon: 'description' },
  { page: 'privacy', icon: 'privacy-tip' },
  { page: 'disclosures', icon: 'account-balance' },
  { page: 'protection-terms', icon: 'verified-user' },
] as const;

/** There is no profile to edit until onboarding is submitted. */
function ProfileRow({ user }: { user: User }): ReactElement {
  const { legalName, businessName, email } = user;
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={legalName ?? email} tone="primary" className="h-[52px] w-[52px]" />}
        title={legalName ?? email}
        subtitle={legalName && [businessName, email].filter(Boolean).join('\n')}
        subtitleLineCount={4}
        onPress={legalName ? () => router.push('/settings/profile') : undefined}
      />
    </ListGroup>
  );
}

function HelpRows(): ReactElement {
  const { t } = useTranslation();
  const { browser } = useDeviceServices();
  const { supportEmail, contactSupport } = useSupport();
  return (
    <ListGroup>
      <ListRow
        leading={<IconDisc name="support-agent" />}
        title={t('common.contactSupport')}
        subtitle={supportEmail}
        subtitleLineCount={1}
        onPress={contactSupport}
      />
      {LEGAL_PAGES.map(({ page, icon }) => (
        <ListRow
          key={page}
          leading={<IconDisc name={icon} tone="muted" />}
          title={t(`settings.legal.${page}`)}
          trailing={<Icon name="open-in-new" size={18} color="muted" />}
          onPress={() => void browser.openPage(buildServerUrl(`/legal/${page}`))}
        />
      ))}
    </ListGroup>
  );
}

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: user } = useCurrentUser();
  const hasUnseenResult = useOnboardingStore((state) => state.hasUnseenResult);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  function confirmSignOut(): void {
    setIsSignOutOpen(false);
    void signOut();
  }

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      {user && <ProfileRow user={user} />}
      <SectionHeader title={t('settings.sections.account')} />
      <ListGroup>
        {user?.kycStatus === 'approved' && !hasUnseenResult && (
          <ListRow
            leading={<IconDisc name="link" />}
            title={t('accounts.linked.title')}
            onPress={() => router.push('/accounts/linked')}
          />
        )}
        <ListRow
          leading={<IconDisc name="notifications" />}
          title={t('notifications.title')}
          onPress={() => router.push('/settings/notifications')}
        />
        <ListRow
          leading={<IconDisc name="devices" />}
          title={t('settings.devices.title')}
          onPress={() => router.push('/settings/devices')}
        />
      </ListGroup>
      <SectionHeader title={t('settings.sections.help')} />
      <HelpRows />
      <ListGroup>
        <ListRow
          leading={<IconDisc name="logout" tone="muted" />}
          title={t('auth.signOut')}
          trailing={null}
          onPress={() => setIsSignOutOpen(true)}
        />
        <ListRow
          leading={<IconDisc name="delete-outline" tone="error" />}
          title={t('settings.deletion.title')}
          titleColor="error"
          onPress={() => router.push('/settings/delete')}
        />
      </ListGroup>
      <Text variant="caption" color="muted" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
      <ConfirmSheet
        isOpen={isSignOutOpen}
        isDestructive
        title={t('settings.signOut.title')}
        body={t('settings.signOut.body')}
        confirmLabel={t('auth.signOut')}
        onConfirm={confirmSignOut}
        onClose={() => setIsSignOutOpen(false)}
      />
    </Screen>
  );
}
