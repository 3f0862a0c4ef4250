import { eq } from 'drizzle-orm';
import { isInvoiceOpen } from '@shared/invoice-rules';
import { getLocalDate } from '@/dates';
import type { Dependencies } from '@/dependencies';
import { getClientRow } from '@/modules/clients/clients';
import { logos } from '@/modules/users/tables';
import { getUserRow } from '@/modules/users/users';
import { renderInvoiceDocument } from '@/web/documents/invoice';
import { buildInvoiceParties } from './drafts';
import { buildPayLink, calculateAmountDueCents } from './invoice-rows';
import type { InvoiceRow } from './tables';

/** A draft shows the details that sending it now would freeze. */
export async function renderInvoiceHtml(
  { db, config, clock }: Dependencies,
  invoice: InvoiceRow,
): Promise<string> {
  const { userId, clientId } = invoice;
  const [owner, client, [logo]] = await Promise.all([
    getUserRow(db, userId),
    getClientRow(db, { userId, id: clientId }),
    db.select().from(logos).where(eq(logos.userId, userId)),
  ]);
  return renderInvoiceDocument({
    invoice:
      invoice.status === 'draft' ? { ...invoice, ...buildInvoiceParties(owner, client) } : invoice,
    issueDate: invoice.issueDate ?? getLocalDate(clock.now(), owner.timeZone),
    amountDueCents: calculateAmountDueCents(invoice),
    logoDataUri: logo ? `data:${logo.contentType};base64,${logo.content.toString('base64')}` : null,
    payLink: isInvoiceOpen(invoice) ? buildPayLink(config, invoice) : null,
    isDemo: config.isDemo,
  });
}

/** Uses the pool and Chromium, so call it with no transaction open. */
export async function renderInvoicePdf(
  dependencies: Dependencies,
  invoice: InvoiceRow,
): Promise<Buffer> {
  return dependencies.pdfRenderer.render(await renderInvoiceHtml(dependencies, invoice));
}

export function getInvoiceFileName(invoice: Pick<InvoiceRow, 'number'>): string {
  return `${invoice.number ?? 'Draft invoice'}.pdf`;
}
