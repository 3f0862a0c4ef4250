import { expect } from 'vitest';
import { startSession } from '@/modules/users/sessions';
import { createApiClient } from '../api-client';
import { test } from '../test-server';
import { listFields, OPERATIONS, readField, replaceField, sendRequest } from './operations';
import { createOwnerWithRecords } from './owner-records';
import { buildSampleRequest } from './sample-requests';

function listOperations(access) {
  return OPERATIONS.filter((operation) => operation['x-access'] === access);
}

/** Sends each operation's sample request, and lists those that answer with another status. */
async function listUnexpectedAnswers({ api, operations, owner, expectedStatus }) {
  const answers = [];
  for (const operation of operations) {
    const { status } = await sendRequest(api, operation, buildSampleRequest(operation, owner));
    if (status !== expectedStatus) answers.push(`${operation.operationId}: ${status}`);
  }
  return answers;
}

test('only sign-in and service information are public', () => {
  expect(listOperations('public').map(({ path }) => path)).toEqual([
    '/service-info',
    '/auth/code',
    '/auth/verify',
    '/auth/refresh',
    '/auth/sign-out',
  ]);
});

test('only onboarding and settings are open before identity is approved', () => {
  const resources = new Set(listOperations('signed-in').map(({ path }) => path.split('/')[1]));

  expect(resources).toEqual(new Set(['me', 'devices', 'notification-preferences']));
});

test('every other route returns 401 without a token', async ({ server }) => {
  const owner = await createOwnerWithRecords(server);
  const operations = [...listOperations('signed-in'), ...listOperations('approved')];

  expect(
    await listUnexpectedAnswers({ api: server.api, operations, owner, expectedStatus: 401 }),
  ).toEqual([]);
});

test("every approved-only route returns 403 for an unapproved owner's token", async ({
  server,
}) => {
  const owner = await createOwnerWithRecords(server);
  const { accessToken } = await startSession(server.dependencies, { email: 'new@example.com' });
  const api = createApiClient(server.url, accessToken);

  expect(
    await listUnexpectedAnswers({
      api,
      operations: listOperations('approved'),
      owner,
      expectedStatus: 403,
    }),
  ).toEqual([]);
});

test("every record id in a path, query or body returns 404 when it is another owner's", async ({
  server,
}) => {
  const [caller, otherOwner] = [
    await createOwnerWithRecords(server),
    await createOwnerWithRecords(server),
  ];
  const otherIds = Object.values(otherOwner.ids);
  const statuses = {};

  for (const operation of OPERATIONS) {
    const ownRequest = buildSampleRequest(operation, caller);
    const otherRequest = buildSampleRequest(operation, otherOwner);
    for (const field of listFields(operation, ownRequest)) {
      const otherId = readField(otherRequest, field);
      if (!otherIds.includes(otherId)) continue;
      const { status } = await sendRequest(
        caller.api,
        operation,
        replaceField(ownRequest, field, otherId),
      );
      statuses[`${operation.operationId} ${field.keys.join('.')}`] = status;
    }
  }

  expect(Object.keys(statuses).length).toBeGreaterThan(60);
  expect(Object.entries(statuses).filter(([, status]) => status !== 404)).toEqual([]);
});

test('every read of the sample records succeeds for their own owner', async ({ server }) => {
  const owner = await createOwnerWithRecords(server);
  const operations = OPERATIONS.filter(
    ({ method, operationId }) => method === 'get' && operationId !== 'getLogo',
  );

  expect(
    await listUnexpectedAnswers({ api: owner.api, operations, owner, expectedStatus: 200 }),
  ).toEqual([]);
});

test("no list shows another owner's records, also when it is filtered by their ids", async ({
  server,
}) => {
  const [caller, otherOwner] = [
    await createOwnerWithRecords(server),
    await createOwnerWithRecords(server),
  ];
  const { clientId, invoiceId, payeeId } = otherOwner.ids;
  let responseText = '';

  for (const operation of OPERATIONS.filter(({ method }) => method === 'get')) {
    for (const filter of [{}, { clientId }, { invoiceId }, { payeeId }]) {
      const request = buildSampleRequest(operation, caller);
      const response = await sendRequest(caller.api, operation, {
        ...request,
        query: { ...request.query, ...filter },
      });
      if (response.ok) responseText += response.text;
    }
  }

  expect(Object.values(otherOwner.ids).filter((id) => responseText.includes(id))).toEqual([]);
});

test.for([
  ['createClient', 'id', 'clientId'],
  ['createInvoice', 'id', 'draftId'],
  ['duplicateInvoice', 'draftId', 'draftId'],
])(
  "%s refuses another owner's id as its %s",
  async ([operationId, fieldName, idName], { server }) => {
    const [caller, otherOwner] = [
      await createOwnerWithRecords(server),
      await createOwnerWithRecords(server),
    ];
    const operation = OPERATIONS.find((candidate) => candidate.operationId === operationId);
    const request = buildSampleRequest(operation, caller);
    request.body[fieldName] = otherOwner.ids[idName];

    const response = await sendRequest(caller.api, operation, request);

    expect(response.status).toBe(404);
  },
);

test("the staff console ignores an owner's token", async ({ server }) => {
  const owner = await server.createApprovedOwner();

  const response = await owner.api.get('/staff/protections');

  expect([response.status, response.headers.location]).toEqual([303, '/staff/sign-in']);
});
