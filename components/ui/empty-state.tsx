import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/tones';
import { Button, type ButtonProps } from './button';
import { IconDisc, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Fills the space that is left: an icon, a title, one sentence and one action. */
export function EmptyState({
  icon,
  tone,
  title,
  body,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-8">
      <IconDisc name={icon} tone={tone} size="large" />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-[320px] text-center">
        {body}
      </Text>
      {action && <Button {...action} className="mt-3 px-7" />}
      {children}
    </View>
  );
}
