import moment from 'moment';
import type { Logger } from 'pino';
import { createDatabase, type Database } from '@/db/database';
import { markAllNotificationsRead } from '@/modules/notifications/inbox';
import { reconcileStatements } from '@/modules/reconciliation/reconciliation';
import { users } from '@/modules/users/tables';
import { createFrozenClock } from '../clock';
import { createFakeSchema, openCollection, type Collection } from '../fakes/store';
import { createSandbox, runUntilIdle, type Sandbox } from '../sandbox';
import { createStaffUser } from '../scenarios/staff';
import { scheduleBanking } from './banking';
import { scheduleCharges } from './charges';
import { scheduleCompany } from './company';
import { createDemoOwner } from './demo-owner';
import { scheduleInvoices } from './invoices';
import { scheduleOtherOwners } from './other-owners';
import { createTimeline, HISTORY_DAY_COUNT } from './timeline';

const RUNNING_KEY = 'running';
const LAST_READ_DAYS_AGO = 2;

function openSeedMarkers(db: Database): Collection<object> {
  return openCollection(db, 'seed');
}

/** Shares the database, but has its own clock, and discards mail and renders no PDF. */
function createHistorySandbox({ dependencies, kit, clock }: Sandbox): Promise<Sandbox> {
  const startInstant = moment(clock.now()).subtract(HISTORY_DAY_COUNT + 1, 'days');
  return createSandbox({
    db: dependencies.db,
    logger: dependencies.logger,
    publicUrl: kit.publicUrl,
    partnerUrl: kit.partnerUrl,
    clock: createFrozenClock(startInstant.toDate()),
    mailer: { send: () => Promise.resolve() },
    pdfRenderer: { render: () => Promise.resolve(Buffer.alloc(0)), close: () => Promise.resolve() },
  });
}

async function replayHistory(sandbox: Sandbox, endInstant: Date): Promise<void> {
  const { dependencies, clock } = sandbox;
  const timeline = createTimeline(sandbox, endInstant);
  // The first reconciliation fixes the date from which the next one reads statements.
  await reconcileStatements(dependencies);
  await createStaffUser(sandbox);

  const owner = await createDemoOwner(sandbox, timeline);
  await scheduleBanking(owner);
  scheduleInvoices(owner);
  scheduleCharges(owner);
  scheduleCompany(owner);
  scheduleOtherOwners(sandbox, timeline);
  timeline.schedule(LAST_READ_DAYS_AGO, () =>
    markAllNotificationsRead(dependencies.db, { userId: owner.userId, now: clock.now() }),
  );
  await timeline.run();

  await reconcileStatements(dependencies);
  await runUntilIdle(sandbox);
}

/** Gives a database that has no users the demo logins and a year of history that ends now. */
export async function seedDatabase(sandbox: Sandbox): Promise<void> {
  const { db } = sandbox.dependencies;
  if (await db.$count(users)) return;
  console.log('Loading a year of demo data. This happens once and takes a few seconds.');
  await openSeedMarkers(db).insert(RUNNING_KEY, {});
  await replayHistory(await createHistorySandbox(sandbox), sandbox.clock.now());
  await openSeedMarkers(db).delete(RUNNING_KEY);
}

/** The seed spans many transactions, so a killed run leaves part of a history behind. */
export async function hasUnfinishedSeed(databaseUrl: string, logger: Logger): Promise<boolean> {
  const db = createDatabase(databaseUrl, logger);
  try {
    await createFakeSchema(db);
    return (await openSeedMarkers(db).find(RUNNING_KEY)) !== null;
  } finally {
    await db.$client.end();
  }
}
