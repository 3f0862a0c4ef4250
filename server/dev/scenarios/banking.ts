import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '@/db/database';
import { requireFound } from '@/http/problem';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { getProviderRef } from '@/modules/accounts/accounts';
import type { Account } from '@/modules/accounts/schemas';
import { accounts } from '@/modules/accounts/tables';
import { completeBankLink, startBankLink } from '@/modules/linked-banks/linking';
import { bankLinkSessions } from '@/modules/linked-banks/tables';
import { createTransfer } from '@/modules/transfers/creation';
import type { Transfer, TransferInput } from '@/modules/transfers/schemas';
import { providerOperations } from '@/providers/tables';
import type { LinkChoice } from '../fakes/bank-link-page';
import type { BankChangeInput } from '../fakes/external-banks';
import { runUntilIdle, type Sandbox } from '../sandbox';

/** Links a bank that holds $5,498.44, or reconnects `accountId`, as on the hosted page. */
export async function linkBank(
  { dependencies, fakes }: Sandbox,
  { userId, accountId, ...choice }: { userId: string; accountId?: string } & LinkChoice,
): Promise<Account> {
  const returnUrl = 'paidwick://accounts/linked';
  const { id } = await startBankLink(dependencies, { userId, accountId, returnUrl });
  const session = getOnlyRow(
    await dependencies.db.select().from(bankLinkSessions).where(eq(bankLinkSessions.id, id)),
  );
  await fakes.bankLink.approveSession(session.providerRef, choice);
  return completeBankLink(dependencies, { userId, id });
}

/** Returns the reference by which the providers know an account. */
export async function getAccountRef({ dependencies }: Sandbox, accountId: string): Promise<string> {
  const [account] = await dependencies.db.select().from(accounts).where(eq(accounts.id, accountId));
  return getProviderRef(requireFound(account, 'account', accountId));
}

/** Has a linked bank report a new, posted or dropped row, and runs the sync that it causes. */
export async function reportBankTransaction(
  sandbox: Sandbox,
  row: { accountId: string; amountCents: number } & Partial<BankChangeInput>,
): Promise<void> {
  const { accountId, ...change } = row;
  await sandbox.fakes.bankLink.reportChange({
    accountRef: await getAccountRef(sandbox, accountId),
    id: randomUUID(),
    description: 'Card purchase',
    isPending: false,
    ...change,
  });
  await runUntilIdle(sandbox);
}

export async function expireBankAccess(
  sandbox: Sandbox,
  { accountId }: { accountId: string },
): Promise<void> {
  await sandbox.fakes.bankLink.expireAccess(await getAccountRef(sandbox, accountId));
  await runUntilIdle(sandbox);
}

/** Starts or schedules a transfer. A refusal is thrown after its failed record commits. */
export async function startTransfer(
  sandbox: Sandbox,
  { userId, ...input }: { userId: string } & TransferInput,
): Promise<Transfer> {
  const outcome = await runOwnerTransaction(sandbox.dependencies, userId, (transaction) =>
    createTransfer(transaction, input),
  );
  if (outcome instanceof Error) throw outcome;
  await runUntilIdle(sandbox);
  return outcome;
}

/** The other bank fails a transfer that is on its way, or returns one that has arrived. */
export async function rejectTransfer(
  sandbox: Sandbox,
  { transferId }: { transferId: string },
): Promise<void> {
  await runUntilIdle(sandbox);
  const [operation] = await sandbox.dependencies.db
    .select()
    .from(providerOperations)
    .where(eq(providerOperations.subjectId, transferId));
  await sandbox.fakes.ledger.rejectAchTransfer(
    requireFound(operation, 'started transfer', transferId).id,
  );
  await runUntilIdle(sandbox);
}
