import { convertToUsdCents } from '@shared/amounts';
import type { Currency } from '@shared/currencies';

/** The date of the table below. Change both together. */
export const RATES_DATE = '2027-01-04';

/** The approximate USD price of one major unit. Settlement uses the processor's own rate. */
const USD_RATES: Record<Currency, number> = {
  USD: 1,
  EUR: 1.08,
  GBP: 1.27,
  CAD: 0.73,
  AUD: 0.66,
  JPY: 0.0067,
  AED: 0.2723,
  BRL: 0.18,
  CHF: 1.13,
  CLP: 0.00106,
  CNY: 0.139,
  COP: 0.00025,
  CZK: 0.043,
  DKK: 0.145,
  HKD: 0.128,
  HUF: 0.0027,
  ILS: 0.27,
  INR: 0.0118,
  KRW: 0.00073,
  KWD: 3.25,
  MXN: 0.054,
  NOK: 0.094,
  NZD: 0.6,
  PHP: 0.0174,
  PLN: 0.25,
  SAR: 0.2667,
  SEK: 0.095,
  SGD: 0.75,
  THB: 0.029,
  ZAR: 0.055,
};

export function getUsdRate(currency: Currency): number {
  return USD_RATES[currency];
}

/** Converts `amountCents` of `currency` to USD cents at the reference rate. */
export function estimateUsdCents(amountCents: number, currency: Currency): number {
  return convertToUsdCents(amountCents, currency, getUsdRate(currency));
}
