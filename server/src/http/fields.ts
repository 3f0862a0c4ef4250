import { z } from 'zod';
import { formatAmount } from '@shared/amounts';
import { CURRENCY_CODES } from '@shared/currencies';
import { parseEmail } from '@shared/email';
import { LIMITS } from '@shared/limits';

// PostgreSQL rejects NUL in text, and unpaired surrogates in jsonb.
const STORABLE_TEXT_PATTERN = /^[^\0\p{Surrogate}]*$/u;

function createBoundedTextField(maximumLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maximumLength)
    .refine((text) => STORABLE_TEXT_PATTERN.test(text), "This has characters that we can't save.");
}

/** Trimmed text of one or more lines. Chain `.min(1)` to require it. */
export function createMultilineTextField(maximumLength: number): z.ZodString {
  return createBoundedTextField(maximumLength).overwrite((text) => text.replace(/\r\n?/g, '\n'));
}

/** Trimmed text in which pasted line breaks and runs of white space become one space. */
export function createTextField(maximumLength: number): z.ZodString {
  return createBoundedTextField(maximumLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

/** Text normalized by a parser from shared/, which returns null for invalid input. */
export function createParsedField(parse: (text: string) => string | null, message: string) {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value === null) context.addIssue({ code: 'custom', message });
    return value ?? z.NEVER;
  });
}

export const idField = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idField });
export const nameField = createTextField(LIMITS.nameLength).min(1);
export const emailField = createParsedField(parseEmail, 'Enter a valid email address.');
export const currencyField = z.enum(CURRENCY_CODES).meta({ id: 'Currency' });

export const dateField = z.iso
  .date('Enter a valid date.')
  .refine((date) => date >= '1900-01-01' && date <= '2199-12-31', 'Enter a valid date.');

/** A positive USD amount. */
export const amountCentsField = z
  .int()
  .min(1, 'Enter an amount above zero.')
  .max(LIMITS.amountCents, `The limit is ${formatAmount(LIMITS.amountCents)}.`);

/** For responses: a `Date` in the handler, an ISO 8601 string in JSON. */
export const instantField = z.date();
