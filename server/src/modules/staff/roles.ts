import { eq } from 'drizzle-orm';
import { getOnlyRow, type Database } from '@/db/database';
import { users } from '@/modules/users/tables';

/** Creates the user when the address is new. Returns the user's id. */
export async function grantStaffRole(
  db: Database,
  { email, now }: { email: string; now: Date },
): Promise<string> {
  const rows = await db
    .insert(users)
    .values({ email, role: 'staff', createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { role: 'staff' } })
    .returning({ id: users.id });
  return getOnlyRow(rows).id;
}

/** Takes effect on the user's next request. Returns false when no user has the address. */
export async function revokeStaffRole(db: Database, email: string): Promise<boolean> {
  const { rowCount } = await db.update(users).set({ role: 'owner' }).where(eq(users.email, email));
  return Boolean(rowCount);
}
