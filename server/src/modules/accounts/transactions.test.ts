import { expect } from 'vitest';
import { postDeposit } from '@dev/scenarios/owners';
import { createOwnerWithLinkedBank } from '@test/banking';
import { test } from '@test/test-server';
import { listRecentTransactions } from './transactions';

async function listAmounts(owner, query) {
  const response = await owner.api.get(`/accounts/${owner.accountId}/transactions`).query(query);
  return response.body.items.map(({ amountCents }) => amountCents);
}

test('filters by direction', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 50_000 });
  await owner.api.post('/transfers', { ...owner.outbound, amountCents: 8_410 });

  expect(await listAmounts(owner, { direction: 'in' })).toEqual([50_000]);
  expect(await listAmounts(owner, { direction: 'out' })).toEqual([-8_410]);
});

test("filters by inclusive dates in the owner's time zone", async ({ server }) => {
  const owner = await server.createOwnerWithAccount({ timeZone: 'America/Los_Angeles' });
  await server.moveClock('2027-01-13T07:59:00Z');
  await postDeposit(server, { accountId: owner.accountId, amountCents: 100 });
  await server.moveClock('2027-01-13T08:00:00Z');
  await postDeposit(server, { accountId: owner.accountId, amountCents: 200 });

  expect(await listAmounts(owner, { from: '2027-01-12', to: '2027-01-12' })).toEqual([100]);
});

test('returns 422 that names a reversed date range', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();

  const response = await owner.api
    .get(`/accounts/${owner.accountId}/transactions.csv?from=2027-02-01&to=2027-01-01`)
    .expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['to']);
});

test('searches in any case, accent and word order, and by amount', async ({ server }) => {
  const owner = await server.createOwnerWithAccount({ availableCents: 700 });
  const deposit = { accountId: owner.accountId, amountCents: 123_450 };
  await postDeposit(server, { ...deposit, senderName: 'Zoë’s Café' });

  for (const query of ['CAFE', "café zoe's", '$1,234.50']) {
    expect(await listAmounts(owner, { query })).toEqual([123_450]);
  }
});

test('matches one or two letters at the start of a word', async ({ server }) => {
  const { accountId, ...owner } = await server.createOwnerWithAccount();
  await postDeposit(server, { accountId, amountCents: 100, senderName: 'Fern Street' });
  await postDeposit(server, { accountId, amountCents: 200, senderName: 'Studio Kite' });
  await postDeposit(server, { accountId, amountCents: 300, senderName: 'Eastside' });

  expect(await listAmounts({ accountId, ...owner }, { query: 'St' })).toEqual([200, 100]);
});

test('treats wildcards in a search as text', async ({ server }) => {
  const owner = await server.createOwnerWithAccount({ availableCents: 700 });

  for (const query of ['%', '_', '％', '\\']) {
    expect(await listAmounts(owner, { query })).toEqual([]);
  }
});

test('pages through rows of one instant without loss', async ({ server }) => {
  const owner = await server.createOwnerWithAccount({ availableCents: 100 });
  await postDeposit(server, { accountId: owner.accountId, amountCents: 200 });
  const firstPage = await owner.api.get(`/accounts/${owner.accountId}/transactions?limit=1`);

  expect(await listAmounts(owner, { cursor: firstPage.body.nextCursor })).toEqual([100]);
});

test("lists the newest rows across the owner's accounts", async ({ server }) => {
  const { userId } = await createOwnerWithLinkedBank(server, { availableCents: 700 });

  const rows = await listRecentTransactions(server.db, { userId, limit: 2 });

  expect(rows.map(({ description }) => description)).toEqual([
    'Direct deposit',
    'Fern Street Coffee',
  ]);
});

test('exports a formula memo as text and a debit as a number', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server, { availableCents: 50_000 });
  await owner.api.post('/transfers', { ...owner.outbound, amountCents: 8_410, memo: '=SUM(A1)' });

  const response = await owner.api.get(`/accounts/${owner.accountId}/transactions.csv`);

  expect(response.text.split('\r\n')).toEqual([
    '\uFEFFDate,Description,Memo,Type,Status,Amount,Failure reason',
    "2027-01-11,To Harbor Credit Union,'=SUM(A1),Transfer,Pending,-84.10,",
    '2027-01-11,Direct deposit,Deposit,Deposit,Posted,500.00,',
    '',
  ]);
});
