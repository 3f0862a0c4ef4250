import { expect } from 'vitest';
import { linkBank } from '@dev/scenarios/banking';
import { addPayee, payBill } from '@dev/scenarios/bills';
import { payInvoice } from '@dev/scenarios/charges';
import { openDispute } from '@dev/scenarios/disputes';
import { createSavingsGoal } from '@dev/scenarios/goals';
import { createSentInvoice } from '@dev/scenarios/invoices';
import { postDeposit } from '@dev/scenarios/owners';
import { test } from '@test/test-server';

test("shows a new owner nothing of another owner's money", async ({ server }) => {
  await server.createOwnerWithAccount({ availableCents: 10_000 });
  const owner = await server.createApprovedOwner();

  const response = await owner.api.get('/home').expect(200);

  expect(response.body).toMatchObject({
    businessName: 'Vega Studio',
    isDemo: true,
    accounts: [],
    totals: { availableCents: 0, setAsideCents: 0, linkedCents: 0, totalCents: 0 },
    invoicesDue: { count: 0 },
    recentTransactions: [],
  });
});

test('splits the total into available, set aside and linked', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount({ availableCents: 100_000 });
  await createSavingsGoal(server, { userId, balanceCents: 25_000 });
  const linkedAccount = await linkBank(server, { userId });

  const response = await api.get('/home');

  expect(response.body.totals).toEqual({
    availableCents: 75_000,
    setAsideCents: 25_000,
    linkedCents: linkedAccount.balanceCents,
    totalCents: 100_000 + linkedAccount.balanceCents,
  });
});

test('lists a sweep above the deposit that caused it', async ({ server }) => {
  const { api, userId, accountId } = await server.createOwnerWithAccount();
  await createSavingsGoal(server, { userId, rulePercent: 25 });
  await postDeposit(server, { accountId, amountCents: 64_000, senderName: 'Kite Bakery' });

  const response = await api.get('/home');

  expect(response.body.recentTransactions).toMatchObject([
    { description: 'Moved to Taxes', amountCents: -16_000 },
    { description: 'Kite Bakery', amountCents: 64_000 },
  ]);
});

test('counts and sums the invoices that are due', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  await createSentInvoice(server, { userId, totalCents: 37_550, dueDate: '2027-01-12' });
  await createSentInvoice(server, { userId, totalCents: 400_000, dueDate: '2027-02-09' });
  await server.moveClock('2027-01-13T15:00:00Z');

  const response = await api.get('/home');

  expect(response.body.invoicesDue).toEqual({
    count: 2,
    overdueCount: 1,
    amountDueUsdCents: 437_550,
  });
});

test('merges scheduled transfers and bills, soonest first', async ({ server }) => {
  const { api, userId, accountId } = await server.createOwnerWithAccount({
    availableCents: 50_000,
  });
  const linkedAccount = await linkBank(server, { userId });
  const payee = await addPayee(server, { userId });
  await payBill(server, { userId, payeeId: payee.id, amountCents: 8_410, sendOn: '2027-01-20' });
  await payBill(server, { userId, payeeId: payee.id, amountCents: 1_000, sendOn: '2027-01-12' });
  const transfer = { fromAccountId: accountId, toAccountId: linkedAccount.id, amountCents: 20_000 };
  await api.post('/transfers', { ...transfer, scheduledFor: '2027-01-15' }).expect(201);

  const response = await api.get('/home');

  expect(response.body.upcomingPayments).toMatchObject([
    { type: 'bill_payment', date: '2027-01-12', name: 'City Power & Light' },
    { type: 'transfer', date: '2027-01-15', amountCents: 20_000 },
    { type: 'bill_payment', date: '2027-01-20', amountCents: 8_410 },
  ]);
});

test('lists a dispute only until its deadline', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const invoice = await createSentInvoice(server, { userId, totalCents: 37_550 });
  const charge = await payInvoice(server, { invoiceId: invoice.id });
  const { id, respondBy } = await openDispute(server, { chargeId: charge.id });

  const homeBefore = (await api.get('/home')).body;
  await server.moveClock(respondBy);
  const homeAfter = (await api.get('/home')).body;

  expect(homeBefore.openDisputes).toMatchObject([{ id, amountCents: 37_550 }]);
  expect(homeAfter.openDisputes).toEqual([]);
});
