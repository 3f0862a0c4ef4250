import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/db/database';

export interface Invariant {
  name: string;
  /** Selects the violating rows, each with a `user_id` column. */
  query: SQL;
}

export interface InvariantViolation {
  invariant: string;
  row: Record<string, unknown>;
}

const MAXIMUM_VIOLATION_COUNT = 100;

export const JOURNAL_INVARIANTS: Invariant[] = [
  {
    name: 'balances equal postings',
    query: sql`
      select user_id, name, balance_cents, posted_cents
      from ledger_accounts
      full join (
        select user_id, side.name, sum(side.change_cents) as posted_cents
        from postings,
          lateral (values (destination, amount_cents), (source, -amount_cents)) side(name, change_cents)
        group by user_id, side.name
      ) posted using (user_id, name)
      where coalesce(balance_cents, 0) <> coalesce(posted_cents, 0)`,
  },
  {
    name: 'each owner sums to zero',
    query: sql`
      select user_id, sum(balance_cents) as total_cents
      from ledger_accounts group by user_id having sum(balance_cents) <> 0`,
  },
  {
    name: 'holds equal pending debits',
    query: sql`
      select user_id, balance_cents, pending_cents
      from (select user_id, balance_cents from ledger_accounts where name = 'hold') holds
      full join (
        select user_id, sum(hold_cents) as pending_cents from provider_operations
        where status in ('pending', 'processing') group by user_id
      ) pending using (user_id)
      where coalesce(balance_cents, 0) <> coalesce(pending_cents, 0)`,
  },
];

export async function findInvariantViolations(
  db: Database,
  invariants: Invariant[],
): Promise<InvariantViolation[]> {
  const violations: InvariantViolation[] = [];
  for (const { name, query } of invariants) {
    const { rows } = await db.execute(
      sql`select * from (${query}) violations limit ${MAXIMUM_VIOLATION_COUNT}`,
    );
    violations.push(...rows.map((row) => ({ invariant: name, row })));
  }
  return violations;
}
