import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { TINT_CLASSES, type Tone } from '@/constants/tones';
import { useColors } from '@/hooks/use-colors';
import { mergeClasses } from '@/lib/class-names';
import type { ColorName } from '@/shared/palette';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

export const ICON_FONT_SOURCE = MaterialIcons.font;

/** Decorative: the control or row around an icon carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'foreground',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactElement {
  return <MaterialIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

const DISC_SIZES = {
  regular: { className: 'h-10 w-10', iconSize: 20 },
  medium: { className: 'h-[52px] w-[52px]', iconSize: 24 },
  large: { className: 'h-24 w-24', iconSize: 44 },
};

export function IconDisc({
  name,
  tone = 'primary',
  size = 'regular',
}: {
  name: IconName;
  tone?: Tone;
  size?: keyof typeof DISC_SIZES;
}): ReactElement {
  const { className, iconSize } = DISC_SIZES[size];
  return (
    <View
      className={mergeClasses(
        'items-center justify-center rounded-full',
        className,
        TINT_CLASSES[tone],
      )}
    >
      <Icon name={name} size={iconSize} color={tone} />
    </View>
  );
}
