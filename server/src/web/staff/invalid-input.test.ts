import { expect } from 'vitest';
import { signInStaff } from '@test/staff-client';
import { test } from '@test/test-server';

test.for([
  { label: 'NUL', reason: 'a\0b', expectedText: 'This has characters that we can' },
  { label: '501 characters', reason: 'x'.repeat(501), expectedText: 'Use 500 characters or fewer' },
  { label: '2 MiB', reason: 'x'.repeat(2 ** 21), expectedText: 'The limit is 1 MB' },
])(
  'refuses a reason of $label and decides nothing',
  async ({ reason, expectedText }, { server }) => {
    const { userId, accountId, api } = await server.createOwnerWithAccount();
    const staff = await signInStaff(server);

    const page = await staff.submitForm(`/staff/owners/${userId}/freeze`, { reason });

    expect(page.text).toContain(expectedText);
    expect((await api.get(`/accounts/${accountId}`)).body.status).toBe('active');
  },
);

test.for([
  '/staff/owners?query=%00',
  '/staff/owners?query=a&query=b',
  '/staff/owners/%00',
  '/staff/audit-log?cursor=0000-01-01_%00',
])('answers %s with a 422 page', async (path, { server }) => {
  const staff = await signInStaff(server);

  const page = await staff.get(path);

  expect([page.status, page.type]).toEqual([422, 'text/html']);
});
