import { expect } from 'vitest';
import { addPayee, payBill } from '@dev/scenarios/bills';
import { payInvoice } from '@dev/scenarios/charges';
import { openDispute } from '@dev/scenarios/disputes';
import { createSubmittedFormation } from '@dev/scenarios/formations';
import { createSavingsGoal } from '@dev/scenarios/goals';
import { createSentInvoice } from '@dev/scenarios/invoices';
import { protectInvoice } from '@dev/scenarios/protections';
import { test } from '@test/test-server';

async function getChecklist(api) {
  return (await api.get('/me/deletion-checklist').expect(200)).body;
}

test('refuses deletion while money is left, goals included', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount({ availableCents: 50_000 });
  await createSavingsGoal(server, { userId, balanceCents: 20_000 });

  const response = await api.delete('/me');

  expect(response.body).toMatchObject({ status: 409, code: 'deletion_blocked' });
  expect(await getChecklist(api)).toMatchObject({ canDelete: false, remainingCents: 50_000 });
});

test('lists an open dispute and the amount that it left owed', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const invoice = await createSentInvoice(server, { userId, totalCents: 10_000 });
  const charge = await payInvoice(server, { invoiceId: invoice.id });

  await openDispute(server, { chargeId: charge.id });

  expect(await getChecklist(api)).toMatchObject({ openDisputeCount: 1, owedCents: 1_820 });
});

test('lists a scheduled bill', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const payee = await addPayee(server, { userId });

  await payBill(server, { userId, payeeId: payee.id, amountCents: 100, sendOn: '2027-02-01' });

  expect(await getChecklist(api)).toMatchObject({ canDelete: false, scheduledPaymentCount: 1 });
});

test("lists a client's pending bank payment and a filing in review", async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const invoice = await createSentInvoice(server, { userId });

  await payInvoice(server, { invoiceId: invoice.id, fieldSet: 'us_bank' });
  await createSubmittedFormation(server, { userId });

  expect(await getChecklist(api)).toMatchObject({ canDelete: false, pendingItemCount: 2 });
});

test('lists a funded invoice that the client has not paid', async ({ server }) => {
  const { api, userId } = await server.createOwnerWithAccount();
  const invoice = await createSentInvoice(server, { userId });

  await protectInvoice(server, { userId, invoiceId: invoice.id });

  expect((await getChecklist(api)).openProtectionCount).toBe(1);
});
