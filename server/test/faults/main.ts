// Runs two APIs and two workers from the production build under mixed load, on loopback, while it
// kills them, cuts their database connections and stops SMTP. Exits with 1 when money or mail is
// lost or repeated.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { createOffsetClock } from '@dev/clock';
import { buildDatabaseUrl, createDatabaseIfMissing, dropDatabase } from '@dev/databases';
import { startMailbox } from '@dev/mailbox';
import { createSandbox, moveClock } from '@dev/sandbox';
import { createDatabase } from '@/db/database';
import { migrateDatabase } from '@/db/migrations';
import { unlockAbandonedJobs } from '@/jobs/abandoned-jobs';
import { createLogger } from '@/logger';
import { createSmtpMailer } from '@/mail/mailer';
import { buildProductionEnvironment, buildProductionServer } from '../production/production-build';
import { listFailures } from './checks';
import { createLoadOwner, createOperations, postUntilAnswered } from './load';
import { superviseProcess } from './processes';

const DATABASE_NAME = 'paidwick_faults';
const FAULT_COUNT = Number(process.env.FAULT_COUNT ?? 60);
const FAULT_INTERVAL_MS = 700;
const OWNER_COUNT = 12;
const CLIENT_COUNT = 8;
const CLIENT_PAUSE_MS = 200;
const MAXIMUM_OPERATION_COUNT = 5_000;
const MAXIMUM_DURATION_MS = 12 * 60_000;

await dropDatabase(DATABASE_NAME);
await createDatabaseIfMissing(DATABASE_NAME);
const databaseUrl = buildDatabaseUrl(DATABASE_NAME);
await Promise.all([migrateDatabase(databaseUrl), buildProductionServer()]);

let mailbox = await startMailbox();
const mailboxes = [mailbox];
const logger = createLogger('error');
const db = createDatabase(databaseUrl, logger, 6);
const sandbox = await createSandbox({
  db,
  logger,
  clock: await createOffsetClock(db),
  publicUrl: 'https://paidwick.example',
  partnerUrl: 'https://partners.example',
  mailer: createSmtpMailer(mailbox.smtpUrl, 'hello@paidwick.example'),
  pdfRenderer: { render: async (html) => Buffer.from(html), close: async () => undefined },
});
const owners = [];
for (let index = 0; index < OWNER_COUNT; index += 1) owners.push(await createLoadOwner(sandbox));

// Without Chromium, invoices go out with their link alone, which keeps the workers on money and mail.
const environment = {
  ...buildProductionEnvironment(databaseUrl, mailbox.smtpUrl),
  CHROMIUM_PATH: '/nonexistent',
};
const [apiProcesses, workerProcesses] = ['api', 'worker'].map((role) =>
  [1, 2].map((number) =>
    superviseProcess(`${role}-${number}`, { ...environment, PROCESS_ROLE: role }),
  ),
);
const processes = [...apiProcesses, ...workerProcesses];
process.on('exit', () => processes.forEach((supervised) => supervised.kill()));
setTimeout(() => process.exit(1), MAXIMUM_DURATION_MS).unref();

const { operations, statistics } = createOperations(sandbox, apiProcesses);
const kinds = Object.keys(operations);
const amountsByKind = Object.fromEntries(kinds.map((kind) => [kind, []]));
const faultCounts = { sigkill: 0, connectionCut: 0, smtpOutage: 0, providerTimeout: 0 };
let operationCount = 0;
let isRunning = true;

async function runClient() {
  while (isRunning && operationCount < MAXIMUM_OPERATION_COUNT) {
    const index = operationCount++;
    const kind = kinds[index % kinds.length];
    const amountCents = 1_000 + index;
    await operations[kind](owners[Math.floor(index / kinds.length) % OWNER_COUNT], amountCents);
    amountsByKind[kind].push(amountCents);
    await sleep(CLIENT_PAUSE_MS);
  }
}

/** Posts the partners' webhooks, and triggers due work more often than its once-a-minute schedule. */
async function runPartners() {
  while (isRunning) {
    for (const { provider, body, headers, acknowledge } of await sandbox.kit.listEvents()) {
      await postUntilAnswered(apiProcesses, `/provider-events/${provider}`, body, headers);
      await acknowledge();
    }
    await db.execute(
      sql`select graphile_worker.add_job('run_due_work', job_key := 'run_due_work', priority := -1)`,
    );
    await sleep(FAULT_INTERVAL_MS);
  }
}

async function injectProcessFault(index) {
  const target = processes[index % processes.length];
  while (!target.isReady) await sleep(50);
  await sleep(Math.random() * FAULT_INTERVAL_MS * 2);
  if (Math.floor(index / processes.length) % 2 === 0) {
    target.kill();
    faultCounts.sigkill += 1;
  } else {
    await db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = ${DATABASE_NAME} and application_name = ${target.name}`);
    faultCounts.connectionCut += 1;
  }
}

async function injectFaults() {
  const providerCalls = [
    'ledger.startAchTransfer',
    'billers.sendPayment',
    'cardProcessor.createCharge',
  ];
  for (let index = 0; index < FAULT_COUNT; index += 1) {
    const isSmtpDown = index % 10 === 5;
    if (isSmtpDown) await mailbox.close();
    const mode = index % 2 === 0 ? 'timeout_after_accept' : 'timeout_before_accept';
    await sandbox.kit.addFault({ call: providerCalls[index % providerCalls.length], mode });
    faultCounts.providerTimeout += 1;
    await injectProcessFault(index);
    if (!isSmtpDown) continue;
    mailbox = await startMailbox(Number(new URL(mailbox.smtpUrl).port));
    mailboxes.push(mailbox);
    faultCounts.smtpOutage += 1;
  }
  isRunning = false;
}

await Promise.all([
  injectFaults(),
  runPartners(),
  ...Array.from({ length: CLIENT_COUNT }, runClient),
]);
await Promise.all(processes.map((supervised) => supervised.stop()));

// Skips the waits of recovery: the age of an abandoned lock, job backoff and operation backoff.
await unlockAbandonedJobs(db, 0);
await db.execute(
  sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`,
);
for (let minutes = 10; minutes <= 100; minutes += 10)
  await moveClock(sandbox, new Date(Date.now() + minutes * 60_000));

const failures = await listFailures(
  sandbox,
  amountsByKind,
  mailboxes.flatMap(({ listMail }) => listMail('billing@northwind.example')),
);
const crashCounts = Object.fromEntries(processes.map(({ name, crashCount }) => [name, crashCount]));
console.log({ operationCount, ...statistics, faultCounts, crashCounts });
console.log(
  failures.length === 0 ? 'Every acknowledged operation exists exactly once.' : failures.join('\n'),
);

await Promise.all([mailbox.close(), db.$client.end()]);
await dropDatabase(DATABASE_NAME);
process.exit(failures.length === 0 ? 0 : 1);
