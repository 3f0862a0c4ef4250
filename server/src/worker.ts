import { Logger, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from './dependencies';
import { runDueWork } from './jobs/due-work';
import { DUE_WORK, JOB_HANDLERS } from './modules/registry';

const WORKER_CONCURRENCY = 4;

// Times are UTC. Due work selects rows by date, so a missed minute needs no backfill.
const CRONTAB = `
* * * * * run_due_work ?max=1&jobKey=run_due_work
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

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  return run({
    ...buildWorkerOptions(dependencies),
    concurrency: WORKER_CONCURRENCY,
    crontab: CRONTAB,
  });
}
