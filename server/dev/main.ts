import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import cors from 'cors';
import express from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { createApp } from '@/app';
import { assertDatabaseReachable } from '@/db/connection-check';
import { createDatabase } from '@/db/database';
import { migrateDatabase } from '@/db/migrations';
import { readEnvironment, serverEnvironmentSchema } from '@/environment';
import { closeServer, startServer } from '@/http/server';
import { createLogger } from '@/logger';
import { createSmtpMailer } from '@/mail/mailer';
import { createPdfRenderer } from '@/pdf-renderer';
import { registerShutdown } from '@/shutdown';
import { runEntryPoint } from '@/startup-error';
import { startWorker } from '@/worker';
import { createOffsetClock } from './clock';
import { createConsoleApp } from './console/app';
import { createDatabaseIfMissing, DATABASE_URL, dropDatabase, MAINTENANCE_URL } from './databases';
import { createPartnerApp } from './fakes/fakes';
import { startMailbox } from './mailbox';
import { createSandbox, runUntilIdle, type Sandbox } from './sandbox';
import { DEMO_OWNER_EMAIL } from './seed/demo-owner';
import { hasUnfinishedSeed, seedDatabase } from './seed/seed';

const PARTNER_TICK_MS = 2_000;

const devEnvironmentSchema = serverEnvironmentSchema
  .pick({ PORT: true, CHROMIUM_PATH: true })
  .extend({
    PUBLIC_HOST: z.string().optional(),
    LOG_LEVEL: z.string().default('warn'),
    SEED: z.enum(['on', 'off']).default('on'),
  });

/** Links must open on a phone, so they name this computer's address on the local network. */
function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .flatMap((address) => (address?.family === 'IPv4' && !address.internal ? address.address : []));
  return (
    addresses.find((address) => /^(192\.168|10)\./.test(address)) ?? addresses[0] ?? 'localhost'
  );
}

/** The fakes have no process of their own: this loop lets them settle work and send events. */
async function runPartnerLoop(sandbox: Sandbox, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await runUntilIdle(sandbox).catch((error: unknown) =>
      sandbox.dependencies.logger.error({ err: error }, 'partner loop failed'),
    );
    await sleep(PARTNER_TICK_MS, undefined, { signal }).catch(() => undefined);
  }
}

/** Nothing is served until the seed ends, so a database with an unfinished seed holds no work. */
async function prepareDatabase(logger: Logger): Promise<void> {
  const databaseName = new URL(DATABASE_URL).pathname.slice(1);
  await assertDatabaseReachable(MAINTENANCE_URL);
  await createDatabaseIfMissing(databaseName);
  if (await hasUnfinishedSeed(DATABASE_URL, logger)) {
    await dropDatabase(databaseName);
    await createDatabaseIfMissing(databaseName);
  }
  await migrateDatabase(DATABASE_URL);
}

await runEntryPoint(async () => {
  const {
    PORT,
    PUBLIC_HOST = findNetworkAddress(),
    LOG_LEVEL,
    CHROMIUM_PATH,
    SEED,
  } = readEnvironment(devEnvironmentSchema);
  const logger = createLogger(LOG_LEVEL);
  await prepareDatabase(logger);

  const db = createDatabase(DATABASE_URL, logger);
  const mailbox = await startMailbox();
  const publicUrl = `http://${PUBLIC_HOST}:${PORT}`;
  const sandbox = await createSandbox({
    db,
    logger,
    publicUrl,
    partnerUrl: `http://${PUBLIC_HOST}:${PORT + 2}`,
    clock: await createOffsetClock(db),
    mailer: createSmtpMailer(mailbox.smtpUrl, 'hello@paidwick.example'),
    pdfRenderer: createPdfRenderer(CHROMIUM_PATH),
  });
  if (SEED === 'on') await seedDatabase(sandbox);

  const servers = [
    await startServer(createConsoleApp(sandbox, mailbox), PORT + 1, '127.0.0.1'),
    await startServer(createPartnerApp(sandbox.fakes), PORT + 2),
    // The browser preview calls the API from Metro's origin, so only the dev entry allows CORS.
    await startServer(express().use(cors({ maxAge: 600 }), createApp(sandbox.dependencies)), PORT),
  ];
  const worker = await startWorker(sandbox.dependencies);
  const partnerLoopController = new AbortController();
  const partnerLoop = runPartnerLoop(sandbox, partnerLoopController.signal);

  console.log(`
Paidwick is running on fakes.
  API            ${publicUrl}
  Staff console  http://localhost:${PORT}/staff
  Dev console    http://127.0.0.1:${PORT + 1}   (sign-in codes arrive in its mailbox)
  Demo owner     ${SEED === 'on' ? DEMO_OWNER_EMAIL : 'not seeded'}   (more logins in dev/README.md)
`);

  registerShutdown(logger, async () => {
    partnerLoopController.abort();
    await Promise.all([...servers.map(closeServer), worker.stop(), partnerLoop]);
    await Promise.all([
      sandbox.dependencies.pdfRenderer.close(),
      mailbox.close(),
      db.$client.end(),
    ]);
  });
});
