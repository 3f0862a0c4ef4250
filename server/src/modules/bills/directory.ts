import { and, eq, lte, sql } from 'drizzle-orm';
import moment from 'moment';
import { createId } from '@/db/columns';
import { runTransaction, type Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { defineJob } from '@/jobs/job';
import type { DirectoryEntry } from '@/providers/billers';
import { awaitProviderResponse } from '@/providers/lookups';
import { normalizeBillerName } from './biller-names';
import { billerDirectoryState, billers } from './tables';

const REFRESH_INTERVAL_HOURS = 24;

function getNextRefreshAt(now: Date): Date {
  return moment(now).add(REFRESH_INTERVAL_HOURS, 'hours').toDate();
}

/** Makes our copy match `entries`. A biller keeps its id, and an unchanged row is not rewritten. */
async function storeEntries(db: Database, entries: DirectoryEntry[]): Promise<void> {
  const rows = entries.map((entry) => ({
    ...entry,
    id: createId(),
    searchName: normalizeBillerName(entry.name),
  }));
  await db.execute(sql`
    insert into billers (id, provider_ref, name, search_name, category, region)
    select * from json_to_recordset(${JSON.stringify(rows)})
      as entry(id uuid, "billerRef" text, name text, "searchName" text, category text, region text)
    on conflict (provider_ref) do update
    set name = excluded.name, search_name = excluded.search_name, category = excluded.category,
      region = excluded.region, is_listed = true
    where (billers.name, billers.category, billers.region, billers.is_listed)
      is distinct from (excluded.name, excluded.category, excluded.region, true)`);

  const listedRefs = sql.param(entries.map((entry) => entry.billerRef));
  await db
    .update(billers)
    .set({ isListed: false })
    .where(and(eq(billers.isListed, true), sql`${billers.providerRef} <> all(${listedRefs})`));
  // Without statistics for the new rows, the planner would not use the search indexes.
  await db.execute(sql`analyze ${billers}`);
}

export const refreshDirectoryJob = defineJob('refresh_biller_directory', async (dependencies) => {
  const entries = await dependencies.providers.billers.listBillers();
  await runTransaction(dependencies.db, (db) => storeEntries(db, entries));
});

async function loadDirectory({
  db: pooledDb,
  providers,
  clock,
  logger,
}: Dependencies): Promise<void> {
  const entries = await awaitProviderResponse(logger, providers.billers.listBillers(), {
    code: 'directory_unavailable',
    userMessage: "We couldn't load the list of billers. Try again in a moment.",
  });
  await runTransaction(pooledDb, async (db) => {
    // A concurrent first search waits on this insert and then finds the directory loaded.
    const insertedRows = await db
      .insert(billerDirectoryState)
      .values({ nextRefreshAt: getNextRefreshAt(clock.now()) })
      .onConflictDoNothing()
      .returning();
    if (insertedRows.length > 0) await storeEntries(db, entries);
  });
}

/** Loads the directory on first need. A copy older than a day is served while a job refreshes it. */
export async function ensureDirectory(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  const [state] = await dependencies.db.select().from(billerDirectoryState);
  if (!state) return loadDirectory(dependencies);
  if (state.nextRefreshAt > now) return;

  await runTransaction(dependencies.db, async (db) => {
    const claimedRows = await db
      .update(billerDirectoryState)
      .set({ nextRefreshAt: getNextRefreshAt(now) })
      .where(lte(billerDirectoryState.nextRefreshAt, now))
      .returning();
    if (claimedRows.length > 0) await refreshDirectoryJob.enqueue(db, {});
  });
}
