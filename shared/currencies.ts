/** `exponent` is the ISO 4217 minor unit. `prefix` precedes the digits of a formatted amount. */
export const CURRENCIES = {
  USD: { name: 'US dollar', exponent: 2, prefix: '$' },
  EUR: { name: 'Euro', exponent: 2, prefix: '€' },
  GBP: { name: 'British pound', exponent: 2, prefix: '£' },
  CAD: { name: 'Canadian dollar', exponent: 2, prefix: 'CA$' },
  AUD: { name: 'Australian dollar', exponent: 2, prefix: 'A$' },
  JPY: { name: 'Japanese yen', exponent: 0, prefix: '¥' },
  AED: { name: 'UAE dirham', exponent: 2, prefix: 'AED\u00a0' },
  BRL: { name: 'Brazilian real', exponent: 2, prefix: 'R$' },
  CHF: { name: 'Swiss franc', exponent: 2, prefix: 'CHF\u00a0' },
  CLP: { name: 'Chilean peso', exponent: 0, prefix: 'CLP\u00a0' },
  CNY: { name: 'Chinese yuan', exponent: 2, prefix: 'CN¥' },
  COP: { name: 'Colombian peso', exponent: 2, prefix: 'COP\u00a0' },
  CZK: { name: 'Czech koruna', exponent: 2, prefix: 'CZK\u00a0' },
  DKK: { name: 'Danish krone', exponent: 2, prefix: 'DKK\u00a0' },
  HKD: { name: 'Hong Kong dollar', exponent: 2, prefix: 'HK$' },
  HUF: { name: 'Hungarian forint', exponent: 2, prefix: 'HUF\u00a0' },
  ILS: { name: 'Israeli shekel', exponent: 2, prefix: '₪' },
  INR: { name: 'Indian rupee', exponent: 2, prefix: '₹' },
  KRW: { name: 'South Korean won', exponent: 0, prefix: '₩' },
  KWD: { name: 'Kuwaiti dinar', exponent: 3, prefix: 'KWD\u00a0' },
  MXN: { name: 'Mexican peso', exponent: 2, prefix: 'MX$' },
  NOK: { name: 'Norwegian krone', exponent: 2, prefix: 'NOK\u00a0' },
  NZD: { name: 'New Zealand dollar', exponent: 2, prefix: 'NZ$' },
  PHP: { name: 'Philippine peso', exponent: 2, prefix: '₱' },
  PLN: { name: 'Polish złoty', exponent: 2, prefix: 'PLN\u00a0' },
  SAR: { name: 'Saudi riyal', exponent: 2, prefix: 'SAR\u00a0' },
  SEK: { name: 'Swedish krona', exponent: 2, prefix: 'SEK\u00a0' },
  SGD: { name: 'Singapore dollar', exponent: 2, prefix: 'S$' },
  THB: { name: 'Thai baht', exponent: 2, prefix: 'THB\u00a0' },
  ZAR: { name: 'South African rand', exponent: 2, prefix: 'ZAR\u00a0' },
} as const;

export type Currency = keyof typeof CURRENCIES;

export const CURRENCY_CODES = Object.keys(CURRENCIES) as [Currency, ...Currency[]];
