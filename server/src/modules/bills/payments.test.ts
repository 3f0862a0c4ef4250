import { expect } from 'vitest';
import { addPayee, payBill, returnBillPayment } from '@dev/scenarios/bills';
import { searchDatabase } from '@test/search-database';
import { test } from '@test/test-server';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { setAccountFrozen } from '@/modules/accounts/freezing';

const TODAY = '2027-01-11';
const TOMORROW = '2027-01-12';

/** Creates an owner with $100 available and the payee City Power & Light. */
async function createOwnerWithPayee(server, { accountAtBiller = '880214417', ...options } = {}) {
  server.fakes.billers.listBillers = async () => [
    { billerRef: 'city', name: 'City Power & Light', category: 'power', region: null },
  ];
  const owner = await server.createOwnerWithAccount({ availableCents: 10_000, ...options });
  const payee = await addPayee(server, { userId: owner.userId, accountAtBiller });
  const postPayment = (amountCents, sendOn, key?) =>
    owner.api.post('/bill-payments', { payeeId: payee.id, amountCents, sendOn }, key);
  return { ...owner, payee, postPayment };
}

async function getAvailableCents(owner) {
  return (await owner.api.get(`/accounts/${owner.accountId}`)).body.availableCents;
}

async function listItems(owner, path) {
  return (await owner.api.get(path).expect(200)).body.items;
}

test('searches, adds a payee, schedules for tomorrow and cancels', async ({ server }) => {
  const owner = await server.createOwnerWithAccount({ availableCents: 10_000 });
  const [biller] = await listItems(owner, '/billers?query=city power');
  const payee = await owner.api.post('/payees', { billerId: biller.id, accountAtBiller: '12345' });
  const input = { payeeId: payee.body.id, amountCents: 8_410, sendOn: TOMORROW };
  const payment = await owner.api.post('/bill-payments', input).expect(201);

  await owner.api.post(`/bill-payments/${payment.body.id}/cancel`).expect(200);
  await server.moveClock('2027-01-13T15:00:00Z');

  expect(await listItems(owner, '/bill-payments')).toMatchObject([{ status: 'cancelled' }]);
  expect(await getAvailableCents(owner)).toBe(10_000);
});

test('sends a payment dated today at once', async ({ server }) => {
  const owner = await createOwnerWithPayee(server);

  const response = await owner.postPayment(8_410, TODAY);

  expect(response.body).toMatchObject({ status: 'sent', confirmationNumber: expect.any(String) });
  expect((await listItems(owner, `/accounts/${owner.accountId}/transactions`))[0]).toMatchObject({
    type: 'billpay',
    description: 'City Power & Light',
    amountCents: -8_410,
    status: 'posted',
  });
});

test("accepts today's date in Los Angeles when UTC is a day ahead", async ({ server }) => {
  const owner = await createOwnerWithPayee(server, { timeZone: 'America/Los_Angeles' });
  await server.moveClock('2027-06-11T01:30:00Z');

  const response = await owner.postPayment(8_410, '2027-06-10');

  expect(response.body.status).toBe('sent');
});

test('returns 422 for a date in the past', async ({ server }) => {
  const owner = await createOwnerWithPayee(server);

  const response = await owner.postPayment(8_410, '2027-01-10');

  expect(response.body.fieldErrors).toEqual({ sendOn: 'Choose today or a later date.' });
});

test("holds nothing until the date begins in the owner's time zone", async ({ server }) => {
  const owner = await createOwnerWithPayee(server);
  await owner.postPayment(8_410, TOMORROW);

  await server.moveClock('2027-01-12T04:59:00Z');
  const availableBeforeCents = await getAvailableCents(owner);
  await server.moveClock('2027-01-12T05:00:00Z');

  expect([availableBeforeCents, await getAvailableCents(owner)]).toEqual([10_000, 1_590]);
});

test('fails a scheduled payment with a notice when funds are short', async ({ server }) => {
  const owner = await createOwnerWithPayee(server);
  await owner.postPayment(12_000, TOMORROW).expect(201);

  await server.moveClock('2027-01-12T15:00:00Z');

  expect(await listItems(owner, '/bill-payments')).toMatchObject([{ status: 'failed' }]);
  expect((await listItems(owner, '/notifications'))[0]).toMatchObject({
    title: "City Power & Light wasn't paid",
    body: "Your $120.00 payment didn't go through. Insufficient funds. You have $100.00 available.",
  });
});

test('keeps a refused payment as failed with its reason', async ({ server }) => {
  const owner = await createOwnerWithPayee(server);

  const response = await owner.postPayment(12_000, TODAY);

  expect(response.body).toMatchObject({ status: 422, code: 'insufficient_funds' });
  expect(await listItems(owner, '/bill-payments')).toMatchObject([
    { status: 'failed', failureReason: 'Insufficient funds. You have $100.00 available.' },
  ]);
});

