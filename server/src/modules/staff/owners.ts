import { and, desc, eq, isNull, ne, or } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { containsText, normalizeText } from '@/db/text-search';
import { requireFound } from '@/http/problem';
import { accounts, type AccountRow } from '@/modules/accounts/tables';
import { users, type UserRow } from '@/modules/users/tables';

export interface OwnerMatch {
  owner: UserRow;
  /** Null without a Paidwick account. */
  accountStatus: AccountRow['status'] | null;
}

/** Matches part of an e-mail address or a name. An empty query lists the newest users. */
export function searchOwners(
  db: Database,
  { query, limit }: { query: string; limit: number },
): Promise<OwnerMatch[]> {
  const columns = [users.email, users.legalName, users.businessName];
  return db
    .select({ owner: users, accountStatus: accounts.status })
    .from(users)
    .leftJoin(
      accounts,
      and(
        eq(accounts.userId, users.id),
        eq(accounts.kind, 'internal'),
        ne(accounts.status, 'closed'),
      ),
    )
    .where(
      and(
        isNull(users.deletedAt),
        or(...columns.map((column) => containsText(normalizeText(column), query))),
      ),
    )
    .orderBy(desc(users.id))
    .limit(limit);
}

export async function getOwner(db: Database, id: string): Promise<UserRow> {
  const [owner] = await db.select().from(users).where(eq(users.id, id));
  return requireFound(owner, 'owner', id);
}
