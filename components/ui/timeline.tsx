import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

const MARKERS = {
  done: { name: 'check-circle', color: 'primary' },
  current: { name: 'radio-button-checked', color: 'primary' },
  upcoming: { name: 'radio-button-unchecked', color: 'muted' },
  failed: { name: 'error', color: 'error' },
} as const;

export interface TimelineStep {
  title: string;
  detail?: string | null;
  status: keyof typeof MARKERS;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <Card className="gap-0">
      {steps.map(({ title, detail, status }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={index} className="flex-row gap-3">
            <View className="items-center">
              <Icon {...MARKERS[status]} size={21} />
              {!isLast && <View className="w-0.5 flex-1 bg-border" />}
            </View>
            <View className={isLast ? 'flex-1' : 'flex-1 pb-3'}>
              <Text variant="row">{title}</Text>
              {detail ? (
                <Text variant="caption" color="muted">
                  {detail}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </Card>
  );
}
