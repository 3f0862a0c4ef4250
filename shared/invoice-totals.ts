import { divideHalfUp, scaleDecimal } from './decimals';

export const QUANTITY_DECIMAL_COUNT = 4;
export const TAX_RATE_DECIMAL_COUNT = 3;

const QUANTITY_SCALE = BigInt(10 ** QUANTITY_DECIMAL_COUNT);
const TAX_RATE_SCALE = BigInt(100 * 10 ** TAX_RATE_DECIMAL_COUNT);

interface PricedLine {
  qty: number;
  unitCents: number;
}

export interface InvoiceTotals {
  subtotalCents: number;
  /** Subtotal minus the sum of the printed lines. Documents print it when it is not zero. */
  roundingCents: number;
  discountCents: number;
  taxCents: number;
  totalCents: number;
}

function calculateScaledLineAmount(line: PricedLine): bigint {
  return scaleDecimal(line.qty, QUANTITY_DECIMAL_COUNT) * BigInt(line.unitCents);
}

export function calculateLineCents(line: PricedLine): number {
  return divideHalfUp(calculateScaledLineAmount(line), QUANTITY_SCALE);
}

/** The subtotal is the exact sum, rounded once. Tax applies after the discount. */
export function calculateInvoiceTotals(invoice: {
  items: readonly PricedLine[];
  discountCents?: number | null;
  taxRatePercent?: number | null;
}): InvoiceTotals {
  const scaledSum = invoice.items.reduce((sum, line) => sum + calculateScaledLineAmount(line), 0n);
  const subtotalCents = divideHalfUp(scaledSum, QUANTITY_SCALE);
  const printedSumCents = invoice.items.reduce((sum, line) => sum + calculateLineCents(line), 0);
  const discountCents = invoice.discountCents ?? 0;
  const taxableCents = Math.max(subtotalCents - discountCents, 0);
  const taxCents = divideHalfUp(
    BigInt(taxableCents) * scaleDecimal(invoice.taxRatePercent ?? 0, TAX_RATE_DECIMAL_COUNT),
    TAX_RATE_SCALE,
  );
  return {
    subtotalCents,
    roundingCents: subtotalCents - printedSumCents,
    discountCents,
    taxCents,
    totalCents: taxableCents + taxCents,
  };
}
