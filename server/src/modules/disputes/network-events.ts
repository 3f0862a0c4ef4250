import { and, eq, ne } from 'drizzle-orm';
import { formatAmount } from '@shared/amounts';
import { formatLongInstant } from '@/dates';
import { getOnlyRow } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { postActivity, type Activity } from '@/modules/accounts/activity';
import { getCharge, setChargeDisputed } from '@/modules/charges/charges';
import { chargeOperation } from '@/modules/charges/creation';
import { reportExcessReversal } from '@/modules/charges/excess-reversals';
import type { Charge } from '@/modules/charges/schemas';
import { reduceOnlinePayment } from '@/modules/invoice-payments/online-payments';
import { POLICY } from '@/policy';
import type { NetworkDispute } from '@/providers/card-disputes';
import { reportDiscrepancy } from '@/providers/discrepancies';
import type { EventHandler } from '@/providers/events';
import { loadOperation } from '@/providers/operations';
import { attachDocuments } from './attachments';
import { calculateRespondBy, getNextActionInstant } from './deadlines';
import { updateDispute } from './disputes';
import { notifyDisputeOwner } from './notices';
import { disputes, type DisputeRow } from './tables';

function buildActivity(dispute: DisputeRow, charge: Charge, detail: string): Activity {
  const target = { type: 'dispute', id: dispute.id } as const;
  return { type: 'dispute', description: charge.clientName, detail, target };
}

async function debitDispute(
  transaction: OwnerTransaction,
  dispute: DisputeRow,
  charge: Charge,
): Promise<void> {
  const { id, amountCents, feeCents } = dispute;
  await postActivity(
    transaction,
    {
      entryKey: `dispute:${id}:open`,
      postings: [{ source: 'available', destination: 'processor_clearing', amountCents }],
    },
    buildActivity(dispute, charge, 'Payment disputed'),
  );
  await postActivity(
    transaction,
    {
      entryKey: `dispute:${id}:fee`,
      postings: [{ source: 'available', destination: 'fee_revenue', amountCents: feeCents }],
    },
    { ...buildActivity(dispute, charge, 'Dispute fee'), type: 'fee' },
  );
}

async function openDispute(
  transaction: OwnerTransaction,
  charge: Charge,
  network: NetworkDispute & { providerRef: string },
): Promise<DisputeRow> {
  const { db, userId, owner, now } = transaction;
  const respondBy = calculateRespondBy(network.evidenceDueAt);
  const dispute = getOnlyRow(
    await db
      .insert(disputes)
      .values({
        userId,
        chargeId: charge.id,
        providerRef: network.providerRef,
        reason: network.reason,
        amountCents: network.amountUsdCents,
        chargeAmountCents: network.amountCents,
        feeCents: POLICY.fees.disputeCents,
        status: 'open',
        respondBy,
        nextActionAt: getNextActionInstant(respondBy, now),
        createdAt: now,
      })
      .returning(),
  );
  await debitDispute(transaction, dispute, charge);
  await setChargeDisputed(transaction, charge.id, true);
  await reportExcessReversal(transaction, charge.id);
  await attachDocuments(transaction, dispute.id, charge);
  await notifyDisputeOwner(transaction, dispute, {
    title: 'A payment was disputed',
    body: `That amount and a ${formatAmount(dispute.feeCents)} fee were taken from your balance. Respond by ${formatLongInstant(respondBy, owner.timeZone)}.`,
  });
  return dispute;
}

async function applyWin(
  transaction: OwnerTransaction,
  dispute: DisputeRow,
  charge: Charge,
): Promise<void> {
  const { id, amountCents } = dispute;
  // Not income: the goals took their share when the charge settled.
  await postActivity(
    transaction,
    {
      entryKey: `dispute:${id}:win`,
      postings: [{ source: 'processor_clearing', destination: 'available', amountCents }],
    },
    buildActivity(dispute, charge, 'Dispute won'),
  );
  const otherDisputeCount = await transaction.db.$count(
    disputes,
    and(eq(disputes.chargeId, charge.id), ne(disputes.status, 'won')),
  );
  await setChargeDisputed(transaction, charge.id, otherDisputeCount > 0);
  await notifyDisputeOwner(transaction, dispute, {
    title: 'You won a dispute',
    body: 'The disputed amount has been returned to you.',
  });
}

async function applyLoss(
  transaction: OwnerTransaction,
  dispute: DisputeRow,
  { id: chargeId, invoiceId }: Charge,
): Promise<void> {
  if (invoiceId) {
    await reduceOnlinePayment(transaction, {
      invoiceId,
      chargeId,
      amountCents: dispute.chargeAmountCents,
      cause: 'dispute_lost',
    });
  }
  await notifyDisputeOwner(transaction, dispute, {
    title: dispute.response === 'accepted' ? 'A dispute is closed' : 'You lost a dispute',
    body: `The money went back to your client.${invoiceId ? ' The invoice is open again.' : ''}`,
  });
}

/** A decision is final. A different, later one goes to staff and moves no money. */
async function applyDecision(
  transaction: OwnerTransaction,
  { dispute, charge, outcome }: { dispute: DisputeRow; charge: Charge; outcome: 'won' | 'lost' },
): Promise<void> {
  if (dispute.status === outcome) return;
  if (dispute.decidedAt) {
    return reportDiscrepancy(transaction, {
      key: `dispute:${dispute.id}:${outcome}`,
      kind: 'contradiction',
      userId: dispute.userId,
      detail: `dispute ${dispute.id} is ${dispute.status}, but the provider reports ${outcome}`,
    });
  }
  const changes = { status: outcome, decidedAt: transaction.now, nextActionAt: null };
  await updateDispute(transaction, dispute.id, changes);
  if (outcome === 'won') await applyWin(transaction, dispute, charge);
  else await applyLoss(transaction, dispute, charge);
}

/** Brings our record up to the network's current state, whichever of its events arrived. */
async function syncDispute(dependencies: Dependencies, providerRef: string): Promise<void> {
  const network = await dependencies.providers.cardProcessor.getDispute(providerRef);
  const { row: operation } = await loadOperation(
    dependencies,
    [chargeOperation],
    network.chargeOperationId,
  );
  // The dispute can arrive before the outcome of its own charge, which must be credited first.
  if (operation.nextCheckAt) await chargeOperation.refresh(dependencies, operation);

  await runOwnerTransaction(dependencies, operation.userId, async (transaction) => {
    const { db, userId } = transaction;
    const charge = await getCharge(db, { userId, id: operation.subjectId });
    const [row] = await db.select().from(disputes).where(eq(disputes.providerRef, providerRef));
    if (!row && (!charge.settledAt || charge.status === 'failed')) {
      return reportDiscrepancy(transaction, {
        key: `dispute:${providerRef}:unsettled_charge`,
        kind: 'contradiction',
        userId,
        detail: `the provider reports dispute ${providerRef}, but charge ${charge.id} is ${charge.status}`,
      });
    }

    const dispute = row ?? (await openDispute(transaction, charge, { ...network, providerRef }));
    if (network.status === 'won' || network.status === 'lost') {
      await applyDecision(transaction, { dispute, charge, outcome: network.status });
    }
  });
}

export const disputeEventHandler: EventHandler = { type: 'dispute', handle: syncDispute };
