import { and, eq, isNull } from 'drizzle-orm';
import { convertToUsdCents, formatAmount } from '@shared/amounts';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import type { Mail } from '@/mail/template';
import { creditIncome, reverseIncome } from '@/modules/goals/income';
import {
  applyOnlinePayment,
  cancelOnlinePayment,
  reverseOnlinePayment,
} from '@/modules/invoice-payments/online-payments';
import { buildPayLink, getInvoiceRow } from '@/modules/invoices/invoice-rows';
import { addInvoiceEvent } from '@/modules/invoices/timeline';
import { notifyOwner } from '@/modules/notifications/notifications';
import { calculateProcessingFeeCents } from '@/policy';
import type { ChargeResult } from '@/providers/card-processor';
import { getCharge, updateCharge } from './charges';
import { reportExcessReversal } from './excess-reversals';
import { sendBankFailureNotice, sendReceipt } from './receipts';
import { findSavedMethod, saveMethod } from './saved-methods';
import type { Charge } from './schemas';
import { paymentRequests, type ChargeRow } from './tables';

const DEFAULT_FAILURE_REASON = "The payment didn't go through.";

function getSettlementKey(chargeId: string): string {
  return `charge:${chargeId}:settle`;
}

async function buildInvoiceAction(
  { db, config, userId }: OwnerTransaction,
  { invoiceId }: Charge,
): Promise<Mail['action']> {
  if (!invoiceId) return undefined;
  const invoice = await getInvoiceRow(db, { userId, id: invoiceId });
  return { label: 'View invoice', url: buildPayLink(config, invoice) };
}

/** Posts a charge that has no invoice. The invoice-payments module posts the others. */
async function creditCharge(
  transaction: OwnerTransaction,
  charge: Charge,
  { grossUsdCents, feeCents }: { grossUsdCents: number; feeCents: number },
): Promise<Partial<ChargeRow>> {
  const netCents = grossUsdCents - feeCents;
  const target = { type: 'charge', id: charge.id } as const;
  await creditIncome(
    transaction,
    {
      entryKey: getSettlementKey(charge.id),
      postings: [
        { source: 'processor_clearing', destination: 'available', amountCents: netCents },
        { source: 'processor_clearing', destination: 'fee_revenue', amountCents: feeCents },
      ],
    },
    {
      type: 'card_settlement',
      description: charge.clientName,
      detail: charge.description ?? charge.methodLabel,
      target,
    },
  );
  await notifyOwner(transaction, {
    kind: 'payments',
    title: `${charge.clientName} paid ${formatAmount(charge.amountCents, charge.currency)}`,
    body: `You receive ${formatAmount(netCents)} after the ${formatAmount(feeCents)} fee.`,
    target,
  });
  return { feeCents, netCents };
}

async function saveConsentedMethod(transaction: OwnerTransaction, row: ChargeRow): Promise<void> {
  const { clientId, consentText, method, token, brand, last4 } = row;
  if (!consentText || method === 'card_present' || !brand || !last4) return;
  // A bank payment settles days later, by when the client may have saved another method.
  const currentMethod = await findSavedMethod(transaction, clientId);
  if (currentMethod && currentMethod.consentedAt > row.createdAt) return;
  await saveMethod(transaction, {
    clientId,
    source: { method, token, brand, last4 },
    consentText,
    consentedAt: row.createdAt,
  });
}

async function settleCharge(
  transaction: OwnerTransaction,
  charge: Charge,
  usdRate: number,
): Promise<void> {
  const { id, invoiceId, amountCents } = charge;
  const grossUsdCents = convertToUsdCents(amountCents, charge.currency, usdRate);
  const usdAmounts = {
    grossUsdCents,
    feeCents: calculateProcessingFeeCents(grossUsdCents, charge.method),
  };
  const distribution = invoiceId
    ? await applyOnlinePayment(transaction, {
        ...usdAmounts,
        invoiceId,
        amountCents,
        chargeId: id,
        initiatedAt: charge.createdAt,
      })
    : await creditCharge(transaction, charge, usdAmounts);
  const row = await updateCharge(transaction, id, {
    ...distribution,
    grossUsdCents,
    status: 'succeeded',
    settlementRate: usdRate,
    settledAt: transaction.now,
  });
  await saveConsentedMethod(transaction, row);
  await sendReceipt(
    transaction,
    { ...charge, settledAt: row.settledAt },
    {
      action: await buildInvoiceAction(transaction, charge),
      secondaryAction: row.receiptAction ?? undefined,
    },
  );
}

async function failCharge(
  transaction: OwnerTransaction,
  charge: Charge,
  { status, failureReason = DEFAULT_FAILURE_REASON }: ChargeResult,
): Promise<void> {
  const { id, invoiceId } = charge;
  const isReturned = status === 'returned';
  const target = { type: 'charge', id } as const;
  await updateCharge(transaction, id, {
    status: 'failed',
    failureReason,
    returnedAt: isReturned ? transaction.now : null,
  });
  await transaction.db
    .update(paymentRequests)
    .set({ completedAt: null })
    .where(and(eq(paymentRequests.chargeId, id), isNull(paymentRequests.interval)));

  if (invoiceId && isReturned) await reverseOnlinePayment(transaction, { invoiceId, chargeId: id });
  else if (invoiceId) await cancelOnlinePayment(transaction, invoiceId, failureReason);
  else if (isReturned) {
    await reverseIncome(transaction, getSettlementKey(id), {
      type: 'reversal',
      description: charge.clientName,
      detail: 'Bank payment returned',
      target,
    });
  }

  if (isReturned) await reportExcessReversal(transaction, id);

  // A card's decline shows on the spot. A bank answers days later, when nobody is watching.
  if (charge.method !== 'bank') return;
  const action = await buildInvoiceAction(transaction, charge);
  await sendBankFailureNotice(transaction, { ...charge, failureReason }, action);
  await notifyOwner(transaction, {
    kind: 'payments',
    title: `${charge.clientName}'s bank payment ${isReturned ? 'was returned' : 'failed'}`,
    body: `${formatAmount(charge.amountCents, charge.currency)} was not paid. ${failureReason}`,
    target,
  });
}

/** Applies one new status of a charge's operation. */
export async function applyChargeResult(
  transaction: OwnerTransaction,
  chargeId: string,
  result: ChargeResult,
): Promise<void> {
  const { db, userId } = transaction;
  const { providerRef, instrument } = result;
  await updateCharge(transaction, chargeId, { providerRef, ...instrument });
  const charge = await getCharge(db, { userId, id: chargeId });
  if (result.status === 'succeeded') return settleCharge(transaction, charge, result.usdRate);
  if (result.status !== 'processing') return failCharge(transaction, charge, result);
  if (charge.invoiceId) {
    const detail = `${formatAmount(charge.amountCents, charge.currency)} from ${charge.methodLabel}`;
    await addInvoiceEvent(transaction, charge.invoiceId, 'payment_processing', detail);
  }
}
