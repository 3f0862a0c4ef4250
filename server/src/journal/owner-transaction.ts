import { eq, sql } from 'drizzle-orm';
import type { Config } from '@/config';
import { getLocalDate } from '@/dates';
import {
  defineStatement,
  getOnlyRow,
  runTransactionSteps,
  type Database,
  type TransactionSteps,
} from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { users, type UserRow } from '@/modules/users/tables';

const OWNER_LOCK = Symbol('ownerLock');

/** An open transaction that holds the owner's row lock. Only `runOwnerTransaction` creates one. */
export interface OwnerTransaction {
  readonly [OWNER_LOCK]: true;
  readonly db: Database;
  readonly config: Config;
  readonly userId: string;
  readonly owner: UserRow;
  /** Business time, read after the lock was granted. */
  readonly now: Date;
  /** The date of `now` in the owner's time zone. */
  readonly today: string;
}

type TransactionDependencies = Pick<Dependencies, 'db' | 'clock' | 'config'>;

const lockOwner = defineStatement((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_owner'),
);

/**
 * Serializes every change to one owner's money and money-related statuses. Read state inside `work`
 * only: anything read before the lock may be stale. `work` must not call a provider or use the pool.
 */
export function runOwnerTransaction<Result>(
  dependencies: TransactionDependencies,
  userId: string,
  work: (transaction: OwnerTransaction) => Promise<Result>,
): Promise<Result> {
  return runOwnerTransactionSteps(dependencies, userId, { read: () => Promise.resolve(), work });
}

/**
 * `steps.read` is sent behind the lock's statement. PostgreSQL starts it after the lock is granted,
 * so it sees what the previous holder committed.
 */
export function runOwnerTransactionSteps<ReadResult, Result>(
  { db: pooledDb, clock, config }: TransactionDependencies,
  userId: string,
  steps: TransactionSteps<OwnerTransaction, ReadResult, Result>,
): Promise<Result> {
  return runTransactionSteps(pooledDb, {
    ...steps,
    read: (db) => Promise.all([lockOwner(db).execute({ userId }), steps.read(db)]),
    work(db, [ownerRows, readResult]) {
      const owner = getOnlyRow(ownerRows);
      const now = clock.now();
      const today = getLocalDate(now, owner.timeZone);
      return steps.work({ [OWNER_LOCK]: true, db, config, userId, owner, now, today }, readResult);
    },
  });
}
