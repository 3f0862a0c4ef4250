import { expect } from 'vitest';
import { chargeSavedMethod } from '@dev/scenarios/charges';
import { decideDispute, openDispute, reportDispute } from '@dev/scenarios/disputes';
import { createOwnerWithSavedMethod, getAvailableCents } from '@test/charges';
import { test } from '@test/test-server';
import { discrepancies } from '@/providers/tables';

/** A settled $100.00 bank payment, which leaves $99.00 available. */
async function createSettledBankCharge(server) {
  const owner = await createOwnerWithSavedMethod(server, { fieldSet: 'us_bank' });
  const charge = await chargeSavedMethod(server, { clientId: owner.clientId, amountCents: 10_000 });
  async function reportOutcome(outcome) {
    await server.fakes.cardProcessor.reportBankOutcome(charge.providerRef, outcome);
    await server.runUntilIdle();
  }
  await reportOutcome('succeeded');
  return {
    owner,
    chargeId: charge.id,
    returnCharge: () => reportOutcome('returned'),
    refundCharge: (amountCents) =>
      owner.api.post(`/charges/${charge.id}/refunds`, { amountCents }).expect(201),
  };
}

test('tells the owner and staff when a refunded payment is then returned', async ({ server }) => {
  const { owner, refundCharge, returnCharge } = await createSettledBankCharge(server);
  await refundCharge(4_000);

  await returnCharge();

  expect(await getAvailableCents(owner)).toBe(-4_000);
  expect(await server.db.select().from(discrepancies)).toMatchObject([{ kind: 'excess_reversal' }]);
  const { items } = (await owner.api.get('/notifications')).body;
  expect(items.map(({ title }) => title)).toContain('$40.00 was taken back twice');
});

test('tells staff when a dispute covers an amount that was refunded', async ({ server }) => {
  const { chargeId, refundCharge } = await createSettledBankCharge(server);
  await reportDispute(server, { chargeId });
  await refundCharge(4_000);

  await server.runUntilIdle();

  expect(await server.db.select().from(discrepancies)).toMatchObject([{ kind: 'excess_reversal' }]);
});

test('reports nothing when a dispute covers only the unrefunded rest', async ({ server }) => {
  const { chargeId, refundCharge } = await createSettledBankCharge(server);
  await refundCharge(4_000);

  await openDispute(server, { chargeId });

  expect(await server.db.select().from(discrepancies)).toEqual([]);
});

test('credits a won dispute of a returned payment, which stays failed', async ({ server }) => {
  const { owner, chargeId, returnCharge } = await createSettledBankCharge(server);
  const dispute = await openDispute(server, { chargeId });
  await returnCharge();

  await decideDispute(server, { disputeId: dispute.id, outcome: 'won' });

  expect(await getAvailableCents(owner)).toBe(-1_500);
  expect((await owner.api.get(`/charges/${chargeId}`)).body.status).toBe('failed');
});
