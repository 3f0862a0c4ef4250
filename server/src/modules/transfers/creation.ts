import { sql } from 'drizzle-orm';
import moment from 'moment-timezone';
import { formatAccountName } from '@shared/account-names';
import { estimateAchArrival, type ArrivalEstimate } from '@/bank-days';
import { getLocalDate } from '@/dates';
import { createId } from '@/db/columns';
import { defineStatement } from '@/db/database';
import { createConflict, createRefusal, requireFound, type Problem } from '@/http/problem';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { findDebitRefusal, listAccounts } from '@/modules/accounts/accounts';
import type { Account } from '@/modules/accounts/schemas';
import { queueAchTransfer } from './ach';
import { recordTransferActivity } from './activity';
import type { Transfer, TransferInput } from './schemas';
import { transfers } from './tables';

const insertTransferRow = defineStatement((db) =>
  db
    .insert(transfers)
    .values({
      id: sql.placeholder('id'),
      userId: sql.placeholder('userId'),
      kind: sql.placeholder('kind'),
      fromAccountId: sql.placeholder('fromAccountId'),
      toAccountId: sql.placeholder('toAccountId'),
      fromName: sql.placeholder('fromName'),
      toName: sql.placeholder('toName'),
      amountCents: sql.placeholder('amountCents'),
      memo: sql.placeholder('memo'),
      scheduledFor: sql.placeholder('scheduledFor'),
      earliestArrivalOn: sql.placeholder('earliestArrivalOn'),
      latestArrivalOn: sql.placeholder('latestArrivalOn'),
      status: sql.placeholder('status'),
      failureReason: sql.placeholder('failureReason'),
      createdAt: sql.placeholder('createdAt'),
    })
    .prepare('insert_transfer'),
);

/** Writes a new transfer with the hold, operation and activity of its status, in one round trip. */
export async function insertTransfer(
  transaction: OwnerTransaction,
  transfer: Transfer,
): Promise<void> {
  await Promise.all([
    insertTransferRow(transaction.db).execute({ ...transfer, userId: transaction.userId }),
    transfer.status !== 'scheduled' && recordTransferActivity(transaction, transfer),
    transfer.status === 'processing' && queueAchTransfer(transaction, transfer),
  ]);
}

/** A transfer dated today starts now; a later one starts when its date begins in `timeZone`. */
export function estimateTransferArrival(params: {
  now: Date;
  timeZone: string;
  scheduledFor?: string;
}): ArrivalEstimate {
  const { now, timeZone, scheduledFor } = params;
  if (!scheduledFor) return estimateAchArrival(now);

  const today = getLocalDate(now, timeZone);
  if (scheduledFor < today) {
    throw createRefusal({
      code: 'date_in_past',
      detail: `scheduledFor (${scheduledFor}) is before ${today} in ${timeZone}`,
      userMessage: 'Choose today or a later date.',
      field: 'scheduledFor',
    });
  }
  return estimateAchArrival(
    scheduledFor > today ? moment.tz(scheduledFor, timeZone).toDate() : now,
  );
}

/** Returns the reason that `source` cannot send `amountCents` now, or null when it can. */
export function findSourceRefusal(source: Account, amountCents: number): Problem | null {
  if (!source.needsReconnect) return findDebitRefusal(source, amountCents);
  return createRefusal({
    code: 'reconnect_required',
    detail: `accountId ${source.id} needs to be reconnected`,
    userMessage: `Reconnect ${source.institution} before you move money from it.`,
  });
}

function pickAccount(ownerAccounts: Account[], id: string): Account {
  const account = requireFound(
    ownerAccounts.find((candidate) => candidate.id === id),
    'account',
    id,
  );
  if (account.status !== 'opening') return account;
  throw createConflict({
    code: 'account_opening',
    detail: `accountId ${id} is still opening`,
    userMessage: "Your account is still opening. We'll tell you when it's ready.",
  });
}

function getKind(source: Account, destination: Account): Transfer['kind'] {
  if (source.kind === 'internal') return 'outbound';
  return destination.kind === 'internal' ? 'inbound' : 'external';
}

/**
 * Starts or schedules a transfer. A refusal is returned, so that its failed record commits.
 * `lockedAccounts` are the owner's accounts, if the caller has already read them in `transaction`.
 */
export async function createTransfer(
  transaction: OwnerTransaction,
  input: TransferInput,
  lockedAccounts?: Account[],
): Promise<Transfer | Problem> {
  const { db, userId, owner, now, today } = transaction;
  const { amountCents, memo = '', scheduledFor = today } = input;
  const ownerAccounts = lockedAccounts ?? (await listAccounts(db, { userId }));
  const source = pickAccount(ownerAccounts, input.fromAccountId);
  const destination = pickAccount(ownerAccounts, input.toAccountId);

  // A scheduled transfer holds nothing, so its funds are checked on its date.
  const isScheduled = scheduledFor > today && source.status !== 'frozen';
  const refusal = isScheduled ? null : findSourceRefusal(source, amountCents);
  const acceptedStatus = isScheduled ? 'scheduled' : 'processing';
  const transfer: Transfer = {
    id: createId(),
    kind: getKind(source, destination),
    fromAccountId: source.id,
    toAccountId: destination.id,
    fromName: formatAccountName(source),
    toName: formatAccountName(destination),
    amountCents,
    memo,
    scheduledFor,
    ...estimateTransferArrival({ now, timeZone: owner.timeZone, scheduledFor: input.scheduledFor }),
    status: refusal ? 'failed' : acceptedStatus,
    failureReason: refusal?.body.userMessage ?? null,
    createdAt: now,
    completedAt: null,
  };
  await insertTransfer(transaction, transfer);
  return refusal ?? transfer;
}
