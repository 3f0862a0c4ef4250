import { expect } from 'vitest';
import {
  approveFormationAsStaff,
  createFiledFormation,
  createSubmittedFormation,
  decideEinRequest,
  decideFiling,
} from '@dev/scenarios/formations';
import { test } from '@test/test-server';

async function createOwnerWithFiling(server, createFiling = createSubmittedFormation) {
  const { api, userId, email } = await server.createApprovedOwner();
  const { id } = await createFiling(server, { userId });
  return { api, email, formationId: id, path: `/formations/${id}` };
}

test('stays submitted after approval until the state files it', async ({ server }) => {
  const { api, path, formationId } = await createOwnerWithFiling(server);

  await approveFormationAsStaff(server, { formationId });
  const approved = await api.get(path);
  await server.moveClock('2027-01-11T15:05:00Z');

  expect([approved.body.status, (await api.get(path)).body.status]).toEqual(['submitted', 'filed']);
});

test('files once when the partner accepts and then times out', async ({ server }) => {
  const { email, formationId } = await createOwnerWithFiling(server);
  await server.kit.addFault({ call: 'filings.sendFiling', mode: 'timeout_after_accept' });

  await approveFormationAsStaff(server, { formationId });
  await server.moveClock('2027-01-11T16:00:00Z');

  expect((await server.listMail(email)).map(({ subject }) => subject)).toEqual([
    'Vega Studio LLC is filed',
    "You're verified",
  ]);
});

test("shows the state's reason for a rejection", async ({ server }) => {
  const { api, path, formationId } = await createOwnerWithFiling(server);
  await approveFormationAsStaff(server, { formationId });

  await decideFiling(server, { formationId, rejectionReason: 'The name is reserved.' });

  expect((await api.get(path)).body).toMatchObject({
    status: 'rejected',
    rejectionReason: 'The name is reserved.',
  });
});

test('files a rejected filing after its correction', async ({ server }) => {
  const { api, path, formationId } = await createOwnerWithFiling(server);
  await approveFormationAsStaff(server, { formationId });
  await decideFiling(server, { formationId, rejectionReason: 'The name is reserved.' });

  await api.patch(path, { name: 'Vega Works LLC' }).expect(200);
  await api.post(`${path}/submit`).expect(200);
  await approveFormationAsStaff(server, { formationId });
  await decideFiling(server, { formationId });

  expect((await api.get(path)).body).toMatchObject({
    status: 'filed',
    name: 'Vega Works LLC',
    rejectionReason: null,
  });
});

test('refuses an EIN request before the company is filed', async ({ server }) => {
  const { api, path, formationId } = await createOwnerWithFiling(server);
  await approveFormationAsStaff(server, { formationId });

  const response = await api.post(`${path}/ein`);

  expect(response.body).toMatchObject({ status: 409, code: 'formation_not_filed' });
});

test('issues one EIN for two simultaneous requests', async ({ server }) => {
  const { api, path, email } = await createOwnerWithFiling(server, createFiledFormation);

  await Promise.all([api.post(`${path}/ein`), api.post(`${path}/ein`)]);
  await server.moveClock('2027-01-11T15:05:00Z');

  const mail = await server.listMail(email);
  expect(mail.filter(({ subject }) => subject === 'Your EIN is ready')).toHaveLength(1);
  expect((await api.get(path)).body).toMatchObject({
    einStatus: 'issued',
    ein: expect.stringMatching(/^\d{2}-\d{7}$/),
  });
});

test('allows another EIN request after a refusal', async ({ server }) => {
  const { api, path, formationId } = await createOwnerWithFiling(server, createFiledFormation);
  await api.post(`${path}/ein`);
  await decideEinRequest(server, { formationId, rejectionReason: 'The IRS is closed.' });

  const refused = await api.get(path);
  const repeated = await api.post(`${path}/ein`);

  expect(refused.body).toMatchObject({ einStatus: 'none', einFailureReason: 'The IRS is closed.' });
  expect(repeated.body).toMatchObject({ einStatus: 'requested', einFailureReason: null });
});
