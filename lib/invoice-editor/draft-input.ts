import type { InvoiceInput, InvoiceItem } from '@/lib/api/generated';
import type { ClientSummary } from '@/lib/clients/client-summary';
import { readAmountCents } from '@/lib/validation';
import type { Currency } from '@/shared/currencies';
import { parseDecimal, type ParseResult } from '@/shared/decimals';
import { INVOICE_LIMITS } from '@/shared/invoice-rules';
import {
  calculateInvoiceTotals,
  QUANTITY_DECIMAL_COUNT,
  TAX_RATE_DECIMAL_COUNT,
  type InvoiceTotals,
} from '@/shared/invoice-totals';
import { isLineBlank, type DraftValues, type LineValues } from './draft-values';

function parseNumber(text: string, decimalCount: number, maximum: number): ParseResult {
  const result = parseDecimal(text, decimalCount);
  if (!result.isValid) return result;
  const value = result.value / 10 ** decimalCount;
  return value > maximum ? { isValid: false, reason: 'too_large' } : { isValid: true, value };
}

export function parseQuantity(text: string): ParseResult {
  return parseNumber(text, QUANTITY_DECIMAL_COUNT, INVOICE_LIMITS.quantity);
}

export function parseTaxRate(text: string): ParseResult {
  return parseNumber(text.replace('%', ''), TAX_RATE_DECIMAL_COUNT, INVOICE_LIMITS.taxRatePercent);
}

export function readTaxRatePercent(text: string): number {
  const result = parseTaxRate(text);
  return result.isValid ? result.value : 0;
}

/** Returns null while the quantity or the unit price is missing or invalid. */
export function readLine(line: LineValues, currency: Currency): InvoiceItem | null {
  const quantity = parseQuantity(line.quantity);
  const unitCents = readAmountCents(line.unitPrice, currency);
  if (!quantity.isValid || unitCents === null) return null;
  if (quantity.value * unitCents > Number.MAX_SAFE_INTEGER) return null;
  return { desc: line.description.trim(), qty: quantity.value, unitCents };
}

function readPricing({ lines, currency, discount, taxRate }: DraftValues) {
  return {
    items: lines.flatMap((line) => readLine(line, currency) ?? []),
    discountCents: readAmountCents(discount, currency) ?? 0,
    taxRatePercent: readTaxRatePercent(taxRate),
  };
}

/** Totals of the fields that are valid so far. */
export function calculateDraftTotals(values: DraftValues): InvoiceTotals {
  return calculateInvoiceTotals(readPricing(values));
}

/** `values` must have no validation errors. Blank lines are left out. */
export function buildInvoiceInput(values: DraftValues, client: ClientSummary): InvoiceInput {
  const { currency, dueDate, recurring, poNumber, notes, wantsProtection } = values;
  return {
    ...readPricing(values),
    clientId: client.id,
    currency,
    dueDate,
    recurring,
    poNumber,
    notes,
    wantsProtection,
  };
}

export type LineFieldName = `lines.${number}.${keyof LineValues}`;
export type TextFieldName = LineFieldName | 'discount' | 'taxRate' | 'poNumber' | 'notes';

/** Maps the API's field names to the form's, whose line indexes also count blank lines. */
export function mapApiFieldNames(values: DraftValues): Record<string, TextFieldName> {
  const fieldNames: Record<string, TextFieldName> = {
    discountCents: 'discount',
    taxRatePercent: 'taxRate',
  };
  const lineIndexes = values.lines.flatMap((line, index) => (isLineBlank(line) ? [] : index));
  lineIndexes.forEach((lineIndex, itemIndex) => {
    fieldNames[`items.${itemIndex}.desc`] = `lines.${lineIndex}.description`;
    fieldNames[`items.${itemIndex}.qty`] = `lines.${lineIndex}.quantity`;
    fieldNames[`items.${itemIndex}.unitCents`] = `lines.${lineIndex}.unitPrice`;
  });
  return fieldNames;
}
