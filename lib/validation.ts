import { formatAmount, parseAmount } from '@/shared/amounts';
import type { Currency } from '@/shared/currencies';
import { parseEmail } from '@/shared/email';
import { LIMITS } from '@/shared/limits';
import { i18n } from './i18n';

/** Returns the message for invalid text, or undefined for valid text. */
export type Validator = (text: string) => string | undefined;

export function createTextValidator({
  isRequired = true,
  maximumLength = LIMITS.nameLength as number,
} = {}): Validator {
  return (text) => {
    const { length } = text.trim();
    if (isRequired && length === 0) return i18n.t('common.validation.required');
    return length > maximumLength
      ? i18n.t('common.validation.tooLong', { limit: maximumLength })
      : undefined;
  };
}

export function validateEmail(text: string): string | undefined {
  return parseEmail(text) ? undefined : i18n.t('common.validation.email');
}

export function createAmountValidator({
  currency = 'USD' as Currency,
  isRequired = true,
  allowsZero = false,
} = {}): Validator {
  return (text) => {
    const result = parseAmount(text, currency);
    if (!result.isValid) {
      return result.reason === 'empty' && !isRequired
        ? undefined
        : i18n.t(`common.validation.amount.${result.reason}`);
    }
    if (result.value === 0 && !allowsZero) return i18n.t('common.validation.amount.zero');
    // The server judges a foreign amount by its value in USD.
    const exceedsLimit = currency === 'USD' && result.value > LIMITS.amountCents;
    return exceedsLimit
      ? i18n.t('common.validation.amount.limit', { limit: formatAmount(LIMITS.amountCents) })
      : undefined;
  };
}

/** Returns the amount in a field's text, or null when the text is empty or invalid. */
export function readAmountCents(text: string, currency: Currency = 'USD'): number | null {
  const result = parseAmount(text, currency);
  return result.isValid ? result.value : null;
}
