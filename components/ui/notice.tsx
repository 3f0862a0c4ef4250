import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { TINT_CLASSES, type Tone } from '@/constants/tones';
import { useAnnouncement } from '@/hooks/use-announcement';
import { getErrorMessage } from '@/lib/api/errors';
import { mergeClasses } from '@/lib/class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'info',
  success: 'check-circle',
  warning: 'warning',
  error: 'error',
  muted: 'info',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  body?: string;
  action?: { label: string; onPress(): void };
}

export function Notice({
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  title,
  body,
  action,
}: NoticeProps): ReactElement {
  useAnnouncement(tone === 'error' ? (body ?? title) : undefined);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      className={mergeClasses('flex-row gap-2.5 rounded-xl p-3.5', TINT_CLASSES[tone])}
    >
      <Icon name={icon} size={18} color={tone} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        {body ? <Text variant="caption">{body}</Text> : null}
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-mb-3 -mt-2 min-h-11 justify-center self-start pr-4 active:opacity-60"
          >
            <Text variant="label" color={tone} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

/** The reason that a request failed. Renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? <Notice tone="error" body={getErrorMessage(error)} /> : null;
}
