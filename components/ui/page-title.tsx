import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';

/** The question or promise that opens one step of a flow. */
export function PageTitle({
  title,
  eyebrow,
  body,
}: {
  title: string;
  eyebrow?: string;
  body?: string;
}): ReactElement {
  return (
    <View className="gap-1.5 pb-1">
      {eyebrow ? (
        <Text variant="caption" color="muted">
          {eyebrow}
        </Text>
      ) : null}
      <Text role="heading" variant="title">
        {title}
      </Text>
      {body ? <Text color="muted">{body}</Text> : null}
    </View>
  );
}
