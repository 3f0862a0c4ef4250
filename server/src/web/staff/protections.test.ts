import { describe, expect } from 'vitest';
import { createProtectionRequest, protectInvoice } from '@dev/scenarios/protections';
import { createOwnerWithInvoice } from '@test/invoices';
import { signInStaff } from '@test/staff-client';
import { test } from '@test/test-server';

describe('the protection queue', () => {
  test("shows the invoice, with the client's name as text", async ({ server }) => {
    const { ids } = await createOwnerWithInvoice(server, { client: { name: 'R&D <draft>' } });
    await createProtectionRequest(server, ids);
    const staff = await signInStaff(server);

    const page = await staff.get('/staff/protections');

    expect(page.text).toContain('<h2>R&amp;D &lt;draft&gt;</h2>');
    expect(page.text).toContain('<dt>Open exposure</dt><dd>$4,000.00</dd>');
    expect(page.text).toContain('Not viewed');
  });

  test("serves the invoice's PDF to the reviewer", async ({ server }) => {
    const { ids } = await createOwnerWithInvoice(server);
    const { id } = await createProtectionRequest(server, ids);
    const staff = await signInStaff(server);

    const response = await staff.get(`/staff/protections/${id}/invoice`);

    expect(response.type).toBe('application/pdf');
  });

  test('logs who approved and why', async ({ server }) => {
    const { ids } = await createOwnerWithInvoice(server);
    const { id } = await createProtectionRequest(server, ids);
    const staff = await signInStaff(server);

    await staff.submitForm(`/staff/protections/${id}/approve`, { reason: 'Repeat client' });

    expect((await staff.get('/staff/audit-log')).text).toMatch(
      /Protection approved.*Repeat client.*reviewer@paidwick\.example/,
    );
  });

  test('refuses a rejection without a reason', async ({ server }) => {
    const { ids, getState } = await createOwnerWithInvoice(server);
    const { id } = await createProtectionRequest(server, ids);
    const staff = await signInStaff(server);

    const page = await staff.submitForm(`/staff/protections/${id}/reject`, { reason: '  ' });

    expect(page.text).toContain('Give a reason for this decision.');
    expect(await getState()).toBe('requested');
  });

  test('leaves a rejected invoice sent and unprotected', async ({ server }) => {
    const { ids, getInvoice } = await createOwnerWithInvoice(server);
    const { id } = await createProtectionRequest(server, ids);
    const staff = await signInStaff(server);

    await staff.submitForm(`/staff/protections/${id}/reject`, { reason: 'New client' });

    expect(await getInvoice()).toMatchObject({ status: 'sent', protectionId: null });
  });

  test("refuses a decision on the reviewer's own invoice", async ({ server }) => {
    const { owner, ids, getState } = await createOwnerWithInvoice(server);
    const { id } = await createProtectionRequest(server, ids);
    const staff = await signInStaff(server, owner.email);

    const page = await staff.submitForm(`/staff/protections/${id}/approve`);

    expect(page.text).toContain('Another reviewer has to decide.');
    expect(await getState()).toBe('requested');
  });
});

describe('writing off a funded invoice that was due 2027-02-10', () => {
  test.for([
    { dayCount: 119, instant: '2027-06-09T15:00:00Z', state: 'funded' },
    { dayCount: 120, instant: '2027-06-10T15:00:00Z', state: 'written_off' },
  ])('leaves it $state at $dayCount days overdue', async ({ instant, state }, { server }) => {
    const { ids, getState, getBalance } = await createOwnerWithInvoice(server);
    const { id } = await protectInvoice(server, ids);
    const staff = await signInStaff(server);
    await server.moveClock(instant);

    await staff.submitForm(`/staff/funded-invoices/${id}/write-off`, {
      reason: 'Client dissolved',
    });

    expect(await getState()).toBe(state);
    expect(await getBalance('available')).toBe(388_000);
  });
});
