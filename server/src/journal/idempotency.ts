import { createHash } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { defineStatement, type TransactionSteps } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { createUnauthenticatedProblem } from '@/http/authentication';
import { createRefusal, Problem, type ProblemBody } from '@/http/problem';
import { runOwnerTransactionSteps, type OwnerTransaction } from './owner-transaction';
import { idempotencyKeys } from './tables';

/** A replayed record has passed through JSON, so only its `id` has a known type. */
interface StoredRecord {
  id: string;
}

type KeyedRequest = {
  userId: string;
  key: string;
  requestHash: string;
};

type StoredOutcome = { record: StoredRecord } | { problem: ProblemBody };

/** `input` is parsed, so its key order is the schema's and not the sender's. */
export function hashRequest(operationId: string, input: unknown): string {
  return createHash('sha256')
    .update(JSON.stringify([operationId, input]))
    .digest('base64url');
}

const selectKey = defineStatement((db) =>
  db
    .select({ requestHash: idempotencyKeys.requestHash, outcome: idempotencyKeys.outcome })
    .from(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.userId, sql.placeholder('userId')),
        eq(idempotencyKeys.key, sql.placeholder('key')),
      ),
    )
    .prepare('select_idempotency_key'),
);

const insertKey = defineStatement((db) =>
  db
    .insert(idempotencyKeys)
    .values({
      userId: sql.placeholder('userId'),
      key: sql.placeholder('key'),
      requestHash: sql.placeholder('requestHash'),
      // Wrapped to bypass the column's encoder: this statement is sent with COMMIT and must not throw.
      outcome: sql`${sql.placeholder('outcomeJson')}`,
      createdAt: sql.placeholder('now'),
    })
    .prepare('insert_idempotency_key'),
);

function replayOutcome(
  request: KeyedRequest,
  stored: { requestHash: string; outcome: unknown },
): StoredRecord | Problem {
  if (stored.requestHash !== request.requestHash) {
    throw createRefusal({
      code: 'idempotency_key_reused',
      detail: `Idempotency-Key ${request.key} was used with a different request`,
      userMessage: 'This request changed after it was first sent. Please start again.',
    });
  }
  const outcome = stored.outcome as StoredOutcome;
  return 'problem' in outcome ? new Problem(outcome.problem) : outcome.record;
}

/** Runs `steps.work` once for each key. The key, the request's hash and the outcome commit with it. */
export async function runIdempotently<ReadResult>(
  dependencies: Dependencies,
  request: KeyedRequest,
  steps: Omit<TransactionSteps<OwnerTransaction, ReadResult, StoredRecord | Problem>, 'write'>,
): Promise<StoredRecord | Problem> {
  const { result } = await runOwnerTransactionSteps(dependencies, request.userId, {
    read: (db) => Promise.all([selectKey(db).execute(request), steps.read(db)]),
    async work(transaction, [[stored], readResult]) {
      // The request was authenticated before the lock, and a deletion may have committed since.
      if (transaction.owner.deletedAt) {
        throw createUnauthenticatedProblem(`userId ${request.userId} is deleted`);
      }
      if (stored) return { result: replayOutcome(request, stored) };

      const result = await steps.work(transaction, readResult);
      const outcome: StoredOutcome =
        result instanceof Problem ? { problem: result.body } : { record: result };
      const newKey = { ...request, outcomeJson: JSON.stringify(outcome), now: transaction.now };
      return { result, newKey };
    },
    write: (db, { newKey }) => newKey && insertKey(db).execute(newKey),
  });
  return result;
}
