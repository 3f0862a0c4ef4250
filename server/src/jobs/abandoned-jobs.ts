import { sql } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { defineJob } from './job';

const ABANDONED_AFTER_SECONDS = 600;

/** Frees the jobs of a killed worker, which the queue itself would keep locked for four hours. */
export async function unlockAbandonedJobs(db: Database, minimumAgeSeconds: number): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at <= now() - make_interval(secs => ${minimumAgeSeconds})
    ))`);
}

export const unlockAbandonedJobsJob = defineJob('unlock_abandoned_jobs', ({ db }) =>
  unlockAbandonedJobs(db, ABANDONED_AFTER_SECONDS),
);
