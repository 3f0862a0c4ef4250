import { formatAmount } from '@shared/amounts';
import { addDays, formatLongDate } from '@/dates';
import type { Database } from '@/db/database';
import { createConflict, createRefusal, type Problem } from '@/http/problem';
import { findInternalAccount } from '@/modules/accounts/accounts';
import { deriveInvoiceStatus } from '@/modules/invoices/status';
import type { InvoiceRow } from '@/modules/invoices/tables';
import { POLICY } from '@/policy';
import { getExposureCents } from './exposure';
import type { ProtectionRow } from './tables';

const { maximumDueDays, clientCapCents } = POLICY.protection;

const STATUS_MESSAGES = {
  draft: 'Send this invoice first. Then you can protect it.',
  paid: 'This invoice is already paid.',
  overdue: 'This invoice is overdue. Protection is available until the due date.',
  void: 'This invoice is void.',
};

export interface Candidate {
  invoice: InvoiceRow;
  latestProtection: ProtectionRow | undefined;
  /** The amount due in USD. */
  coveredCents: number;
  today: string;
}

function findStateConflict({ invoice, latestProtection, today }: Candidate): Problem | null {
  if (latestProtection && latestProtection.state !== 'rejected') {
    return createConflict({
      code: 'already_protected',
      detail: `invoiceId ${invoice.id} has protectionId ${latestProtection.id}`,
      userMessage: 'You have already asked to protect this invoice.',
    });
  }
  // Derived here, because the stored status turns overdue only when the worker next runs.
  const status = deriveInvoiceStatus(invoice, today);
  if (status !== 'sent') {
    return createConflict({
      code: 'invoice_not_sent',
      detail: `invoiceId ${invoice.id} has status ${status}, expected sent`,
      userMessage: STATUS_MESSAGES[status],
    });
  }
  if (invoice.isPaymentProcessing) {
    return createConflict({
      code: 'payment_processing',
      detail: `invoiceId ${invoice.id} has an online payment in flight`,
      userMessage: "Your client's payment is already on its way.",
    });
  }
  return null;
}

async function findPolicyRefusal(db: Database, candidate: Candidate): Promise<Problem | null> {
  const { invoice, coveredCents, today } = candidate;
  const firstEligibleDate = addDays(invoice.dueDate, -maximumDueDays);
  if (today < firstEligibleDate) {
    return createRefusal({
      code: 'due_date_too_late',
      detail: `dueDate (${invoice.dueDate}) is more than ${maximumDueDays} days after ${today}`,
      userMessage: `Protection covers invoices due within ${maximumDueDays} days. You can protect this one from ${formatLongDate(firstEligibleDate)}.`,
    });
  }
  if (coveredCents === 0) {
    return createRefusal({
      code: 'amount_too_small',
      detail: `the amount due on invoiceId ${invoice.id} converts to 0 USD cents`,
      userMessage: 'The amount due is too small to protect.',
    });
  }
  const totalCents = coveredCents + (await getExposureCents(db, invoice));
  if (totalCents > clientCapCents) {
    return createRefusal({
      code: 'client_cap_exceeded',
      detail: `protected total (${totalCents}) exceeds clientCapCents (${clientCapCents}) for clientId ${invoice.clientId}`,
      userMessage: `You can protect up to ${formatAmount(clientCapCents)} for one client at a time. This invoice would bring ${invoice.clientName} to ${formatAmount(totalCents)}.`,
    });
  }
  return null;
}

async function findAccountConflict(db: Database, userId: string): Promise<Problem | null> {
  const account = await findInternalAccount({ db, userId });
  if (account && account.status !== 'opening') return null;
  return createConflict({
    code: 'account_required',
    detail: `userId ${userId} has no open internal account`,
    userMessage: 'Protection pays into a Paidwick account. Open one to protect this invoice.',
  });
}

/** Returns the reason that the invoice cannot be protected, or null when it can. */
export async function findIneligibility(
  db: Database,
  candidate: Candidate,
): Promise<Problem | null> {
  return (
    findStateConflict(candidate) ??
    (await findPolicyRefusal(db, candidate)) ??
    (await findAccountConflict(db, candidate.invoice.userId))
  );
}
