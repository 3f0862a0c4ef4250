export const BILLER_CATEGORIES = [
  'tax',
  'power',
  'gas',
  'water',
  'phone',
  'internet',
  'insurance',
  'rent',
  'credit',
  'services',
] as const;

export type BillerCategory = (typeof BILLER_CATEGORIES)[number];

export const BILLER_RESULT_COUNT = 30;
export const MAXIMUM_BILL_LEAD_DAYS = 365;

/** Drops the spaces, dashes and dots that bills print in a number. Returns null when invalid. */
export function parseAccountAtBiller(text: string): string | null {
  const accountNumber = text
    .normalize('NFKC')
    .replace(/[\s\u2010-\u2015./#-]/g, '')
    .toUpperCase();
  return /^[A-Z0-9]{3,32}$/.test(accountNumber) ? accountNumber : null;
}
