import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from '@test/test-server';

test('rotates the refresh token', async ({ server }) => {
  const { refreshToken } = await server.createApprovedOwner();

  const response = await server.api.post('/auth/refresh', { refreshToken }).expect(200);

  expect(response.body.refreshToken).not.toBe(refreshToken);
});

test('repeats the rotation for a token reused within the grace period', async ({ server }) => {
  const { refreshToken } = await server.createApprovedOwner();
  const first = await server.api.post('/auth/refresh', { refreshToken });

  const second = await server.api.post('/auth/refresh', { refreshToken });

  expect(second.body.refreshToken).toBe(first.body.refreshToken);
});

test('revokes the device for a token reused after the grace period', async ({ server }) => {
  const owner = await server.createApprovedOwner();
  await server.api.post('/auth/refresh', { refreshToken: owner.refreshToken });
  await server.db.execute(sql`update sessions set rotated_at = rotated_at - interval '61 seconds'`);

  await server.api.post('/auth/refresh', { refreshToken: owner.refreshToken }).expect(401);

  expect((await owner.api.get('/me')).status).toBe(401);
});

test('returns 401 for a refresh token with an altered generation', async ({ server }) => {
  const { refreshToken } = await server.createApprovedOwner();

  const response = await server.api.post('/auth/refresh', {
    refreshToken: refreshToken.replace('.0.', '.1.'),
  });

  expect(response.status).toBe(401);
});

test('rejects the access token at once after sign-out', async ({ server }) => {
  const owner = await server.createApprovedOwner();

  await server.api.post('/auth/sign-out', { refreshToken: owner.refreshToken }).expect(204);

  expect((await owner.api.get('/me')).status).toBe(401);
});
