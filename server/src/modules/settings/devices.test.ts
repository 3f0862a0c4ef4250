import { expect } from 'vitest';
import { createApiClient } from '@test/api-client';
import { test } from '@test/test-server';
import { startSession } from '@/modules/users/sessions';

async function createOwnerWithTablet(server) {
  const { api, email } = await server.createApprovedOwner();
  const session = await startSession(server.dependencies, { email, deviceName: 'iPad' });
  const devices = (await api.get('/devices')).body.items;
  const tablet = { ...session, id: devices.find(({ name }) => name === 'iPad').id };
  return { api, tablet, devices };
}

test('lists the calling device first', async ({ server }) => {
  const { devices } = await createOwnerWithTablet(server);

  expect(devices).toMatchObject([
    { name: 'iPhone 16', isCurrent: true },
    { name: 'iPad', isCurrent: false },
  ]);
});

test('refuses the next request and the refresh token of a revoked device', async ({ server }) => {
  const { api, tablet } = await createOwnerWithTablet(server);

  await api.delete(`/devices/${tablet.id}`).expect(204);

  const request = await createApiClient(server.url, tablet.accessToken).get('/me');
  const refresh = await server.api.post('/auth/refresh', { refreshToken: tablet.refreshToken });
  expect([request.status, refresh.status]).toEqual([401, 401]);
});

test('omits a revoked device from the list', async ({ server }) => {
  const { api, tablet } = await createOwnerWithTablet(server);

  await api.delete(`/devices/${tablet.id}`);

  expect((await api.get('/devices')).body.items).toMatchObject([{ name: 'iPhone 16' }]);
});

test("returns 404 for another owner's device", async ({ server }) => {
  const { tablet } = await createOwnerWithTablet(server);
  const otherOwner = await server.createApprovedOwner();

  const response = await otherOwner.api.delete(`/devices/${tablet.id}`);

  expect(response.status).toBe(404);
});
