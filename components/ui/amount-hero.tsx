import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Currency } from '@/shared/currencies';
import { AmountText } from './amount-text';
import { Text } from './text';

interface AmountHeroProps {
  label: string;
  amountCents: number;
  currency?: Currency;
  caption?: string;
  /** `Badge`s. */
  children?: ReactNode;
}

/** The centred amount at the top of a record or a review step. */
export function AmountHero({
  label,
  amountCents,
  currency,
  caption,
  children,
}: AmountHeroProps): ReactElement {
  return (
    <View className="items-center gap-0.5">
      <Text variant="caption" color="muted" className="text-center">
        {label}
      </Text>
      <AmountText variant="amount" amountCents={amountCents} currency={currency} />
      {caption ? (
        <Text variant="caption" color="muted" className="text-center">
          {caption}
        </Text>
      ) : null}
      {children ? (
        <View className="mt-1 flex-row flex-wrap justify-center gap-1">{children}</View>
      ) : null}
    </View>
  );
}
