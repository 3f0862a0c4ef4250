import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const VARIANT_CLASSES = { plain: '', surface: 'bg-surface', primary: 'bg-primary' };
const MAXIMUM_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASSES;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        VARIANT_CLASSES[variant],
        isDisabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={24} color={variant === 'primary' ? 'on-primary' : 'foreground'} />
      {badgeCount > 0 && (
        <View className="absolute -right-0.5 -top-0.5 min-w-[18px] items-center rounded-full bg-error px-1 py-px">
          <Text variant="badge" color="background" maxFontSizeMultiplier={1}>
            {badgeCount > MAXIMUM_BADGE_COUNT ? `${MAXIMUM_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
