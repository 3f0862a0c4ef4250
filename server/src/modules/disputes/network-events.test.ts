import { expect } from 'vitest';
import { deliverEvents } from '@dev/sandbox';
import { linkBank } from '@dev/scenarios/banking';
import { chargeSavedMethod, payInvoice, saveCard } from '@dev/scenarios/charges';
import { decideDispute, openDispute, reportDispute } from '@dev/scenarios/disputes';
import { createClient, createSentInvoice } from '@dev/scenarios/invoices';
import { protectInvoice } from '@dev/scenarios/protections';
import { createOpenDispute, createPaidInvoice, RESPOND_BY } from '@test/disputes';
import { test } from '@test/test-server';
import { discrepancies, providerOperations } from '@/providers/tables';

test('debits the amount and the $15 fee when a dispute opens', async ({ server }) => {
  const { charge, getJson, getAvailableCents } = await createOpenDispute(server);

  expect(await getAvailableCents()).toBe(97_070 - 100_000 - 1_500);
  expect((await getJson(`/charges/${charge.id}`)).status).toBe('disputed');
});

test("sets respondBy one day before the network's deadline", async ({ server }) => {
  const { path, getJson } = await createOpenDispute(server);

  const [{ value: networkDispute }] = await server.kit
    .openCollection<{ evidenceDueAt: string }>('cardProcessor.disputes')
    .list();

  expect(networkDispute.evidenceDueAt).toBe('2027-01-22T20:00:00.000Z');
  expect((await getJson(path)).respondBy).toBe(RESPOND_BY);
});

test('returns the amount but not the fee when the dispute is won', async ({ server }) => {
  const { dispute, charge, getJson, getAvailableCents } = await createOpenDispute(server);

  await decideDispute(server, { disputeId: dispute.id, outcome: 'won' });

  expect(await getAvailableCents()).toBe(95_570);
  expect((await getJson(`/charges/${charge.id}`)).status).toBe('succeeded');
});

test('reopens the invoice and debits nothing more when the dispute is lost', async ({ server }) => {
  const { dispute, invoice, getJson, getAvailableCents } = await createOpenDispute(server);

  await decideDispute(server, { disputeId: dispute.id, outcome: 'lost' });

  expect((await getJson(`/invoices/${invoice.id}`)).status).toBe('sent');
  expect(await getAvailableCents()).toBe(-4_430);
});

test('debits a lost dispute once on an invoice that was funded and repaid', async ({ server }) => {
  const { api, userId, accountId } = await server.createOwnerWithAccount();
  const { id: invoiceId } = await createSentInvoice(server, { userId, totalCents: 400_000 });
  await protectInvoice(server, { userId, invoiceId, option: 'immediate' });
  const dispute = await openDispute(server, {
    chargeId: (await payInvoice(server, { invoiceId })).id,
  });

  await decideDispute(server, { disputeId: dispute.id, outcome: 'lost' });

  const { availableCents } = (await api.get(`/accounts/${accountId}`)).body;
  expect(availableCents).toBe(388_000 - 400_000 - 1_500);
});

test('collects a dispute from the linked bank of an owner with no account', async ({ server }) => {
  const { api, userId } = await server.createApprovedOwner();
  await linkBank(server, { userId });
  const invoice = await createSentInvoice(server, { userId, totalCents: 100_000 });
  const charge = await payInvoice(server, { invoiceId: invoice.id });

  await openDispute(server, { chargeId: charge.id });

  const { items } = (await api.get('/transfers')).body;
  expect(items[0]).toMatchObject({ kind: 'collection', amountCents: 101_500 });
});

test('reopens a foreign invoice by the amount in its own currency', async ({ server }) => {
  const { charge, invoice, getJson } = await createPaidInvoice(server, 'EUR');
  const dispute = await openDispute(server, { chargeId: charge.id });

  await decideDispute(server, { disputeId: dispute.id, outcome: 'lost' });

  expect(dispute.amountCents).toBe(charge.grossUsdCents);
  expect((await getJson(`/invoices/${invoice.id}`)).amountDueCents).toBe(100_000);
});

test.for([
  ['won', 95_570],
  ['lost', -4_430],
] as const)(
  'ends as %s when the events arrive reversed and three times',
  async ([outcome, expectedCents], { server }) => {
    const { charge, getJson, getAvailableCents } = await createPaidInvoice(server);
    const disputeRef = await reportDispute(server, { chargeId: charge.id });
    await server.fakes.cardProcessor.decideDispute(disputeRef, outcome);

    await deliverEvents(server, { deliveryCount: 3, isReversed: true });
    await server.runUntilIdle();

    expect((await getJson('/disputes')).items).toMatchObject([{ status: outcome }]);
    expect(await getAvailableCents()).toBe(expectedCents);
  },
);

test('credits a timed-out charge before it debits its dispute', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();
  const { id: clientId } = await createClient(server, { userId: owner.userId });
  await saveCard(server, { clientId });
  await server.kit.addFault({ call: 'cardProcessor.createCharge', mode: 'timeout_after_accept' });
  await owner.api.post('/charges', { clientId, amountCents: 100_000 });
  for (const event of await server.kit.listEvents()) await event.acknowledge();
  const operations = await server.db.select().from(providerOperations);

  await server.fakes.cardProcessor.openDispute({
    chargeOperationId: operations.find(({ kind }) => kind === 'charge').id,
    reason: 'fraudulent',
    amountCents: 100_000,
    amountUsdCents: 100_000,
    evidenceDueAt: new Date(RESPOND_BY),
  });
  await server.runUntilIdle();

  expect((await owner.api.get('/charges')).body.items).toMatchObject([{ status: 'disputed' }]);
  expect((await owner.api.get(`/accounts/${owner.accountId}`)).body.availableCents).toBe(-4_430);
});

test('reports a reversed decision to staff and moves no money', async ({ server }) => {
  const { dispute, getAvailableCents } = await createOpenDispute(server);
  await decideDispute(server, { disputeId: dispute.id, outcome: 'lost' });

  await decideDispute(server, { disputeId: dispute.id, outcome: 'won' });

  expect(await server.db.select().from(discrepancies)).toMatchObject([{ kind: 'contradiction' }]);
  expect(await getAvailableCents()).toBe(-4_430);
});

test('lists unanswered disputes first, by deadline', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();
  const { id: clientId } = await createClient(server, { userId: owner.userId });
  await saveCard(server, { clientId });
  const openDisputeDueOn = async (date: string) => {
    const charge = await chargeSavedMethod(server, { clientId, amountCents: 5_000 });
    return openDispute(server, { chargeId: charge.id, respondBy: `${date}T00:00:00Z` });
  };
  const sooner = await openDisputeDueOn('2027-01-20');
  const later = await openDisputeDueOn('2027-01-25');
  const submitted = await openDisputeDueOn('2027-01-15');
  const won = await openDisputeDueOn('2027-01-14');
  await owner.api.post(`/disputes/${submitted.id}/submit`);
  await decideDispute(server, { disputeId: won.id, outcome: 'won' });

  const { items } = (await owner.api.get('/disputes')).body;

  expect(items.map(({ id }) => id)).toEqual([sooner.id, later.id, submitted.id, won.id]);
});
