import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { searchDatabase } from '@test/search-database';
import { test } from '@test/test-server';
import { notifyOwner } from './notifications';

const TOKEN = 'apns-token-1';
const INVOICE_ID = '0198c0de-0000-7000-8000-000000000001';

async function createOwnerWithPushToken(server) {
  const owner = await server.createApprovedOwner();
  await server.runUntilIdle();
  await owner.api.put('/me/push-token', { token: TOKEN, platform: 'ios' }).expect(204);
  return owner;
}

/** Notifies the owner of a payment, and counts the e-mails and pushes that it has led to. */
async function notifyOfPayment(server, owner) {
  await notifyOwner(
    { db: server.db, userId: owner.userId, now: server.clock.now() },
    {
      kind: 'payments',
      title: 'You got paid',
      body: 'Kite Bakery paid $375.50.',
      target: { type: 'invoice', id: INVOICE_ID },
    },
  );
  return countDeliveries(server, owner);
}

async function countDeliveries(server, { email }) {
  const mail = await server.listMail(email);
  return {
    mailCount: mail.filter(({ subject }) => subject === 'You got paid').length,
    pushCount: (await server.fakes.pushSender.listMessages(TOKEN)).length,
  };
}

test("pushes the notification's id and target", async ({ server }) => {
  const owner = await createOwnerWithPushToken(server);

  await notifyOfPayment(server, owner);

  const [{ id: notificationId }] = (await owner.api.get('/notifications')).body.items;
  expect(await server.fakes.pushSender.listMessages(TOKEN)).toEqual([
    {
      token: TOKEN,
      platform: 'ios',
      title: 'You got paid',
      body: 'Kite Bakery paid $375.50.',
      data: { notificationId, targetType: 'invoice', targetId: INVOICE_ID },
    },
  ]);
});

test.for([
  ['payments', { email: false }, { mailCount: 0, pushCount: 1 }],
  ['payments', { push: false }, { mailCount: 1, pushCount: 0 }],
  ['goals', { email: false, push: false }, { mailCount: 1, pushCount: 1 }],
])('with %s set to %j, delivers a payment as %j', async ([kind, changes, expected], { server }) => {
  const owner = await createOwnerWithPushToken(server);
  await owner.api.patch(`/notification-preferences/${kind}`, changes).expect(204);

  expect(await notifyOfPayment(server, owner)).toEqual(expected);
});

test('keeps one channel off when the other is changed', async ({ server }) => {
  const { api } = await server.createApprovedOwner();
  await api.patch('/notification-preferences/goals', { email: false });

  await api.patch('/notification-preferences/goals', { push: false });

  expect((await api.get('/notification-preferences')).body.items).toContainEqual({
    kind: 'goals',
    email: false,
    push: false,
    isEmailRequired: false,
  });
});

test('refuses to switch security e-mail off', async ({ server }) => {
  const { api } = await server.createApprovedOwner();

  const response = await api.patch('/notification-preferences/security', { email: false });

  expect(response.body).toMatchObject({ status: 422, code: 'email_required' });
});

test('retries a failed push without repeating the e-mail', async ({ server }) => {
  const owner = await createOwnerWithPushToken(server);
  await server.kit.addFault({ call: 'pushSender.send', mode: 'timeout_before_accept' });
  await notifyOfPayment(server, owner);
  expect(server.takeErrorLogs()).toContainEqual(
    expect.objectContaining({ job: 'push_notification' }),
  );

  await server.db.execute(sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
    from graphile_worker.jobs`);

  expect(await countDeliveries(server, owner)).toEqual({ mailCount: 1, pushCount: 1 });
});

test('pushes nothing to a revoked device', async ({ server }) => {
  const owner = await createOwnerWithPushToken(server);
  const [device] = (await owner.api.get('/devices')).body.items;
  await owner.api.delete(`/devices/${device.id}`).expect(204);

  expect(await notifyOfPayment(server, owner)).toEqual({ mailCount: 1, pushCount: 0 });
});

test("stops the first owner's pushes when another owner registers the phone", async ({
  server,
}) => {
  const firstOwner = await createOwnerWithPushToken(server);
  await createOwnerWithPushToken(server);

  expect(await notifyOfPayment(server, firstOwner)).toEqual({ mailCount: 1, pushCount: 0 });
});

test('drops a token that the push service reports as unregistered', async ({ server }) => {
  const owner = await createOwnerWithPushToken(server);
  await server.fakes.pushSender.unregisterToken(TOKEN);

  await notifyOfPayment(server, owner);

  expect(await searchDatabase(server.db, TOKEN)).not.toContain('public.push_tokens');
});
