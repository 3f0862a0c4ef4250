import { eq } from 'drizzle-orm';
import { createId } from '@/db/columns';
import type { Dependencies } from '@/dependencies';
import { createRefusal } from '@/http/problem';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { notifyOwner } from '@/modules/notifications/notifications';
import { getUserRow } from '@/modules/users/users';
import type { AccountOpeningResult } from '@/providers/ledger';
import { defineOperation } from '@/providers/operations';
import { findInternalAccount, listAccounts } from './accounts';
import type { Account } from './schemas';
import { accounts } from './tables';

const REFUSAL_MESSAGE = "Our partner bank couldn't open your account. Contact support.";

export const accountOpeningOperation = defineOperation<AccountOpeningResult>({
  kind: 'account_opening',
  async send({ db, providers }, operation) {
    const { legalName, identityRef } = await getUserRow(db, operation.userId);
    if (!legalName || !identityRef)
      throw new Error(`userId ${operation.userId} has no verified identity`);
    return providers.ledger.openAccount({
      operationId: operation.id,
      holderName: legalName,
      identityRef,
    });
  },
  find: ({ providers }, operation) => providers.ledger.findAccountOpening(operation.id),
  async apply(transaction, operation, { status, providerRef, bankName, last4 }) {
    if (status === 'processing') return;
    const isOpened = status === 'succeeded';
    await transaction.db
      .update(accounts)
      .set({ status: isOpened ? 'active' : 'closed', providerRef, institution: bankName, last4 })
      .where(eq(accounts.id, operation.subjectId));
    if (isOpened) {
      // Income now stays in this account, so automatic payouts to a linked bank end.
      await transaction.db
        .update(accounts)
        .set({ nextSettlementAt: null })
        .where(eq(accounts.userId, transaction.userId));
    }
    await notifyOwner(transaction, {
      kind: 'account',
      title: isOpened ? 'Your account is open' : "We couldn't open your account",
      body: isOpened ? `Business checking ending in ${last4} is ready to use.` : REFUSAL_MESSAGE,
      target: isOpened ? { type: 'account', id: operation.subjectId } : null,
    });
  },
});

/** Opens the owner's one Paidwick account. A repeated request returns the same account. */
export async function openAccount(dependencies: Dependencies, userId: string): Promise<Account> {
  const accountId = await runOwnerTransaction(dependencies, userId, async (transaction) => {
    const existingAccount = await findInternalAccount(transaction);
    if (existingAccount) return existingAccount.id;

    const id = createId();
    await transaction.db.insert(accounts).values({
      id,
      userId,
      kind: 'internal',
      name: 'Business checking',
      institution: '',
      last4: '',
      status: 'opening',
      createdAt: transaction.now,
    });
    await accountOpeningOperation.create(transaction, { subjectId: id });
    return id;
  });
  await accountOpeningOperation.runForSubject(dependencies, accountId);

  const account = (await listAccounts(dependencies.db, { userId })).find(
    ({ id }) => id === accountId,
  );
  if (account) return account;
  throw createRefusal({
    code: 'account_refused',
    detail: `ledger refused accountId ${accountId}`,
    userMessage: REFUSAL_MESSAGE,
  });
}
