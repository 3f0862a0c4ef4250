import type { Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { createConflict } from '@/http/problem';
import type { AccountNumbers } from '@/providers/ledger';
import { getAccountRow, getProviderRef } from './accounts';
import { awaitBankResponse } from './bank-requests';
import type { AccountRow } from './tables';

/** Numbers and statements exist only for a Paidwick account that has finished opening. */
export async function getOpenedAccountRow(
  db: Database,
  { userId, id }: { userId: string; id: string },
): Promise<AccountRow> {
  const account = await getAccountRow({ db, userId }, id);
  if (account.kind === 'internal' && account.status !== 'opening') return account;
  throw createConflict({
    code: 'internal_account_required',
    detail: `accountId ${id} has kind ${account.kind} and status ${account.status}`,
    userMessage: 'This is available only for an open Paidwick account.',
  });
}

/** Read from the partner bank on each request, so that our database never holds the numbers. */
export async function getAccountNumbers(
  { db, logger, providers }: Dependencies,
  params: { userId: string; id: string },
): Promise<AccountNumbers> {
  const account = await getOpenedAccountRow(db, params);
  const { routingNumber, accountNumber } = await awaitBankResponse(
    logger,
    providers.ledger.getAccountNumbers(getProviderRef(account)),
  );
  return { routingNumber, accountNumber };
}
