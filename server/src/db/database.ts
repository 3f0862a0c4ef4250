import { Socket } from 'node:net';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool, or the connection of an open transaction. */
export type Database = Omit<NodePgDatabase, 'transaction'>;
export type PooledDatabase = Database & { $client: pg.Pool };

const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * pg corks its socket around each prepared statement. Staying corked until the next tick sends
 * statements that are issued together in one write, which costs more than the rest of a query.
 */
class BatchingSocket extends Socket {
  override cork(): void {
    if (this.writableCorked === 0) {
      super.cork();
      process.nextTick(() => this.uncork());
    }
    super.cork();
  }
}

export function createDatabase(databaseUrl: string, logger: Logger, poolSize = 16): PooledDatabase {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Statements passed to one Promise.all share a round trip and still run in order.
    pipeline: true,
    stream: () => new BatchingSocket(),
  });
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}

/** Caches `build` for each key, for as long as the key is referenced. */
function memoizeWeakly<Key extends object, Value>(build: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? build(key);
    cache.set(key, value);
    return value;
  };
}

/**
 * Declares a prepared statement for a hot path. Drizzle binds a statement to the instance that
 * prepared it, so the result takes the `Database` to run on and prepares once for each.
 */
export function defineStatement<Statement>(
  prepare: (db: Database) => Statement,
): (db: Database) => Statement {
  return memoizeWeakly(prepare);
}

const getConnectionDatabase = memoizeWeakly<pg.PoolClient, Database>((client) =>
  drizzle(client, { casing: 'snake_case' }),
);

/** Runs `work` in a transaction. Changes to an owner's money use `runOwnerTransaction` instead. */
export function runTransaction<Result>(
  pooledDb: PooledDatabase,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  return runTransactionSteps(pooledDb, { read: () => Promise.resolve(), work });
}

/** A transaction whose first and last statements need no round trip of their own. */
export interface TransactionSteps<Context, ReadResult, Result> {
  /** Sent with BEGIN, before it is known to succeed, so it must write nothing. */
  read(db: Database): Promise<ReadResult>;
  work(context: Context, readResult: ReadResult): Promise<Result>;
  /**
   * Sent with COMMIT. If PostgreSQL rejects it, the transaction rolls back. It must be one prepared
   * statement, of values that cannot fail to encode: COMMIT does not wait for it.
   */
  write?(db: Database, result: Result): Promise<unknown> | undefined;
}

export async function runTransactionSteps<ReadResult, Result>(
  pooledDb: PooledDatabase,
  steps: TransactionSteps<Database, ReadResult, Result>,
): Promise<Result> {
  const client = await pooledDb.$client.connect();
  const db = getConnectionDatabase(client);
  try {
    const [, readResult] = await Promise.all([
      client.query({ name: 'begin', text: 'begin' }),
      steps.read(db),
    ]);
    const result = await steps.work(db, readResult);
    const [, { command }] = await Promise.all([steps.write?.(db, result), client.query('commit')]);
    // PostgreSQL answers COMMIT with ROLLBACK when `work` caught a failed statement.
    if (command !== 'COMMIT') throw new Error('transaction was aborted by an earlier statement');
    client.release();
    return result;
  } catch (error) {
    // release(error) destroys a connection that cannot roll back.
    await client.query('rollback').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

/** Returns the row of a statement that must return one, such as `insert … returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`expected 1 row, got ${rows.length}`);
  return row;
}
