import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';

const CARD_CLASSES = 'rounded-2xl border border-border bg-surface';

interface CardProps {
  children: ReactNode;
  className?: string;
  onPress?(): void;
}

export function Card({ children, className, onPress }: CardProps): ReactElement {
  const classes = mergeClasses(CARD_CLASSES, 'gap-2 p-4', className);
  if (!onPress) return <View className={classes}>{children}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={mergeClasses(classes, 'active:opacity-70')}
    >
      {children}
    </Pressable>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className={mergeClasses(CARD_CLASSES, 'overflow-hidden')}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
