import { expect } from 'vitest';
import { createOpenDispute, PNG_BYTES } from '@test/disputes';
import { signInStaff } from '@test/staff-client';
import { test } from '@test/test-server';
import { staffDecisions } from '@/modules/staff/tables';

test("shows an open dispute with the owner's statement as text", async ({ server }) => {
  const { owner, path } = await createOpenDispute(server);
  await owner.api.put(`${path}/statement`, { statement: 'R&D <draft>' });
  const staff = await signInStaff(server);

  const { text } = await staff.get('/staff/disputes');

  expect(text).toContain('Work not received');
  expect(text).toContain('R&amp;D &lt;draft&gt;');
});

test('serves an evidence file only after staff sign-in', async ({ server }) => {
  const { uploadFile } = await createOpenDispute(server);
  const filePath = `/staff${(await uploadFile('contract.png')).body.evidence[3]}`;
  const staff = await signInStaff(server);

  expect((await staff.get(filePath)).body).toEqual(PNG_BYTES);
  expect((await server.api.get(filePath)).headers.location).toBe('/staff/sign-in');
});

test('sends the evidence and logs one decision when approved twice', async ({ server }) => {
  const { path, findReceivedEvidence } = await createOpenDispute(server);
  const staff = await signInStaff(server);

  await staff.submitForm(`/staff${path}/approve`);
  await staff.submitForm(`/staff${path}/approve`);
  await server.runUntilIdle();

  expect((await findReceivedEvidence()).fileNames).toHaveLength(3);
  expect(await server.db.select().from(staffDecisions)).toMatchObject([
    { action: 'dispute_evidence_sent', staffUserId: staff.staffUserId },
  ]);
});

test('concedes the dispute on reject', async ({ server }) => {
  const { path, getJson } = await createOpenDispute(server);
  const staff = await signInStaff(server);

  await staff.submitForm(`/staff${path}/reject`, { reason: 'The work was never delivered.' });
  await server.runUntilIdle();

  expect(await getJson(path)).toMatchObject({ status: 'lost', respondedBy: 'staff' });
});

test('refuses to reject without a reason', async ({ server }) => {
  const { path, getJson } = await createOpenDispute(server);
  const staff = await signInStaff(server);

  const page = await staff.submitForm(`/staff${path}/reject`, { reason: ' ' });

  expect(page.text).toContain('Give a reason for this decision.');
  expect((await getJson(path)).isLocked).toBe(false);
});
