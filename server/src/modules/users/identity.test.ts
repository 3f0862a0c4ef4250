import { expect } from 'vitest';
import { SAMPLE_IDENTITY } from '@dev/scenarios/owners';
import { createApiClient } from '@test/api-client';
import { searchDatabase } from '@test/search-database';
import { test } from '@test/test-server';
import { startSession } from './sessions';

async function signInNewUser(server) {
  const { accessToken } = await startSession(server.dependencies, { email: 'new@example.com' });
  return createApiClient(server.url, accessToken);
}

test('approves an accented name with a spaced SSN and ZIP code', async ({ server }) => {
  const api = await signInNewUser(server);
  const address = { ...SAMPLE_IDENTITY.address, zip: '97205 1234' };

  const response = await api.post('/me/identity', {
    ...SAMPLE_IDENTITY,
    legalName: 'Zoë O’Neill-Núñez',
    ssn: '123 45-6789',
    address,
  });

  expect(response.body).toMatchObject({
    kycStatus: 'approved',
    legalName: 'Zoë O’Neill-Núñez',
    address: { zip: '97205-1234' },
  });
});

test('keeps the SSN out of the database and the logs', async ({ server }) => {
  const api = await signInNewUser(server);

  await api.post('/me/identity', { ...SAMPLE_IDENTITY, ssn: '345678912' }).expect(200);

  expect(await searchDatabase(server.db, '345678912')).toEqual([]);
  expect(server.logLines.join()).not.toContain('345678912');
});

test('approves a manual review when the verifier reports it', async ({ server }) => {
  const api = await signInNewUser(server);
  const submission = await api.post('/me/identity', { ...SAMPLE_IDENTITY, ssn: '123-45-2222' });

  await server.moveClock('2027-01-11T15:02:00Z');

  expect([submission.body.kycStatus, (await api.get('/me')).body.kycStatus]).toEqual([
    'pending',
    'approved',
  ]);
});

test('returns 403 on money routes for a rejected owner', async ({ server }) => {
  const api = await signInNewUser(server);
  await api.post('/me/identity', { ...SAMPLE_IDENTITY, ssn: '123-45-9999' });

  const response = await api.post('/accounts');

  expect(response.body).toMatchObject({ status: 403, code: 'identity_not_approved' });
});

test.for([
  ['dob', '2009-01-12'],
  ['ssn', '666-12-3456'],
  ['timeZone', 'Mars/Olympus'],
  ['legalName', 'Nora\u0000Vega'],
])('returns 422 that names an invalid %s', async ([field, value], { server }) => {
  const api = await signInNewUser(server);

  const response = await api
    .post('/me/identity', { ...SAMPLE_IDENTITY, [field]: value })
    .expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
});
