import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { IconDisc, type IconName } from './icon';
import { Text } from './text';

export interface QuickAction {
  icon: IconName;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

/** A row of up to four labelled discs. */
export function QuickActions({ actions }: { actions: QuickAction[] }): ReactElement {
  return (
    <View className="flex-row">
      {actions.map(({ icon, label, onPress, isDisabled }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          className={mergeClasses(
            'flex-1 items-center gap-1.5 active:opacity-60',
            isDisabled && 'opacity-40',
          )}
        >
          <IconDisc name={icon} size="medium" />
          <Text variant="label" className="text-center" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
