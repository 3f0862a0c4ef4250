import { and, eq, gt, inArray, isNotNull, isNull, like, or, sum } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { getBalanceCents } from '@/journal/balances';
import { ledgerAccounts } from '@/journal/tables';
import { accounts } from '@/modules/accounts/tables';
import { billPayments } from '@/modules/bills/tables';
import { disputes } from '@/modules/disputes/tables';
import { formations } from '@/modules/formations/tables';
import { protections } from '@/modules/protections/tables';
import { transfers } from '@/modules/transfers/tables';
import { users } from '@/modules/users/tables';
import { providerOperations } from '@/providers/tables';
import type { DeletionChecklist } from './schemas';

interface Owner {
  db: Database;
  userId: string;
}

async function sumGoalBalancesCents({ db, userId }: Owner): Promise<number> {
  const [total] = await db
    .select({ balanceCents: sum(ledgerAccounts.balanceCents).mapWith(Number) })
    .from(ledgerAccounts)
    .where(and(eq(ledgerAccounts.userId, userId), like(ledgerAccounts.name, 'goal:%')));
  return total?.balanceCents ?? 0;
}

async function countScheduledPayments({ db, userId }: Owner): Promise<number> {
  const [transferCount, billCount] = await Promise.all([
    db.$count(transfers, and(eq(transfers.userId, userId), eq(transfers.status, 'scheduled'))),
    db.$count(
      billPayments,
      and(eq(billPayments.userId, userId), eq(billPayments.status, 'scheduled')),
    ),
  ]);
  return transferCount + billCount;
}

/** Every transfer, payment, refund, filing and check that a partner has not finished. */
function countPendingOperations({ db, userId }: Owner): Promise<number> {
  return db.$count(
    providerOperations,
    and(eq(providerOperations.userId, userId), isNotNull(providerOperations.nextCheckAt)),
  );
}

/** Includes funding that the client has yet to repay, because repaying it needs the pay link. */
function countOpenProtections({ db, userId }: Owner): Promise<number> {
  const isUnrepaid = and(eq(protections.state, 'funded'), gt(protections.outstandingCents, 0));
  return db.$count(
    protections,
    and(
      eq(protections.userId, userId),
      or(inArray(protections.state, ['requested', 'approved']), isUnrepaid),
    ),
  );
}

function countOpenDisputes({ db, userId }: Owner): Promise<number> {
  return db.$count(
    disputes,
    and(eq(disputes.userId, userId), inArray(disputes.status, ['open', 'evidence_submitted'])),
  );
}

/** An approved filing counts as a pending operation instead. */
function countFilingsInReview({ db, userId }: Owner): Promise<number> {
  return db.$count(
    formations,
    and(
      eq(formations.userId, userId),
      eq(formations.status, 'submitted'),
      isNull(formations.approvedAt),
    ),
  );
}

/** A freeze is under investigation, and a reviewer's address names them in the audit log. */
async function isAccountRestricted({ db, userId }: Owner): Promise<boolean> {
  const [frozenCount, staffCount] = await Promise.all([
    db.$count(accounts, and(eq(accounts.userId, userId), eq(accounts.status, 'frozen'))),
    db.$count(users, and(eq(users.id, userId), eq(users.role, 'staff'))),
  ]);
  return frozenCount + staffCount > 0;
}

export async function getDeletionChecklist(owner: Owner): Promise<DeletionChecklist> {
  const availableCents = await getBalanceCents(owner, 'available');
  const blockers = {
    remainingCents: Math.max(availableCents, 0) + (await sumGoalBalancesCents(owner)),
    owedCents: Math.max(-availableCents, 0),
    scheduledPaymentCount: await countScheduledPayments(owner),
    pendingItemCount: (await countPendingOperations(owner)) + (await countFilingsInReview(owner)),
    openProtectionCount: await countOpenProtections(owner),
    openDisputeCount: await countOpenDisputes(owner),
    isRestricted: await isAccountRestricted(owner),
  };
  return { ...blockers, canDelete: !Object.values(blockers).some(Boolean) };
}
