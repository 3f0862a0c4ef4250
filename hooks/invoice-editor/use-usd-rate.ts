import { useQuery } from '@tanstack/react-query';
import { getRateOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { Currency } from '@/shared/currencies';

/** The USD price of one unit of a foreign currency. Undefined for USD, and until it has loaded. */
export function useUsdRate(currency: Currency): number | undefined {
  return useQuery({ ...getRateOptions({ query: { base: currency } }), enabled: currency !== 'USD' })
    .data?.usd;
}
