import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { expect } from 'vitest';
import { postDeposit } from '@dev/scenarios/owners';
import { createOwnerWithLinkedBank } from '@test/banking';
import { test } from '@test/test-server';
import { users } from '@/modules/users/tables';

test('moves money once for simultaneous requests with one key', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 50_000 });
  const body = { ...owner.outbound, amountCents: 12_000 };

  const responses = await Promise.all([1, 2, 3].map(() => owner.api.post('/transfers', body, 'k')));

  expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
  expect(new Set(responses.map(({ text }) => text)).size).toBe(1);
  expect((await owner.getAccount()).availableCents).toBe(38_000);
});

test('returns 422 when a key is reused with another body', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 50_000 });
  await owner.api.post('/transfers', { ...owner.outbound, amountCents: 100 }, 'k');

  const response = await owner.api.post('/transfers', { ...owner.outbound, amountCents: 200 }, 'k');

  expect(response.body).toMatchObject({ status: 422, code: 'idempotency_key_reused' });
});

test('replays a refusal after funds arrive, with one failed record', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server);
  const body = { ...owner.outbound, amountCents: 8_000 };
  await owner.api.post('/transfers', body, 'k');
  await postDeposit(server, { accountId: owner.accountId, amountCents: 50_000 });

  const response = await owner.api.post('/transfers', body, 'k');

  expect(response.body.code).toBe('insufficient_funds');
  expect(await owner.listTransfers()).toMatchObject([{ status: 'failed' }]);
});

test("does not replay another owner's key", async ({ server }) => {
  const first = await createOwnerWithLinkedBank(server, { availableCents: 500 });
  const second = await createOwnerWithLinkedBank(server, { availableCents: 500 });
  await first.api.post('/transfers', { ...first.outbound, amountCents: 100 }, 'k');

  const response = await second.api.post(
    '/transfers',
    { ...second.outbound, amountCents: 200 },
    'k',
  );

  expect(response.body).toMatchObject({ amountCents: 200, status: 'processing' });
});

test('returns 422 that names a missing Idempotency-Key', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 500 });

  const response = await supertest(server.url)
    .post('/transfers')
    .auth(owner.accessToken, { type: 'bearer' })
    .send({ ...owner.outbound, amountCents: 100 })
    .expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['Idempotency-Key']);
});

test('returns 401 when the owner is deleted after the session check', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 500 });
  await server.db.update(users).set({ deletedAt: server.clock.now() });

  const response = await owner.api.post('/transfers', { ...owner.outbound, amountCents: 100 });

  expect(response.body).toMatchObject({ status: 401, code: 'unauthenticated' });
});

test('moves no money when the key cannot be stored', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 500 });
  await server.db.execute(sql`alter table idempotency_keys add check (key <> 'k')`);

  await owner.api.post('/transfers', { ...owner.outbound, amountCents: 100 }, 'k').expect(500);

  expect(server.takeErrorLogs()).toMatchObject([{ err: { code: '23514' } }]);
  expect((await owner.getAccount()).availableCents).toBe(500);
});
