import { sql } from 'drizzle-orm';
import type { Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';

export interface JobHandler {
  name: string;
  run(dependencies: Dependencies, payload: unknown): Promise<void>;
}

export interface Job<Payload> extends JobHandler {
  /** Pass the transaction's `db`, so that the job commits with the change that causes it. */
  enqueue(db: Database, payload: Payload): Promise<void>;
}

export async function enqueueJob(db: Database, name: string, payload: object): Promise<void> {
  await db.execute(sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`);
}

/** Declares a background job. A failed job is retried with backoff, so `run` must be repeatable. */
export function defineJob<Payload extends object>(
  name: string,
  run: (dependencies: Dependencies, payload: Payload) => Promise<void>,
): Job<Payload> {
  return {
    name,
    enqueue: (db, payload) => enqueueJob(db, name, payload),
    async run(dependencies, payload) {
      try {
        await run(dependencies, payload as Payload);
      } catch (error) {
        dependencies.logger.error({ err: error, job: name }, 'job failed');
        // The queue stores the thrown message, and a query error's message holds its parameters.
        throw new Error(`job ${name} failed`, { cause: error });
      }
    },
  };
}
