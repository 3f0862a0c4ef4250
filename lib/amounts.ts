import { formatAmountParts } from '@/shared/amounts';
import type { Currency } from '@/shared/currencies';

/** "$5,000" for a whole amount, and "$49.50" otherwise. */
export function formatRoundAmount(amountCents: number, currency?: Currency): string {
  const { whole, fraction } = formatAmountParts(amountCents, currency);
  return /[1-9]/.test(fraction) ? whole + fraction : whole;
}
