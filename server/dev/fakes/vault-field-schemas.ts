import { z } from 'zod';
import type { VaultFieldSet } from '@/providers/vault';

function createCompactField(isValid: (text: string) => boolean, message: string) {
  return z
    .string()
    .overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase())
    .refine(isValid, message);
}

function isCardNumber(text: string): boolean {
  const luhnSum = [...text].toReversed().reduce((sum, character, index) => {
    const value = Number(character) * (index % 2 === 1 ? 2 : 1);
    return sum + (value > 9 ? value - 9 : value);
  }, 0);
  return /^\d{13,19}$/.test(text) && luhnSum % 10 === 0;
}

function isRoutingNumber(text: string): boolean {
  const weights = [3, 7, 1, 3, 7, 1, 3, 7, 1];
  const checksum = weights.reduce((sum, weight, index) => sum + weight * Number(text[index]), 0);
  return /^\d{9}$/.test(text) && checksum % 10 === 0;
}

function isIban(text: string): boolean {
  if (!/^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(text)) return false;
  const digits = [...text.slice(4), ...text.slice(0, 4)].map((value) => parseInt(value, 36));
  return BigInt(digits.join('')) % 97n === 1n;
}

function isFutureExpiry(text: string, now: Date): boolean {
  const [, month, year] = /^(0?[1-9]|1[0-2])\/?(?:20)?(\d{2})$/.exec(text) ?? [];
  // Date.UTC counts months from zero, so this is the first instant after the expiry month.
  return Date.UTC(2000 + Number(year), Number(month)) > now.getTime();
}

/** Validates a field set as a payer types it. `number` is the card number, account number or IBAN. */
export function createFieldSchema(
  fieldSet: VaultFieldSet,
  now: Date,
): z.ZodType<{ number: string }> {
  const holderName = z.string().trim().min(1, 'Enter the name on the account.');
  return {
    card: z.object({
      number: createCompactField(isCardNumber, 'Check the card number.'),
      expiry: createCompactField((text) => isFutureExpiry(text, now), 'Check the expiry date.'),
      securityCode: createCompactField((text) => /^\d{3,4}$/.test(text), 'Enter 3 or 4 digits.'),
    }),
    us_bank: z.object({
      holderName,
      routingNumber: createCompactField(isRoutingNumber, 'Check the 9-digit routing number.'),
      number: createCompactField((text) => /^\d{4,17}$/.test(text), 'Enter 4 to 17 digits.'),
    }),
    iban: z.object({ holderName, number: createCompactField(isIban, 'Check the IBAN.') }),
  }[fieldSet];
}
