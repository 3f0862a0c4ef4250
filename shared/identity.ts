export const BUSINESS_TYPES = ['sole_proprietor', 'llc', 'corporation', 'partnership'] as const;

// prettier-ignore
export const US_STATES = {
  AL: 'Alabama', AK: 'Alaska', AZ: 'Arizona', AR: 'Arkansas', CA: 'California', CO: 'Colorado',
  CT: 'Connecticut', DE: 'Delaware', DC: 'District of Columbia', FL: 'Florida', GA: 'Georgia',
  HI: 'Hawaii', ID: 'Idaho', IL: 'Illinois', IN: 'Indiana', IA: 'Iowa', KS: 'Kansas',
  KY: 'Kentucky', LA: 'Louisiana', ME: 'Maine', MD: 'Maryland', MA: 'Massachusetts',
  MI: 'Michigan', MN: 'Minnesota', MS: 'Mississippi', MO: 'Missouri', MT: 'Montana',
  NE: 'Nebraska', NV: 'Nevada', NH: 'New Hampshire', NJ: 'New Jersey', NM: 'New Mexico',
  NY: 'New York', NC: 'North Carolina', ND: 'North Dakota', OH: 'Ohio', OK: 'Oklahoma',
  OR: 'Oregon', PA: 'Pennsylvania', PR: 'Puerto Rico', RI: 'Rhode Island', SC: 'South Carolina',
  SD: 'South Dakota', TN: 'Tennessee', TX: 'Texas', UT: 'Utah', VT: 'Vermont', VA: 'Virginia',
  WA: 'Washington', WV: 'West Virginia', WI: 'Wisconsin', WY: 'Wyoming',
} as const;

export type UsState = keyof typeof US_STATES;

export const US_STATE_CODES = Object.keys(US_STATES) as [UsState, ...UsState[]];

const MINIMUM_AGE_YEARS = 18;
const SSN_PATTERN = /^(?!000|666|9)\d{3}(?!00)\d{2}(?!0000)\d{4}$/;
const ITIN_PATTERN = /^9\d{2}(5\d|6[0-5]|7\d|8[0-8]|9[0-2]|9[4-9])\d{4}$/;

/** Removes the spaces, dots, brackets and dashes that people type between digits. */
export function removeSeparators(text: string): string {
  return text.normalize('NFKC').replace(/[\s.()\u2010-\u2015-]/g, '');
}

/** Returns the nine digits of a valid SSN or ITIN, or null. */
export function parseTaxId(text: string): string | null {
  const digits = removeSeparators(text);
  return SSN_PATTERN.test(digits) || ITIN_PATTERN.test(digits) ? digits : null;
}

/** Returns `12345` or `12345-6789`, or null. */
export function parseZipCode(text: string): string | null {
  const match = /^(\d{5})(\d{4})?$/.exec(removeSeparators(text));
  return match ? match.slice(1).filter(Boolean).join('-') : null;
}

/** Returns the ten digits of a U.S. phone number, or null. */
export function parsePhoneNumber(text: string): string | null {
  return /^(?:\+?1)?([2-9]\d{9})$/.exec(removeSeparators(text))?.[1] ?? null;
}

/** Both arguments are `YYYY-MM-DD`. */
export function isAdult(dateOfBirth: string, today: string): boolean {
  const adultYear = Number(dateOfBirth.slice(0, 4)) + MINIMUM_AGE_YEARS;
  return `${adultYear}${dateOfBirth.slice(4)}` <= today;
}
