import { formatAmount } from '@shared/amounts';
import { addDays, formatLongDate } from '@/dates';
import type { Dependencies } from '@/dependencies';
import { createConflict } from '@/http/problem';
import { postEntry } from '@/journal/entries';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { getInvoiceRow } from '@/modules/invoices/invoice-rows';
import type { InvoiceRow } from '@/modules/invoices/tables';
import { addInvoiceEvent } from '@/modules/invoices/timeline';
import { notifyOwner } from '@/modules/notifications/notifications';
import { recordStaffDecision, requireReason, type StaffDecision } from '@/modules/staff/audit-log';
import { POLICY } from '@/policy';
import { fundProtectionIfDue } from './funding';
import { OPTION_NAMES } from './offer';
import { getProtectionRow, serializeProtection, updateProtection } from './protections';
import type { Protection } from './schemas';
import type { ProtectionRow, ProtectionState } from './tables';

export type ProtectionDecision = StaffDecision & { id: string };

const STATE_MESSAGES: Record<ProtectionState, string> = {
  requested: "This request hasn't been reviewed yet.",
  approved: 'This request was already approved.',
  rejected: 'This request was already rejected.',
  funded: 'This request was already approved and funded.',
  recovered: 'This invoice was funded and has been repaid.',
  written_off: 'This invoice was already written off.',
  closed: 'This invoice was paid or voided, so there is nothing to decide.',
};

/** Applies a decision once: the state is checked, and the decision logged, under the owner lock. */
async function runDecision(
  dependencies: Dependencies,
  decision: ProtectionDecision & { action: string; expectedState: ProtectionState },
  apply: (
    transaction: OwnerTransaction,
    protection: ProtectionRow,
    invoice: InvoiceRow,
  ) => Promise<ProtectionRow>,
): Promise<Protection> {
  const { id, expectedState } = decision;
  const { userId } = await getProtectionRow(dependencies.db, { id });
  return runOwnerTransaction(dependencies, userId, async (transaction) => {
    const protection = await getProtectionRow(transaction.db, { id });
    if (protection.state !== expectedState) {
      throw createConflict({
        code: 'already_decided',
        detail: `protectionId ${id} has state ${protection.state}, expected ${expectedState}`,
        userMessage: STATE_MESSAGES[protection.state],
      });
    }
    const invoice = await getInvoiceRow(transaction.db, { userId, id: protection.invoiceId });
    const summary = `${invoice.number} · ${invoice.clientName} · ${formatAmount(protection.coveredCents)}`;
    await recordStaffDecision(transaction, { ...decision, subjectId: id, summary });
    return serializeProtection(await apply(transaction, protection, invoice));
  });
}

export function approveProtection(
  dependencies: Dependencies,
  decision: ProtectionDecision,
): Promise<Protection> {
  return runDecision(
    dependencies,
    { ...decision, action: 'protection_approved', expectedState: 'requested' },
    async (transaction, { id, option }, invoice) => {
      await addInvoiceEvent(transaction, invoice.id, 'protection_approved', OPTION_NAMES[option]);
      const approved = await updateProtection(transaction, id, {
        state: 'approved',
        approvedAt: transaction.now,
      });
      const protection = await fundProtectionIfDue(transaction, approved);
      if (protection.state === 'approved' && protection.guaranteeDate) {
        await notifyOwner(transaction, {
          kind: 'protection',
          title: `${invoice.number} is guaranteed`,
          body: `If ${invoice.clientName} hasn't paid by ${formatLongDate(protection.guaranteeDate)}, we pay you that day.`,
          target: { type: 'invoice', id: invoice.id },
        });
      }
      return protection;
    },
  );
}

/** The owner reads the reason. */
export function rejectProtection(
  dependencies: Dependencies,
  decision: ProtectionDecision,
): Promise<Protection> {
  return runDecision(
    dependencies,
    { ...decision, action: 'protection_rejected', expectedState: 'requested' },
    async (transaction, { id }, invoice) => {
      const rejectionReason = requireReason(decision.reason);
      await addInvoiceEvent(transaction, invoice.id, 'protection_rejected', rejectionReason);
      await notifyOwner(transaction, {
        kind: 'protection',
        title: `We couldn't protect ${invoice.number}`,
        body: `There is no fee, and ${invoice.clientName} can pay as usual. Our reason: ${rejectionReason}`,
        target: { type: 'invoice', id: invoice.id },
      });
      return updateProtection(transaction, id, { state: 'rejected', rejectionReason });
    },
  );
}

export function getWriteOffDate(invoice: Pick<InvoiceRow, 'dueDate'>): string {
  return addDays(invoice.dueDate, POLICY.protection.writeOffOverdueDays);
}

/** Books the unrepaid funding as the platform's loss. The owner keeps the money. */
export function writeOffProtection(
  dependencies: Dependencies,
  decision: ProtectionDecision,
): Promise<Protection> {
  return runDecision(
    dependencies,
    { ...decision, action: 'funding_written_off', expectedState: 'funded' },
    async (transaction, { id, outstandingCents: amountCents }, invoice) => {
      requireReason(decision.reason);
      const writeOffDate = getWriteOffDate(invoice);
      if (transaction.today < writeOffDate) {
        throw createConflict({
          code: 'write_off_too_early',
          detail: `today (${transaction.today}) is before writeOffDate (${writeOffDate}) for protectionId ${id}`,
          userMessage: `This invoice can be written off from ${formatLongDate(writeOffDate)}.`,
        });
      }
      await postEntry(transaction, {
        entryKey: `protection:${id}:write-off`,
        postings: [
          { source: 'protection_loss', destination: 'protection_receivable', amountCents },
        ],
      });
      return updateProtection(transaction, id, {
        state: 'written_off',
        writtenOffAt: transaction.now,
      });
    },
  );
}
