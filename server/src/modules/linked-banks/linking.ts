import { and, eq } from 'drizzle-orm';
import { formatAccountName } from '@shared/account-names';
import { createId } from '@/db/columns';
import type { Dependencies } from '@/dependencies';
import { createConflict, createRefusal, Problem, requireFound } from '@/http/problem';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { getAccount, getProviderRef } from '@/modules/accounts/accounts';
import { awaitBankResponse } from '@/modules/accounts/bank-requests';
import type { Account } from '@/modules/accounts/schemas';
import { accounts } from '@/modules/accounts/tables';
import { notifyOwner } from '@/modules/notifications/notifications';
import { getUserRow } from '@/modules/users/users';
import type { LinkedBankAccount } from '@/providers/bank-link';
import { hasMatchingHolder } from './holder-names';
import {
  assignPayoutAccount,
  findLinkedAccountByRef,
  getLinkedAccountRow,
} from './linked-accounts';
import { endBankAccessJob } from './removal';
import type { BankLinkInput, BankLinkSession } from './schemas';
import { syncLinkedAccount } from './sync';
import { bankLinkSessions } from './tables';

export async function startBankLink(
  { db, clock, logger, providers }: Dependencies,
  { userId, returnUrl, accountId }: BankLinkInput & { userId: string },
): Promise<BankLinkSession> {
  const { legalName } = await getUserRow(db, userId);
  const accountRef =
    accountId && getProviderRef(await getLinkedAccountRow({ db, userId }, accountId));
  const { sessionRef, url } = await awaitBankResponse(
    logger,
    providers.bankLink.createSession({ userId, legalName: legalName ?? '', returnUrl, accountRef }),
  );
  const id = createId();
  await db
    .insert(bankLinkSessions)
    .values({ id, userId, providerRef: sessionRef, createdAt: clock.now() });
  return { id, url };
}

/** Returns the account's id. Linking the same account again reuses its row. */
async function storeLinkedAccount(
  transaction: OwnerTransaction,
  { accountRef, holderNames, name, institution, last4 }: LinkedBankAccount,
): Promise<string | Problem> {
  const { db, userId, owner, now } = transaction;
  const existingAccount = await findLinkedAccountByRef(db, accountRef);
  if (existingAccount) return existingAccount.id;

  if (!hasMatchingHolder(holderNames, owner.legalName ?? '')) {
    await endBankAccessJob.enqueue(db, { accountRef });
    return createRefusal({
      code: 'holder_mismatch',
      detail: `no holder of the bank account matches the legalName of userId ${userId}`,
      userMessage: `That account isn't in your name. Link one that belongs to ${owner.legalName}.`,
    });
  }

  const account = { id: createId(), kind: 'linked' as const, name, institution, last4 };
  await db.insert(accounts).values({
    ...account,
    userId,
    status: 'active',
    providerRef: accountRef,
    nextSyncAt: now,
    createdAt: now,
  });
  await assignPayoutAccount(transaction);
  await notifyOwner(transaction, {
    kind: 'security',
    title: 'A bank was linked',
    body: `${formatAccountName(account)} is now linked. If this wasn't you, contact support.`,
    target: { type: 'account', id: account.id },
  });
  return account.id;
}

/** Links or reconnects the account that the owner chose on the hosted page. It can be repeated. */
export async function completeBankLink(
  dependencies: Dependencies,
  { userId, id }: { userId: string; id: string },
): Promise<Account> {
  const { db, logger, providers } = dependencies;
  const [session] = await db
    .select()
    .from(bankLinkSessions)
    .where(and(eq(bankLinkSessions.id, id), eq(bankLinkSessions.userId, userId)));
  const bankAccount = await awaitBankResponse(
    logger,
    providers.bankLink.findSessionResult(requireFound(session, 'bank link', id).providerRef),
  );
  if (!bankAccount) {
    throw createConflict({
      code: 'link_not_finished',
      detail: `bank link ${id} has no result`,
      userMessage: "You haven't finished signing in to your bank.",
    });
  }

  const accountId = await runOwnerTransaction(dependencies, userId, (transaction) =>
    storeLinkedAccount(transaction, bankAccount),
  );
  if (accountId instanceof Problem) throw accountId;

  await syncLinkedAccount(dependencies, { userId, id: accountId }).catch((error: unknown) => {
    // The link stands without its first sync, which the worker repeats.
    if (!(error instanceof Problem)) throw error;
  });
  return getAccount(db, { userId, id: accountId });
}
