import { lt } from 'drizzle-orm';
import { rateLimits } from '@/http/tables';
import { signInCodes } from '@/modules/users/tables';
import { defineJob } from './job';

export const deleteExpiredRowsJob = defineJob('delete_expired_rows', async ({ db }) => {
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date()));
});
