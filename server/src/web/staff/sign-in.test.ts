import { describe, expect } from 'vitest';
import { createStaffUser } from '@dev/scenarios/staff';
import { createConsoleClient, signInStaff } from '@test/staff-client';
import { test } from '@test/test-server';
import { revokeStaffRole } from '@/modules/staff/roles';

describe('staff sign-in', () => {
  test('opens the console to a staff user who enters the mailed code', async ({ server }) => {
    await createStaffUser(server, 'dana@paidwick.example');

    const page = await createConsoleClient(server).signIn('dana@paidwick.example');

    expect(page.text).toContain('<h1>Protection requests</h1>');
  });

  test("redirects an owner's bearer token to the sign-in page", async ({ server }) => {
    const owner = await server.createApprovedOwner();

    const response = await owner.api.get('/staff/protections');

    expect(response.headers.location).toBe('/staff/sign-in');
  });

  test('answers a code request alike for staff and other addresses', async ({ server }) => {
    await createStaffUser(server, 'dana@paidwick.example');
    const client = createConsoleClient(server);

    const staffPage = await client.submitForm('/staff/sign-in', { email: 'dana@paidwick.example' });
    const otherPage = await client.submitForm('/staff/sign-in', { email: 'kim@paidwick.example' });

    expect(otherPage.text.replaceAll('kim@', 'dana@')).toBe(staffPage.text);
  });

  test('returns 403 to an owner who enters a correct code', async ({ server }) => {
    const owner = await server.createApprovedOwner();

    const page = await createConsoleClient(server).signIn(owner.email);

    expect(page.status).toBe(403);
  });

  test('keeps the address and names the field when the code is malformed', async ({ server }) => {
    const page = await createConsoleClient(server).submitForm('/staff/sign-in/code', {
      email: 'dana@paidwick.example',
      code: '12',
    });

    expect(page.text).toContain('Enter the six-digit code.');
    expect(page.text).toContain('value="dana@paidwick.example"');
  });

  test('marks the cookie HttpOnly, SameSite and, on https, Secure', async ({ server }) => {
    server.dependencies.config.publicUrl = 'https://paidwick.example';

    const response = await server.api.get('/staff/sign-in');

    expect(response.headers['set-cookie']?.[0]).toContain('HttpOnly; Secure; SameSite=Lax');
  });

  test('returns 403 for a post with the CSRF token of another browser', async ({ server }) => {
    const staff = await signInStaff(server);
    const csrfToken = await createConsoleClient(server).getCsrfToken();

    const response = await staff.agent.post('/staff/sign-out').type('form').send({ csrfToken });

    expect(response.status).toBe(403);
  });

  test('refuses the old cookie after sign-out', async ({ server }) => {
    const staff = await signInStaff(server);
    const cookie = (await staff.get('/staff/sign-in')).headers['set-cookie']?.[0] ?? '';

    await staff.submitForm('/staff/sign-out');

    const response = await server.api.get('/staff/protections').set('Cookie', cookie);
    expect(response.headers.location).toBe('/staff/sign-in');
  });

  test('ends access as soon as the role is revoked', async ({ server }) => {
    const staff = await signInStaff(server);

    await revokeStaffRole(server.db, staff.email);

    expect((await staff.get('/staff/protections')).text).toContain('<h1>Sign in</h1>');
  });
});
