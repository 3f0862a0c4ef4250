import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { defineStatement, type Database } from '@/db/database';
import { ledgerAccounts, type LedgerAccountName } from './tables';

const selectBalance = defineStatement((db) =>
  db
    .select({ balanceCents: ledgerAccounts.balanceCents })
    .from(ledgerAccounts)
    .where(
      and(
        eq(ledgerAccounts.userId, sql.placeholder('userId')),
        eq(ledgerAccounts.name, sql.placeholder('name')),
      ),
    )
    .prepare('select_balance'),
);

/** Accepts an `OwnerTransaction`, or `{ db, userId }` for a read that decides nothing. */
export async function getBalanceCents(
  { db, userId }: { db: Database; userId: string },
  name: LedgerAccountName,
): Promise<number> {
  const [account] = await selectBalance(db).execute({ userId, name });
  return account?.balanceCents ?? 0;
}

/** A select-list expression: the owner's total over the ledger accounts whose `name` matches. */
export function sumBalances(userIdColumn: PgColumn, nameCondition: SQL): SQL<number> {
  // Nested in a second fragment: Drizzle drops table qualifiers from a select list's own columns.
  const subquery = sql`select coalesce(sum(balance_cents), 0) from ${ledgerAccounts}
    where ${ledgerAccounts.userId} = ${userIdColumn} and (${nameCondition})`;
  return sql`(${subquery})`.mapWith(Number);
}