test('refuses a payment from a frozen account', async ({ server }) => {
  const owner = await createOwnerWithPayee(server);
  await runOwnerTransaction(server.dependencies, owner.userId, (transaction) =>
    setAccountFrozen(transaction, true),
  );

  const response = await owner.postPayment(1_000, TODAY);

  expect(response.body).toMatchObject({ status: 422, code: 'account_frozen' });
});

test('never overdraws when payments are simultaneous', async ({ server }) => {
  const owner = await createOwnerWithPayee(server);

  const responses = await Promise.all([1, 2, 3, 4].map(() => owner.postPayment(3_000, TODAY)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 422]);
  expect(await getAvailableCents(owner)).toBe(1_000);
});

test('pays once when the network accepts, times out and the app retries', async ({ server }) => {
  const owner = await createOwnerWithPayee(server);
  await server.kit.addFault({ call: 'billers.sendPayment', mode: 'timeout_after_accept' });

  const firstResponse = await owner.postPayment(3_000, TODAY, 'key-1');
  const retryResponse = await owner.postPayment(3_000, TODAY, 'key-1');

  expect(firstResponse.body).toMatchObject({ status: 'sent', confirmationNumber: null });
  expect(retryResponse.body.confirmationNumber).toMatch(/^BP/);
  expect(await getAvailableCents(owner)).toBe(7_000);
});

test('releases the hold when the biller rejects the account number', async ({ server }) => {
  const owner = await createOwnerWithPayee(server, { accountAtBiller: '000000' });

  const response = await owner.postPayment(3_000, TODAY);

  expect(response.body).toMatchObject({
    status: 'failed',
    failureReason: "The biller doesn't recognize this account number.",
  });
  expect(await getAvailableCents(owner)).toBe(10_000);
});

test('credits a returned payment once', async ({ server }) => {
  const owner = await createOwnerWithPayee(server);
  const { id } = (await owner.postPayment(3_000, TODAY)).body;

  await returnBillPayment(server, { billPaymentId: id });
  await returnBillPayment(server, { billPaymentId: id });

  expect(await listItems(owner, '/bill-payments')).toMatchObject([
    { status: 'failed', failureReason: 'The biller sent this payment back.' },
  ]);
  expect(await getAvailableCents(owner)).toBe(10_000);
});

test('returns 409 when cancelling a sent payment', async ({ server }) => {
  const owner = await createOwnerWithPayee(server);
  const { id } = (await owner.postPayment(3_000, TODAY)).body;

  const response = await owner.api.post(`/bill-payments/${id}/cancel`);

  expect(response.body).toMatchObject({ status: 409, code: 'not_cancellable' });
});

test('treats a spaced account number as the existing payee and masks it', async ({ server }) => {
  const { api, payee } = await createOwnerWithPayee(server, { accountAtBiller: 'AB880214417' });

  await api.post('/payees', { billerId: payee.billerId, accountAtBiller: ' ab 8802-144 17 ' });

  expect((await api.get('/payees')).body.items).toMatchObject([
    { id: payee.id, accountAtBiller: '··4417' },
  ]);
});

test("keeps a removed payee's history and refuses new payments", async ({ server }) => {
  const owner = await createOwnerWithPayee(server);
  const otherPayee = await addPayee(server, { userId: owner.userId, accountAtBiller: '555123' });
  await payBill(server, { userId: owner.userId, payeeId: otherPayee.id, amountCents: 500 });
  await owner.postPayment(3_000, TODAY);

  await owner.api.delete(`/payees/${owner.payee.id}`).expect(204);

  expect(await listItems(owner, `/bill-payments?payeeId=${owner.payee.id}`)).toMatchObject([
    { amountCents: 3_000, payee: { isRemoved: true } },
  ]);
  expect((await owner.postPayment(100, TODAY)).body.code).toBe('payee_unavailable');
});

test('returns 409 when removing a payee with a scheduled payment', async ({ server }) => {
  const owner = await createOwnerWithPayee(server);
  await owner.postPayment(3_000, TOMORROW);

  const response = await owner.api.delete(`/payees/${owner.payee.id}`);

  expect(response.body).toMatchObject({ status: 409, code: 'payee_has_scheduled_payments' });
});

test("returns 404 for another owner's payee and payment", async ({ server }) => {
  const { payee, postPayment } = await createOwnerWithPayee(server);
  const { id } = (await postPayment(3_000, TOMORROW)).body;
  const { api } = await server.createOwnerWithAccount({ availableCents: 10_000 });

  const responses = await Promise.all([
    api.delete(`/payees/${payee.id}`),
    api.post('/bill-payments', { payeeId: payee.id, amountCents: 100, sendOn: TODAY }),
    api.get(`/bill-payments/${id}`),
    api.post(`/bill-payments/${id}/cancel`),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

test("keeps a payee's account number out of the database", async ({ server }) => {
  const { postPayment } = await createOwnerWithPayee(server, { accountAtBiller: 'QZ880214417' });

  await postPayment(8_410, TODAY).expect(201);

  expect(await searchDatabase(server.db, 'QZ880214417')).toEqual([]);
});
