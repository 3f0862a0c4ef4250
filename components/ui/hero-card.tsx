import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { AmountText } from './amount-text';
import { Text } from './text';

const MINIMUM_COLUMN_LAYOUT_WIDTH = 360;
const MAXIMUM_COLUMN_LAYOUT_CENTS = 9_999_999;

interface Subtotal {
  label: string;
  amountCents: number;
}

/** Columns, or rows when the screen is narrow, the text large or an amount long. */
function Subtotals({ subtotals }: { subtotals: Subtotal[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasColumns =
    width / fontScale >= MINIMUM_COLUMN_LAYOUT_WIDTH &&
    subtotals.every(({ amountCents }) => Math.abs(amountCents) <= MAXIMUM_COLUMN_LAYOUT_CENTS);
  return (
    <View
      className={mergeClasses(
        'mt-2.5 gap-1 border-t border-on-hero/20 pt-3.5',
        hasColumns && 'flex-row justify-between',
      )}
    >
      {subtotals.map(({ label, amountCents }) => (
        <View
          key={label}
          className={
            hasColumns ? undefined : 'flex-row flex-wrap items-baseline justify-between gap-x-2'
          }
        >
          <Text variant="label" color="hero-label">
            {label}
          </Text>
          <AmountText amountCents={amountCents} color="on-hero" className="font-inter-bold" />
        </View>
      ))}
    </View>
  );
}

interface HeroCardProps {
  /** A row above the label. */
  heading?: ReactNode;
  label: string;
  /** Small print beside the label. */
  note?: string;
  amountCents: number;
  subtotals?: Subtotal[];
  onPress(): void;
}

/** The dark card that opens a tab with one large amount. */
export function HeroCard({
  heading,
  label,
  note,
  amountCents,
  subtotals,
  onPress,
}: HeroCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="rounded-[20px] bg-hero p-5 active:opacity-90"
    >
      {heading}
      <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-2">
        <Text variant="label" color="hero-label">
          {label}
        </Text>
        {note ? (
          <Text variant="caption" color="hero-label" className="text-[11px]">
            {note}
          </Text>
        ) : null}
      </View>
      <AmountText variant="amount" color="on-hero" amountCents={amountCents} />
      {subtotals && <Subtotals subtotals={subtotals} />}
    </Pressable>
  );
}
