import { and, eq, sql } from 'drizzle-orm';
import { defineStatement, type Database } from '@/db/database';
import type { OwnerTransaction } from './owner-transaction';
import { journalEntries, ledgerAccounts, postings, type LedgerAccountName } from './tables';

export interface Posting {
  source: LedgerAccountName;
  destination: LedgerAccountName;
  /** USD. `postEntry` omits a posting of zero. */
  amountCents: number;
}

export interface Entry {
  /** Names the business fact, such as `protection:{id}:fund`. An owner's key is posted only once. */
  entryKey: string;
  postings: Posting[];
}

/** Returns the net amount that `entryPostings` move into the ledger account `name`. */
export function calculateNetChangeCents(entryPostings: Posting[], name: LedgerAccountName): number {
  let changeCents = 0;
  for (const posting of entryPostings) {
    if (posting.destination === name) changeCents += posting.amountCents;
    if (posting.source === name) changeCents -= posting.amountCents;
  }
  return changeCents;
}

// One statement, so an entry costs one round trip. With a repeated key, `entry` has no row and
// nothing is written.
const insertEntry = defineStatement((db) => {
  const entry = db.$with('entry').as(
    db
      .insert(journalEntries)
      .values({
        userId: sql.placeholder('userId'),
        entryKey: sql.placeholder('entryKey'),
        createdAt: sql.placeholder('now'),
      })
      .onConflictDoNothing()
      .returning(),
  );
  const insertedPostings = db.$with('inserted_postings').as(
    db
      .insert(postings)
      .select(
        sql`select user_id, entry_key, posting.* from entry, json_to_recordset(${sql.placeholder('postings')})
          as posting("postingIndex" smallint, source text, destination text, "amountCents" bigint)`,
      )
      .returning(),
  );
  return db
    .with(entry, insertedPostings)
    .insert(ledgerAccounts)
    .select(
      sql`select user_id, change.* from entry, json_to_recordset(${sql.placeholder('changes')})
        as change(name text, "changeCents" bigint)`,
    )
    .onConflictDoUpdate({
      target: [ledgerAccounts.userId, ledgerAccounts.name],
      set: { balanceCents: sql`${ledgerAccounts.balanceCents} + excluded.balance_cents` },
    })
    .returning({ name: ledgerAccounts.name, balanceCents: ledgerAccounts.balanceCents })
    .prepare('insert_entry');
});

/**
 * The only writer of balances. Returns false, and changes nothing, when `entryKey` was already
 * posted or every posting is zero. The caller checks `available` before an owner's own debit:
 * only reversals and amounts owed may make it negative.
 */
export async function postEntry(transaction: OwnerTransaction, entry: Entry): Promise<boolean> {
  const { db, userId, now } = transaction;
  const nonZeroPostings = entry.postings.filter((posting) => posting.amountCents !== 0);
  if (nonZeroPostings.length === 0) return false;

  const names = new Set(
    nonZeroPostings.flatMap((posting) => [posting.source, posting.destination]),
  );
  const changes = [...names].map((name) => ({
    name,
    changeCents: calculateNetChangeCents(nonZeroPostings, name),
  }));
  const balances = await insertEntry(db).execute({
    userId,
    now,
    entryKey: entry.entryKey,
    postings: JSON.stringify(
      nonZeroPostings.map((posting, postingIndex) => ({ ...posting, postingIndex })),
    ),
    changes: JSON.stringify(changes),
  });

  for (const { name, balanceCents } of balances) {
    if (balanceCents < 0 && (name === 'hold' || name.startsWith('goal:'))) {
      throw new Error(
        `entryKey ${entry.entryKey} leaves ${name} at ${balanceCents} for userId ${userId}`,
      );
    }
  }
  return balances.length > 0;
}

/** Returns the postings of an entry, or an empty list when `entryKey` was never posted. */
function listPostings(
  db: Database,
  params: { userId: string; entryKey: string },
): Promise<Posting[]> {
  return db
    .select({
      source: postings.source,
      destination: postings.destination,
      amountCents: postings.amountCents,
    })
    .from(postings)
    .where(and(eq(postings.userId, params.userId), eq(postings.entryKey, params.entryKey)))
    .orderBy(postings.postingIndex);
}

/** Builds the entry that undoes `entryKey` exactly. Its key lets a reversal happen only once. */
export async function buildReversal(
  transaction: OwnerTransaction,
  entryKey: string,
): Promise<Entry> {
  const original = await listPostings(transaction.db, { userId: transaction.userId, entryKey });
  return {
    entryKey: `${entryKey}:reversal`,
    postings: original.map(({ source, destination, amountCents }) => ({
      source: destination,
      destination: source,
      amountCents,
    })),
  };
}
