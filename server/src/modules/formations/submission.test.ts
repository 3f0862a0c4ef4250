import { expect } from 'vitest';
import { createSubmittedFormation, SAMPLE_FORMATION } from '@dev/scenarios/formations';
import { test } from '@test/test-server';

const OWN_AGENT = {
  kind: 'own',
  name: 'Kim Vega',
  line1: '9 Elm St',
  city: 'Casper',
  zip: '82601',
};

function buildMembers(...percents) {
  return percents.map((percent, index) => ({ name: `Member ${index + 1}`, percent }));
}

async function createDraft(server, changes = {}) {
  const { api } = await server.createApprovedOwner();
  const draft = await api.post('/formations', { ...SAMPLE_FORMATION, ...changes }).expect(201);
  return { api, path: `/formations/${draft.body.id}` };
}

test('refuses to submit members 60/30 until they total 100', async ({ server }) => {
  const { api, path } = await createDraft(server, { members: buildMembers(60, 30) });

  const refusal = await api.post(`${path}/submit`).expect(422);
  await api.patch(path, { members: buildMembers(60, 40) });
  const submission = await api.post(`${path}/submit`).expect(200);

  expect(refusal.body.fieldErrors).toEqual({
    members: 'Ownership must total 100%. It totals 90% now.',
  });
  expect(submission.body.status).toBe('submitted');
});

test('accepts members 33.4, 33.3 and 33.3', async ({ server }) => {
  const { api, path } = await createDraft(server, { members: buildMembers(33.4, 33.3, 33.3) });

  expect((await api.post(`${path}/submit`)).body.status).toBe('submitted');
});

test('refuses a percent with three decimals', async ({ server }) => {
  const { api } = await server.createApprovedOwner();

  const response = await api.post('/formations', { members: buildMembers(33.333) });

  expect(response.body.fieldErrors).toEqual({ 'members.0.percent': 'Use at most two decimals.' });
});

test.for([
  ['invalid_name_suffix', 'name', { name: 'Vega Studio Inc.' }],
  ['name_unavailable', 'name', { name: 'blue hen holdings, L.L.C.' }],
  ['invalid_input', 'members.1.percent', { members: buildMembers(100, 0) }],
  ['invalid_input', 'registeredAgent', { registeredAgent: undefined }],
  ['invalid_agent_address', 'registeredAgent.zip', { state: 'DE', registeredAgent: OWN_AGENT }],
])('refuses a submission with %s on %s', async ([code, field, changes], { server }) => {
  const { api, path } = await createDraft(server, changes);

  const { body } = await api.post(`${path}/submit`).expect(422);

  expect([body.code, ...Object.keys(body.fieldErrors)]).toEqual([code, field]);
});

test('keeps an incomplete draft and its step', async ({ server }) => {
  const { api } = await server.createApprovedOwner();
  const draft = await api.post('/formations', { entityType: 'c_corp', step: 'state' });

  await api.patch(`/formations/${draft.body.id}`, { state: 'DE', name: 'Vega', step: 'name' });

  expect((await api.get('/formations')).body.items).toMatchObject([
    { status: 'draft', entityType: 'c_corp', state: 'DE', name: 'Vega', members: [], step: 'name' },
  ]);
});

test('leaves the filing a draft when the name check times out', async ({ server }) => {
  const { api, path } = await createDraft(server);
  await server.kit.addFault({ call: 'filings.isNameAvailable', mode: 'timeout_before_accept' });

  await api.post(`${path}/submit`).expect(503);

  expect((await api.get(path)).body.status).toBe('draft');
});

test('returns 409 for changing or discarding a submitted filing', async ({ server }) => {
  const { api, userId } = await server.createApprovedOwner();
  const { id } = await createSubmittedFormation(server, { userId });

  const change = await api.patch(`/formations/${id}`, { name: 'Other LLC' });
  const removal = await api.delete(`/formations/${id}`);

  expect([change.status, removal.status]).toEqual([409, 409]);
});

test("returns 404 for another owner's filing", async ({ server }) => {
  const { path } = await createDraft(server);
  const { api } = await server.createApprovedOwner();

  const responses = await Promise.all([
    api.get(path),
    api.patch(path, {}),
    api.delete(path),
    api.post(`${path}/submit`),
    api.post(`${path}/ein`),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});
