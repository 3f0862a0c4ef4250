import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from './dependencies';
import { runDueWork } from './jobs/due-work';
import { DUE_WORK, JOB_HANDLERS } from './modules/registry';

const WORKER_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1_000;

// Times are UTC. Due work selects rows by date, so a missed minute needs no backfill, and its
// priority puts it ahead of a backlog of mail.
const CRONTAB = `
* * * * * run_due_work ?max=1&priority=-1&jobKey=run_due_work
* * * * * unlock_abandoned_jobs ?max=1
5 * * * * reconcile_statements ?max=3&jobKey=reconcile_statements
15 8 * * * check_invariants ?fill=1d
45 8 * * * delete_expired_rows
`;

export function buildWorkerOptions(dependencies: Dependencies): RunnerOptions {
  const { db, logger } = dependencies;
  const tasks = JOB_HANDLERS.map(
    (handler) => [handler.name, (payload: unknown) => handler.run(dependencies, payload)] as const,
  );
  return {
    pgPool: db.$client,
    noHandleSignals: true,
    // Failed jobs are logged by their handler, through the redacting serializer.
    logger: new Logger(() => (level, message) => logger.debug({ workerLevel: level }, message)),
    taskList: {
      ...Object.fromEntries(tasks),
      run_due_work: async () => void (await runDueWork(dependencies, DUE_WORK)),
    },
  };
}

function startRunner(dependencies: Dependencies): Promise<Runner> {
  return run({
    ...buildWorkerOptions(dependencies),
    concurrency: WORKER_CONCURRENCY,
    crontab: CRONTAB,
    // Unbatched, a lost connection while recording a job's outcome is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs jobs until `stop`. The queue's runner ends when it loses the database, and is restarted. */
export async function startWorker(dependencies: Dependencies): Promise<{ stop(): Promise<void> }> {
  let runner: Runner | null = await startRunner(dependencies);
  let isStopping = false;

  async function superviseRunner(): Promise<void> {
    while (!isStopping) {
      try {
        runner ??= await startRunner(dependencies);
        await (isStopping ? runner.stop() : runner.promise);
      } catch (error) {
        dependencies.logger.error({ err: error }, 'job runner stopped');
      }
      runner = null;
      if (!isStopping) await sleep(RESTART_DELAY_MS);
    }
  }

  const supervision = superviseRunner();
  return {
    async stop() {
      isStopping = true;
      await Promise.all([runner?.stop(), supervision]);
    },
  };
}
