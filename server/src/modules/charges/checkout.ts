import { formatAmount } from '@shared/amounts';
import type { Dependencies } from '@/dependencies';
import { createConflict, createRefusal } from '@/http/problem';
import { INTERVAL_UNITS, type Interval } from '@/intervals';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { beginOnlinePayment } from '@/modules/invoice-payments/online-payments';
import type { InvoiceRow } from '@/modules/invoices/tables';
import { notifyOwner } from '@/modules/notifications/notifications';
import type { UserRow } from '@/modules/users/tables';
import { getBusinessName } from '@/modules/users/users';
import { formatMethodLabel, getCharge } from './charges';
import { createCharge, runCharge } from './creation';
import { getPaymentRequest, updatePaymentRequest } from './payment-requests';
import { resolveHostedMethod, saveMethod, type HostedMethod } from './saved-methods';
import type { Charge, CheckoutInput, PaymentRequest } from './schemas';
import type { PaymentRequestRow } from './tables';

type RequestTerms = Pick<PaymentRequest, 'amountCents' | 'interval'>;

/** Creates a plan and returns the id of its first charge. Plans are a higher module. */
export type StartPlan = (
  transaction: OwnerTransaction,
  terms: {
    clientId: string;
    amountCents: number;
    interval: Interval;
    description?: string;
  },
) => Promise<string>;

/** The sentence beside the consent box, which is also the sentence that is recorded. */
export function buildConsentText(owner: UserRow, terms?: RequestTerms): string {
  const businessName = getBusinessName(owner);
  if (!terms?.interval || !terms.amountCents) {
    return `Save this payment method. ${businessName} may charge it for future payments that I agree to, including recurring ones.`;
  }
  return `${businessName} may save this payment method and charge it ${formatAmount(terms.amountCents)} today and every ${INTERVAL_UNITS[terms.interval]} until I cancel, and for other payments that I agree to.`;
}

/** A link that starts a plan or only saves a method has no use without consent. */
export function isConsentRequired({ amountCents, interval }: RequestTerms): boolean {
  return amountCents === null || interval !== null;
}

function assertShownAmount(shownCents: number, amountDueCents: number): void {
  if (shownCents === amountDueCents) return;
  throw createConflict({
    code: 'amount_changed',
    detail: `amountCents (${shownCents}) differs from amountDueCents (${amountDueCents})`,
    userMessage: 'The amount due has changed. You have not been charged.',
  });
}

/** The client pays what is due on an invoice. A decline resolves to a failed charge. */
export async function checkOutInvoice(
  dependencies: Dependencies,
  { id: invoiceId, userId }: InvoiceRow,
  input: CheckoutInput,
): Promise<Charge> {
  const source = await resolveHostedMethod(dependencies, input.token);
  const { id } = await runOwnerTransaction(dependencies, userId, async (transaction) => {
    const { invoice, amountDueCents } = await beginOnlinePayment(transaction, invoiceId);
    assertShownAmount(input.amountCents, amountDueCents);
    return createCharge(transaction, {
      source,
      invoiceId,
      clientId: invoice.clientId,
      amountCents: amountDueCents,
      currency: invoice.currency,
      consentText: input.hasConsent ? buildConsentText(transaction.owner) : undefined,
    });
  });
  await runCharge(dependencies, id);
  return getCharge(dependencies.db, { userId, id });
}

/** A declined card must not replace a working one, or start a plan. */
async function assertSavable({ providers }: Dependencies, input: CheckoutInput): Promise<void> {
  if (!input.hasConsent) {
    throw createRefusal({
      code: 'consent_required',
      detail: 'hasConsent must be true to save a payment method',
      userMessage: 'Check the box to give your permission.',
      field: 'hasConsent',
    });
  }
  const declineReason = await providers.cardProcessor.verifyMethod(input.token);
  if (declineReason) {
    throw createRefusal({
      code: 'declined',
      detail: 'cardProcessor declined to verify token',
      userMessage: declineReason,
    });
  }
}

/** Returns the id of the charge that the request causes, if it causes one. */
async function fulfillRequest(
  transaction: OwnerTransaction,
  request: PaymentRequest,
  params: { source: HostedMethod; hasConsent: boolean; startPlan: StartPlan },
): Promise<string | undefined> {
  const { clientId, amountCents, interval } = request;
  const { source, hasConsent, startPlan } = params;
  const description = request.description ?? undefined;
  const consentText = buildConsentText(transaction.owner, request);
  if (amountCents && !interval) {
    const charge = await createCharge(transaction, {
      clientId,
      amountCents,
      description,
      source,
      consentText: hasConsent ? consentText : undefined,
    });
    return charge.id;
  }

  await saveMethod(transaction, { clientId, source, consentText });
  if (amountCents && interval) {
    return startPlan(transaction, { clientId, amountCents, interval, description });
  }
  await notifyOwner(transaction, {
    kind: 'payments',
    title: `${request.clientName} saved a payment method`,
    body: `You can now charge ${formatMethodLabel(source)}, once or on a plan.`,
  });
  return undefined;
}

/** The client submits a payment request's page. Resolves to null when nothing is charged. */
export async function checkOutRequest(
  dependencies: Dependencies,
  row: PaymentRequestRow,
  { startPlan, ...input }: CheckoutInput & { startPlan: StartPlan },
): Promise<Charge | null> {
  const { userId } = row;
  const source = await resolveHostedMethod(dependencies, input.token);
  if (isConsentRequired(row)) await assertSavable(dependencies, input);

  const chargeId = await runOwnerTransaction(dependencies, userId, async (transaction) => {
    const request = await getPaymentRequest(transaction, row.id);
    if (request.status !== 'open') {
      throw createConflict({
        code: 'request_closed',
        detail: `paymentRequestId ${row.id} is ${request.status}`,
        userMessage: 'This link is no longer open. You have not been charged.',
      });
    }
    assertShownAmount(input.amountCents, request.amountCents ?? 0);
    const id = await fulfillRequest(transaction, request, { ...input, source, startPlan });
    await updatePaymentRequest(transaction, row.id, { chargeId: id, completedAt: transaction.now });
    return id;
  });
  if (!chargeId) return null;
  await runCharge(dependencies, chargeId);
  return getCharge(dependencies.db, { userId, id: chargeId });
}
