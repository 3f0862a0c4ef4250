import pg from 'pg';
import { StartupError } from '@/startup-error';

const CONNECTION_TIMEOUT_MS = 5_000;

/** Throws a one-line `StartupError`, without the password, when PostgreSQL is unreachable. */
export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${message || code}): start PostgreSQL or set DATABASE_URL.`,
    );
  }
  await client.end();
}
