import type { ReactElement } from 'react';
import { mergeClasses } from '@/lib/class-names';
import { formatAmountParts } from '@/shared/amounts';
import type { Currency } from '@/shared/currencies';
import { Text, type TextProps } from './text';

interface AmountTextProps extends TextProps {
  amountCents: number;
  currency?: Currency;
  /** Shows money coming in as green with a plus sign. */
  isSigned?: boolean;
}

const TABULAR_FIGURES = { fontVariant: ['tabular-nums' as const] };
const LONG_AMOUNT_LENGTH = 8;

/** The `amount` variant prints smaller cents, and shrinks for millions. */
export function AmountText({
  amountCents,
  currency,
  isSigned,
  variant = 'row',
  color,
  className,
  ...props
}: AmountTextProps): ReactElement {
  const { whole, fraction } = formatAmountParts(amountCents, currency);
  const isIncoming = isSigned && amountCents > 0;
  const textColor = color ?? (isIncoming ? 'success' : 'foreground');
  const isLarge = variant === 'amount';
  return (
    <Text
      variant={variant}
      color={textColor}
      numberOfLines={1}
      adjustsFontSizeToFit={isLarge}
      style={TABULAR_FIGURES}
      className={mergeClasses(
        isLarge && whole.length > LONG_AMOUNT_LENGTH && 'text-[30px] leading-[48px]',
        className,
      )}
      {...props}
    >
      {isIncoming && '+'}
      {whole}
      {isLarge ? (
        <Text
          variant="amount"
          color={textColor}
          className="text-[24px] leading-[48px] tracking-[-0.4px]"
        >
          {fraction}
        </Text>
      ) : (
        fraction
      )}
    </Text>
  );
}
