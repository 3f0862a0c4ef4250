import { expect } from 'vitest';
import { test } from '@test/test-server';

test('returns the dated reference rate of a currency', async ({ server }) => {
  const owner = await server.createApprovedOwner();

  const response = await owner.api.get('/rates?base=EUR');

  expect(response.body).toEqual({ base: 'EUR', usd: 1.08, asOf: '2027-01-04' });
});

test('returns 422 for an unknown currency', async ({ server }) => {
  const owner = await server.createApprovedOwner();

  const response = await owner.api.get('/rates?base=XXX').expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['base']);
});
