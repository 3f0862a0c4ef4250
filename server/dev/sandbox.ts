import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import type { Clock } from '@/clock';
import { createConfig } from '@/config';
import type { Dependencies } from '@/dependencies';
import { runDueWork } from '@/jobs/due-work';
import { DUE_WORK } from '@/modules/registry';
import { receiveProviderEvent } from '@/providers/events';
import { buildWorkerOptions } from '@/worker';
import { advanceFakes, createFakes, type Fakes } from './fakes/fakes';
import { createFakeKit, type FakeKit } from './fakes/kit';
import { createFakeSchema } from './fakes/store';

export interface MovableClock extends Clock {
  moveTo(instant: Date): Promise<void>;
}

/** The real server's dependencies, wired to fakes. The dev entry, tests and benchmarks use one. */
export interface Sandbox {
  dependencies: Dependencies;
  fakes: Fakes;
  kit: FakeKit;
  clock: MovableClock;
}

type SandboxParts = Omit<Dependencies, 'config' | 'providers' | 'clock'> & {
  clock: MovableClock;
  publicUrl: string;
  partnerUrl: string;
};

export const DEV_SECRETS = {
  tokenSecret: 'token-secret-for-development-only-0123',
  dataSecret: 'data-secret-for-development-only-4567',
};
const MAXIMUM_ROUND_COUNT = 2_000;
const LOCKED_JOB_POLL_MS = 25;

export async function createSandbox({
  publicUrl,
  partnerUrl,
  ...parts
}: SandboxParts): Promise<Sandbox> {
  await createFakeSchema(parts.db);
  const kit = createFakeKit(parts.db, { clock: parts.clock, publicUrl, partnerUrl });
  const fakes = createFakes(kit);
  const settings = {
    publicUrl,
    supportEmail: 'support@paidwick.example',
    trustedProxyCount: 0,
    isDemo: true,
  };
  const config = await createConfig(settings, DEV_SECRETS);
  return { dependencies: { ...parts, config, providers: fakes }, fakes, kit, clock: parts.clock };
}

/** Delivers the fakes' events as webhooks, optionally repeated or reversed. Returns their count. */
export async function deliverEvents(
  { dependencies, kit }: Sandbox,
  { deliveryCount = 1, isReversed = false } = {},
): Promise<number> {
  const events = await kit.listEvents();
  for (const event of isReversed ? events.toReversed() : events) {
    for (let index = 0; index < deliveryCount; index += 1) {
      await receiveProviderEvent(dependencies, event.provider, event);
    }
    await event.acknowledge();
  }
  return events.length;
}

/** Runs the queued jobs that are ready. Returns how many were ready or running. */
export async function runQueuedJobs({ dependencies }: Sandbox): Promise<number> {
  const { rows } = await dependencies.db.execute<{ is_locked: boolean }>(sql`
    select locked_at is not null as is_locked from graphile_worker.jobs
    where run_at <= now() and (locked_at is null and attempts < max_attempts
      or locked_at > now() - interval '30 seconds')`);
  if (rows.some((job) => !job.is_locked)) await runOnce(buildWorkerOptions(dependencies));
  else if (rows.length > 0) await sleep(LOCKED_JOB_POLL_MS);
  return rows.length;
}

/** Runs partners, events, due work and jobs until none of them has anything left to do. */
export async function runUntilIdle(sandbox: Sandbox): Promise<void> {
  for (let round = 0; round < MAXIMUM_ROUND_COUNT; round += 1) {
    await advanceFakes(sandbox.fakes);
    const eventCount = await deliverEvents(sandbox);
    const jobCount = await runQueuedJobs(sandbox);
    const dueCount = await runDueWork(sandbox.dependencies, DUE_WORK);
    if (eventCount + jobCount + dueCount === 0) return;
  }
  throw new Error(`work is still due after ${MAXIMUM_ROUND_COUNT} rounds`);
}

export async function moveClock(sandbox: Sandbox, instant: Date | string): Promise<void> {
  await sandbox.clock.moveTo(new Date(instant));
  await runUntilIdle(sandbox);
}
