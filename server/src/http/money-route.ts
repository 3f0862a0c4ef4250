import { z } from 'zod';
import type { Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { hashRequest, runIdempotently } from '@/journal/idempotency';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { authenticateRequest } from './authentication';
import { Problem } from './problem';
import {
  getSuccessStatus,
  parseRequest,
  type Route,
  type RouteDeclaration,
  type RouteInput,
} from './route';
import { parseInput } from './validation';

export const idempotencyHeadersSchema = z.object({
  'Idempotency-Key': z.string().regex(/^[\x21-\x7e]{1,200}$/),
});

interface MoneyHandler<Params, Query, Body, Result, ReadResult> {
  response: z.ZodType<Result>;
  /** One query whose result `handle` needs. It runs under the owner lock, in the lock's round trip. */
  read?(db: Database, owner: { userId: string }): Promise<ReadResult>;
  /** Runs once for each key, under the owner lock. A returned `Problem` commits and is replayed. */
  handle(
    transaction: OwnerTransaction,
    input: RouteInput<Params, Query, Body>,
    readResult: NoInfer<ReadResult>,
  ): Promise<NoInfer<Result> | Problem>;
  /**
   * Runs after the commit, and again on a replay, with no transaction open: it calls the provider
   * and returns the record's current state. Without it, the worker calls the provider.
   */
  complete?(
    dependencies: Dependencies,
    record: { userId: string; id: string },
  ): Promise<NoInfer<Result>>;
}

/** Declares a route that moves money. It requires an `Idempotency-Key` header. */
export function defineMoneyRoute<
  Params,
  Query,
  Body,
  Result extends { id: string },
  ReadResult = undefined,
>(
  route: RouteDeclaration<Params, Query, Body> &
    MoneyHandler<Params, Query, Body, Result, ReadResult>,
): Route {
  return {
    ...route,
    access: 'approved',
    requiresIdempotencyKey: true,
    async serve(dependencies, request, response) {
      const { userId } = await authenticateRequest(dependencies, request, 'approved');
      const { 'Idempotency-Key': key } = parseInput(idempotencyHeadersSchema, {
        'Idempotency-Key': request.get('Idempotency-Key'),
      });
      const input = parseRequest(route, request);
      const requestHash = hashRequest(route.operationId, input);

      const outcome = await runIdempotently(
        dependencies,
        { userId, key, requestHash },
        {
          read: async (db) => route.read?.(db, { userId }) as ReadResult,
          work: (transaction, readResult) => route.handle(transaction, input, readResult),
        },
      );
      if (outcome instanceof Problem) throw outcome;

      const result = (await route.complete?.(dependencies, { userId, id: outcome.id })) ?? outcome;
      response.status(getSuccessStatus(route)).json(result);
    },
  };
}
