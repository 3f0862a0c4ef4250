import { and, eq, ne, sum } from 'drizzle-orm';
import { formatAmount } from '@shared/amounts';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { disputes } from '@/modules/disputes/tables';
import { notifyOwner } from '@/modules/notifications/notifications';
import { reportDiscrepancy } from '@/providers/discrepancies';
import { getCharge } from './charges';

/**
 * A client's bank can return or dispute a payment that was already refunded or disputed. The
 * processor withdraws each amount, so each is debited, and staff help to recover the excess.
 */
export async function reportExcessReversal(
  transaction: OwnerTransaction,
  chargeId: string,
): Promise<void> {
  const { db, userId } = transaction;
  const charge = await getCharge(db, { userId, id: chargeId });
  const [disputed] = await db
    .select({ amountCents: sum(disputes.chargeAmountCents).mapWith(Number) })
    .from(disputes)
    .where(and(eq(disputes.chargeId, chargeId), ne(disputes.status, 'won')));
  const returnedCents = charge.returnedAt ? charge.amountCents : 0;
  const reversedCents = charge.refundedCents + returnedCents + (disputed?.amountCents ?? 0);
  if (reversedCents <= charge.amountCents) return;

  await reportDiscrepancy(transaction, {
    key: `charge:${chargeId}:reversed:${reversedCents}`,
    kind: 'excess_reversal',
    userId,
    detail: `refunds, disputes and returns (${reversedCents}) exceed amountCents (${charge.amountCents} ${charge.currency}) of charge ${chargeId}`,
  });
  const excess = formatAmount(reversedCents - charge.amountCents, charge.currency);
  await notifyOwner(transaction, {
    kind: 'payments',
    title: `${excess} was taken back twice`,
    body: `${charge.clientName}'s bank took back money that had already left your balance. Our team has been told and will follow it up.`,
    target: { type: 'charge', id: chargeId },
  });
}
