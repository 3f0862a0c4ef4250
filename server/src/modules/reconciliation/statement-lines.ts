import { and, eq, inArray, sql } from 'drizzle-orm';
import { validate as isUuid } from 'uuid';
import type { Database } from '@/db/database';
import { postings } from '@/journal/tables';
import { billPayments } from '@/modules/bills/tables';
import { charges, refunds } from '@/modules/charges/tables';
import { disputes } from '@/modules/disputes/tables';
import { getDepositEntryKey } from '@/modules/goals/deposits';
import { transfers } from '@/modules/transfers/tables';
import type { StatementLine } from '@/providers/provider';
import { providerOperations } from '@/providers/tables';

/** Our side of a statement line. */
export interface BookedMovement {
  ref: string;
  userId: string;
  amountCents: number;
  status: string;
}

function listBookedOperations(db: Database, operationIds: string[]): Promise<BookedMovement[]> {
  const { id, userId, status, subjectId } = providerOperations;
  const amountCents = sql`coalesce(${transfers.amountCents}, ${billPayments.amountCents},
    ${charges.amountCents}, ${refunds.amountCents})`.mapWith(Number);
  return db
    .select({ ref: id, userId, status, amountCents })
    .from(providerOperations)
    .leftJoin(transfers, eq(transfers.id, subjectId))
    .leftJoin(billPayments, eq(billPayments.id, subjectId))
    .leftJoin(charges, eq(charges.id, subjectId))
    .leftJoin(refunds, eq(refunds.id, subjectId))
    .where(inArray(id, operationIds.filter(isUuid)));
}

async function listBookedDeposits(db: Database, depositRefs: string[]): Promise<BookedMovement[]> {
  const refsByEntryKey = new Map(depositRefs.map((ref) => [getDepositEntryKey(ref), ref]));
  const rows = await db
    .select({
      entryKey: postings.entryKey,
      userId: postings.userId,
      amountCents: postings.amountCents,
    })
    .from(postings)
    // The literal pattern lets the planner use the partial index of deposits.
    .where(
      and(inArray(postings.entryKey, [...refsByEntryKey.keys()]), sql`entry_key like 'deposit:%'`),
    );
  return rows.map(({ entryKey, ...row }) => ({
    ...row,
    ref: refsByEntryKey.get(entryKey) ?? '',
    status: 'succeeded',
  }));
}

async function listBookedDisputes(db: Database, disputeRefs: string[]): Promise<BookedMovement[]> {
  const { providerRef, userId, amountCents, status } = disputes;
  const rows = await db
    .select({ ref: providerRef, userId, amountCents, status })
    .from(disputes)
    .where(inArray(providerRef, disputeRefs));
  return rows.map((row) => ({ ...row, status: row.status === 'won' ? 'returned' : 'succeeded' }));
}

/** Returns our records of the movements in `lines`, by reference. */
export async function loadBookedMovements(
  db: Database,
  lines: StatementLine[],
): Promise<Map<string, BookedMovement>> {
  const listRefs = (type: StatementLine['type']) =>
    lines.filter((line) => line.type === type).map(({ ref }) => ref);
  const movements = [
    ...(await listBookedOperations(db, listRefs('operation'))),
    ...(await listBookedDeposits(db, listRefs('deposit'))),
    ...(await listBookedDisputes(db, listRefs('dispute'))),
  ];
  return new Map(movements.map((movement) => [movement.ref, movement]));
}

/** Describes how `line` differs from our record, or returns null when they agree. */
export function describeDifference(
  line: StatementLine,
  booked: BookedMovement | undefined,
): string | null {
  if (!booked)
    return `${line.status} for amountCents ${line.amountCents}, and we have no record of it`;
  if (booked.amountCents !== line.amountCents)
    return `amountCents ${line.amountCents}, and we have ${booked.amountCents}`;
  return booked.status === line.status ? null : `${line.status}, and we have ${booked.status}`;
}
