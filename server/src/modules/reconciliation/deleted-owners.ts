import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { Dependencies } from '@/dependencies';
import { ledgerAccounts } from '@/journal/tables';
import { users } from '@/modules/users/tables';
import { reportDiscrepancy } from '@/providers/discrepancies';

/**
 * An owner is deleted with nothing left or owed. A later dispute, return or deposit changes that,
 * and the owner can no longer see or settle it.
 */
export async function reportDeletedOwnerBalances({ db, clock }: Dependencies): Promise<void> {
  const balances = await db
    .select({ userId: users.id, availableCents: ledgerAccounts.balanceCents })
    .from(users)
    .innerJoin(ledgerAccounts, eq(ledgerAccounts.userId, users.id))
    .where(
      and(
        isNotNull(users.deletedAt),
        eq(ledgerAccounts.name, 'available'),
        ne(ledgerAccounts.balanceCents, 0),
      ),
    );
  for (const { userId, availableCents } of balances) {
    await reportDiscrepancy(
      { db, now: clock.now() },
      {
        key: `deleted_owner:${userId}:${availableCents}`,
        kind: 'deleted_owner',
        userId,
        detail: `userId ${userId} is deleted, and a later dispute, return or deposit left availableCents at ${availableCents}`,
      },
    );
  }
}
