import { eq } from 'drizzle-orm';
import moment from 'moment';
import { getOnlyRow } from '@/db/database';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { reportDiscrepancy } from './discrepancies';
import type { ProviderResult } from './provider';
import { providerOperations, type OperationRow } from './tables';

type ReportedStatus = ProviderResult['status'];

/** Events normally end an operation first; polling covers a lost event. */
const PROCESSING_POLL_MINUTES = 60;

/**
 * The transitions to apply, by stored status and then reported status. An empty list is a repeated
 * or stale report. A return always follows a success, so any event order gives the same entries.
 */
const TRANSITIONS: Record<
  OperationRow['status'],
  Record<ReportedStatus, ReportedStatus[] | 'contradiction'>
> = {
  pending: {
    processing: ['processing'],
    succeeded: ['succeeded'],
    failed: ['failed'],
    returned: ['succeeded', 'returned'],
  },
  processing: {
    processing: [],
    succeeded: ['succeeded'],
    failed: ['failed'],
    returned: ['succeeded', 'returned'],
  },
  succeeded: { processing: [], succeeded: [], failed: 'contradiction', returned: ['returned'] },
  failed: { processing: [], succeeded: 'contradiction', failed: [], returned: 'contradiction' },
  returned: { processing: [], succeeded: [], failed: 'contradiction', returned: [] },
};

/** Moves an operation forward, calling `apply` once for each new status. */
export async function applyProviderStatus<Result extends ProviderResult>(
  transaction: OwnerTransaction,
  report: { operationId: string; result: Result },
  apply: (transaction: OwnerTransaction, operation: OperationRow, result: Result) => Promise<void>,
): Promise<void> {
  const { db, userId, now } = transaction;
  const { operationId, result } = report;
  const isOperation = eq(providerOperations.id, operationId);
  const operation = getOnlyRow(await db.select().from(providerOperations).where(isOperation));

  const statuses = TRANSITIONS[operation.status][result.status];
  if (statuses === 'contradiction') {
    await reportDiscrepancy(transaction, {
      key: `operation:${operationId}:${result.status}`,
      kind: 'contradiction',
      userId,
      detail: `${operation.kind} operation ${operationId} is ${operation.status}, but the provider reports ${result.status}`,
    });
    return;
  }

  for (const status of statuses) {
    const nextCheckAt =
      status === 'processing' ? moment(now).add(PROCESSING_POLL_MINUTES, 'minutes').toDate() : null;
    await db
      .update(providerOperations)
      .set({ status, nextCheckAt, providerRef: result.providerRef })
      .where(isOperation);
    await apply(transaction, operation, { ...result, status });
  }
}
