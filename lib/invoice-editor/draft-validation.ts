import { i18n } from '@/lib/i18n';
import { createAmountValidator, createTextValidator } from '@/lib/validation';
import { parseAmount } from '@/shared/amounts';
import { CURRENCIES, type Currency } from '@/shared/currencies';
import { INVOICE_LIMITS } from '@/shared/invoice-rules';
import { QUANTITY_DECIMAL_COUNT, TAX_RATE_DECIMAL_COUNT } from '@/shared/invoice-totals';
import { LIMITS } from '@/shared/limits';
import {
  calculateDraftTotals,
  parseQuantity,
  parseTaxRate,
  readLine,
  type TextFieldName,
} from './draft-input';
import { isLineBlank, type DraftValues, type LineValues } from './draft-values';

export interface DraftError<Name = TextFieldName | 'client'> {
  name: Name;
  message: string;
}

function createLengthValidator(maximumLength: number): (text: string) => string | undefined {
  return createTextValidator({ isRequired: false, maximumLength });
}

const validateDescriptionLength = createLengthValidator(LIMITS.lineDescriptionLength);
const validatePoNumber = createLengthValidator(INVOICE_LIMITS.poNumberLength);
const validateNotes = createLengthValidator(LIMITS.notesLength);

function validateDescription(text: string): string | undefined {
  return text.trim() === ''
    ? i18n.t('editor.validation.description')
    : validateDescriptionLength(text);
}

function validateQuantity(text: string): string | undefined {
  const result = parseQuantity(text);
  if (result.isValid) return result.value > 0 ? undefined : i18n.t('editor.validation.quantity');
  if (result.reason === 'too_many_decimals')
    return i18n.t('editor.validation.decimals', { count: QUANTITY_DECIMAL_COUNT });
  if (result.reason === 'too_large') {
    const limit = INVOICE_LIMITS.quantity.toLocaleString('en-US');
    return i18n.t('editor.validation.quantityLimit', { limit });
  }
  return i18n.t('editor.validation.quantity');
}

function validateOptionalAmount(text: string, currency: Currency): string | undefined {
  const result = parseAmount(text, currency);
  const hasExtraDecimals = !result.isValid && result.reason === 'too_many_decimals';
  if (hasExtraDecimals && CURRENCIES[currency].exponent === 0)
    return i18n.t('editor.validation.wholeAmount', { currency });
  return createAmountValidator({ currency, isRequired: false, allowsZero: true })(text);
}

function validateUnitPrice(line: LineValues, currency: Currency): string | undefined {
  if (line.unitPrice.trim() === '') return i18n.t('editor.validation.unitPrice');
  const isOverflowing = parseQuantity(line.quantity).isValid && !readLine(line, currency);
  return (
    validateOptionalAmount(line.unitPrice, currency) ??
    (isOverflowing ? i18n.t('common.validation.amount.too_large') : undefined)
  );
}

function validateDiscount(values: DraftValues): string | undefined {
  if (values.discount.trim() === '') return undefined;
  const { discountCents, subtotalCents } = calculateDraftTotals(values);
  return discountCents > subtotalCents
    ? i18n.t('editor.validation.discount')
    : validateOptionalAmount(values.discount, values.currency);
}

function validateTaxRate(text: string): string | undefined {
  const result = parseTaxRate(text);
  if (result.isValid || result.reason === 'empty') return undefined;
  return result.reason === 'too_many_decimals'
    ? i18n.t('editor.validation.decimals', { count: TAX_RATE_DECIMAL_COUNT })
    : i18n.t('editor.validation.taxRate', { limit: INVOICE_LIMITS.taxRatePercent });
}

function buildErrors<const Name>(name: Name, message: string | undefined): DraftError<Name>[] {
  return message ? [{ name, message }] : [];
}

export function listLineErrors(
  line: LineValues,
  currency: Currency,
): DraftError<keyof LineValues>[] {
  return [
    ...buildErrors('description', validateDescription(line.description)),
    ...buildErrors('quantity', validateQuantity(line.quantity)),
    ...buildErrors('unitPrice', validateUnitPrice(line, currency)),
  ];
}

/** In the order of the fields on screen. A blank line is valid unless every line is blank. */
export function listDraftErrors(values: DraftValues): DraftError[] {
  const hasFilledLine = !values.lines.every(isLineBlank);
  const lineErrors = values.lines.flatMap((line, index): DraftError[] => {
    if (isLineBlank(line) && (hasFilledLine || index > 0)) return [];
    return listLineErrors(line, values.currency).map(({ name, message }) => ({
      name: `lines.${index}.${name}`,
      message,
    }));
  });
  return [
    ...buildErrors('client', values.client ? undefined : i18n.t('editor.client.required')),
    ...lineErrors,
    ...buildErrors('discount', validateDiscount(values)),
    ...buildErrors('taxRate', validateTaxRate(values.taxRate)),
    ...buildErrors('poNumber', validatePoNumber(values.poNumber)),
    ...buildErrors('notes', validateNotes(values.notes)),
  ];
}
