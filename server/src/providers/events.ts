import type { IncomingHttpHeaders } from 'node:http';
import express, { Router } from 'express';
import { z } from 'zod';
import { runTransaction, type Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { createProblem } from '@/http/problem';
import { parseInput } from '@/http/validation';
import { enqueueJob, defineJob, type JobHandler } from '@/jobs/job';
import { loadOperation, type Operation } from './operations';
import type { ProviderEvent } from './provider';
import { EVENT_SOURCE_NAMES, type EventSourceName } from './providers';
import { providerEvents } from './tables';

/** Handles events of one `type`, other than `operation`. `handle` must be repeatable. */
export interface EventHandler {
  type: string;
  handle(dependencies: Dependencies, ref: string): Promise<void>;
}

const EVENT_JOB_NAME = 'process_provider_event';

export function enqueueEventProcessing(db: Database, event: ProviderEvent): Promise<void> {
  return enqueueJob(db, EVENT_JOB_NAME, event);
}

/** Verifies a webhook request, stores its event once and queues its processing. */
export async function receiveProviderEvent(
  dependencies: Dependencies,
  provider: EventSourceName,
  request: { body: Buffer; headers: IncomingHttpHeaders },
): Promise<void> {
  const event = dependencies.providers[provider].verifyEvent(request.body, request.headers);
  if (!event) {
    throw createProblem(401, {
      code: 'invalid_signature',
      detail: `event signature is invalid for provider ${provider}`,
      userMessage: "We couldn't verify that request.",
    });
  }
  await runTransaction(dependencies.db, async (db) => {
    const insertedRows = await db
      .insert(providerEvents)
      .values({
        provider,
        eventId: event.id,
        type: event.type,
        ref: event.ref,
        receivedAt: dependencies.clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (insertedRows.length > 0) await enqueueEventProcessing(db, event);
  });
}

export function createEventJob(operations: Operation[], handlers: EventHandler[]): JobHandler {
  return defineJob<ProviderEvent>(EVENT_JOB_NAME, async (dependencies, event) => {
    if (event.type === 'operation') {
      const { row, definition } = await loadOperation(dependencies, operations, event.ref);
      return definition.refresh(dependencies, row);
    }
    const handler = handlers.find(({ type }) => type === event.type);
    if (!handler) throw new Error(`event ${event.id} has unregistered type ${event.type}`);
    await handler.handle(dependencies, event.ref);
  });
}

const eventParamsSchema = z.object({ provider: z.enum(EVENT_SOURCE_NAMES) });

export function createProviderEventRouter(dependencies: Dependencies): Router {
  const readRawBody = express.raw({ type: () => true, limit: '1mb' });
  return Router().post('/provider-events/:provider', readRawBody, async (request, response) => {
    const { provider } = parseInput(eventParamsSchema, request.params);
    const body = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
    await receiveProviderEvent(dependencies, provider, { body, headers: request.headers });
    response.status(204).end();
  });
}
