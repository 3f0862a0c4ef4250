import { z } from 'zod';
import { currencyField } from '@/http/fields';
import { defineRoute } from '@/http/route';
import { getUsdRate, RATES_DATE } from './rates';

export const rateRoutes = [
  defineRoute({
    operationId: 'getRate',
    method: 'get',
    path: '/rates',
    query: z.object({ base: currencyField }),
    response: z
      .object({ base: currencyField, usd: z.number(), asOf: z.iso.date() })
      .meta({ id: 'Rate' }),
    handle: ({ query }) => ({ base: query.base, usd: getUsdRate(query.base), asOf: RATES_DATE }),
  }),
];
