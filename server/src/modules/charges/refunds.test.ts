import { expect } from 'vitest';
import { linkBank } from '@dev/scenarios/banking';
import { chargeSavedMethod, payInvoice } from '@dev/scenarios/charges';
import { createClient, createSentInvoice } from '@dev/scenarios/invoices';
import { protectInvoice } from '@dev/scenarios/protections';
import { createOwnerWithSavedMethod, getAvailableCents } from '@test/charges';
import { test } from '@test/test-server';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { setAccountFrozen } from '@/modules/accounts/freezing';
import { discrepancies } from '@/providers/tables';
import { setChargeDisputed } from './charges';

/** A $100.00 card charge, which leaves $96.80 available. */
async function createOwnerWithCharge(server) {
  const owner = await createOwnerWithSavedMethod(server);
  const charge = await chargeSavedMethod(server, { clientId: owner.clientId, amountCents: 10_000 });
  return { ...owner, chargeId: charge.id, chargePath: `/charges/${charge.id}` };
}

test('debits a partial refund and keeps the fee', async ({ server }) => {
  const owner = await createOwnerWithCharge(server);

  await owner.api.post(`${owner.chargePath}/refunds`, { amountCents: 4_000 }).expect(201);

  expect((await owner.api.get(owner.chargePath)).body).toMatchObject({
    status: 'succeeded',
    refundedCents: 4_000,
    refundableCents: 6_000,
  });
  expect(await getAvailableCents(owner)).toBe(5_680);
});

test('never refunds more than the charge under simultaneous requests', async ({ server }) => {
  const { api, chargePath, clientId } = await createOwnerWithCharge(server);
  await chargeSavedMethod(server, { clientId, amountCents: 50_000 });

  const responses = await Promise.all(
    [1, 2, 3, 4].map(() => api.post(`${chargePath}/refunds`, { amountCents: 4_000 })),
  );

  expect(responses.map(({ status }) => status).toSorted()).toEqual([201, 201, 422, 422]);
  expect((await api.get(chargePath)).body.refundedCents).toBe(8_000);
});

test('records a failed refund when it exceeds the available balance', async ({ server }) => {
  const { api, chargePath } = await createOwnerWithCharge(server);

  const response = await api.post(`${chargePath}/refunds`, {});

  expect(response.body).toMatchObject({ status: 422, code: 'insufficient_funds' });
  expect((await api.get(chargePath)).body.refunds).toMatchObject([{ status: 'failed' }]);
});

test('releases the hold when the processor refuses a refund', async ({ server }) => {
  const owner = await createOwnerWithCharge(server);
  await server.kit.addFault({ call: 'cardProcessor.createRefund', mode: 'decline' });

  const response = await owner.api.post(`${owner.chargePath}/refunds`, { amountCents: 4_000 });

  expect(response.body.status).toBe('failed');
  expect(await getAvailableCents(owner)).toBe(9_680);
});

test('refunds once when the processor accepts and then times out', async ({ server }) => {
  const owner = await createOwnerWithCharge(server);
  await server.kit.addFault({ call: 'cardProcessor.createRefund', mode: 'timeout_after_accept' });

  await owner.api.post(`${owner.chargePath}/refunds`, { amountCents: 4_000 });
  await server.moveClock('2027-01-11T15:01:00Z');

  expect((await owner.api.get(owner.chargePath)).body.refundedCents).toBe(4_000);
  expect(await getAvailableCents(owner)).toBe(5_680);
});

test('returns 409 for a disputed charge', async ({ server }) => {
  const { api, userId, chargeId, chargePath } = await createOwnerWithCharge(server);
  await runOwnerTransaction(server.dependencies, userId, (transaction) =>
    setChargeDisputed(transaction, chargeId, true),
  );

  const response = await api.post(`${chargePath}/refunds`, { amountCents: 100 });

  expect(response.body).toMatchObject({ status: 409, code: 'not_refundable' });
});

test('debits exactly the settled USD amount over partial refunds in euros', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount({ availableCents: 10_000 });
  const invoice = await createSentInvoice(server, { userId, currency: 'EUR', totalCents: 30_003 });
  const charge = await payInvoice(server, { invoiceId: invoice.id });

  for (const amountCents of [10_001, 10_001, 10_001]) {
    await api.post(`/charges/${charge.id}/refunds`, { amountCents });
  }

  expect((await api.get(`/charges/${charge.id}`)).body).toMatchObject({
    status: 'refunded',
    grossUsdCents: 32_079,
    refunds: [{ usdCents: 10_693 }, { usdCents: 10_693 }, { usdCents: 10_693 }],
  });
});

test('refunds for an owner with only a linked bank', async ({ server }) => {
  const { api, userId } = await server.createApprovedOwner();
  await linkBank(server, { userId });
  const { id: clientId } = await createClient(server, { userId });
  const charge = await chargeSavedMethod(server, {
    clientId,
    amountCents: 10_000,
    readerToken: 'reader_approved_1',
  });

  const response = await api.post(`/charges/${charge.id}/refunds`, {});

  expect(response.body).toMatchObject({ status: 'succeeded', amountCents: 10_000 });
});

test("sends a refund that the client's bank returns to staff", async ({ server }) => {
  const { api, chargePath } = await createOwnerWithCharge(server);
  await api.post(`${chargePath}/refunds`, { amountCents: 4_000 }).expect(201);
  const processorRefunds = server.kit.openCollection('cardProcessor.refunds');
  const [{ key: operationId }] = await processorRefunds.list();

  await processorRefunds.update(operationId, { status: 'returned' });
  await server.kit.emitEvent('cardProcessor', 'operation', operationId);
  await server.runUntilIdle();

  expect(await server.db.select().from(discrepancies)).toMatchObject([{ kind: 'contradiction' }]);
});

test('refuses a refund from a frozen account', async ({ server }) => {
  const { api, userId, chargePath } = await createOwnerWithCharge(server);
  await runOwnerTransaction(server.dependencies, userId, (transaction) =>
    setAccountFrozen(transaction, true),
  );

  const response = await api.post(`${chargePath}/refunds`, { amountCents: 100 });

  expect(response.body).toMatchObject({ status: 422, code: 'account_frozen' });
});

test("debits a refund once on a recovered invoice, whose next payment is the owner's", async ({
  server,
}) => {
  const owner = await server.createOwnerWithAccount({ availableCents: 20_000 });
  const { userId } = owner;
  const { id: invoiceId } = await createSentInvoice(server, { userId, totalCents: 400_000 });
  await protectInvoice(server, { userId, invoiceId });
  const charge = await payInvoice(server, { invoiceId });
  await owner.api.post(`/charges/${charge.id}/refunds`, {}).expect(201);
  expect(await getAvailableCents(owner)).toBe(8_000);

  await payInvoice(server, { invoiceId });

  expect(await getAvailableCents(owner)).toBe(396_370);
});
