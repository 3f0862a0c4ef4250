import { expect } from 'vitest';
import { test } from '@test/test-server';
import { discrepancies, providerOperations } from './tables';

test.for(['timeout_before_accept', 'timeout_after_accept'])(
  'finishes an operation once after a %s',
  async (mode, { server }) => {
    const owner = await server.createApprovedOwner();
    await server.kit.addFault({ call: 'ledger.openAccount', mode });
    const opening = await owner.api.post('/accounts');

    await server.moveClock('2027-01-11T15:01:00Z');

    expect(opening.body.status).toBe('opening');
    expect((await owner.api.get('/accounts')).body.items).toMatchObject([{ status: 'active' }]);
  },
);

test('reports a contradiction to staff and keeps the final status', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();
  const operations = await server.db.select().from(providerOperations);
  const { id } = operations.find(({ kind }) => kind === 'account_opening');
  await server.kit.openCollection('ledger.openings').update(id, { status: 'failed' });

  await server.kit.emitEvent('ledger', 'operation', id);
  await server.runUntilIdle();

  expect(await server.db.select().from(discrepancies)).toMatchObject([{ kind: 'contradiction' }]);
  expect((await owner.api.get(`/accounts/${owner.accountId}`)).body.status).toBe('active');
});

test('returns 401 for an event with an invalid signature', async ({ server }) => {
  const response = await server.api.post('/provider-events/ledger', {
    id: '1',
    type: 'deposit',
    ref: '1',
  });

  expect(response.body).toMatchObject({ status: 401, code: 'invalid_signature' });
});
