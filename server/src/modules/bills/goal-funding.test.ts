import { expect } from 'vitest';
import { addPayee, returnBillPayment } from '@dev/scenarios/bills';
import { createSavingsGoal } from '@dev/scenarios/goals';
import { test } from '@test/test-server';

/** An owner with $40 available, $60 in a goal, and one payee. */
async function createOwnerWithGoal(server, accountAtBiller = '880214417') {
  server.fakes.billers.listBillers = async () => [
    { billerRef: 'city', name: 'City Power & Light', category: 'power', region: null },
  ];
  const { api, userId, accountId } = await server.createOwnerWithAccount({
    availableCents: 10_000,
  });
  const { id: goalId } = await createSavingsGoal(server, { userId, balanceCents: 6_000 });
  const { id: payeeId } = await addPayee(server, { userId, accountAtBiller });
  return {
    api,
    goalId,
    postPayment: (changes) =>
      api.post('/bill-payments', { payeeId, goalId, sendOn: '2027-01-11', ...changes }),
    getAccount: async () => (await api.get(`/accounts/${accountId}`)).body,
  };
}

test('pays from the goal first and the rest from available', async ({ server }) => {
  const { goalId, postPayment, getAccount } = await createOwnerWithGoal(server);

  const response = await postPayment({ amountCents: 7_000 });

  expect(response.body).toMatchObject({ status: 'sent', goalId });
  expect(await getAccount()).toMatchObject({ availableCents: 3_000, setAsideCents: 0 });
});

test('leaves the goal whole when it and available are short together', async ({ server }) => {
  const { postPayment, getAccount } = await createOwnerWithGoal(server);

  const response = await postPayment({ amountCents: 10_001 });

  expect(response.body.code).toBe('insufficient_funds');
  expect(await getAccount()).toMatchObject({ availableCents: 4_000, setAsideCents: 6_000 });
});

test("puts the goal's share back when the biller rejects the payment", async ({ server }) => {
  const { postPayment, getAccount } = await createOwnerWithGoal(server, '000000');

  await postPayment({ amountCents: 7_000 });

  expect(await getAccount()).toMatchObject({ availableCents: 4_000, setAsideCents: 6_000 });
});

test("puts the goal's share back when the biller returns the payment", async ({ server }) => {
  const { postPayment, getAccount } = await createOwnerWithGoal(server);
  const { id: billPaymentId } = (await postPayment({ amountCents: 5_000 })).body;

  await returnBillPayment(server, { billPaymentId });

  expect(await getAccount()).toMatchObject({ availableCents: 4_000, setAsideCents: 6_000 });
});

test('pays a scheduled bill from available once its goal is deleted', async ({ server }) => {
  const { api, goalId, postPayment, getAccount } = await createOwnerWithGoal(server);
  await postPayment({ amountCents: 7_000, sendOn: '2027-01-12' });
  await api.delete(`/goals/${goalId}`).expect(204);

  await server.moveClock('2027-01-12T15:00:00Z');

  expect(await getAccount()).toMatchObject({ availableCents: 3_000, setAsideCents: 0 });
});

test("returns 404 for another owner's goal", async ({ server }) => {
  const { postPayment } = await createOwnerWithGoal(server);
  const otherGoal = await createSavingsGoal(server, {
    userId: (await server.createOwnerWithAccount()).userId,
  });

  const response = await postPayment({ amountCents: 100, goalId: otherGoal.id });

  expect(response.status).toBe(404);
});
