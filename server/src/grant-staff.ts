import { parseEmail } from '@shared/email';
import { assertDatabaseReachable } from './db/connection-check';
import { createDatabase } from './db/database';
import { databaseEnvironmentSchema, readEnvironment } from './environment';
import { createLogger } from './logger';
import { grantStaffRole, revokeStaffRole } from './modules/staff/roles';
import { runEntryPoint, StartupError } from './startup-error';

const USAGE = 'Usage: npm run grant-staff -- <email> [--revoke]';

await runEntryPoint(async () => {
  const commandArguments = process.argv.slice(2);
  const emailArguments = commandArguments.filter((argument) => argument !== '--revoke');
  const email = parseEmail(emailArguments[0] ?? '');
  if (!email || emailArguments.length > 1) throw new StartupError(USAGE);

  const { DATABASE_URL } = readEnvironment(databaseEnvironmentSchema);
  await assertDatabaseReachable(DATABASE_URL);
  const db = createDatabase(DATABASE_URL, createLogger('warn'));
  if (commandArguments.includes('--revoke')) {
    if (!(await revokeStaffRole(db, email))) throw new StartupError(`No user has email ${email}.`);
    console.log(`${email} no longer has staff access.`);
  } else {
    await grantStaffRole(db, { email, now: new Date() });
    console.log(`${email} can now sign in at /staff.`);
  }
  await db.$client.end();
});
