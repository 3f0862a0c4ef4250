import { expect } from 'vitest';
import { getAccountRef, linkBank, startTransfer } from '@dev/scenarios/banking';
import { addPayee, payBill } from '@dev/scenarios/bills';
import { payInvoice } from '@dev/scenarios/charges';
import { decideDispute, reportDispute } from '@dev/scenarios/disputes';
import { createSentInvoice } from '@dev/scenarios/invoices';
import { createOpenDispute, createPaidInvoice } from '@test/disputes';
import { signInStaff } from '@test/staff-client';
import { test } from '@test/test-server';
import { reconcileStatements } from './reconciliation';
import { listOpenDiscrepancies } from './review';

async function reconcileAt(server, instant) {
  await server.moveClock(instant);
  await reconcileStatements(server.dependencies);
  return (await listOpenDiscrepancies(server.db, 10)).map(({ discrepancy }) => discrepancy);
}

/** Pays an $84.10 bill, and returns the fake network's collection and its key for the payment. */
async function payOneBill(server) {
  const { userId } = await server.createOwnerWithAccount({ availableCents: 50_000 });
  const payee = await addPayee(server, { userId });
  await payBill(server, { userId, payeeId: payee.id, amountCents: 8_410 });
  const payments = server.kit.openCollection('billers.payments');
  const [{ key }] = await payments.list();
  return { payments, key };
}

test('finds no difference after a deposit, a bill, a transfer, a charge and a refund', async ({
  server,
}) => {
  const { userId, accountId, api } = await server.createOwnerWithAccount({
    availableCents: 50_000,
  });
  const { id: toAccountId } = await linkBank(server, { userId });
  await payBill(server, {
    userId,
    payeeId: (await addPayee(server, { userId })).id,
    amountCents: 8_410,
  });
  await startTransfer(server, {
    userId,
    fromAccountId: accountId,
    toAccountId,
    amountCents: 1_000,
  });
  const charge = await payInvoice(server, {
    invoiceId: (await createSentInvoice(server, { userId })).id,
  });
  await api.post(`/charges/${charge.id}/refunds`, { amountCents: 500 }).expect(201);
  await reconcileAt(server, '2027-01-12T06:00:00Z');
  await server.moveClock('2027-01-13T15:00:00Z');

  expect(await reconcileAt(server, '2027-01-25T06:00:00Z')).toEqual([]);
});

test('reports an amount that differs', async ({ server }) => {
  const { payments, key } = await payOneBill(server);
  await payments.update(key, { amountCents: 9_410 });

  const [{ detail }] = await reconcileAt(server, '2027-01-12T06:00:00Z');

  expect(detail).toContain('amountCents 9410, and we have 8410');
});

test('reports a payment that no statement lists', async ({ server }) => {
  const { payments, key } = await payOneBill(server);
  await payments.delete(key);
  await reconcileAt(server, '2027-01-12T06:00:00Z');

  const [{ detail }] = await reconcileAt(server, '2027-01-22T06:00:00Z');

  expect(detail).toContain('no statement lists it');
});

test('credits a deposit whose event was lost', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();
  const accountRef = await getAccountRef(server, owner.accountId);
  await server.fakes.ledger.reportDeposit({ accountRef, amountCents: 64_000, senderName: 'Kite' });
  for (const event of await server.kit.listEvents()) await event.acknowledge();

  await reconcileAt(server, '2027-01-12T06:00:00Z');
  await server.runUntilIdle();

  expect((await owner.api.get(`/accounts/${owner.accountId}`)).body.availableCents).toBe(64_000);
});

test('finds no difference for a dispute that is opened and then won', async ({ server }) => {
  const { dispute } = await createOpenDispute(server);
  await reconcileAt(server, '2027-01-12T06:00:00Z');
  await decideDispute(server, { disputeId: dispute.id, outcome: 'won' });

  expect(await reconcileAt(server, '2027-01-13T06:00:00Z')).toEqual([]);
});

test('debits a dispute whose event was lost', async ({ server }) => {
  const { charge, getAvailableCents } = await createPaidInvoice(server);
  await reportDispute(server, { chargeId: charge.id });
  for (const event of await server.kit.listEvents()) await event.acknowledge();

  await reconcileAt(server, '2027-01-12T06:00:00Z');
  await server.runUntilIdle();

  expect(await getAvailableCents()).toBe(-4_430);
});

test('reports once an operation that the provider has not confirmed for an hour', async ({
  server,
}) => {
  const owner = await server.createApprovedOwner();
  server.fakes.ledger.openAccount = () => Promise.reject(new Error('ledger.openAccount timed out'));
  await owner.api.post('/accounts');
  await reconcileAt(server, '2027-01-11T16:01:00Z');

  expect(await reconcileAt(server, '2027-01-11T17:01:00Z')).toMatchObject([
    { kind: 'stuck_operation' },
  ]);
});

test('a reviewer resolves a difference in the staff queue', async ({ server }) => {
  const { payments, key } = await payOneBill(server);
  await payments.update(key, { amountCents: 9_410 });
  const [{ id }] = await reconcileAt(server, '2027-01-12T06:00:00Z');
  const staff = await signInStaff(server);
  expect((await staff.get('/staff/reconciliation')).text).toContain('Statement difference');

  const page = await staff.submitForm(`/staff/reconciliation/${id}/resolve`, {
    reason: 'The network corrected it.',
  });

  expect(page.text).toContain('The books agree');
});
