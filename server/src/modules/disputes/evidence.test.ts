import { expect } from 'vitest';
import { createOpenDispute, PNG_BYTES, RESPOND_BY } from '@test/disputes';
import { test } from '@test/test-server';

const AUTOMATIC_FILE_NAMES = ['INV-0001.pdf', 'Receipt.pdf', 'Payment timeline.pdf'];
const TEN_MEBIBYTES = 10 * 1024 * 1024;

function listFileNames(dispute) {
  return dispute.evidenceFiles.map(({ fileName }) => fileName);
}

function buildPng(sizeBytes: number) {
  return Buffer.concat([PNG_BYTES], sizeBytes);
}

test('attaches the invoice, the receipt and the timeline', async ({ server }) => {
  const { dispute } = await createOpenDispute(server);

  expect(listFileNames(dispute)).toEqual(AUTOMATIC_FILE_NAMES);
});

test('records the invoice, the payment and the dispute in the timeline', async ({ server }) => {
  const { owner, dispute } = await createOpenDispute(server);

  const { body } = await owner.api.get(dispute.evidence[2]).responseType('blob');

  expect(body.toString()).toMatch(/Invoice emailed.*Client paid \$1,000\.00.*Dispute opened/s);
});

test('returns an uploaded file byte for byte', async ({ server }) => {
  const { owner, uploadFile } = await createOpenDispute(server);
  const { body: dispute } = await uploadFile('Łódź 青空.png').expect(201);

  const download = await owner.api.get(dispute.evidence[3]).responseType('blob');

  expect(listFileNames(dispute)[3]).toBe('Łódź 青空.png');
  expect([download.type, download.body]).toEqual(['image/png', PNG_BYTES]);
});

test('decodes a file name that the phone percent-encoded', async ({ server }) => {
  const { uploadFile } = await createOpenDispute(server);

  const { body: dispute } = await uploadFile('Signed%20contract.png').expect(201);

  expect(listFileNames(dispute)[3]).toBe('Signed contract.png');
});

test('refuses a .jpg that holds other bytes and keeps the other evidence', async ({ server }) => {
  const { path, getJson, uploadFile } = await createOpenDispute(server);
  await uploadFile('contract.png');

  const response = await uploadFile('photo.jpg', Buffer.from('<script>alert(1)</script>'));

  expect(response.body).toMatchObject({
    status: 422,
    userMessage: 'Choose a JPEG, PNG, or PDF file.',
  });
  expect(listFileNames(await getJson(path))).toEqual([...AUTOMATIC_FILE_NAMES, 'contract.png']);
});

test('accepts a file of exactly 10 MiB', async ({ server }) => {
  const { uploadFile } = await createOpenDispute(server);

  const response = await uploadFile('scan.png', buildPng(TEN_MEBIBYTES));

  expect(response.status).toBe(201);
});

test('returns 413 for a file over 10 MiB', async ({ server }) => {
  const { uploadFile } = await createOpenDispute(server);

  const response = await uploadFile('scan.png', buildPng(TEN_MEBIBYTES + 1));

  expect(response.body).toMatchObject({ status: 413, code: 'file_too_large' });
});

test('accepts 20 of 22 simultaneous uploads', async ({ server }) => {
  const { uploadFile } = await createOpenDispute(server);

  const responses = await Promise.all(
    Array.from({ length: 22 }, (_, index) => uploadFile(`page-${index}.png`)),
  );

  const refusalCodes = responses.filter(({ ok }) => !ok).map(({ body }) => body.code);
  expect(refusalCodes).toEqual(['too_many_files', 'too_many_files']);
});

test('stores a repeated upload once', async ({ server }) => {
  const { uploadFile } = await createOpenDispute(server);
  await uploadFile('contract.png');

  const { body: dispute } = await uploadFile('contract.png');

  expect(listFileNames(dispute)).toEqual([...AUTOMATIC_FILE_NAMES, 'contract.png']);
});

test('removes an uploaded file', async ({ server }) => {
  const { owner, uploadFile } = await createOpenDispute(server);
  const { body: dispute } = await uploadFile('contract.png');

  const response = await owner.api.delete(dispute.evidence[3]);

  expect(listFileNames(response.body)).toEqual(AUTOMATIC_FILE_NAMES);
});

test('returns 409 when removing an automatically attached document', async ({ server }) => {
  const { owner, dispute } = await createOpenDispute(server);

  const response = await owner.api.delete(dispute.evidence[0]);

  expect(response.body).toMatchObject({ status: 409, code: 'file_not_removable' });
});

test('denies a file to another owner and to a caller without a token', async ({ server }) => {
  const { path, uploadFile } = await createOpenDispute(server);
  const fileUri = (await uploadFile('contract.png')).body.evidence[3];
  const { api } = await server.createOwnerWithAccount();

  await server.api.get(fileUri).expect(401);
  await api.get(fileUri).expect(404);
  await api.delete(fileUri).expect(404);
  await api.post(`${path}/evidence`).attach('file', PNG_BYTES, 'other.png').expect(404);
});

test('accepts an upload one millisecond before respondBy', async ({ server }) => {
  const { uploadFile } = await createOpenDispute(server);
  await server.moveClock('2027-01-21T19:59:59.999Z');

  expect((await uploadFile('contract.png')).status).toBe(201);
});

test('locks uploads at respondBy, before any job has run', async ({ server }) => {
  const { path, getJson, uploadFile } = await createOpenDispute(server);
  await server.clock.moveTo(new Date(RESPOND_BY));

  const response = await uploadFile('contract.png');

  expect(response.body).toMatchObject({ status: 409, code: 'dispute_locked' });
  expect(await getJson(path)).toMatchObject({ status: 'open', isLocked: true });
});
