import { eq } from 'drizzle-orm';
import { users } from '@/modules/users/tables';
import type { Sandbox } from '../sandbox';
import { createOwnerWithAccount } from '../scenarios/owners';

export const DEMO_OWNER_EMAIL = 'nora@vega.example';

/** Seeds the demo logins, once for each database. */
export async function seedDatabase(sandbox: Sandbox): Promise<void> {
  if (await sandbox.dependencies.db.$count(users, eq(users.email, DEMO_OWNER_EMAIL))) return;
  await createOwnerWithAccount(sandbox, { email: DEMO_OWNER_EMAIL, availableCents: 841_260 });
}
