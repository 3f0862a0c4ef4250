import { expect } from 'vitest';
import { linkBank, rejectTransfer, startTransfer } from '@dev/scenarios/banking';
import { payInvoice } from '@dev/scenarios/charges';
import { openDispute } from '@dev/scenarios/disputes';
import { protectInvoice } from '@dev/scenarios/protections';
import { createOwnerWithInvoice } from '@test/invoices';
import { test } from '@test/test-server';
import { notifications } from '@/modules/notifications/tables';
import { protections } from '@/modules/protections/tables';
import { reconcileStatements } from '@/modules/reconciliation/reconciliation';
import { discrepancies } from '@/providers/tables';

/** The client pays a guaranteed $4,000 invoice by bank. The owner withdraws $3,930 and leaves. */
async function createDeletedOwner(server) {
  const { owner, ids } = await createOwnerWithInvoice(server);
  const { userId } = ids;
  await reconcileStatements(server.dependencies);
  await protectInvoice(server, { ...ids, option: 'guarantee30' });
  const charge = await payInvoice(server, { invoiceId: ids.invoiceId, fieldSet: 'us_bank' });
  await server.moveClock('2027-01-15T15:00:00Z');
  const transfer = await startTransfer(server, {
    userId,
    fromAccountId: owner.accountId,
    toAccountId: (await linkBank(server, { userId })).id,
    amountCents: 393_000,
  });
  await server.runUntilIdle();
  await server.moveClock('2027-01-22T15:00:00Z');
  await owner.api.delete('/me').expect(204);
  await server.runUntilIdle();
  return { userId, charge, transferId: transfer.id };
}

async function listDiscrepancyDetails(server) {
  await reconcileStatements(server.dependencies);
  return (await server.db.select().from(discrepancies)).map(({ detail }) => detail);
}

test('sends a dispute after the deletion to staff, and notifies no one', async ({ server }) => {
  const { charge } = await createDeletedOwner(server);

  await openDispute(server, { chargeId: charge.id });

  expect(await listDiscrepancyDetails(server)).toEqual([expect.stringContaining('at -401500')]);
  expect(await server.db.$count(notifications)).toBe(0);
});

test('sends the last transfer to staff when the bank returns it', async ({ server }) => {
  const { transferId } = await createDeletedOwner(server);

  await rejectTransfer(server, { transferId });

  expect(await listDiscrepancyDetails(server)).toEqual([expect.stringContaining('at 393000')]);
});

test('never funds a guarantee whose payment is returned after the deletion', async ({ server }) => {
  const { charge } = await createDeletedOwner(server);
  await server.fakes.cardProcessor.reportBankOutcome(charge.providerRef, 'returned');

  await server.moveClock('2027-04-01T15:00:00Z');

  expect(await server.db.select().from(protections)).toMatchObject([{ state: 'closed' }]);
});

test("mails nothing to a client's erased address", async ({ server }) => {
  const { userId, charge } = await createDeletedOwner(server);

  await server.fakes.cardProcessor.reportBankOutcome(charge.providerRef, 'returned');

  expect(await server.listMail(`${userId}@deleted.invalid`)).toEqual([]);
});
