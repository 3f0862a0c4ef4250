import { and, eq } from 'drizzle-orm';
import { formatAmount } from '@shared/amounts';
import { getOnlyRow } from '@/db/database';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { accounts } from '@/modules/accounts/tables';
import { notifyOwner } from '@/modules/notifications/notifications';
import type { EventHandler } from '@/providers/events';
import { creditIncome } from './income';

export function getDepositEntryKey(depositRef: string): string {
  return `deposit:${depositRef}`;
}

/** The partner bank reports a posted deposit. It lives here because a deposit triggers sweeps. */
export const depositEventHandler: EventHandler = {
  type: 'deposit',
  async handle(dependencies, depositRef) {
    const { accountRef, amountCents, senderName } =
      await dependencies.providers.ledger.getDeposit(depositRef);
    const account = getOnlyRow(
      await dependencies.db
        .select()
        .from(accounts)
        .where(and(eq(accounts.kind, 'internal'), eq(accounts.providerRef, accountRef))),
    );

    await runOwnerTransaction(dependencies, account.userId, async (transaction) => {
      const isCredited = await creditIncome(
        transaction,
        {
          entryKey: getDepositEntryKey(depositRef),
          postings: [{ source: 'bank_settlement', destination: 'available', amountCents }],
        },
        { type: 'deposit', description: senderName, detail: 'Deposit' },
      );
      if (!isCredited) return;
      await notifyOwner(transaction, {
        kind: 'banking',
        title: `${formatAmount(amountCents)} deposited`,
        body: `A deposit from ${senderName} is in your account.`,
        target: { type: 'account', id: account.id },
      });
    });
  },
};
