import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KindIcon } from '@/components/notifications/kind-icon';
import { PushPermissionNotice } from '@/components/notifications/push-permission-notice';
import { ListGroup } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/choices';
import { StackHeader } from '@/components/ui/header';
import { SwitchRow } from '@/components/ui/list-row';
import { QueryScreen } from '@/components/ui/query-screen';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { usePushPermission } from '@/hooks/notifications/use-push-permission';
import { getErrorMessage } from '@/lib/api/errors';
import {
  listNotificationPreferencesOptions,
  updateNotificationPreferenceMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { useIsOffline } from '@/lib/stores/connection';
import { showToast } from '@/lib/stores/toast';

const CHANNELS = ['push', 'email'] as const;

/** Moves the switch at once, and moves it back if the server refuses. */
function usePreferenceUpdate() {
  const { queryKey } = listNotificationPreferencesOptions();
  return useMutation({
    ...updateNotificationPreferenceMutation(),
    meta: { isReadOnly: true },
    // One scope sends quick changes in the order in which they were made.
    scope: { id: 'notification-preferences' },
    async onMutate({ path, body }) {
      await queryClient.cancelQueries({ queryKey });
      const previousPage = queryClient.getQueryData(queryKey);
      if (!previousPage) return undefined;
      const items = previousPage.items.map((item) =>
        item.kind === path.kind ? { ...item, ...body } : item,
      );
      queryClient.setQueryData(queryKey, { ...previousPage, items });
      return previousPage;
    },
    onError(error, _variables, previousPage) {
      queryClient.setQueryData(queryKey, previousPage);
      void queryClient.invalidateQueries({ queryKey });
      showToast(getErrorMessage(error), 'error');
    },
  });
}

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [channel, setChannel] = useState<(typeof CHANNELS)[number]>('push');
  const query = useQuery(listNotificationPreferencesOptions());
  const update = usePreferenceUpdate();
  const permission = usePushPermission();
  const isOffline = useIsOffline();

  return (
    <QueryScreen
      query={query}
      header={<StackHeader title={t('notifications.preferences')} />}
      skeleton={<ListSkeleton rowCount={8} />}
    >
      {({ items }) => (
        <>
          <SegmentedControl
            options={CHANNELS.map((value) => ({
              value,
              label: t(`notifications.channels.${value}`),
            }))}
            value={channel}
            onChange={(value) => setChannel(value)}
          />
          {channel === 'push' && <PushPermissionNotice permission={permission} />}
          <ListGroup key={channel}>
            {items.map(({ kind, isEmailRequired, ...values }) => {
              const isRequired = channel === 'email' && isEmailRequired;
              return (
                <SwitchRow
                  key={kind}
                  leading={<KindIcon kind={kind} />}
                  title={t(`notifications.kinds.${kind}.title`)}
                  subtitle={t(
                    isRequired
                      ? 'notifications.emailRequired'
                      : `notifications.kinds.${kind}.description`,
                  )}
                  value={values[channel]}
                  isDisabled={isRequired || isOffline}
                  onValueChange={(isOn) =>
                    update.mutate({ path: { kind }, body: { [channel]: isOn } })
                  }
                />
              );
            })}
          </ListGroup>
          <Text variant="caption" color="muted" className="text-center">
            {t('notifications.inboxNote')}
          </Text>
        </>
      )}
    </QueryScreen>
  );
}
