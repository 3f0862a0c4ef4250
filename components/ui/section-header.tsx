import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="-mb-2 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="-my-2.5 min-h-11 min-w-11 items-end justify-center active:opacity-60"
        >
          <Text variant="row" color="primary">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
