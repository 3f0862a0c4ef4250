import { eq } from 'drizzle-orm';
import { formatAmount, prorateCents } from '@shared/amounts';
import { getLocalDate } from '@/dates';
import { getOnlyRow } from '@/db/database';
import type { Posting } from '@/journal/entries';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { creditIncome } from '@/modules/goals/income';
import { calculateAmountDueCents, getInvoiceRow } from '@/modules/invoices/invoice-rows';
import { updateInvoicePayment } from '@/modules/invoices/status';
import type { InvoiceRow } from '@/modules/invoices/tables';
import { addInvoiceEvent } from '@/modules/invoices/timeline';
import { notifyOwner } from '@/modules/notifications/notifications';
import { calculateProtectionShare, endProtection } from '@/modules/protections/payment-effects';
import { findLatestProtection } from '@/modules/protections/protections';
import { assertInvoicePayable } from './guards';
import { addPayment, getPaymentEntryKey, reversePayment } from './payments';
import { invoicePayments, type InvoicePaymentRow } from './tables';

interface ChargeReference {
  invoiceId: string;
  chargeId: string;
}

export interface OnlinePayment extends ChargeReference {
  /** In the invoice's currency. */
  amountCents: number;
  grossUsdCents: number;
  /** The processing fee on all of `grossUsdCents`. */
  feeCents: number;
  /** When the client paid. A bank payment settles days later, which does not make it late. */
  initiatedAt?: Date;
}

/** Where an online payment went, in USD. */
export interface Settlement {
  /** Credited to the owner. */
  netCents: number;
  /** The owner's processing fee. None is charged on the part that repays funding. */
  feeCents: number;
  guaranteeFeeCents: number;
  /** Kept by the platform for its funding, exchange differences included. */
  repaidCents: number;
}

function getInvoice({ db, userId }: OwnerTransaction, id: string): Promise<InvoiceRow> {
  return getInvoiceRow(db, { userId, id });
}

async function getPayment({ db }: OwnerTransaction, chargeId: string): Promise<InvoicePaymentRow> {
  return getOnlyRow(
    await db.select().from(invoicePayments).where(eq(invoicePayments.chargeId, chargeId)),
  );
}

/** Reserves the invoice for one online payment. Throws 409 unless it is payable. */
export async function beginOnlinePayment(
  transaction: OwnerTransaction,
  invoiceId: string,
): Promise<{ invoice: InvoiceRow; amountDueCents: number }> {
  const current = await getInvoice(transaction, invoiceId);
  assertInvoicePayable(current);
  const invoice = await updateInvoicePayment(transaction, current, { isPaymentProcessing: true });
  return { invoice, amountDueCents: calculateAmountDueCents(invoice) };
}

/** Makes the invoice payable again after its payment failed. The owner reads `reason`. */
export async function cancelOnlinePayment(
  transaction: OwnerTransaction,
  invoiceId: string,
  reason: string,
): Promise<void> {
  await updateInvoicePayment(transaction, { id: invoiceId }, { isPaymentProcessing: false });
  await addInvoiceEvent(transaction, invoiceId, 'payment_failed', reason);
}

function calculateSettlement(charge: OnlinePayment, payment: InvoicePaymentRow): Settlement {
  const { amountCents, repaidInvoiceCents, guaranteeFeeCents } = payment;
  const repaidCents = prorateCents(charge.grossUsdCents, repaidInvoiceCents, amountCents);
  const feeCents = prorateCents(charge.feeCents, amountCents - repaidInvoiceCents, amountCents);
  const netCents = charge.grossUsdCents - repaidCents - feeCents - guaranteeFeeCents;
  return { netCents, feeCents, guaranteeFeeCents, repaidCents };
}

function buildPostings(settlement: Settlement, payment: InvoicePaymentRow): Posting[] {
  const ownerFeeCents = settlement.feeCents + settlement.guaranteeFeeCents;
  // The processor's rate differs from the protection's frozen rate; the platform bears the gap.
  const exchangeGainCents = settlement.repaidCents - payment.repaidCents;
  const source = 'processor_clearing';
  return [
    { source, destination: 'available', amountCents: settlement.netCents + ownerFeeCents },
    { source: 'available', destination: 'fee_revenue', amountCents: ownerFeeCents },
    { source, destination: 'protection_receivable', amountCents: payment.repaidCents },
    exchangeGainCents >= 0
      ? { source, destination: 'fee_revenue', amountCents: exchangeGainCents }
      : { source: 'protection_loss', destination: source, amountCents: -exchangeGainCents },
  ];
}

