import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import { mergeClasses } from '@/lib/class-names';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: { className: 'border border-border bg-background', color: 'foreground' },
  tinted: { className: 'bg-primary-tint', color: 'primary' },
  plain: { className: 'min-h-11', color: 'primary' },
  destructive: { className: 'bg-error-tint', color: 'error' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClasses(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-[14px] px-5 py-2 active:opacity-70',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="button" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
