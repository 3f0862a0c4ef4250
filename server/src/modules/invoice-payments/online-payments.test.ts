import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { payInvoice } from '@dev/scenarios/charges';
import { createSavingsGoal } from '@dev/scenarios/goals';
import {
  createOutsidePayment,
  createProtectionRequest,
  protectInvoice,
} from '@dev/scenarios/protections';
import { createStaffUser } from '@dev/scenarios/staff';
import { createOwnerWithInvoice } from '@test/invoices';
import { test, type TestServer } from '@test/test-server';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { writeOffProtection } from '@/modules/protections/review';
import { applyOnlinePayment, reduceOnlinePayment, reverseOnlinePayment } from './online-payments';

/** Settles a payment of 4,000.00 with a $10.00 processing fee, and returns what can follow it. */
async function settlePayment(
  { dependencies }: TestServer,
  { userId, invoiceId }: { userId: string; invoiceId: string },
  { grossUsdCents = 400_000 } = {},
) {
  const charge = { invoiceId, chargeId: randomUUID(), amountCents: 400_000 };
  await runOwnerTransaction(dependencies, userId, (transaction) =>
    applyOnlinePayment(transaction, { ...charge, grossUsdCents, feeCents: 1_000 }),
  );
  return {
    returnPayment: () =>
      runOwnerTransaction(dependencies, userId, (transaction) =>
        reverseOnlinePayment(transaction, charge),
      ),
    refundPayment: () =>
      runOwnerTransaction(dependencies, userId, (transaction) =>
        reduceOnlinePayment(transaction, { ...charge, cause: 'refund' }),
      ),
  };
}

async function writeOff(server: TestServer, id: string) {
  const { staffUserId } = await createStaffUser(server);
  await server.clock.moveTo(new Date('2027-06-10T15:00:00Z'));
  await writeOffProtection(server.dependencies, { id, staffUserId, reason: 'Client dissolved' });
}

describe("a client's online payment", () => {
  test('pays the invoice and credits the net of the card fee', async ({ server }) => {
    const { ids, getInvoice, getBalance } = await createOwnerWithInvoice(server);

    await payInvoice(server, { invoiceId: ids.invoiceId });

    expect((await getInvoice()).status).toBe('paid');
    expect(await getBalance('available')).toBe(388_370);
  });

  test('notifies the owner of the client, number and amount', async ({ server }) => {
    const { api, ids } = await createOwnerWithInvoice(server);

    await settlePayment(server, ids);

    expect((await api.get('/notifications')).body.items[0]).toMatchObject({
      title: 'Northwind Films paid INV-0001',
      body: 'They paid $4,000.00. You receive $3,990.00 after fees.',
    });
  });

  test('repays the funding, with no second credit or sweep', async ({ server }) => {
    const { ids, getState, getBalance } = await createOwnerWithInvoice(server);
    const goal = await createSavingsGoal(server, { userId: ids.userId, rulePercent: 25 });
    await protectInvoice(server, ids);

    await payInvoice(server, { invoiceId: ids.invoiceId });

    expect(await getState()).toBe('recovered');
    expect(await getBalance('available')).toBe(291_000);
    expect(await getBalance(`goal:${goal.id}`)).toBe(97_000);
  });

  test('bears both fees when it closes a guarantee before funding', async ({ server }) => {
    const { ids, getState, getBalance } = await createOwnerWithInvoice(server);
    await protectInvoice(server, { ...ids, option: 'guarantee30' });

    await settlePayment(server, ids);

    expect(await getState()).toBe('closed');
    expect(await getBalance('available')).toBe(393_000);
  });

  test('closes an unreviewed request at no fee', async ({ server }) => {
    const { ids, getState, getBalance } = await createOwnerWithInvoice(server);
    await createProtectionRequest(server, { ...ids, option: 'guarantee30' });

    await settlePayment(server, ids);

    expect(await getState()).toBe('closed');
    expect(await getBalance('available')).toBe(399_000);
  });

  test('leaves an exchange loss with the platform', async ({ server }) => {
    const { ids, getBalance } = await createOwnerWithInvoice(server, { currency: 'EUR' });
    await protectInvoice(server, ids);

    await settlePayment(server, ids, { grossUsdCents: 420_000 });

    expect(await getBalance('available')).toBe(419_040);
    expect(await getBalance('protection_loss')).toBe(-12_000);
  });

  test('gives the owner the part that was never funded', async ({ server }) => {
    const { api, ids, getBalance } = await createOwnerWithInvoice(server);
    const check = await createOutsidePayment(server, { ...ids, amountCents: 100_000 });
    await protectInvoice(server, ids);
    await api.post(`/invoice-payments/${check.id}/undo`);

    await settlePayment(server, ids);

    expect(await getBalance('available')).toBe(291_000 + 99_750);
  });

  test('goes to the platform after a write-off', async ({ server }) => {
    const { ids, getBalance } = await createOwnerWithInvoice(server);
    await writeOff(server, (await protectInvoice(server, ids)).id);

    await settlePayment(server, ids);

    expect(await getBalance('available')).toBe(388_000);
    expect(await getBalance('protection_loss')).toBe(0);
  });
});

describe('a returned bank payment', () => {
  test('takes back the credit and reopens the invoice', async ({ server }) => {
    const { ids, getInvoice, getBalance } = await createOwnerWithInvoice(server);
    const { returnPayment } = await settlePayment(server, ids);

    await returnPayment();

    expect(await getInvoice()).toMatchObject({ status: 'sent', amountDueCents: 400_000 });
    expect(await getBalance('available')).toBe(0);
  });

  test('moves a recovered protection back to funded, with no debit', async ({ server }) => {
    const { ids, getState, getBalance } = await createOwnerWithInvoice(server);
    await protectInvoice(server, ids);
    const { returnPayment } = await settlePayment(server, ids);

    await returnPayment();

    expect(await getState()).toBe('funded');
    expect(await getBalance('available')).toBe(388_000);
  });

  test('funds a closed guarantee at once when its day has passed', async ({ server }) => {
    const { ids, getState, getBalance } = await createOwnerWithInvoice(server);
    await protectInvoice(server, { ...ids, option: 'guarantee30' });
    const { returnPayment } = await settlePayment(server, ids);
    await server.clock.moveTo(new Date('2027-03-15T15:00:00Z'));

    await returnPayment();

    expect(await getState()).toBe('funded');
    expect(await getBalance('available')).toBe(394_000);
  });
});

describe('a refund', () => {
  test('reopens the invoice with reminders off', async ({ server }) => {
    const { ids, getInvoice } = await createOwnerWithInvoice(server);
    const { refundPayment } = await settlePayment(server, ids);

    await refundPayment();

    expect(await getInvoice()).toMatchObject({ status: 'sent', remindersEnabled: false });
  });

  test("makes a later payment on a recovered invoice the owner's", async ({ server }) => {
    const { ids, getBalance } = await createOwnerWithInvoice(server);
    await protectInvoice(server, ids);
    await (await settlePayment(server, ids)).refundPayment();

    await settlePayment(server, ids);

    expect(await getBalance('available')).toBe(388_000 + 399_000);
  });

  test('keeps a closed guarantee from funding the reopened invoice', async ({ server }) => {
    const { ids, getState } = await createOwnerWithInvoice(server);
    await protectInvoice(server, { ...ids, option: 'guarantee30' });
    await (await settlePayment(server, ids)).refundPayment();

    await server.moveClock('2027-03-15T15:00:00Z');

    expect(await getState()).toBe('closed');
  });
});