function describeSettlement({ netCents, repaidCents }: Settlement): string {
  if (netCents < 0) return `The fees were more, so ${formatAmount(-netCents)} left your balance.`;
  if (repaidCents === 0) return `You receive ${formatAmount(netCents)} after fees.`;
  if (netCents === 0) return 'It repays the funding that you already received. You owe nothing.';
  return `${formatAmount(repaidCents)} repays your funding, and you receive ${formatAmount(netCents)} after fees.`;
}

/** Posts all the money of a succeeded charge, and counts it on the invoice. Call it once. */
export async function applyOnlinePayment(
  transaction: OwnerTransaction,
  charge: OnlinePayment,
): Promise<Settlement> {
  const { db, owner, now } = transaction;
  const { chargeId, amountCents, initiatedAt = now } = charge;
  const invoice = await getInvoice(transaction, charge.invoiceId);
  const protection = await findLatestProtection(db, invoice.id);
  const payment = await addPayment(transaction, invoice, {
    ...calculateProtectionShare(protection, invoice, amountCents),
    method: 'online',
    chargeId,
    amountCents,
    receivedOn: getLocalDate(initiatedAt, owner.timeZone),
  });

  const settlement = calculateSettlement(charge, payment);
  const target = { type: 'invoice', id: invoice.id } as const;
  await creditIncome(
    transaction,
    { entryKey: getPaymentEntryKey(payment), postings: buildPostings(settlement, payment) },
    {
      type: 'card_settlement',
      description: invoice.clientName,
      detail: `${invoice.number} paid`,
      target,
    },
  );

  const amount = formatAmount(amountCents, invoice.currency);
  await addInvoiceEvent(transaction, invoice.id, 'payment_received', `${amount} online`);
  await notifyOwner(transaction, {
    kind: 'payments',
    title: `${invoice.clientName} paid ${invoice.number}`,
    body: `They paid ${amount}. ${describeSettlement(settlement)}`,
    target,
  });
  return settlement;
}

/** Follows a bank's return of a payment. The caller tells the owner and the client. */
export async function reverseOnlinePayment(
  transaction: OwnerTransaction,
  { invoiceId, chargeId }: ChargeReference,
): Promise<void> {
  const payment = await getPayment(transaction, chargeId);
  if (payment.reversedAt) return;
  const invoice = await getInvoice(transaction, invoiceId);
  const amount = formatAmount(payment.amountCents, invoice.currency);
  await addInvoiceEvent(transaction, invoiceId, 'payment_returned', amount);
  await reversePayment(transaction, invoice, payment);
}

/**
 * Reopens the invoice by `amountCents`, in its currency, and ends its protection. It moves no money:
 * the caller posts the owner's debit.
 */
export async function reduceOnlinePayment(
  transaction: OwnerTransaction,
  reduction: ChargeReference & { amountCents: number; cause: 'refund' | 'dispute_lost' },
): Promise<void> {
  const payment = await getPayment(transaction, reduction.chargeId);
  const amountCents = Math.min(reduction.amountCents, payment.amountCents - payment.reducedCents);
  if (payment.reversedAt || amountCents === 0) return;

  await transaction.db
    .update(invoicePayments)
    .set({ reducedCents: payment.reducedCents + amountCents })
    .where(eq(invoicePayments.id, payment.id));
  const invoice = await getInvoice(transaction, reduction.invoiceId);
  const isRefund = reduction.cause === 'refund';
  await updateInvoicePayment(transaction, invoice, {
    paidCents: invoice.paidCents - amountCents,
    // The owner chose to give the money back, so the client is not chased for it.
    remindersEnabled: invoice.remindersEnabled && !isRefund,
  });
  const amount = formatAmount(amountCents, invoice.currency);
  await addInvoiceEvent(transaction, invoice.id, isRefund ? 'refunded' : 'dispute_lost', amount);
  await endProtection(transaction, invoice.id);
}
