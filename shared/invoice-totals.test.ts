import { expect, test } from 'vitest';
import { calculateInvoiceTotals, calculateLineCents } from './invoice-totals';

test('rounds the exact sum once and reports the difference from the printed lines', () => {
  const items = [
    { qty: 1.5, unitCents: 8533 },
    { qty: 2.5, unitCents: 4111 },
    { qty: 0.5, unitCents: 9999 },
  ];

  expect(calculateInvoiceTotals({ items })).toMatchObject({ totalCents: 28077, roundingCents: -1 });
});

test('rounds 1.15 × $51.50 half up to 5923 cents', () => {
  expect(calculateLineCents({ qty: 1.15, unitCents: 5150 })).toBe(5923);
});

test('rounds 1.3333 × $135.00 to 18000 cents', () => {
  expect(calculateLineCents({ qty: 1.3333, unitCents: 13500 })).toBe(18000);
});

test('applies tax after the discount', () => {
  const invoice = {
    items: [{ qty: 1, unitCents: 100000 }],
    discountCents: 10000,
    taxRatePercent: 8.875,
  };

  expect(calculateInvoiceTotals(invoice)).toMatchObject({ taxCents: 7988, totalCents: 97988 });
});
