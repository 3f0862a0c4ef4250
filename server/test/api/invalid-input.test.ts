import { expect } from 'vitest';
import { test } from '../test-server';
import { listFields, OPERATIONS, readField, replaceField, sendRequest } from './operations';
import { createOwnerWithRecords } from './owner-records';
import { buildSampleRequest } from './sample-requests';

const SWEEP_TIMEOUT_MS = 300_000;

/** Sends every operation once for each field and each of its `listValues(field, sampleValue)`. */
async function sweepFields(server, listValues) {
  const owner = await createOwnerWithRecords(server);
  const results = [];
  for (const operation of OPERATIONS) {
    const request = buildSampleRequest(operation, owner);
    for (const field of listFields(operation, request)) {
      for (const value of listValues(field, readField(request, field))) {
        const { status, body } = await sendRequest(
          owner.api,
          operation,
          replaceField(request, field, value),
        );
        const fieldName = field.keys.join('.');
        const namesField = Object.keys(body.fieldErrors ?? {}).some((name) =>
          name.startsWith(fieldName),
        );
        const label = `${operation.operationId} ${fieldName}=${JSON.stringify(value).slice(0, 30)}: ${status}`;
        results.push({ label, status, namesField });
      }
    }
  }
  expect(results.length).toBeGreaterThan(100);
  return results;
}

function listUnnamedRefusals(results) {
  return results
    .filter(({ status, namesField }) => status !== 422 || !namesField)
    .map(({ label }) => label);
}

function listWrongTypes({ location, schema }) {
  if (location === 'path') return ['not-valid'];
  // A repeated query parameter arrives as a list.
  if (location === 'query') return [['1', '2']];
  const valuesByType = { string: 'text', number: 1.5, boolean: true, array: [[]] };
  const ownType = schema.type === 'integer' ? 'number' : schema.type;
  return Object.entries(valuesByType).flatMap(([type, value]) => (type === ownType ? [] : [value]));
}

function listHugeValues({ location, schema }) {
  if (location !== 'body') return ['9'.repeat(6_000)];
  if (schema.type === 'array') return [Array(5_000).fill({})];
  return ['integer', 'number'].includes(schema.type)
    ? [2 ** 53, 1e300, -1e300]
    : ['x'.repeat(200_000)];
}

function listBoundaryValues({ location, schema }) {
  if (schema.format === 'date')
    return ['0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '2027-02-29'];
  if (['integer', 'number'].includes(schema.type))
    return [-1, 0, 1, 0.0001, 2 ** 31, schema.maximum ?? 2 ** 53 - 1];
  if (schema.type !== 'string') return [null, [], {}];
  const texts = [' ', '%_\\\'"<>', '😀', 'é'.repeat(Math.min(schema.maxLength ?? 100, 2_000))];
  return location === 'body' ? [...texts, '', null, '\ud800'] : texts;
}

test(
  'a wrong type in any field returns 422 that names it',
  { timeout: SWEEP_TIMEOUT_MS },
  async ({ server }) => {
    expect(listUnnamedRefusals(await sweepFields(server, listWrongTypes))).toEqual([]);
  },
);

test(
  'NUL in any field returns 422 that names it',
  { timeout: SWEEP_TIMEOUT_MS },
  async ({ server }) => {
    const results = await sweepFields(server, (_field, sampleValue = 'a') => [
      `${sampleValue}\u0000b`,
    ]);

    expect(listUnnamedRefusals(results)).toEqual([]);
  },
);

test(
  'a huge value in any field returns 422 that names it',
  { timeout: SWEEP_TIMEOUT_MS },
  async ({ server }) => {
    expect(listUnnamedRefusals(await sweepFields(server, listHugeValues))).toEqual([]);
  },
);

test(
  'no boundary value in any field returns 500',
  { timeout: SWEEP_TIMEOUT_MS },
  async ({ server }) => {
    const results = await sweepFields(server, listBoundaryValues);
    await server.runUntilIdle();

    expect(results.filter(({ status }) => status >= 500).map(({ label }) => label)).toEqual([]);
  },
);

test('a JSON body over 1 MiB returns 413 that names the limit', async ({ server }) => {
  const response = await server.api.post('/auth/code', { email: 'x'.repeat(1024 * 1024) });

  expect(response.body).toMatchObject({ status: 413, detail: expect.stringContaining('1 MiB') });
});

test('malformed JSON returns a 400 problem', async ({ server }) => {
  const response = await server.api.post('/auth/code').type('json').send('{"email":');

  expect([response.status, response.type]).toEqual([400, 'application/problem+json']);
});

test('a page of more than 100 rows returns 422 that names the limit', async ({ server }) => {
  const owner = await server.createApprovedOwner();

  const response = await owner.api.get('/invoices?limit=101');

  expect(response.body.fieldErrors).toEqual({ limit: 'Enter 100 or less.' });
});

test.for(['/pay/%00', '/pay/%ff', '/pay/plans/%00', '/pay/%00/pdf', '/legal/%00'])(
  'the public page %s returns a 4xx',
  async (path, { server }) => {
    expect((await server.api.get(path)).clientError).toBe(true);
  },
);
