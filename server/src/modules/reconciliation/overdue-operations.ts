import {
  and,
  between,
  eq,
  inArray,
  isNotNull,
  lt,
  notExists,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import moment from 'moment';
import type { Dependencies } from '@/dependencies';
import { POLICY } from '@/policy';
import { reportDiscrepancy } from '@/providers/discrepancies';
import { discrepancies, providerOperations } from '@/providers/tables';
import { matchedOperations } from './tables';

const MONEY_OPERATION_KINDS = ['ach_transfer', 'bill_payment', 'charge', 'refund'];
const MAXIMUM_REPORT_COUNT = 500;

const { maximumPendingHours, maximumSettlementDays, lookbackDays } = POLICY.reconciliation;
const { id, kind, status, createdAt, nextCheckAt } = providerOperations;

async function reportOperations(
  { db, clock }: Dependencies,
  report: { kind: 'statement' | 'stuck_operation'; problem: string; condition: SQL | undefined },
): Promise<void> {
  const earlierReports = db
    .select()
    .from(discrepancies)
    .where(eq(discrepancies.key, sql`${`${report.kind}:`} || ${id}`));
  const operations = await db
    .select()
    .from(providerOperations)
    .where(and(report.condition, notExists(earlierReports)))
    .limit(MAXIMUM_REPORT_COUNT);
  for (const operation of operations) {
    await reportDiscrepancy(
      { db, now: clock.now() },
      {
        key: `${report.kind}:${operation.id}`,
        kind: report.kind,
        userId: operation.userId,
        detail: `${operation.kind} operation ${operation.id} of ${operation.createdAt.toISOString()} is ${operation.status}, ${report.problem}`,
      },
    );
  }
}

export function reportStuckOperations(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  const isUnconfirmed = and(
    eq(status, 'pending'),
    lt(createdAt, moment(now).subtract(maximumPendingHours, 'hours').toDate()),
  );
  const isUnsettled = and(
    inArray(kind, MONEY_OPERATION_KINDS),
    lt(createdAt, moment(now).subtract(maximumSettlementDays, 'days').toDate()),
  );
  return reportOperations(dependencies, {
    kind: 'stuck_operation',
    problem: 'and should have finished',
    condition: and(isNotNull(nextCheckAt), or(isUnconfirmed, isUnsettled)),
  });
}

/** Reports money that we booked and that no statement has listed. */
export function reportUnmatchedOperations(dependencies: Dependencies): Promise<void> {
  const getDaysAgo = (dayCount: number) =>
    moment(dependencies.clock.now()).subtract(dayCount, 'days').toDate();
  const matches = dependencies.db
    .select()
    .from(matchedOperations)
    .where(eq(matchedOperations.operationId, id));
  return reportOperations(dependencies, {
    kind: 'statement',
    problem: 'and no statement lists it',
    condition: and(
      inArray(kind, MONEY_OPERATION_KINDS),
      eq(status, 'succeeded'),
      between(createdAt, getDaysAgo(lookbackDays), getDaysAgo(maximumSettlementDays)),
      notExists(matches),
    ),
  });
}
