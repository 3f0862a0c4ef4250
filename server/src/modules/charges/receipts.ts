import { formatAmount } from '@shared/amounts';
import { formatLongInstant } from '@/dates';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { enqueueMail } from '@/mail/mail-queue';
import type { Mail } from '@/mail/template';
import { getClientRow } from '@/modules/clients/clients';
import type { UserRow } from '@/modules/users/tables';
import { getBusinessName } from '@/modules/users/users';
import type { Charge } from './schemas';

export interface ReceiptRow {
  label: string;
  value: string;
}

/** The facts of a payment, as the client's e-mail, the pay page and dispute evidence show them. */
export function buildReceiptRows(charge: Charge, owner: UserRow): ReceiptRow[] {
  const { amountCents, refundedCents, currency, settledAt, createdAt } = charge;
  const rows = [
    { label: 'Amount', value: formatAmount(amountCents, currency) },
    { label: 'Refunded', value: refundedCents > 0 ? formatAmount(refundedCents, currency) : null },
    { label: 'To', value: getBusinessName(owner) },
    { label: 'From', value: charge.clientName },
    { label: 'Invoice', value: charge.invoiceNumber },
    { label: 'For', value: charge.description },
    { label: 'Payment method', value: charge.methodLabel },
    { label: 'Date', value: formatLongInstant(settledAt ?? createdAt, owner.timeZone) },
    { label: 'Receipt number', value: charge.id.slice(-8).toUpperCase() },
  ];
  return rows.filter((row): row is ReceiptRow => Boolean(row.value));
}

/** Queues an e-mail to a client in the owner's name. A deleted owner's clients have no address. */
export async function mailClient(
  transaction: OwnerTransaction,
  clientId: string,
  mail: Omit<Mail, 'to' | 'onBehalfOf'>,
): Promise<void> {
  const { db, userId, owner } = transaction;
  if (owner.deletedAt) return;
  const client = await getClientRow(db, { userId, id: clientId });
  await enqueueMail(transaction, {
    ...mail,
    to: client.email,
    onBehalfOf: { name: getBusinessName(owner), email: owner.email },
  });
}

export function sendReceipt(
  transaction: OwnerTransaction,
  charge: Charge,
  links: Pick<Mail, 'action' | 'secondaryAction'>,
): Promise<void> {
  const businessName = getBusinessName(transaction.owner);
  const invoiceSuffix = charge.invoiceNumber ? ` for invoice ${charge.invoiceNumber}` : '';
  return mailClient(transaction, charge.clientId, {
    subject: `Your receipt from ${businessName}${invoiceSuffix}`,
    heading: 'Payment received',
    highlight: formatAmount(charge.amountCents, charge.currency),
    paragraphs: [`Thank you. ${businessName} has received your payment.`],
    rows: buildReceiptRows(charge, transaction.owner),
    ...links,
  });
}

export function sendRefundNotice(
  transaction: OwnerTransaction,
  charge: Charge,
  refundCents: number,
): Promise<void> {
  return mailClient(transaction, charge.clientId, {
    subject: `Your refund from ${getBusinessName(transaction.owner)}`,
    heading: 'A refund is on its way',
    highlight: formatAmount(refundCents, charge.currency),
    paragraphs: [`It goes back to ${charge.methodLabel}, and can take 5 to 10 days to appear.`],
    rows: buildReceiptRows(charge, transaction.owner),
  });
}

export function sendBankFailureNotice(
  transaction: OwnerTransaction,
  charge: Charge,
  action: Mail['action'],
): Promise<void> {
  const businessName = getBusinessName(transaction.owner);
  return mailClient(transaction, charge.clientId, {
    subject: `Your payment to ${businessName} didn't go through`,
    heading: "Your bank payment didn't go through",
    highlight: formatAmount(charge.amountCents, charge.currency),
    paragraphs: [`${charge.failureReason} ${businessName} has not been paid.`],
    action,
  });
}
