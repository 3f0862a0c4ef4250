import { prorateCents } from '@shared/amounts';
import { postEntry, type Posting } from '@/journal/entries';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { postActivity } from '@/modules/accounts/activity';
import { calculateAmountDueCents } from '@/modules/invoices/invoice-rows';
import type { InvoiceRow } from '@/modules/invoices/tables';
import { fundProtectionIfDue } from './funding';
import { findLatestProtection, updateProtection } from './protections';
import type { ProtectionRow } from './tables';

/** The platform's part of one payment on an invoice. */
export interface ProtectionShare {
  /** The part that repays funding, in the invoice's currency. */
  repaidInvoiceCents: number;
  /** The same part in USD, at the protection's frozen rate. */
  repaidCents: number;
  /** Not zero only when the payment closes a guaranteed invoice before its funding. */
  guaranteeFeeCents: number;
}

type Payment = ProtectionShare & { id: string };

export function calculateProtectionShare(
  protection: ProtectionRow | undefined,
  invoice: InvoiceRow,
  amountCents: number,
): ProtectionShare {
  const { outstandingCents = 0, outstandingInvoiceCents = 0 } = protection ?? {};
  const repaidInvoiceCents = Math.min(amountCents, outstandingInvoiceCents);
  const isFeeDue =
    protection?.state === 'approved' &&
    !protection.isFeeCollected &&
    amountCents >= calculateAmountDueCents(invoice);
  return {
    repaidInvoiceCents,
    repaidCents:
      repaidInvoiceCents > 0
        ? prorateCents(outstandingCents, repaidInvoiceCents, outstandingInvoiceCents)
        : 0,
    guaranteeFeeCents: isFeeDue ? protection.feeCents : 0,
  };
}

function isAwaitingFunding({ state }: ProtectionRow): boolean {
  return state === 'requested' || state === 'approved';
}

/** Follows a repayment (negative changes) or its reversal, which the caller has already posted. */
async function changeOutstanding(
  transaction: OwnerTransaction,
  protection: ProtectionRow,
  change: { entryKey: string; invoiceCents: number; usdCents: number },
): Promise<void> {
  // After a write-off nothing is receivable, so the change moves on to the loss account.
  if (protection.writtenOffAt) {
    const amountCents = Math.abs(change.usdCents);
    const posting: Posting =
      change.usdCents < 0
        ? { source: 'protection_receivable', destination: 'protection_loss', amountCents }
        : { source: 'protection_loss', destination: 'protection_receivable', amountCents };
    await postEntry(transaction, { entryKey: change.entryKey, postings: [posting] });
  }
  const outstandingInvoiceCents = protection.outstandingInvoiceCents + change.invoiceCents;
  const unpaidState = protection.writtenOffAt ? 'written_off' : 'funded';
  await updateProtection(transaction, protection.id, {
    state: outstandingInvoiceCents === 0 ? 'recovered' : unpaidState,
    outstandingInvoiceCents,
    outstandingCents: protection.outstandingCents + change.usdCents,
  });
}

/** Moves the protection on after a payment. `invoice` already counts that payment. */
export async function advanceProtection(
  transaction: OwnerTransaction,
  invoice: InvoiceRow,
  payment: Payment,
): Promise<void> {
  const protection = await findLatestProtection(transaction.db, invoice.id);
  if (!protection) return;

  if (payment.repaidInvoiceCents > 0) {
    await changeOutstanding(transaction, protection, {
      entryKey: `protection:${protection.id}:loss:${payment.id}`,
      invoiceCents: -payment.repaidInvoiceCents,
      usdCents: -payment.repaidCents,
    });
  } else if (invoice.status === 'paid' && isAwaitingFunding(protection)) {
    await updateProtection(transaction, protection.id, {
      state: 'closed',
      isFeeCollected: protection.isFeeCollected || payment.guaranteeFeeCents > 0,
    });
  }
}

/**
 * A reversal hands back the fee that its payment collected. The fee is normally collected again when
 * the invoice next closes, but funding that has happened since counted on it, so it is due at once.
 */
async function restoreGuaranteeFee(
  transaction: OwnerTransaction,
  protection: ProtectionRow,
  invoice: InvoiceRow,
): Promise<void> {
  if (!protection.fundedAt) {
    await updateProtection(transaction, protection.id, { isFeeCollected: false });
    return;
  }
  await postActivity(
    transaction,
    {
      entryKey: `protection:${protection.id}:fee`,
      postings: [
        { source: 'available', destination: 'fee_revenue', amountCents: protection.feeCents },
      ],
    },
    {
      type: 'fee',
      description: 'Guarantee fee',
      detail: invoice.number,
      target: { type: 'invoice', id: invoice.id },
    },
  );
}

/** Moves the protection back after a payment's reversal. `invoice` no longer counts that payment. */
export async function revertProtection(
  transaction: OwnerTransaction,
  invoice: InvoiceRow,
  payment: Payment,
): Promise<void> {
  const protection = await findLatestProtection(transaction.db, invoice.id);
  if (!protection) return;

  if (payment.repaidInvoiceCents > 0) {
    await changeOutstanding(transaction, protection, {
      entryKey: `protection:${protection.id}:loss:${payment.id}:reversal`,
      invoiceCents: payment.repaidInvoiceCents,
      usdCents: payment.repaidCents,
    });
  }
  if (payment.guaranteeFeeCents > 0) await restoreGuaranteeFee(transaction, protection, invoice);
  if (protection.state === 'closed' && !protection.endedAt && invoice.status !== 'paid') {
    const state = protection.approvedAt ? 'approved' : 'requested';
    const reopened = await updateProtection(transaction, protection.id, { state });
    await fundProtectionIfDue(transaction, reopened);
  }
}

/** Ends the protection for good after a void, a refund or a lost dispute. Unrepaid funding stays. */
export async function endProtection(
  transaction: OwnerTransaction,
  invoiceId: string,
): Promise<void> {
  const protection = await findLatestProtection(transaction.db, invoiceId);
  if (!protection || protection.state === 'rejected' || protection.outstandingInvoiceCents > 0) {
    return;
  }
  await updateProtection(transaction, protection.id, {
    state: isAwaitingFunding(protection) ? 'closed' : protection.state,
    endedAt: protection.endedAt ?? transaction.now,
  });
}
