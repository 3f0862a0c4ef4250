import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import pMap from 'p-map';
import type { Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { users } from '@/modules/users/tables';

export interface DueItem {
  id: string;
  userId: string;
}

/** Work that becomes due by the business clock. Its dates live in the domain's own table. */
export interface DueWork {
  name: string;
  listDue(db: Database, params: { now: Date; limit: number }): Promise<DueItem[]>;
  /** Must re-check the item under the owner lock, and leave it no longer due. */
  run(dependencies: Dependencies, item: DueItem): Promise<void>;
}

const BATCH_SIZE = 200;
const MAXIMUM_BATCH_COUNT = 500;
const ITEM_CONCURRENCY = 4;

/** True once `dateColumn` has begun in the owner's time zone. The query must join `users`. */
export function isLocalDateReached(dateColumn: PgColumn, now: Date): SQL {
  const instant = sql`${now.toISOString()}::timestamptz`;
  // The first bound holds in every time zone and lets an index on dateColumn narrow the scan.
  return sql`(${dateColumn} <= (${instant} at time zone 'UTC')::date + 1
    and ${dateColumn} <= (${instant} at time zone ${users.timeZone})::date)`;
}

async function runItem(dependencies: Dependencies, work: DueWork, item: DueItem): Promise<boolean> {
  try {
    await work.run(dependencies, item);
    return true;
  } catch (error) {
    dependencies.logger.error({ err: error, work: work.name, id: item.id }, 'due work failed');
    return false;
  }
}

async function runBatches(dependencies: Dependencies, work: DueWork): Promise<number> {
  const failedIds = new Set<string>();
  let completedCount = 0;
  for (let batchIndex = 0; batchIndex < MAXIMUM_BATCH_COUNT; batchIndex += 1) {
    // Failed items stay due until the next run; the larger limit reaches the items behind them.
    const limit = BATCH_SIZE + failedIds.size;
    const items = await work.listDue(dependencies.db, { now: dependencies.clock.now(), limit });
    await pMap(
      items.filter((item) => !failedIds.has(item.id)),
      async (item) => {
        if (await runItem(dependencies, work, item)) completedCount += 1;
        else failedIds.add(item.id);
      },
      { concurrency: ITEM_CONCURRENCY },
    );
    if (items.length < limit) break;
  }
  return completedCount;
}

/** Runs everything that is due and returns the number of completed items. */
export async function runDueWork(dependencies: Dependencies, workList: DueWork[]): Promise<number> {
  let completedCount = 0;
  for (const work of workList) completedCount += await runBatches(dependencies, work);
  return completedCount;
}
