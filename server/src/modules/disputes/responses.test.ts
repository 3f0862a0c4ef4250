import { expect } from 'vitest';
import { createOpenDispute, RESPOND_BY } from '@test/disputes';
import { test } from '@test/test-server';

const REMINDER_TITLE = 'A dispute needs your response';

test('sends the statement and every file to the network on submit', async ({ server }) => {
  const { owner, path, uploadFile, findReceivedEvidence } = await createOpenDispute(server);
  await uploadFile('contract.png');
  await owner.api.put(`${path}/statement`, { statement: 'Delivered on January 4.' });

  const response = await owner.api.post(`${path}/submit`);
  await server.runUntilIdle();

  expect(response.body.status).toBe('evidence_submitted');
  expect(await findReceivedEvidence()).toEqual({
    statement: 'Delivered on January 4.',
    fileNames: ['INV-0001.pdf', 'Receipt.pdf', 'Payment timeline.pdf', 'contract.png'],
  });
});

test('locks the evidence and the response after submit', async ({ server }) => {
  const { owner, path, uploadFile } = await createOpenDispute(server);
  const fileUri = (await uploadFile('contract.png')).body.evidence[3];

  await owner.api.post(`${path}/submit`).expect(200);

  await uploadFile('late.png').expect(409);
  await owner.api.delete(fileUri).expect(409);
  await owner.api.put(`${path}/statement`, { statement: 'Late' }).expect(409);
  await owner.api.post(`${path}/accept`).expect(409);
});

test('loses the dispute and reopens the invoice on accept', async ({ server }) => {
  const { owner, path, invoice, getJson } = await createOpenDispute(server);

  await owner.api.post(`${path}/accept`).expect(200);
  await server.runUntilIdle();

  expect(await getJson(path)).toMatchObject({ status: 'lost', response: 'accepted' });
  expect((await getJson(`/invoices/${invoice.id}`)).status).toBe('sent');
});

test('reminds the owner three days and one day before respondBy', async ({ server }) => {
  const { listNotificationTitles } = await createOpenDispute(server);
  const reminderCounts = [];

  for (const instant of ['18T19:59', '18T20:00', '20T19:59', '20T20:00', '21T19:59']) {
    await server.moveClock(`2027-01-${instant}:00Z`);
    const titles = await listNotificationTitles();
    reminderCounts.push(titles.filter((title) => title === REMINDER_TITLE).length);
  }

  expect(reminderCounts).toEqual([0, 1, 1, 2, 2]);
});

test('sends no reminder after submit', async ({ server }) => {
  const { owner, path, listNotificationTitles } = await createOpenDispute(server);
  await owner.api.post(`${path}/submit`);

  await server.moveClock('2027-01-20T20:00:00Z');

  expect(await listNotificationTitles()).not.toContain(REMINDER_TITLE);
});

test('submits the attached evidence automatically at respondBy', async ({ server }) => {
  const { path, getJson, uploadFile, findReceivedEvidence } = await createOpenDispute(server);
  await uploadFile('contract.png');

  await server.moveClock(RESPOND_BY);

  expect(await getJson(path)).toMatchObject({
    status: 'evidence_submitted',
    respondedBy: 'automatic',
  });
  expect((await findReceivedEvidence()).fileNames).toContain('contract.png');
});

test.for(['timeout_before_accept', 'timeout_after_accept'] as const)(
  'delivers the evidence once after a %s',
  async (mode, { server }) => {
    const { owner, path, listNotificationTitles } = await createOpenDispute(server);
    await server.kit.addFault({ call: 'cardProcessor.submitDisputeEvidence', mode });
    await owner.api.post(`${path}/submit`);
    await server.runUntilIdle();

    await server.moveClock('2027-01-11T15:01:00Z');

    const titles = await listNotificationTitles();
    expect(titles.filter((title) => title === 'Evidence delivered')).toHaveLength(1);
  },
);

test('opens the dispute again when the network refuses the evidence', async ({ server }) => {
  const { owner, path, getJson } = await createOpenDispute(server);
  await server.kit.addFault({ call: 'cardProcessor.submitDisputeEvidence', mode: 'decline' });

  await owner.api.post(`${path}/submit`);
  await server.runUntilIdle();

  expect(await getJson(path)).toMatchObject({ status: 'open', isLocked: false });
});
