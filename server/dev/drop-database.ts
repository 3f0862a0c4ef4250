import { assertDatabaseReachable } from '@/db/connection-check';
import { runEntryPoint } from '@/startup-error';
import { DATABASE_URL, dropDatabase, MAINTENANCE_URL } from './databases';

// Drops the database that DATABASE_URL names, so that the dev entry creates and seeds it afresh.
await runEntryPoint(async () => {
  await assertDatabaseReachable(MAINTENANCE_URL);
  await dropDatabase(new URL(DATABASE_URL).pathname.slice(1));
});
