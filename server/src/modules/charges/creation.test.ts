import { expect } from 'vitest';
import { deliverEvents, runQueuedJobs } from '@dev/sandbox';
import { chargeSavedMethod } from '@dev/scenarios/charges';
import { createSavingsGoal } from '@dev/scenarios/goals';
import { createClient } from '@dev/scenarios/invoices';
import {
  createOwnerWithClient,
  createOwnerWithSavedMethod,
  getAvailableCents,
} from '@test/charges';
import { test } from '@test/test-server';

test('credits a saved card charge net of 2.9% + 30¢', async ({ server }) => {
  const owner = await createOwnerWithSavedMethod(server);

  const response = await owner.api.post('/charges', {
    clientId: owner.clientId,
    amountCents: 10_000,
  });

  expect(response.body).toMatchObject({
    status: 'succeeded',
    method: 'card_not_present',
    methodLabel: 'Visa ··4242',
    grossUsdCents: 10_000,
    feeCents: 320,
    netCents: 9_680,
  });
  expect(await getAvailableCents(owner)).toBe(9_680);
});

test('charges a reader token at 2.7% + 5¢', async ({ server }) => {
  const { api, clientId } = await createOwnerWithClient(server);

  const response = await api.post('/charges', {
    clientId,
    amountCents: 10_000,
    readerToken: 'reader_approved_1',
  });

  expect(response.body).toMatchObject({
    status: 'succeeded',
    method: 'card_present',
    methodLabel: 'Visa ··4242',
    feeCents: 275,
  });
});

test('sweeps a percent goal from the net amount', async ({ server }) => {
  const owner = await createOwnerWithSavedMethod(server);
  await createSavingsGoal(server, { userId: owner.userId, rulePercent: 25 });

  await chargeSavedMethod(server, { clientId: owner.clientId, amountCents: 10_000 });

  expect(await getAvailableCents(owner)).toBe(7_260);
});

test('e-mails the client a receipt', async ({ server }) => {
  const { clientId, clientEmail } = await createOwnerWithSavedMethod(server);

  await chargeSavedMethod(server, { clientId, amountCents: 10_000, description: 'R&D <draft>' });

  const [receipt] = await server.listMail(clientEmail);
  expect(receipt?.subject).toBe('Your receipt from Vega Studio');
  expect(receipt?.text).toContain('For: R&D <draft>\nPayment method: Visa ··4242');
});

test('keeps a declined charge with its reason and credits nothing', async ({ server }) => {
  const owner = await createOwnerWithSavedMethod(server, { outcome: 'insufficient_funds' });

  await owner.api.post('/charges', { clientId: owner.clientId, amountCents: 10_000 });

  expect((await owner.api.get('/charges')).body.items).toMatchObject([
    { status: 'failed', failureReason: 'The card has insufficient funds.' },
  ]);
  expect(await getAvailableCents(owner)).toBe(0);
});

test('returns 422 when the client has no saved method', async ({ server }) => {
  const { api, clientId } = await createOwnerWithClient(server);

  const response = await api.post('/charges', { clientId, amountCents: 10_000 });

  expect(response.body).toMatchObject({ status: 422, code: 'saved_method_required' });
});

test('returns 409 when the owner has no account to be paid into', async ({ server }) => {
  const { api, userId } = await server.createApprovedOwner();
  const client = await createClient(server, { userId });

  const response = await api.post('/charges', { clientId: client.id, amountCents: 10_000 });

  expect(response.body).toMatchObject({ status: 409, code: 'account_required' });
});

test("returns 404 for another owner's client, charge and refund", async ({ server }) => {
  const { clientId } = await createOwnerWithSavedMethod(server);
  const charge = await chargeSavedMethod(server, { clientId, amountCents: 10_000 });
  const { api } = await server.createOwnerWithAccount();

  const responses = [
    await api.post('/charges', { clientId, amountCents: 10_000 }),
    await api.get(`/charges/${charge.id}`),
    await api.post(`/charges/${charge.id}/refunds`, {}),
  ];

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test('charges once for a repeated Idempotency-Key', async ({ server }) => {
  const owner = await createOwnerWithSavedMethod(server);
  const body = { clientId: owner.clientId, amountCents: 10_000 };

  await Promise.all([
    owner.api.post('/charges', body, 'key'),
    owner.api.post('/charges', body, 'key'),
  ]);

  expect(await server.fakes.cardProcessor.listReceivedCharges()).toHaveLength(1);
  expect(await getAvailableCents(owner)).toBe(9_680);
});

for (const mode of ['timeout_before_accept', 'timeout_after_accept'] as const) {
  test(`completes a charge exactly once after ${mode}`, async ({ server }) => {
    const owner = await createOwnerWithSavedMethod(server);
    await server.kit.addFault({ call: 'cardProcessor.createCharge', mode });

    const { body } = await owner.api.post('/charges', {
      clientId: owner.clientId,
      amountCents: 10_000,
    });
    await server.moveClock('2027-01-11T15:01:00Z');

    expect(body.status).toBe('pending');
    expect(await server.fakes.cardProcessor.listReceivedCharges()).toHaveLength(1);
    expect(await getAvailableCents(owner)).toBe(9_680);
  });
}

test('credits a bank charge only when it settles', async ({ server }) => {
  const owner = await createOwnerWithSavedMethod(server, { fieldSet: 'us_bank' });
  await chargeSavedMethod(server, { clientId: owner.clientId, amountCents: 200_000 });
  expect(await getAvailableCents(owner)).toBe(0);

  await server.moveClock('2027-01-14T15:00:00Z');

  expect(await getAvailableCents(owner)).toBe(199_000);
});

test('reverses a returned bank charge when its events repeat in reverse order', async ({
  server,
}) => {
  const owner = await createOwnerWithSavedMethod(server, { fieldSet: 'us_bank' });
  const { body: charge } = await owner.api.post('/charges', {
    clientId: owner.clientId,
    amountCents: 200_000,
  });

  await server.fakes.cardProcessor.reportBankOutcome(charge.providerRef, 'returned');
  await deliverEvents(server, { deliveryCount: 3, isReversed: true });
  await runQueuedJobs(server);

  expect((await owner.api.get(`/charges/${charge.id}`)).body).toMatchObject({
    status: 'failed',
    failureReason: 'The bank returned the payment.',
  });
  expect(
    (await owner.api.get(`/accounts/${owner.accountId}/transactions`)).body.items,
  ).toMatchObject([{ amountCents: -199_000 }, { amountCents: 199_000 }]);
});

test('filters the list by status', async ({ server }) => {
  const { api, clientId } = await createOwnerWithSavedMethod(server);
  await chargeSavedMethod(server, { clientId, amountCents: 10_000 });
  await chargeSavedMethod(server, { clientId, amountCents: 500, readerToken: 'reader_declined_1' });

  const response = await api.get('/charges?status=failed');

  expect(response.body.items).toMatchObject([{ amountCents: 500 }]);
});

test('summarizes the last 30 days with the merchant account', async ({ server }) => {
  const { api, clientId } = await createOwnerWithSavedMethod(server);
  await chargeSavedMethod(server, { clientId, amountCents: 50_000 });
  await server.moveClock('2027-02-11T15:00:00Z');
  await chargeSavedMethod(server, { clientId, amountCents: 10_000 });

  const response = await api.get('/charges/summary');

  expect(response.body).toEqual({
    statementDescriptor: 'VEGA STUDIO',
    periodDays: 30,
    grossCents: 10_000,
    feeCents: 320,
    netCents: 9_680,
    refundedCents: 0,
  });
});
