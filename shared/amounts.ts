import { CURRENCIES, type Currency } from './currencies';
import {
  divideHalfUp,
  formatDecimal,
  parseDecimal,
  scaleDecimal,
  type ParseResult,
} from './decimals';

const RATE_DECIMAL_COUNT = 8;

/** Parses a typed or pasted amount into the minor unit of `currency`. */
export function parseAmount(text: string, currency: Currency = 'USD'): ParseResult {
  const { exponent, prefix } = CURRENCIES[currency];
  const digits = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(currency, '')
    .replace(prefix, '')
    .replace(prefix.replace(/^[A-Z]+/, ''), '')
    .trim();
  // With three decimals, "2,340" is a valid whole amount and a valid fractional amount.
  if (exponent === 3 && /^[1-9]\d{0,2},\d{3}$/.test(digits)) {
    return { isValid: false, reason: 'ambiguous' };
  }
  return parseDecimal(digits, exponent);
}

/** Splits a formatted amount for two-size display: `{ whole: '−$1,234', fraction: '.50' }`. */
export function formatAmountParts(
  amountCents: number,
  currency: Currency = 'USD',
): { whole: string; fraction: string } {
  const { exponent, prefix } = CURRENCIES[currency];
  const [whole = '', fraction] = formatDecimal(Math.abs(amountCents), exponent).split('.');
  const sign = amountCents < 0 ? '−' : '';
  return {
    whole: `${sign}${prefix}${whole.replace(/\B(?=(\d{3})+$)/g, ',')}`,
    fraction: fraction ? `.${fraction}` : '',
  };
}

/** Formats without `Intl`, whose currency support differs between Hermes builds. */
export function formatAmount(amountCents: number, currency: Currency = 'USD'): string {
  const { whole, fraction } = formatAmountParts(amountCents, currency);
  return whole + fraction;
}

/** Formats an amount as the text of an input field: 123450 gives "1234.50". */
export function formatAmountInput(amountCents: number, currency: Currency = 'USD'): string {
  return formatDecimal(amountCents, CURRENCIES[currency].exponent);
}

/** Returns `amountCents × numerator ÷ denominator`, rounded half up. */
export function prorateCents(amountCents: number, numerator: number, denominator: number): number {
  return divideHalfUp(BigInt(amountCents) * BigInt(numerator), BigInt(denominator));
}

/** `usdRate` is the USD price of one major unit of `currency`. Rounds half up. */
export function convertToUsdCents(
  amountCents: number,
  currency: Currency,
  usdRate: number,
): number {
  return divideHalfUp(
    BigInt(amountCents) * scaleDecimal(usdRate, RATE_DECIMAL_COUNT) * 100n,
    BigInt(10 ** (CURRENCIES[currency].exponent + RATE_DECIMAL_COUNT)),
  );
}
