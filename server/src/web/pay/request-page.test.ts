import { expect } from 'vitest';
import { createOwnerWithClient, openPayPage, submitPayPage } from '@test/charges';
import { test } from '@test/test-server';

async function createOwnerWithRequest(server, input) {
  const owner = await createOwnerWithClient(server);
  const { body: request } = await owner.api
    .post('/payment-requests', { clientId: owner.clientId, ...input })
    .expect(201);
  return { ...owner, request };
}

async function getSavedMethod({ api, clientId }) {
  return (await api.get(`/charges/quote?clientId=${clientId}&amountCents=100`)).body.savedMethod;
}

test('e-mails the link to the client on request', async ({ server }) => {
  const input = { amountCents: 25_000, sendEmail: true };
  const { clientEmail, request } = await createOwnerWithRequest(server, input);

  const [mail] = await server.listMail(clientEmail);

  expect(mail?.subject).toBe('Vega Studio requests $250.00');
  expect(mail?.text).toContain(request.url);
});

test('charges once when a link is submitted twice at the same time', async ({ server }) => {
  const { api, request } = await createOwnerWithRequest(server, { amountCents: 25_000 });

  await Promise.all([1, 2].map(() => submitPayPage(server, request.url, { amountCents: 25_000 })));

  expect((await api.get('/charges')).body.items).toMatchObject([{ status: 'succeeded' }]);
});

test('leaves the link open after a decline', async ({ server }) => {
  const { request } = await createOwnerWithRequest(server, { amountCents: 25_000 });
  await submitPayPage(server, request.url, { amountCents: 25_000, outcome: 'declined' });

  await submitPayPage(server, request.url, { amountCents: 25_000 });

  expect((await openPayPage(server, request.url)).text).toContain('Payment received');
});

test('saves the method of a paid link with consent', async ({ server }) => {
  const owner = await createOwnerWithRequest(server, { amountCents: 25_000 });

  await submitPayPage(server, owner.request.url, { amountCents: 25_000, hasConsent: true });

  expect(await getSavedMethod(owner)).toEqual({
    method: 'card_not_present',
    label: 'Visa ··4242',
    consentedAt: '2027-01-11T15:00:00.000Z',
  });
});

test('saves no method without consent', async ({ server }) => {
  const owner = await createOwnerWithRequest(server, { amountCents: 25_000 });

  await submitPayPage(server, owner.request.url, { amountCents: 25_000 });

  expect(await getSavedMethod(owner)).toBeNull();
});

test('saves a method and charges nothing for a link without an amount', async ({ server }) => {
  const owner = await createOwnerWithRequest(server, {});

  await submitPayPage(server, owner.request.url, { amountCents: 0, hasConsent: true });

  expect(await getSavedMethod(owner)).toMatchObject({ label: 'Visa ··4242' });
  expect((await owner.api.get('/charges')).body.items).toEqual([]);
});

test('starts a plan when the client consents', async ({ server }) => {
  const input = { amountCents: 25_000, interval: 'monthly' };
  const { api, request } = await createOwnerWithRequest(server, input);

  await submitPayPage(server, request.url, { amountCents: 25_000, hasConsent: true });

  expect((await api.get('/plans')).body.items).toMatchObject([
    { amountCents: 25_000, nextRunAt: '2027-02-11', lastRun: { status: 'succeeded' } },
  ]);
});

for (const [code, submission] of [
  ['consent_required', { hasConsent: false }],
  ['declined', { hasConsent: true, outcome: 'declined' }],
] as const) {
  test(`starts no plan on ${code}`, async ({ server }) => {
    const input = { amountCents: 25_000, interval: 'monthly' };
    const { api, request } = await createOwnerWithRequest(server, input);

    const response = await submitPayPage(server, request.url, {
      amountCents: 25_000,
      ...submission,
    });

    expect(response.body).toMatchObject({ status: 422, code });
    expect((await api.get('/plans')).body.items).toEqual([]);
  });
}

test('refuses a cancelled link', async ({ server }) => {
  const { api, request } = await createOwnerWithRequest(server, { amountCents: 25_000 });
  await api.post(`/payment-requests/${request.id}/cancel`).expect(200);

  const response = await submitPayPage(server, request.url, { amountCents: 25_000 });

  expect(response.body).toMatchObject({ status: 409, code: 'request_closed' });
});

test('expires a link after 14 days', async ({ server }) => {
  const { request } = await createOwnerWithRequest(server, { amountCents: 25_000 });

  await server.moveClock('2027-01-25T15:00:00Z');

  expect((await openPayPage(server, request.url)).text).toContain('This link has expired');
});
