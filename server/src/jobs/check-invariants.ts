import { findInvariantViolations, type Invariant } from '@/journal/invariants';
import { reportDiscrepancy } from '@/providers/discrepancies';
import { defineJob, type JobHandler } from './job';

/** The nightly check. Each violation goes to the staff queue. */
export function createInvariantJob(invariants: Invariant[]): JobHandler {
  return defineJob('check_invariants', async ({ db, clock, logger }) => {
    for (const { invariant, row } of await findInvariantViolations(db, invariants)) {
      const detail = `${invariant}: ${JSON.stringify(row)}`;
      logger.error({ invariant, row }, 'invariant violated');
      await reportDiscrepancy(
        { db, now: clock.now() },
        { key: `invariant:${detail}`, kind: 'invariant', userId: String(row.user_id), detail },
      );
    }
  });
}
