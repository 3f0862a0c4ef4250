import { assertDatabaseReachable } from './db/connection-check';
import { migrateDatabase } from './db/migrations';
import { databaseEnvironmentSchema, readEnvironment } from './environment';
import { runEntryPoint } from './startup-error';

await runEntryPoint(async () => {
  const { DATABASE_URL } = readEnvironment(databaseEnvironmentSchema);
  await assertDatabaseReachable(DATABASE_URL);
  await migrateDatabase(DATABASE_URL);
  console.log('The database is up to date.');
});
