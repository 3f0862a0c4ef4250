import { expect } from 'vitest';
import { createSubmittedFormation, getSubmissionId } from '@dev/scenarios/formations';
import { signInStaff } from '@test/staff-client';
import { test } from '@test/test-server';

async function createWaitingFiling(server, changes = {}) {
  const { api, userId } = await server.createApprovedOwner();
  const { id } = await createSubmittedFormation(server, { userId, ...changes });
  return {
    api,
    path: `/formations/${id}`,
    staff: await signInStaff(server),
    staffPath: `/staff/filings/${await getSubmissionId(server, id)}`,
  };
}

test('flags a restricted word and escapes the name', async ({ server }) => {
  const { staff } = await createWaitingFiling(server, { name: '<Vega> Trust LLC' });

  const page = await staff.get('/staff/filings');

  expect(page.text).toContain('<h2>&lt;Vega&gt; Trust LLC</h2>');
  expect(page.text).toContain('Restricted in company names: trust.');
});

test('logs an approval once when it is posted twice', async ({ server }) => {
  const { staff, staffPath } = await createWaitingFiling(server);

  await staff.submitForm(`${staffPath}/approve`);
  const page = await staff.submitForm(`${staffPath}/approve`);

  expect(page.text).toContain('This filing has already been decided.');
  expect((await staff.get('/staff/audit-log')).text.match(/Filing approved/g)).toHaveLength(1);
});

test('refuses a rejection without a reason', async ({ server }) => {
  const { api, path, staff, staffPath } = await createWaitingFiling(server);

  const page = await staff.submitForm(`${staffPath}/reject`, { reason: ' ' });

  expect(page.text).toContain('Give a reason for this decision.');
  expect((await api.get(path)).body.status).toBe('submitted');
});

test("notifies the owner of the reviewer's reason", async ({ server }) => {
  const { api, staff, staffPath } = await createWaitingFiling(server);

  await staff.submitForm(`${staffPath}/reject`, { reason: "Use each member's legal name." });

  expect((await api.get('/notifications')).body.items[0]).toMatchObject({
    title: 'Vega Studio LLC needs a correction',
    body: "Use each member's legal name.",
  });
});

test('does not approve a correction from the page of the earlier version', async ({ server }) => {
  const { api, path, staff, staffPath } = await createWaitingFiling(server);
  await staff.submitForm(`${staffPath}/reject`, { reason: 'Choose another name.' });
  await api.patch(path, { name: 'Vega Bank LLC' });
  await api.post(`${path}/submit`).expect(200);

  await staff.submitForm(`${staffPath}/approve`);

  expect((await api.get(path)).body).toMatchObject({ status: 'submitted', approvedAt: null });
});
