import type { ReactElement, ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import { mergeClasses } from '@/lib/class-names';
import { Icon } from './icon';
import { Text, type TextColor } from './text';

interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  subtitle?: string | null;
  /** Lines before the subtitle is truncated. */
  subtitleLineCount?: number;
  /** An `IconDisc` or an `Avatar`. */
  leading?: ReactNode;
  /** Stacked and right-aligned. A pressable row without it shows a chevron. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
}

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleLineCount = 2,
  leading,
  trailing,
  onPress,
  isDisabled,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {/* With a long amount or large text, `trailing` moves under the title. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
        <View className="min-w-20 flex-1">
          <Text variant="row" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ? <View className="items-end gap-0.5">{trailing}</View> : null}
      </View>
      {onPress && trailing === undefined && <Icon name="chevron-right" color="muted" />}
    </>
  );
  const classes = mergeClasses(ROW_CLASSES, isDisabled && 'opacity-50');
  if (!onPress) return <View className={classes}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses(classes, 'active:bg-muted-tint')}
    >
      {content}
    </Pressable>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'isDisabled'
> {
  value: boolean;
  onValueChange(value: boolean): void;
}

export function SwitchRow({ value, onValueChange, ...row }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...row}
      subtitleLineCount={4}
      trailing={
        <Switch
          // Switch does not map `aria-label` to its native label.
          accessibilityLabel={row.title}
          value={value}
          disabled={row.isDisabled}
          onValueChange={onValueChange}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors['on-hero']}
        />
      }
    />
  );
}
