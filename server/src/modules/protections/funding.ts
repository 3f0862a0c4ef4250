import { and, eq } from 'drizzle-orm';
import { formatAmount, prorateCents } from '@shared/amounts';
import { isLocalDateReached, type DueWork } from '@/jobs/due-work';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { creditIncome } from '@/modules/goals/income';
import { calculateAmountDueCents, getInvoiceRow } from '@/modules/invoices/invoice-rows';
import type { InvoiceRow } from '@/modules/invoices/tables';
import { addInvoiceEvent } from '@/modules/invoices/timeline';
import { notifyOwner } from '@/modules/notifications/notifications';
import { users } from '@/modules/users/tables';
import { applyBasisPoints } from '@/policy';
import { getProtectionRow, updateProtection } from './protections';
import { protections, type ProtectionRow } from './tables';

interface Funding {
  fundedInvoiceCents: number;
  fundedCents: number;
  feeCents: number;
}

/**
 * Funding pays what is unpaid, up to the covered amount, at the frozen exchange rate. Fund now
 * charges its rate on that amount. The guarantee's fee is fixed: it is due even without funding.
 */
export function calculateFunding(protection: ProtectionRow, invoice: InvoiceRow): Funding {
  const { coveredCents, coveredInvoiceCents } = protection;
  const fundedInvoiceCents = Math.min(calculateAmountDueCents(invoice), coveredInvoiceCents);
  const fundedCents = prorateCents(coveredCents, fundedInvoiceCents, coveredInvoiceCents);
  const feeCents =
    protection.option === 'immediate'
      ? applyBasisPoints(fundedCents, protection.feeBasisPoints)
      : protection.feeCents;
  return { fundedInvoiceCents, fundedCents, feeCents };
}

/** The guarantee's fixed fee can exceed the small rest of a part-paid invoice. */
function describeFunding(amounts: {
  fundedCents: number;
  feeCents: number;
  dueFeeCents: number;
}): string {
  const { fundedCents, feeCents, dueFeeCents } = amounts;
  const fee = `the ${formatAmount(feeCents)} fee`;
  if (fundedCents < dueFeeCents) return `${formatAmount(fundedCents)} toward ${fee}`;
  return `${formatAmount(fundedCents - dueFeeCents)} after ${fee}`;
}

/** Funds an approved protection whose date has come. Returns any other protection unchanged. */
export async function fundProtectionIfDue(
  transaction: OwnerTransaction,
  protection: ProtectionRow,
): Promise<ProtectionRow> {
  const { db, userId, now, today } = transaction;
  const isDateReached = protection.guaranteeDate === null || protection.guaranteeDate <= today;
  if (protection.state !== 'approved' || !isDateReached) return protection;

  const invoice = await getInvoiceRow(db, { userId, id: protection.invoiceId });
  const { fundedInvoiceCents, fundedCents, feeCents } = calculateFunding(protection, invoice);
  const dueFeeCents = protection.isFeeCollected ? 0 : feeCents;
  const target = { type: 'invoice', id: invoice.id } as const;
  await creditIncome(
    transaction,
    {
      entryKey: `protection:${protection.id}:fund`,
      postings: [
        { source: 'protection_receivable', destination: 'available', amountCents: fundedCents },
        { source: 'available', destination: 'fee_revenue', amountCents: dueFeeCents },
      ],
    },
    {
      type: 'protection_funding',
      description: invoice.clientName,
      detail: `${invoice.number} funded`,
      target,
    },
  );

  const summary = describeFunding({ fundedCents, feeCents, dueFeeCents });
  await addInvoiceEvent(transaction, invoice.id, 'funded', summary);
  await notifyOwner(transaction, {
    kind: 'protection',
    title: `We funded ${invoice.number}`,
    body: `You received ${summary}. When ${invoice.clientName} pays, that payment repays us.`,
    target,
  });
  return updateProtection(transaction, protection.id, {
    state: 'funded',
    fundedAt: now,
    fundedCents,
    feeCents,
    isFeeCollected: true,
    outstandingInvoiceCents: fundedInvoiceCents,
    outstandingCents: fundedCents,
  });
}

export const guaranteeFundingWork: DueWork = {
  name: 'fund_guarantees',
  listDue: (db, { now, limit }) =>
    db
      .select({ id: protections.id, userId: protections.userId })
      .from(protections)
      .innerJoin(users, eq(users.id, protections.userId))
      .where(
        and(eq(protections.state, 'approved'), isLocalDateReached(protections.guaranteeDate, now)),
      )
      .limit(limit),
  run: (dependencies, item) =>
    runOwnerTransaction(dependencies, item.userId, async (transaction) => {
      await fundProtectionIfDue(transaction, await getProtectionRow(transaction.db, item));
    }),
};
