import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack } from '@/lib/navigation';
import { IconButton } from './icon-button';
import { Text } from './text';

/** The heavy, left-aligned title of a tab. `children` are `IconButton`s. */
export function TabHeader({
  title,
  eyebrow,
  children,
}: {
  title: string;
  eyebrow?: string | null;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="min-h-[68px] flex-row items-center gap-2 px-5 py-2">
      <View className="flex-1">
        {eyebrow ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {eyebrow}
          </Text>
        ) : null}
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface StackHeaderProps {
  title?: string;
  /** `close` for a flow that the owner abandons, `back` for a record that they leave. */
  leading?: 'back' | 'close' | 'none';
  onLeadingPress?(): void;
  /** One `IconButton`. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  leading = 'back',
  onLeadingPress = goBack,
  children,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center px-2">
      <View className="w-11">
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'arrow-back' : 'close'}
            label={t(`common.${leading}`)}
            onPress={onLeadingPress}
          />
        )}
      </View>
      <Text
        role={title ? 'heading' : undefined}
        variant="section"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="flex-1 px-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-11 items-end">{children}</View>
    </View>
  );
}
