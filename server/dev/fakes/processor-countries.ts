import type { Currency } from '@shared/currencies';
import type { VaultFieldSet } from '@/providers/vault';

const SANCTIONED_COUNTRIES = ['CU', 'IR', 'KP', 'SY'];

const IBAN_COUNTRIES = `AD AE AT BE BG CH CY CZ DE DK EE ES FI FR GB GR HR HU IE IL IS IT KW LI LT
  LU LV MC MT NL NO PL PT RO SA SE SI SK SM`.split(/\s+/);

export function listFieldSets(country: string, currency: Currency): VaultFieldSet[] {
  if (SANCTIONED_COUNTRIES.includes(country)) return [];
  if (country === 'US' && currency === 'USD') return ['card', 'us_bank'];
  return IBAN_COUNTRIES.includes(country) ? ['card', 'iban'] : ['card'];
}
