import { expect } from 'vitest';
import { SAMPLE_LOGO, SAMPLE_LOGO_BASE64 } from '@test/sample-logo';
import { test } from '@test/test-server';

test('changes only the fields that are sent, and never the legal name', async ({ server }) => {
  const { api } = await server.createApprovedOwner();

  const response = await api.patch('/me', {
    phone: '+1 (503) 555-0142',
    timeZone: 'America/Los_Angeles',
    legalName: 'Someone Else',
  });

  expect(response.body).toMatchObject({
    phone: '5035550142',
    timeZone: 'America/Los_Angeles',
    legalName: 'Nora Vega',
    businessName: 'Vega Studio',
  });
});

test('clears a blank business name', async ({ server }) => {
  const { api } = await server.createApprovedOwner();

  const response = await api.patch('/me', { businessName: '  ' });

  expect(response.body.businessName).toBeNull();
});

test.for([
  ['timeZone', 'Mars/Olympus'],
  ['phone', '555-01'],
])('returns 422 that names an invalid %s', async ([field, value], { server }) => {
  const { api } = await server.createApprovedOwner();

  const response = await api.patch('/me', { [field]: value }).expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
});

test('returns an uploaded logo with the type of its content', async ({ server }) => {
  const { api } = await server.createApprovedOwner();

  await api.put('/me/logo').attach('file', SAMPLE_LOGO, 'logo.jpg').expect(200);

  expect((await api.get('/me/logo')).body).toEqual({
    dataUri: `data:image/png;base64,${SAMPLE_LOGO_BASE64}`,
  });
});

test('removes the logo', async ({ server }) => {
  const { api } = await server.createApprovedOwner();
  await api.put('/me/logo').attach('file', SAMPLE_LOGO, 'logo.png').expect(200);

  await api.delete('/me/logo').expect(204);

  expect((await api.get('/me/logo')).body).toEqual({ dataUri: null });
});

test('refuses a logo that is not a PNG or JPEG', async ({ server }) => {
  const { api } = await server.createApprovedOwner();

  const response = await api.put('/me/logo').attach('file', Buffer.from('<svg/>'), 'logo.png');

  expect(response.body).toMatchObject({ status: 422, userMessage: 'Choose a PNG or JPEG file.' });
});

test('refuses a logo above 1 MiB', async ({ server }) => {
  const { api } = await server.createApprovedOwner();
  const content = Buffer.concat([SAMPLE_LOGO, Buffer.alloc(1024 * 1024)]);

  const response = await api.put('/me/logo').attach('file', content, 'logo.png');

  expect(response.body).toMatchObject({ status: 413, code: 'file_too_large' });
});
