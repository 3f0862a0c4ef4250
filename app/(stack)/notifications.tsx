import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationRow } from '@/components/notifications/notification-row';
import { PushPermissionNotice } from '@/components/notifications/push-permission-notice';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen';
import { usePushPermission } from '@/hooks/notifications/use-push-permission';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { getErrorMessage } from '@/lib/api/errors';
import type { Notification } from '@/lib/api/generated';
import {
  getUnreadCountOptions,
  listNotificationsInfiniteOptions,
  markAllNotificationsReadMutation,
  markNotificationReadMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDay } from '@/lib/dates';
import { openRecord } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toast';

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const permission = usePushPermission();
  // Never fresh: the badge that leads here can be newer than the cached list.
  const query = usePagedQuery({
    ...listNotificationsInfiniteOptions(),
    staleTime: 0,
  });
  const unreadQuery = useQuery({ ...getUnreadCountOptions(), staleTime: 0 });
  const markRead = useMutation(markNotificationReadMutation());
  const markAllRead = useMutation({
    ...markAllNotificationsReadMutation(),
    onSuccess: () => showToast(t('notifications.allRead')),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  function openNotification({ id, target, readAt }: Notification): void {
    if (!readAt) markRead.mutate({ path: { id } });
    if (target) openRecord(target);
  }

  // An owner who refused earlier finds the instructions in Settings, and is not reminded here.
  const hasPermissionNotice =
    permission.status === 'undetermined' || (permission.status === 'denied' && permission.wasAsked);
  const header = (
    <StackHeader title={t('notifications.title')}>
      <IconButton
        icon="done-all"
        label={t('notifications.markAllRead')}
        isDisabled={!unreadQuery.data?.unreadCount || markAllRead.isPending}
        onPress={() => markAllRead.mutate({})}
      />
    </StackHeader>
  );

  return (
    <ScreenFrame header={header}>
      <PagedList
        query={query}
        onRefresh={() => Promise.all([query.refetch(), unreadQuery.refetch()])}
        header={hasPermissionNotice && <PushPermissionNotice permission={permission} />}
        getGroupTitle={({ createdAt }) => formatDay(createdAt)}
        renderRow={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <EmptyState
            icon="notifications-none"
            title={t('notifications.empty.title')}
            body={t('notifications.empty.body')}
            action={{
              label: t('notifications.empty.action'),
              onPress: () => router.push('/settings/notifications'),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}
