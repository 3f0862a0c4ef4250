import { expect } from 'vitest';
import { test } from '@test/test-server';

test('marks one notification read and lowers the unread count', async ({ server }) => {
  const { api } = await server.createOwnerWithAccount();
  const [newest] = (await api.get('/notifications')).body.items;

  await api.post(`/notifications/${newest.id}/read`).expect(204);

  expect((await api.get('/notifications')).body.items).toMatchObject([
    { title: 'Your account is open', readAt: '2027-01-11T15:00:00.000Z' },
    { title: "You're verified", readAt: null },
  ]);
  expect((await api.get('/notifications/unread-count')).body).toEqual({ unreadCount: 1 });
});

test("marks all of the caller's notifications read, and no one else's", async ({ server }) => {
  const owner = await server.createOwnerWithAccount();
  const otherOwner = await server.createOwnerWithAccount();

  await owner.api.post('/notifications/read').expect(204);

  expect((await owner.api.get('/notifications/unread-count')).body.unreadCount).toBe(0);
  expect((await otherOwner.api.get('/notifications/unread-count')).body.unreadCount).toBe(2);
});

test("returns 404 for another owner's notification", async ({ server }) => {
  const owner = await server.createApprovedOwner();
  const otherOwner = await server.createApprovedOwner();
  const [notification] = (await owner.api.get('/notifications')).body.items;

  const response = await otherOwner.api.post(`/notifications/${notification.id}/read`);

  expect(response.status).toBe(404);
});
