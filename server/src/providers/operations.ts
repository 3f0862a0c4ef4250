import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import moment from 'moment';
import { createId } from '@/db/columns';
import { defineStatement, getOnlyRow } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import type { DueWork } from '@/jobs/due-work';
import { placeHold } from '@/journal/holds';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import type { ProviderResult } from './provider';
import { applyProviderStatus } from './provider-status';
import { providerOperations, type OperationRow } from './tables';

interface OperationDeclaration<Result extends ProviderResult> {
  kind: string;
  /** Calls the provider with `operation.id` as its key. A thrown error means "outcome unknown". */
  send(dependencies: Dependencies, operation: OperationRow): Promise<Result>;
  /** Resolves to null when the provider never received the operation. */
  find(dependencies: Dependencies, operation: OperationRow): Promise<Result | null>;
  /** Runs once for each new status. On a final status it must settle or release the hold. */
  apply(
    this: void,
    transaction: OwnerTransaction,
    operation: OperationRow,
    result: Result,
  ): Promise<void>;
}

export interface Operation {
  kind: string;
  /** Records a pending operation and holds `holdCents` of `available`. The worker then sends it. */
  create(
    transaction: OwnerTransaction,
    params: { subjectId: string; holdCents?: number },
  ): Promise<void>;
  /** Sends the subject's unfinished operations now. Call it after the commit. */
  runForSubject(dependencies: Dependencies, subjectId: string): Promise<void>;
  /** Sends or polls one operation. An unknown outcome is logged and retried later. */
  run(dependencies: Dependencies, operation: OperationRow): Promise<void>;
  /** Reads the provider's current state and applies it. */
  refresh(dependencies: Dependencies, operation: OperationRow): Promise<void>;
}

const FIRST_RETRY_SECONDS = 15;
const MAXIMUM_RETRY_SECONDS = 3_600;

const insertOperation = defineStatement((db) =>
  db
    .insert(providerOperations)
    .values({
      id: sql.placeholder('id'),
      userId: sql.placeholder('userId'),
      kind: sql.placeholder('kind'),
      subjectId: sql.placeholder('subjectId'),
      holdCents: sql.placeholder('holdCents'),
      status: 'pending',
      nextCheckAt: sql.placeholder('now'),
      createdAt: sql.placeholder('now'),
    })
    .prepare('insert_operation'),
);

/** Commits the attempt before the call, so that a crash leads to a lookup and not to a resend. */
async function recordAttempt(
  { db, clock }: Dependencies,
  operation: OperationRow,
): Promise<OperationRow | undefined> {
  const delaySeconds = Math.min(
    FIRST_RETRY_SECONDS * 2 ** operation.attemptCount,
    MAXIMUM_RETRY_SECONDS,
  );
  const [attempt] = await db
    .update(providerOperations)
    .set({
      attemptCount: sql`${providerOperations.attemptCount} + 1`,
      nextCheckAt: moment(clock.now()).add(delaySeconds, 'seconds').toDate(),
    })
    .where(and(eq(providerOperations.id, operation.id), isNotNull(providerOperations.nextCheckAt)))
    .returning();
  return attempt;
}

/** Declares one kind of provider call: commit, call with no transaction open, apply the status. */
export function defineOperation<Result extends ProviderResult>(
  declaration: OperationDeclaration<Result>,
): Operation {
  const { kind } = declaration;

  function applyResult(
    dependencies: Dependencies,
    operation: OperationRow,
    result: Result,
  ): Promise<void> {
    return runOwnerTransaction(dependencies, operation.userId, (transaction) =>
      applyProviderStatus(transaction, { operationId: operation.id, result }, declaration.apply),
    );
  }

  async function callProvider(
    dependencies: Dependencies,
    attempt: OperationRow,
  ): Promise<Result | null> {
    try {
      const knownResult =
        attempt.attemptCount > 1 ? await declaration.find(dependencies, attempt) : null;
      return knownResult ?? (await declaration.send(dependencies, attempt));
    } catch (error) {
      dependencies.logger.warn(
        { err: error, kind, operationId: attempt.id },
        'provider outcome unknown',
      );
      return null;
    }
  }

  async function runOperation(dependencies: Dependencies, operation: OperationRow): Promise<void> {
    const attempt = await recordAttempt(dependencies, operation);
    const result = attempt && (await callProvider(dependencies, attempt));
    if (result) await applyResult(dependencies, operation, result);
  }

  return {
    kind,
    run: runOperation,
    async create(transaction, { subjectId, holdCents = 0 }) {
      const { db, userId, now } = transaction;
      const operation = { id: createId(), userId, kind, subjectId, holdCents, now };
      await Promise.all([
        insertOperation(db).execute(operation),
        placeHold(transaction, operation),
      ]);
    },
    async runForSubject(dependencies, subjectId) {
      const operations = await dependencies.db
        .select()
        .from(providerOperations)
        .where(
          and(
            eq(providerOperations.subjectId, subjectId),
            eq(providerOperations.kind, kind),
            isNotNull(providerOperations.nextCheckAt),
          ),
        );
      for (const operation of operations) await runOperation(dependencies, operation);
    },
    async refresh(dependencies, operation) {
      const result = await declaration.find(dependencies, operation);
      if (result) await applyResult(dependencies, operation, result);
    },
  };
}

/** Loads an operation's row and the definition of its kind. */
export async function loadOperation(
  { db }: Dependencies,
  definitions: Operation[],
  operationId: string,
): Promise<{ row: OperationRow; definition: Operation }> {
  const row = getOnlyRow(
    await db.select().from(providerOperations).where(eq(providerOperations.id, operationId)),
  );
  const definition = definitions.find(({ kind }) => kind === row.kind);
  if (!definition) throw new Error(`operation ${operationId} has unregistered kind ${row.kind}`);
  return { row, definition };
}

/** Due work that sends new operations and polls unfinished ones. */
export function createOperationPolling(definitions: Operation[]): DueWork {
  return {
    name: 'provider_operations',
    listDue: (db, { now, limit }) =>
      db
        .select({ id: providerOperations.id, userId: providerOperations.userId })
        .from(providerOperations)
        .where(lte(providerOperations.nextCheckAt, now))
        .orderBy(providerOperations.nextCheckAt)
        .limit(limit),
    async run(dependencies, { id }) {
      const { row, definition } = await loadOperation(dependencies, definitions, id);
      await definition.run(dependencies, row);
    },
  };
}
