import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { Notification } from '@/lib/api/generated';
import { KindIcon } from './kind-icon';

export function NotificationRow({
  notification: { kind, title, body, target, createdAt, readAt },
  onPress,
}: {
  notification: Notification;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const isUnread = readAt === null;
  const time = moment(createdAt).format('h:mm A');
  const label = [isUnread && t('notifications.unread'), title, body, time]
    .filter(Boolean)
    .join(', ');

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!isUnread && !target}
      onPress={() => onPress()}
      className="flex-row gap-3 px-4 py-3 active:bg-muted-tint"
    >
      <KindIcon kind={kind} isMuted={!isUnread} />
      <View className="flex-1 gap-0.5">
        <Text variant={isUnread ? 'row' : 'body'}>{title}</Text>
        <Text variant="caption" color="muted">
          {body}
        </Text>
        <Text variant="caption" color={isUnread ? 'primary' : 'muted'}>
          {time}
        </Text>
      </View>
      {isUnread && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-primary" />}
    </Pressable>
  );
}
