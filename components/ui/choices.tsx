import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { useDeviceServices } from '@/lib/device/services';
import { Icon, IconDisc, type IconName } from './icon';
import { Text } from './text';

interface ChoiceProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: string | null;
  onChange(value: Value): void;
}

function useSelection<Value>(onChange: (value: Value) => void): (value: Value) => void {
  const { haptics } = useDeviceServices();
  return (value) => {
    haptics.signalTap();
    onChange(value);
  };
}

// Shows a part of the next chip, as a sign that there are more.
const CHIP_SCROLL_MARGIN = 48;

/** Pills that filter a list or fill in a preset. They scroll to the screen's edges. */
export function Chips<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const selectValue = useSelection(onChange);
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [rightEdges, setRightEdges] = useState<Record<string, number>>({});
  const selectedRightEdge = value === null ? undefined : rightEdges[value];

  useEffect(() => {
    if (selectedRightEdge === undefined) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(selectedRightEdge + CHIP_SCROLL_MARGIN - width, 0),
    });
  }, [selectedRightEdge, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 -my-1 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setRightEdges((edges) => ({ ...edges, [option.value]: layout.x + layout.width }))
            }
            className="py-1 active:opacity-70"
          >
            <View
              className={mergeClasses(
                'min-h-9 justify-center rounded-full border px-3.5',
                isSelected ? 'border-primary bg-primary' : 'border-border',
              )}
            >
              <Text variant="label" color={isSelected ? 'on-primary' : 'foreground'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

/** Two or three modes of one form. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const selectValue = useSelection(onChange);
  return (
    <View role="radiogroup" className="flex-row rounded-xl border border-border bg-surface p-0.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            className={mergeClasses(
              'min-h-11 flex-1 justify-center rounded-[10px] border px-1 active:opacity-70',
              isSelected ? 'border-border bg-background' : 'border-transparent',
            )}
          >
            <Text
              variant="label"
              color={isSelected ? 'foreground' : 'muted'}
              className="text-center text-[14px]"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

interface OptionCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
  children?: ReactNode;
}

/** One of a few choices that need explaining. */
export function OptionCard({
  icon,
  title,
  subtitle,
  isSelected,
  isDisabled,
  onPress,
  children,
}: OptionCardProps): ReactElement {
  const selectOption = useSelection<void>(onPress);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => selectOption()}
      className={mergeClasses(
        'gap-2 rounded-2xl bg-surface active:opacity-80',
        isSelected ? 'border-2 border-primary p-[15px]' : 'border border-border p-4',
        isDisabled && 'opacity-50',
      )}
    >
      <View className="flex-row items-center gap-3">
        <IconDisc name={icon} />
        <View className="flex-1">
          <Text variant="row">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <Icon
          name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
          size={26}
          color={isSelected ? 'primary' : 'muted'}
        />
      </View>
      {children}
    </Pressable>
  );
}
