import { eq } from 'drizzle-orm';
import { formatAmount } from '@shared/amounts';
import type { Database } from '@/db/database';
import { listRefundRows } from '@/modules/charges/charges';
import type { Charge } from '@/modules/charges/schemas';
import { savedMethods } from '@/modules/charges/tables';
import type { InvoiceEventKind } from '@/modules/invoices/tables';
import { listInvoiceEvents } from '@/modules/invoices/timeline';
import type { PaymentEvent } from '@/web/documents/payment-timeline';
import { REASON_GUIDANCE } from './reasons';
import type { DisputeRow } from './tables';

/** The client's bank reads the timeline, so protection and the owner's bookkeeping stay out of it. */
const INVOICE_EVENT_TITLES: Partial<Record<InvoiceEventKind, string>> = {
  sent: 'Invoice emailed to the client',
  resent: 'Invoice emailed again',
  viewed: 'Client opened the invoice',
  reminded: 'Payment reminder emailed',
};

async function listInvoiceDeliveries(db: Database, invoiceId: string): Promise<PaymentEvent[]> {
  return (await listInvoiceEvents(db, invoiceId)).flatMap(({ kind, detail, occurredAt }) => {
    const title = INVOICE_EVENT_TITLES[kind];
    return title ? [{ title, detail, occurredAt }] : [];
  });
}

async function listConsents(db: Database, charge: Charge): Promise<PaymentEvent[]> {
  const methods = await db
    .select()
    .from(savedMethods)
    .where(eq(savedMethods.clientId, charge.clientId));
  return methods
    .filter((method) => method.consentedAt <= charge.createdAt)
    .map(({ brand, last4, consentText, consentedAt }) => ({
      title: `Client saved ${brand} ending in ${last4}`,
      detail: `Agreed to: “${consentText}”`,
      occurredAt: consentedAt,
    }));
}

async function listRefunds(db: Database, charge: Charge): Promise<PaymentEvent[]> {
  return (await listRefundRows(db, charge.id))
    .filter((refund) => refund.status === 'succeeded')
    .map((refund) => ({
      title: `${formatAmount(refund.amountCents, charge.currency)} refunded`,
      detail: null,
      occurredAt: refund.createdAt,
    }));
}

/** What happened between the owner and the client around a disputed charge, oldest first. */
export async function listPaymentEvents(
  db: Database,
  charge: Charge,
  dispute: DisputeRow,
): Promise<PaymentEvent[]> {
  const readerSuffix = charge.method === 'card_present' ? ', presented in person' : '';
  const events = [
    ...(charge.invoiceId ? await listInvoiceDeliveries(db, charge.invoiceId) : []),
    ...(await listConsents(db, charge)),
    {
      title: `Client paid ${formatAmount(charge.amountCents, charge.currency)}`,
      detail: `${charge.methodLabel}${readerSuffix}`,
      occurredAt: charge.createdAt,
    },
    ...(await listRefunds(db, charge)),
    {
      title: 'Dispute opened',
      detail: REASON_GUIDANCE[dispute.reason].title,
      occurredAt: dispute.createdAt,
    },
  ];
  return events.toSorted((a, b) => a.occurredAt.getTime() - b.occurredAt.getTime());
}
