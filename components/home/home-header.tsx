import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { Home } from '@/lib/api/generated';

export function HomeHeader({ home }: { home: Home | undefined }): ReactElement {
  const { t } = useTranslation();
  const { data: user } = useCurrentUser();
  const owner = home ?? user;
  const count = home?.unreadNotificationCount ?? 0;
  return (
    <TabHeader title={t('common.tabs.home')} eyebrow={owner?.businessName ?? owner?.legalName}>
      <IconButton
        icon="notifications-none"
        variant="surface"
        label={count > 0 ? t('home.unreadNotifications', { count }) : t('home.notifications')}
        badgeCount={count}
        onPress={() => router.push('/notifications')}
      />
      <Pressable
        role="button"
        aria-label={t('settings.title')}
        onPress={() => router.push('/settings')}
        className="active:opacity-60"
      >
        <Avatar name={owner?.legalName ?? ''} tone="primary" className="h-11 w-11" />
      </Pressable>
    </TabHeader>
  );
}
