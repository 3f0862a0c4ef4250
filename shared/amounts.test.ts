import { expect, test } from 'vitest';
import { convertToUsdCents, formatAmount, parseAmount } from './amounts';

test.each([
  ['$2,340.50', 234050],
  ['2,340', 234000],
  ['1250', 125000],
  [' 19.99 ', 1999],
  ['62,40', 6240],
  ['2.340,50', 234050],
  ['2 340,50', 234050],
  ['.5', 50],
  ['80.', 8000],
  ['45 usd', 4500],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(parseAmount(text)).toEqual({ isValid: true, value: expectedCents });
});

test.each([
  ['', 'empty'],
  ['-5', 'invalid'],
  ['1e3', 'invalid'],
  ['€20', 'invalid'],
  ['1,2,3', 'invalid'],
  ['2.500', 'ambiguous'],
  ['0.125', 'too_many_decimals'],
  ['99999999999999999', 'too_large'],
])('rejects %j as %s', (text, expectedReason) => {
  expect(parseAmount(text)).toEqual({ isValid: false, reason: expectedReason });
});

test('parses 480.00 as 480 yen', () => {
  expect(parseAmount('480.00', 'JPY')).toEqual({ isValid: true, value: 480 });
});

test('rejects 2,340 as ambiguous in a currency with three decimals', () => {
  expect(parseAmount('2,340', 'KWD')).toEqual({ isValid: false, reason: 'ambiguous' });
});

test.each([
  [123456789, 'USD', '$1,234,567.89'],
  [-8410, 'USD', '−$84.10'],
  [5, 'USD', '$0.05'],
  [55500, 'JPY', '¥55,500'],
  [1250, 'KWD', 'KWD\u00a01.250'],
] as const)('formats %i %s as %s', (amountCents, currency, expectedText) => {
  expect(formatAmount(amountCents, currency)).toBe(expectedText);
});

test('converts €1,234.57 at 1.08 to 133334 USD cents', () => {
  expect(convertToUsdCents(123457, 'EUR', 1.08)).toBe(133334);
});

test('converts a currency without a minor unit', () => {
  expect(convertToUsdCents(55500, 'JPY', 0.0067)).toBe(37185);
});
