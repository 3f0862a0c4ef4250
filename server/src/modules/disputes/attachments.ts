import type { Dependencies } from '@/dependencies';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { getCharge } from '@/modules/charges/charges';
import { renderReceiptPdf } from '@/modules/charges/receipt-pdf';
import type { Charge } from '@/modules/charges/schemas';
import { getInvoiceFileName, renderInvoicePdf } from '@/modules/invoices/documents';
import { getInvoiceRow } from '@/modules/invoices/invoice-rows';
import { getBusinessName, getUserRow } from '@/modules/users/users';
import { renderPaymentTimeline } from '@/web/documents/payment-timeline';
import { getDisputeRow } from './disputes';
import { listPaymentEvents } from './payment-events';
import { evidenceFiles, type EvidenceFileRow } from './tables';

/** Attaches the invoice, if there is one, the receipt and the timeline. Each renders when first read. */
export async function attachDocuments(
  { db, userId, now }: OwnerTransaction,
  disputeId: string,
  charge: Charge,
): Promise<void> {
  const documents: Pick<EvidenceFileRow, 'kind' | 'fileName'>[] = [
    { kind: 'receipt', fileName: 'Receipt.pdf' },
    { kind: 'timeline', fileName: 'Payment timeline.pdf' },
  ];
  if (charge.invoiceId) {
    const fileName = getInvoiceFileName({ number: charge.invoiceNumber });
    documents.unshift({ kind: 'invoice', fileName });
  }
  const common = { userId, disputeId, contentType: 'application/pdf', createdAt: now };
  await db.insert(evidenceFiles).values(documents.map((document) => ({ ...common, ...document })));
}

/** Uses the pool and Chromium, so call it with no transaction open. */
export async function renderAttachedDocument(
  dependencies: Dependencies,
  { userId, disputeId, kind }: EvidenceFileRow,
): Promise<Buffer> {
  const { db, config, pdfRenderer } = dependencies;
  const dispute = await getDisputeRow(db, { userId, id: disputeId });
  const charge = await getCharge(db, { userId, id: dispute.chargeId });
  if (kind === 'receipt') return renderReceiptPdf(dependencies, { userId, id: charge.id });
  if (kind === 'invoice' && charge.invoiceId) {
    const invoice = await getInvoiceRow(db, { userId, id: charge.invoiceId });
    return renderInvoicePdf(dependencies, invoice);
  }

  const owner = await getUserRow(db, userId);
  return pdfRenderer.render(
    renderPaymentTimeline({
      businessName: getBusinessName(owner),
      clientName: charge.clientName,
      timeZone: owner.timeZone,
      events: await listPaymentEvents(db, charge, dispute),
      isDemo: config.isDemo,
    }),
  );
}
