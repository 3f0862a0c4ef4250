import { grantStaffRole } from '@/modules/staff/roles';
import type { Sandbox } from '../sandbox';

const STAFF_EMAIL = 'reviewer@paidwick.example';

/** Repeating it for an address returns the same user. */
export async function createStaffUser(
  { dependencies }: Sandbox,
  email = STAFF_EMAIL,
): Promise<{ staffUserId: string; email: string }> {
  const now = dependencies.clock.now();
  return { staffUserId: await grantStaffRole(dependencies.db, { email, now }), email };
}
