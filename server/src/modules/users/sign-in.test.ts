import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from '@test/test-server';

const email = 'ada@example.com';

async function requestCode(server, address = email) {
  await server.api.post('/auth/code', { email: address }).expect(204);
  const [mail] = await server.listMail(email);
  return /\d{6}/.exec(mail.text)[0];
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

test('signs a new user in with the e-mailed code', async ({ server }) => {
  const code = await requestCode(server);

  const response = await server.api.post('/auth/verify', { email, code }).expect(200);

  expect(response.body.user).toMatchObject({
    email,
    kycStatus: 'pending',
    identitySubmittedAt: null,
  });
});

test('ignores case and spaces in the address and the code', async ({ server }) => {
  const code = await requestCode(server, ' Ada@Example.COM ');

  const response = await server.api.post('/auth/verify', {
    email: 'ADA@example.com',
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  });

  expect(response.status).toBe(200);
});

test('returns 401 for a wrong code', async ({ server }) => {
  const code = await requestCode(server);

  const response = await server.api.post('/auth/verify', { email, code: getWrongCode(code) });

  expect(response.body).toMatchObject({ status: 401, code: 'wrong_code' });
});

test('returns 429 for the correct code after five wrong codes', async ({ server }) => {
  const code = await requestCode(server);
  for (let index = 0; index < 5; index += 1) {
    await server.api.post('/auth/verify', { email, code: getWrongCode(code) }).expect(401);
  }

  const response = await server.api.post('/auth/verify', { email, code });

  expect(response.body).toMatchObject({ status: 429, code: 'too_many_attempts' });
});

test('accepts a code only once', async ({ server }) => {
  const code = await requestCode(server);
  await server.api.post('/auth/verify', { email, code }).expect(200);

  const response = await server.api.post('/auth/verify', { email, code });

  expect(response.status).toBe(401);
});

test('rejects a code after 10 minutes', async ({ server }) => {
  const code = await requestCode(server);
  await server.db.execute(
    sql`update sign_in_codes set expires_at = expires_at - interval '10 minutes'`,
  );

  const response = await server.api.post('/auth/verify', { email, code });

  expect(response.body).toMatchObject({ status: 401, code: 'code_expired' });
});

test('returns 429 for the sixth code request in 15 minutes', async ({ server }) => {
  for (let index = 0; index < 5; index += 1)
    await server.api.post('/auth/code', { email }).expect(204);

  const response = await server.api.post('/auth/code', { email });

  expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
});

test('alerts an existing owner to a sign-in from a new device', async ({ server }) => {
  await server.createApprovedOwner({ email });
  await server.runUntilIdle();
  const code = await requestCode(server);

  await server.api.post('/auth/verify', { email, code, deviceName: 'Pixel 9' });

  expect((await server.listMail(email))[0].text).toContain('Pixel 9 signed in to your account');
});
