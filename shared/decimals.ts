export type ParseFailure = 'empty' | 'invalid' | 'ambiguous' | 'too_many_decimals' | 'too_large';
export type ParseResult =
  { isValid: true; value: number } | { isValid: false; reason: ParseFailure };

/** Accepted notations. Each captures the whole part, then the fraction. */
const NOTATIONS = [
  /^(\d*)(?:\.(\d*))?$/, // 1250, 19.99, .5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 2,340 and 2,340.50
  /^(\d*),(\d*)$/, // 62,40
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 2.340,50
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/, // 2 340,50 and 2'340.50
];

/** Parses typed text into an integer scaled by 10^`decimalCount`, without floating point. */
export function parseDecimal(text: string, decimalCount: number): ParseResult {
  const input = text.normalize('NFKC').trim();
  if (input === '') return { isValid: false, reason: 'empty' };

  const match = NOTATIONS.map((notation) => notation.exec(input)).find(Boolean);
  if (!match || !/\d/.test(input)) return { isValid: false, reason: 'invalid' };

  const fractionDigits = match[2] ?? '';
  const fraction = fractionDigits.replace(/0+$/, '');
  // "2.500" may be 2.50 or 2,500: three decimals are never trimmed to fit a smaller exponent.
  const mayBeThousands = decimalCount < 3 && /^[1-9]\d{0,2}\.\d{3}$/.test(input);
  if (mayBeThousands) return { isValid: false, reason: 'ambiguous' };
  if (fraction.length > decimalCount) return { isValid: false, reason: 'too_many_decimals' };

  const value = Number((match[1] ?? '').replace(/\D/g, '') + fraction.padEnd(decimalCount, '0'));
  if (!Number.isSafeInteger(value)) return { isValid: false, reason: 'too_large' };
  return { isValid: true, value };
}

/** Formats a non-negative integer scaled by 10^`decimalCount`: (1999, 2) gives "19.99". */
export function formatDecimal(scaledValue: number, decimalCount: number): string {
  if (decimalCount === 0) return String(scaledValue);
  const digits = String(scaledValue).padStart(decimalCount + 1, '0');
  return `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

/** Converts a JSON number with at most `decimalCount` decimals to its exact scaled integer. */
export function scaleDecimal(value: number, decimalCount: number): bigint {
  return BigInt(value.toFixed(decimalCount).replace('.', ''));
}

export function hasAtMostDecimals(value: number, decimalCount: number): boolean {
  return Number(value.toFixed(decimalCount)) === value;
}

/** Divides two non-negative integers and rounds half up. */
export function divideHalfUp(numerator: bigint, denominator: bigint): number {
  return Number((numerator * 2n + denominator) / (denominator * 2n));
}
