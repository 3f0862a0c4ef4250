import { expect } from 'vitest';
import { expireBankAccess, linkBank } from '@dev/scenarios/banking';
import { createOwnerWithLinkedBank } from '@test/banking';
import { test } from '@test/test-server';

const RETURN_URL = 'paidwick://accounts/linked';

async function startLink(owner) {
  return (await owner.api.post('/bank-links', { returnUrl: RETURN_URL }).expect(201)).body;
}

function submitHostedPage(url, form) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(form), redirect: 'manual' });
}

test('links the bank chosen on the hosted page, which returns to the app', async ({ server }) => {
  const owner = await server.createApprovedOwner();
  const link = await startLink(owner);

  const page = await submitHostedPage(link.url, { institution: 'Summit Savings' });
  const response = await owner.api.post(`/bank-links/${link.id}/complete`);

  expect(page.headers.get('Location')).toBe(RETURN_URL);
  expect(response.body).toMatchObject({
    kind: 'linked',
    institution: 'Summit Savings',
    balanceCents: 549_844,
    lastSyncedAt: '2027-01-11T15:00:00.000Z',
    isPayoutAccount: true,
  });
});

test("refuses an account in another person's name", async ({ server }) => {
  const owner = await server.createApprovedOwner();
  const link = await startLink(owner);
  await submitHostedPage(link.url, { holderName: 'Luis Ortega' });

  const response = await owner.api.post(`/bank-links/${link.id}/complete`);

  expect(response.body).toMatchObject({ status: 422, code: 'holder_mismatch' });
  expect((await owner.api.get('/accounts')).body.items).toEqual([]);
});

test('returns 409 when the hosted page was closed early', async ({ server }) => {
  const owner = await server.createApprovedOwner();
  const link = await startLink(owner);

  const response = await owner.api.post(`/bank-links/${link.id}/complete`);

  expect(response.body).toMatchObject({ status: 409, code: 'link_not_finished' });
});

test("returns 404 for another owner's link", async ({ server }) => {
  const link = await startLink(await server.createApprovedOwner());
  await submitHostedPage(link.url, {});
  const stranger = await server.createApprovedOwner();

  const response = await stranger.api.post(`/bank-links/${link.id}/complete`);

  expect(response.status).toBe(404);
});

test('keeps one account when the same bank is linked twice', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server);

  const account = await linkBank(server, { userId: owner.userId });

  expect(account.id).toBe(owner.linkedAccountId);
});

test('keeps the link when its first sync times out', async ({ server }) => {
  const { userId } = await server.createApprovedOwner();
  await server.kit.addFault({ call: 'bankLink.syncAccount', mode: 'timeout_before_accept' });

  const account = await linkBank(server, { userId });

  expect(account).toMatchObject({ status: 'active', lastSyncedAt: null });
});

test('asks for a reconnection, and clears it after a new sign-in', async ({ server }) => {
  const owner = await createOwnerWithLinkedBank(server);
  await expireBankAccess(server, { accountId: owner.linkedAccountId });
  const expired = await owner.getAccount(owner.linkedAccountId);

  const reconnected = await linkBank(server, { userId: owner.userId, accountId: expired.id });

  expect([expired.needsReconnect, reconnected.needsReconnect]).toEqual([true, false]);
  expect((await owner.listNotifications())[0].title).toBe('Reconnect Harbor Credit Union');
});
