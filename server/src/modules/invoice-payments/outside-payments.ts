import { and, eq } from 'drizzle-orm';
import { formatAmount } from '@shared/amounts';
import type { Database } from '@/db/database';
import { createConflict, createRefusal, requireFound } from '@/http/problem';
import { getBalanceCents } from '@/journal/balances';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { postActivity } from '@/modules/accounts/activity';
import { calculateAmountDueCents, getInvoiceRow } from '@/modules/invoices/invoice-rows';
import type { InvoiceRow } from '@/modules/invoices/tables';
import { addInvoiceEvent } from '@/modules/invoices/timeline';
import {
  calculateProtectionShare,
  type ProtectionShare,
} from '@/modules/protections/payment-effects';
import { findLatestProtection } from '@/modules/protections/protections';
import { assertInvoicePayable, assertNoPaymentInFlight } from './guards';
import { addPayment, getPaymentEntryKey, reversePayment, serializePayment } from './payments';
import type { InvoicePayment, OutsidePaymentInput, PaymentPreview } from './schemas';
import { invoicePayments, type InvoicePaymentRow } from './tables';

interface PaymentParams {
  userId: string;
  invoiceId: string;
  amountCents: number;
}

interface PaymentPlan {
  invoice: InvoiceRow;
  share: ProtectionShare;
  debitCents: number;
}

/** Checks that the invoice can take `amountCents`, and works out what the owner then owes. */
async function planPayment(db: Database, params: PaymentParams): Promise<PaymentPlan> {
  const { userId, invoiceId, amountCents } = params;
  const invoice = await getInvoiceRow(db, { userId, id: invoiceId });
  assertInvoicePayable(invoice);
  const amountDueCents = calculateAmountDueCents(invoice);
  if (amountCents > amountDueCents) {
    throw createRefusal({
      code: 'amount_exceeds_due',
      detail: `amountCents (${amountCents}) exceeds amountDueCents (${amountDueCents}) for invoiceId ${invoiceId}`,
      userMessage: `That's more than the ${formatAmount(amountDueCents, invoice.currency)} still due.`,
      field: 'amountCents',
    });
  }
  const protection = await findLatestProtection(db, invoiceId);
  const share = calculateProtectionShare(protection, invoice, amountCents);
  return { invoice, share, debitCents: share.repaidCents + share.guaranteeFeeCents };
}

export async function previewOutsidePayment(
  db: Database,
  params: PaymentParams,
): Promise<PaymentPreview> {
  const { invoice, share, debitCents } = await planPayment(db, params);
  const availableCents = await getBalanceCents({ db, userId: params.userId }, 'available');
  return {
    remainingCents: calculateAmountDueCents(invoice) - params.amountCents,
    repaidCents: share.repaidCents,
    guaranteeFeeCents: share.guaranteeFeeCents,
    debitCents,
    availableAfterCents: availableCents - debitCents,
  };
}

/** A repayment always needs confirming. A confirmation goes stale if the invoice is funded since. */
function assertDebitConfirmed(
  { invoice, share, debitCents }: PaymentPlan,
  confirmedDebitCents: number | undefined,
): void {
  if (confirmedDebitCents === debitCents) return;
  if (confirmedDebitCents === undefined && share.repaidCents === 0) return;
  throw createConflict({
    code: 'debit_not_confirmed',
    detail: `confirmedDebitCents (${confirmedDebitCents}) differs from debitCents (${debitCents}) for invoiceId ${invoice.id}`,
    userMessage: `Recording this payment takes ${formatAmount(debitCents)} from your account. Review it again to confirm.`,
  });
}

function describePayment(payment: InvoicePaymentRow, invoice: InvoiceRow): string {
  const amount = formatAmount(payment.amountCents, invoice.currency);
  return payment.method === 'other' ? amount : `${amount} by ${payment.method}`;
}

/**
 * Records money that the owner received elsewhere. Money moves only when the owner then owes the
 * platform its funding or the guarantee's fee, and an amount owed may make `available` negative.
 */
export async function recordOutsidePayment(
  transaction: OwnerTransaction,
  { invoiceId, confirmedDebitCents, ...input }: OutsidePaymentInput & { invoiceId: string },
): Promise<InvoicePayment> {
  const { db, userId, today } = transaction;
  const { amountCents, method, note, receivedOn = today } = input;
  const plan = await planPayment(db, { userId, invoiceId, amountCents });
  if (receivedOn > today) {
    throw createRefusal({
      code: 'date_in_future',
      detail: `receivedOn (${receivedOn}) is after today (${today})`,
      userMessage: 'Pick today or an earlier date.',
      field: 'receivedOn',
    });
  }
  assertDebitConfirmed(plan, confirmedDebitCents);

  const { invoice, share } = plan;
  const values = { ...share, method, amountCents, receivedOn, note: note || null };
  const payment = await addPayment(transaction, invoice, values);
  const isRepayment = share.repaidCents > 0;
  const source = 'available';
  await postActivity(
    transaction,
    {
      entryKey: getPaymentEntryKey(payment),
      postings: [
        { source, destination: 'protection_receivable', amountCents: share.repaidCents },
        { source, destination: 'fee_revenue', amountCents: share.guaranteeFeeCents },
      ],
    },
    {
      type: isRepayment ? 'protection_funding' : 'fee',
      description: isRepayment ? 'Funding repaid' : 'Guarantee fee',
      detail: `${invoice.clientName} paid ${invoice.number} directly`,
      target: { type: 'invoice', id: invoiceId },
    },
  );
  await addInvoiceEvent(
    transaction,
    invoiceId,
    'payment_recorded',
    describePayment(payment, invoice),
  );
  return serializePayment(payment);
}

export async function undoOutsidePayment(
  transaction: OwnerTransaction,
  id: string,
): Promise<InvoicePayment> {
  const { db, userId } = transaction;
  const [row] = await db
    .select()
    .from(invoicePayments)
    .where(and(eq(invoicePayments.id, id), eq(invoicePayments.userId, userId)));
  const payment = requireFound(row, 'payment', id);
  if (payment.method === 'online') {
    throw createConflict({
      code: 'payment_not_undoable',
      detail: `paymentId ${id} has method online`,
      userMessage: "A payment made online can't be undone. You can refund it instead.",
    });
  }
  if (payment.reversedAt) {
    throw createConflict({
      code: 'payment_already_undone',
      detail: `paymentId ${id} is already reversed`,
      userMessage: 'This payment was already undone.',
    });
  }

  const invoice = await getInvoiceRow(db, { userId, id: payment.invoiceId });
  assertNoPaymentInFlight(invoice);
  await addInvoiceEvent(
    transaction,
    invoice.id,
    'payment_undone',
    describePayment(payment, invoice),
  );
  return serializePayment(await reversePayment(transaction, invoice, payment));
}
