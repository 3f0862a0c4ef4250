import { afterAll, beforeAll, describe, expect } from 'vitest';
import { startTestServer, test, type TestServer } from '@test/test-server';

async function searchNames(owner, query) {
  const response = await owner.api.get('/billers').query(query).expect(200);
  return response.body.items.map(({ name }) => name);
}

describe('the full directory', () => {
  let sharedServer: TestServer;
  let owner;

  beforeAll(async () => {
    sharedServer = await startTestServer();
    owner = await sharedServer.createApprovedOwner();
  });
  afterAll(() => sharedServer.stop());

  test.for([
    ['CITY POWER', 'City Power & Light'],
    ['city power and light', 'City Power & Light'],
    ['power', 'City Power & Light'],
    ['citty power', 'City Power & Light'],
    ['city pwoer', 'City Power & Light'],
    ['skylrak', 'Skylark Wireless'],
    ['omalley', "O'Malley Mutual Insurance"],
    ['O’Malley', "O'Malley Mutual Insurance"],
    ['t&r', 'T&R Mobile'],
    ['comun', 'Común Coworking'],
    ['federal estimated tax', 'Federal Tax Office, Estimated Tax'],
    ['oregon tax', 'Oregon Tax Office, Estimated Tax'],
    ['ceder falls water dist', 'Cedar Falls Water District'],
  ])('ranks the biller first for "%s"', async ([query, expectedName]) => {
    expect((await searchNames(owner, { query }))[0]).toBe(expectedName);
  });

  test('finds nothing for an unrelated query', async () => {
    expect(await searchNames(owner, { query: 'zzyzx' })).toEqual([]);
  });

  test('treats LIKE wildcards as punctuation', async () => {
    expect(await searchNames(owner, { query: '%zz_\\' })).toEqual([]);
  });

  test('lists nationwide billers first in a category', async () => {
    expect((await searchNames(owner, { category: 'phone' })).slice(0, 3)).toEqual([
      'Skylark Wireless',
      'T&R Mobile',
      'Alder Bend Telephone',
    ]);
  });
});

const WATER_BILLER = {
  billerRef: 'b1',
  name: 'Kite Water',
  category: 'water',
  region: null,
} as const;
const GAS_BILLER = { billerRef: 'b2', name: 'Kite Gas', category: 'gas', region: null } as const;

test('loads the directory once for simultaneous first searches', async ({ server }) => {
  const owner = await server.createApprovedOwner();
  server.fakes.billers.listBillers = async () => [WATER_BILLER];

  const results = await Promise.all(
    ['k', 'ki', 'kit'].map((query) => searchNames(owner, { query })),
  );

  expect(results).toEqual([['Kite Water'], ['Kite Water'], ['Kite Water']]);
});

test('applies renames and removals after a day', async ({ server }) => {
  const owner = await server.createApprovedOwner();
  server.fakes.billers.listBillers = async () => [WATER_BILLER, GAS_BILLER];
  await searchNames(owner, { query: 'kite' });
  server.fakes.billers.listBillers = async () => [{ ...WATER_BILLER, name: 'Kite Waterworks' }];
  await server.moveClock('2027-01-12T15:00:00Z');

  const namesDuringRefresh = await searchNames(owner, { query: 'kite' });
  await server.runUntilIdle();

  expect(namesDuringRefresh).toEqual(['Kite Gas', 'Kite Water']);
  expect(await searchNames(owner, { query: 'kite' })).toEqual(['Kite Waterworks']);
});

test('returns 503 when the first load times out', async ({ server }) => {
  const owner = await server.createApprovedOwner();
  await server.kit.addFault({ call: 'billers.listBillers', mode: 'timeout_before_accept' });

  const response = await owner.api.get('/billers?query=city');

  expect(response.body).toMatchObject({ status: 503, code: 'directory_unavailable' });
});
