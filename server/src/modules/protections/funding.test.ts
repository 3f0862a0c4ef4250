import { describe, expect } from 'vitest';
import { createSavingsGoal } from '@dev/scenarios/goals';
import {
  approveAsStaff,
  createOutsidePayment,
  createProtectionRequest,
  protectInvoice,
} from '@dev/scenarios/protections';
import { createStaffUser } from '@dev/scenarios/staff';
import { createOwnerWithInvoice } from '@test/invoices';
import { test } from '@test/test-server';
import { staffDecisions } from '@/modules/staff/tables';
import { approveProtection } from './review';

describe('Fund now', () => {
  test('credits the total minus the fee when staff approve', async ({ server }) => {
    const { api, owner, ids } = await createOwnerWithInvoice(server);

    const { id } = await protectInvoice(server, ids);

    expect((await api.get(`/protections/${id}`)).body.state).toBe('funded');
    expect((await api.get(`/accounts/${owner.accountId}/transactions`)).body.items).toMatchObject([
      { type: 'protection_funding', amountCents: 388_000, detail: 'INV-0001 funded' },
    ]);
  });

  test('sweeps a percent goal from the amount received', async ({ server }) => {
    const { ids, getBalance } = await createOwnerWithInvoice(server);
    const goal = await createSavingsGoal(server, { userId: ids.userId, rulePercent: 25 });

    await protectInvoice(server, ids);

    expect(await getBalance(`goal:${goal.id}`)).toBe(97_000);
  });

  test('funds, and charges for, only what is unpaid at approval', async ({ server }) => {
    const { ids, getBalance } = await createOwnerWithInvoice(server);
    const request = await createProtectionRequest(server, ids);
    await createOutsidePayment(server, { ...ids, amountCents: 100_000 });

    await approveAsStaff(server, request.id);

    expect(await getBalance('available')).toBe(291_000);
  });

  test('funds once when two reviewers approve at the same time', async ({ server }) => {
    const { ids, getBalance } = await createOwnerWithInvoice(server);
    const { id } = await createProtectionRequest(server, ids);
    const reviewers = [
      await createStaffUser(server, 'dana@paidwick.example'),
      await createStaffUser(server, 'kim@paidwick.example'),
    ];

    const results = await Promise.allSettled(
      reviewers.map(({ staffUserId }) =>
        approveProtection(server.dependencies, { id, staffUserId }),
      ),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await getBalance('available')).toBe(388_000);
    expect(await server.db.$count(staffDecisions)).toBe(1);
  });
});

describe('the guarantee on an invoice due 2027-01-31', () => {
  test("waits until 2027-03-02 begins in the owner's time zone", async ({ server }) => {
    const { ids, getState } = await createOwnerWithInvoice(server, { dueDate: '2027-01-31' });
    await protectInvoice(server, { ...ids, option: 'guarantee30' });

    await server.moveClock('2027-03-02T04:59:00Z');

    expect(await getState()).toBe('approved');
  });

  test('funds the total minus the fee on 2027-03-02', async ({ server }) => {
    const { ids, getState, getBalance } = await createOwnerWithInvoice(server, {
      dueDate: '2027-01-31',
    });
    await protectInvoice(server, { ...ids, option: 'guarantee30' });

    await server.moveClock('2027-03-02T05:00:00Z');

    expect(await getState()).toBe('funded');
    expect(await getBalance('available')).toBe(394_000);
  });

  test('funds at approval when that day has already passed', async ({ server }) => {
    const { ids } = await createOwnerWithInvoice(server, { dueDate: '2027-01-31' });
    const request = await createProtectionRequest(server, { ...ids, option: 'guarantee30' });
    await server.moveClock('2027-03-05T15:00:00Z');

    const protection = await approveAsStaff(server, request.id);

    expect(protection.state).toBe('funded');
  });
});

test("names no negative amount when the guarantee's fee exceeds what is unpaid", async ({
  server,
}) => {
  const { ids, getInvoice } = await createOwnerWithInvoice(server);
  await protectInvoice(server, { ...ids, option: 'guarantee30' });
  await createOutsidePayment(server, { ...ids, amountCents: 399_000 });

  await server.moveClock('2027-03-12T15:00:00Z');

  expect((await getInvoice()).timeline).toContainEqual(
    expect.objectContaining({ kind: 'funded', detail: '$10.00 toward the $60.00 fee' }),
  );
});
