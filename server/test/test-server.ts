import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, inject, test as baseTest } from 'vitest';
import { createFrozenClock } from '@dev/clock';
import { buildDatabaseUrl, createDatabaseIfMissing, dropDatabase } from '@dev/databases';
import { createPartnerApp } from '@dev/fakes/fakes';
import { createSandbox, moveClock, runUntilIdle } from '@dev/sandbox';
import { createApprovedOwner, createOwnerWithAccount } from '@dev/scenarios/owners';
import { createApp } from '@/app';
import { createDatabase } from '@/db/database';
import { findInvariantViolations } from '@/journal/invariants';
import { createLogger } from '@/logger';
import type { MailMessage } from '@/mail/mailer';
import { INVARIANTS } from '@/modules/registry';
import { createApiClient } from './api-client';

/** Monday, 10:00 in New York. */
const START_INSTANT = '2027-01-11T15:00:00Z';

const ERROR_LOG_LEVEL = 50;

async function startLoopbackServer() {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return { httpServer, url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}` };
}

/** Starts the app on its own database, with fakes, a frozen clock and an in-memory mailer. */
export async function startTestServer() {
  const databaseName = `${inject('templateName')}_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfMissing(databaseName, inject('templateName'));

  const logLines: string[] = [];
  const errorLogs: object[] = [];
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= ERROR_LOG_LEVEL) errorLogs.push(JSON.parse(line));
    },
  });
  const sentMail: MailMessage[] = [];
  const [api, partner] = [await startLoopbackServer(), await startLoopbackServer()];
  const databaseUrl = buildDatabaseUrl(databaseName);
  const db = createDatabase(databaseUrl, logger, 8);
  const sandbox = await createSandbox({
    db,
    logger,
    publicUrl: api.url,
    partnerUrl: partner.url,
    clock: createFrozenClock(new Date(START_INSTANT)),
    mailer: { send: async (message) => void sentMail.unshift(message) },
    // Returns the HTML itself. Tests of documents assign the Chromium renderer instead.
    pdfRenderer: { render: async (html) => Buffer.from(html), close: async () => undefined },
  });
  api.httpServer.on('request', createApp(sandbox.dependencies));
  partner.httpServer.on('request', createPartnerApp(sandbox.fakes));

  const addApiClient = <Owner extends { accessToken: string }>(owner: Owner) => ({
    ...owner,
    api: createApiClient(api.url, owner.accessToken),
  });

  return {
    ...sandbox,
    db,
    databaseUrl,
    url: api.url,
    logLines,
    /** Calls the API without a token. */
    api: createApiClient(api.url),
    createApprovedOwner: async (options?) =>
      addApiClient(await createApprovedOwner(sandbox, options)),
    createOwnerWithAccount: async (options?) =>
      addApiClient(await createOwnerWithAccount(sandbox, options)),
    runUntilIdle: () => runUntilIdle(sandbox),
    moveClock: (instant: string | Date) => moveClock(sandbox, instant),
    /** Runs waiting jobs, then lists the mail sent to an address, newest first. */
    async listMail(to: string) {
      await runUntilIdle(sandbox);
      return sentMail.filter((message) => message.to === to);
    },
    /** Returns and clears the logged errors. Any that remain fail the test. */
    takeErrorLogs: () => errorLogs.splice(0),
    findInvariantViolations: () => findInvariantViolations(db, INVARIANTS),
    async stop() {
      for (const { httpServer } of [api, partner]) httpServer.close().closeAllConnections();
      await sandbox.dependencies.pdfRenderer.close();
      await db.$client.end();
      await dropDatabase(databaseName);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** `test` with a `server` fixture. Afterwards it checks the invariants and that no error was logged. */
export const test = baseTest.extend<{ server: TestServer }>({
  server: async ({}, use) => {
    const server = await startTestServer();
    await use(server);
    try {
      expect(server.takeErrorLogs()).toEqual([]);
      expect(await server.findInvariantViolations()).toEqual([]);
    } finally {
      await server.stop();
    }
  },
});
