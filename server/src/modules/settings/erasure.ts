import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { idempotencyKeys } from '@/journal/tables';
import { listAccounts, updateAccount } from '@/modules/accounts/accounts';
import { accounts } from '@/modules/accounts/tables';
import { payees } from '@/modules/bills/tables';
import { charges, merchantAccounts, paymentRequests } from '@/modules/charges/tables';
import { clients } from '@/modules/clients/tables';
import { disputes, evidenceFiles } from '@/modules/disputes/tables';
import { formations } from '@/modules/formations/tables';
import { goalMovements, goals } from '@/modules/goals/tables';
import { invoices, invoiceSeries } from '@/modules/invoices/tables';
import { closeLinkedAccount } from '@/modules/linked-banks/removal';
import { bankLinkSessions } from '@/modules/linked-banks/tables';
import { notificationPreferences, notifications } from '@/modules/notifications/tables';
import { planRuns, plans } from '@/modules/plans/tables';
import { protections } from '@/modules/protections/tables';
import { staffSessions } from '@/modules/staff/tables';
import { logos, sessions, signInCodes, users } from '@/modules/users/tables';
import { retainedIdentities } from './tables';

const ERASED_NAME = 'Deleted';

/** No retained record refers to these tables. Deleting a session deletes its push token. */
const DELETED_TABLES = [
  sessions,
  staffSessions,
  logos,
  notifications,
  notificationPreferences,
  idempotencyKeys,
  bankLinkSessions,
  goalMovements,
  paymentRequests,
  evidenceFiles,
  formations,
];

/** The colon is outside the alphabet of link tokens, so no URL matches the result. */
const revokedToken = sql`'revoked:' || gen_random_uuid()`;

/** Unique, and undeliverable: RFC 2606 reserves `.invalid`. */
function buildErasedEmail(userId: string): string {
  return `${userId}@deleted.invalid`;
}

async function eraseBanking(transaction: OwnerTransaction): Promise<void> {
  const { db, userId, now } = transaction;
  for (const { id, kind } of await listAccounts(db, { userId })) {
    if (kind === 'linked') await closeLinkedAccount(transaction, id);
    else await updateAccount(db, id, { status: 'closed' });
  }
  await db.update(accounts).set({ name: ERASED_NAME }).where(eq(accounts.userId, userId));
  await db
    .update(goals)
    .set({ name: ERASED_NAME, active: false, nextSweepOn: null, deletedAt: now })
    .where(eq(goals.userId, userId));
  await db
    .update(payees)
    .set({
      encryptedAccount: '',
      accountHash: '',
      maskedAccount: '',
      nickname: null,
      removedAt: now,
    })
    .where(eq(payees.userId, userId));
}

async function eraseInvoicing({ db, userId, now }: OwnerTransaction): Promise<void> {
  const email = buildErasedEmail(userId);
  await db.update(invoiceSeries).set({ nextRunDate: null }).where(eq(invoiceSeries.userId, userId));
  await db.delete(invoices).where(and(eq(invoices.userId, userId), eq(invoices.status, 'draft')));
  await db
    .update(invoices)
    .set({
      payToken: revokedToken,
      businessEmail: email,
      remindersEnabled: false,
      nextReminderDate: null,
    })
    .where(eq(invoices.userId, userId));
  // A returned payment would otherwise reopen a closed guarantee, which then funds a closed account.
  await db
    .update(protections)
    .set({ endedAt: now })
    .where(
      and(
        eq(protections.userId, userId),
        eq(protections.state, 'closed'),
        isNull(protections.endedAt),
      ),
    );
  await db
    .update(clients)
    .set({
      name: ERASED_NAME,
      email,
      searchText: '',
      address: null,
      vaultCustomerRef: null,
      removedAt: now,
    })
    .where(eq(clients.userId, userId));
}

async function erasePayments({ db, userId, now }: OwnerTransaction): Promise<void> {
  await db
    .update(plans)
    .set({ active: false, stopReason: 'deactivated', stoppedAt: now })
    .where(and(eq(plans.userId, userId), eq(plans.active, true)));
  await db
    .update(plans)
    .set({ description: null, cancelToken: revokedToken })
    .where(eq(plans.userId, userId));
  await db
    .update(planRuns)
    .set({ retryOn: null })
    .where(and(eq(planRuns.userId, userId), isNotNull(planRuns.retryOn)));
  await db.update(charges).set({ receiptAction: null }).where(eq(charges.userId, userId));
  await db.update(disputes).set({ statement: '' }).where(eq(disputes.userId, userId));
  await db
    .update(merchantAccounts)
    .set({ statementDescriptor: ERASED_NAME })
    .where(eq(merchantAccounts.userId, userId));
}

/** The row stays, because the journal refers to it. Its address becomes free for a new sign-up. */
async function eraseProfile({ db, userId, owner, now }: OwnerTransaction): Promise<void> {
  const { legalName, dob, address, identityRef } = owner;
  if (owner.identitySubmittedAt) {
    await db
      .insert(retainedIdentities)
      .values({ userId, legalName, dob, address, identityRef, deletedAt: now });
  }
  await db.delete(signInCodes).where(eq(signInCodes.email, owner.email));
  await db
    .update(users)
    .set({
      email: buildErasedEmail(userId),
      identityRef: null,
      legalName: null,
      dob: null,
      ssnToken: null,
      address: null,
      phone: null,
      businessType: null,
      businessName: null,
      timeZone: 'UTC',
      deletedAt: now,
    })
    .where(eq(users.id, userId));
}

/**
 * Stops everything that recurs, revokes links and devices, and erases personal data. It retains the
 * identity check, the records of money that moved with their consents, sent invoices and staff
 * decisions. The delete-data screen names the same four.
 */
export async function eraseOwner(transaction: OwnerTransaction): Promise<void> {
  const { db, userId } = transaction;
  for (const table of DELETED_TABLES) await db.delete(table).where(eq(table.userId, userId));
  await eraseBanking(transaction);
  await eraseInvoicing(transaction);
  await erasePayments(transaction);
  await eraseProfile(transaction);
}
