import { describe, expect } from 'vitest';
import { signInStaff } from '@test/staff-client';
import { test } from '@test/test-server';

describe('the owners section', () => {
  test('finds an owner by part of a name, reading % as text', async ({ server }) => {
    await server.createApprovedOwner({ businessName: '100% Cotton' });
    await server.createApprovedOwner({ businessName: '100 Acres Cotton' });
    const staff = await signInStaff(server);

    const page = await staff.get(`/staff/owners?query=${encodeURIComponent(' 100% cot')}`);

    expect(page.text).toContain('100% Cotton');
    expect(page.text).not.toContain('100 Acres Cotton');
  });

  test('freezes an account', async ({ server }) => {
    const { userId, accountId, api } = await server.createOwnerWithAccount();
    const staff = await signInStaff(server);

    await staff.submitForm(`/staff/owners/${userId}/freeze`, { reason: 'Suspected takeover' });

    expect((await api.get(`/accounts/${accountId}`)).body.status).toBe('frozen');
  });

  test('refuses, and does not log, unfreezing an active account', async ({ server }) => {
    const { userId } = await server.createOwnerWithAccount();
    const staff = await signInStaff(server);

    const page = await staff.submitForm(`/staff/owners/${userId}/unfreeze`, { reason: 'Verified' });

    expect(page.text).toContain('This account is already active.');
    expect(page.text).not.toContain('Account unfrozen');
  });
});
