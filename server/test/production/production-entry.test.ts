import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, inject, onTestFinished, test, vi } from 'vitest';
import { buildDatabaseUrl, createDatabaseIfMissing, dropDatabase } from '@dev/databases';
import { startMailbox } from '@dev/mailbox';
import { createApiClient } from '../api-client';
import { buildProductionEnvironment, buildProductionServer } from './production-build';

const runCommand = promisify(execFile);
const databaseName = `${inject('templateName')}_production`;
let mailbox;
let environment;

beforeAll(async () => {
  await createDatabaseIfMissing(databaseName);
  mailbox = await startMailbox();
  environment = buildProductionEnvironment(buildDatabaseUrl(databaseName), mailbox.smtpUrl);
  await buildProductionServer();
  await runCommand('npm', ['run', 'migrate'], { env: { ...process.env, ...environment } });
}, 180_000);

afterAll(async () => {
  await mailbox.close();
  await dropDatabase(databaseName);
});

async function startProductionServer() {
  const child = spawn('node', ['dist/main.js'], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const [startLine] = await once(createInterface(child.stdout), 'line');
  return { child, api: createApiClient(`http://127.0.0.1:${JSON.parse(startLine).address.port}`) };
}

function runWithEnvironment(overrides) {
  return runCommand('node', ['dist/main.js'], { env: { ...environment, ...overrides } }).catch(
    (error) => error,
  );
}

test('signs a user in through its own worker and SMTP', async () => {
  const { api } = await startProductionServer();
  const email = 'ada@example.com';

  await api.post('/auth/code', { email }).expect(204);
  const mail = await vi.waitUntil(() => mailbox.listMail(email)[0], { timeout: 30_000 });
  const response = await api.post('/auth/verify', { email, code: mail.subject.slice(0, 6) });

  expect(response.body.user.email).toBe(email);
});

test('serves its pages and assets without the demo label', async () => {
  const { api } = await startProductionServer();

  await api.get('/assets/base.css').expect(200);
  const page = await api.get('/legal/terms').expect(200);

  expect(page.text).not.toContain('Demo, no real money');
});

test('counts a rate limit across two processes', async () => {
  const [first, second] = await Promise.all([startProductionServer(), startProductionServer()]);
  const body = { email: 'limited@example.com' };
  for (let index = 0; index < 5; index += 1) await first.api.post('/auth/code', body).expect(204);

  const response = await second.api.post('/auth/code', body);

  expect(response.status).toBe(429);
});

test('exits with 0 on SIGTERM', async () => {
  const { api, child } = await startProductionServer();
  await api.get('/health').expect(200);

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('names every missing variable', async () => {
  const { code, stderr } = await runWithEnvironment({
    SMTP_URL: undefined,
    TOKEN_SECRET: undefined,
  });

  expect([code, stderr]).toEqual([
    1,
    'Invalid environment: SMTP_URL is not set; TOKEN_SECRET is not set.\n',
  ]);
});

test.for(['short', 'a'.repeat(40)])('refuses the weak secret %s', async (DATA_SECRET) => {
  const { stderr } = await runWithEnvironment({ DATA_SECRET });

  expect(stderr).toContain('DATA_SECRET must be at least 32 random characters');
});

test('explains an unreachable database in one line', async () => {
  const { stderr } = await runWithEnvironment({
    DATABASE_URL: buildDatabaseUrl(`${databaseName}_missing`),
  });

  expect(stderr).toMatch(
    /^Cannot connect to PostgreSQL at .+: start PostgreSQL or set DATABASE_URL\.\n$/,
  );
});
