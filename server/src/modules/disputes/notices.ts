import { formatAmount } from '@shared/amounts';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { getCharge } from '@/modules/charges/charges';
import { notifyOwner } from '@/modules/notifications/notifications';
import type { DisputeRow } from './tables';

/** Returns a phrase such as "Kite Bakery, $375.50, INV-0039". */
export async function describeDispute(
  { db, userId }: OwnerTransaction,
  dispute: DisputeRow,
): Promise<string> {
  const { clientName, invoiceNumber } = await getCharge(db, { userId, id: dispute.chargeId });
  return [clientName, formatAmount(dispute.amountCents), invoiceNumber].filter(Boolean).join(', ');
}

export async function notifyDisputeOwner(
  transaction: OwnerTransaction,
  dispute: DisputeRow,
  message: { title: string; body: string },
): Promise<void> {
  await notifyOwner(transaction, {
    kind: 'disputes',
    title: message.title,
    body: `${await describeDispute(transaction, dispute)}. ${message.body}`,
    target: { type: 'dispute', id: dispute.id },
  });
}
