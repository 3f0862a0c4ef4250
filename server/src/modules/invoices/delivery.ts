import { formatAmount } from '@shared/amounts';
import { isInvoiceOpen } from '@shared/invoice-rules';
import { formatLongDate } from '@/dates';
import type { Dependencies } from '@/dependencies';
import { defineJob } from '@/jobs/job';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import type { MailMessage } from '@/mail/mailer';
import { renderMail, type Mail } from '@/mail/template';
import { getClientRow } from '@/modules/clients/clients';
import { notifyOwner } from '@/modules/notifications/notifications';
import { getInvoiceFileName, renderInvoicePdf } from './documents';
import {
  buildPayLink,
  calculateAmountDueCents,
  getInvoiceRow,
  updateInvoiceRow,
} from './invoice-rows';
import type { InvoiceRow } from './tables';
import { addInvoiceEvent } from './timeline';

export type DeliveryKind = 'sent' | 'resent' | 'reminded';

function buildInvoiceMail(invoice: InvoiceRow, kind: DeliveryKind, payLink: string): Mail {
  const { number, businessName, currency } = invoice;
  const dueDate = formatLongDate(invoice.dueDate);
  const duePhrase = invoice.status === 'overdue' ? `was due ${dueDate}` : `is due ${dueDate}`;
  const isReminder = kind === 'reminded';
  const rows = [
    { label: 'Billed to', value: invoice.clientName },
    { label: 'PO number', value: invoice.poNumber ?? '' },
    { label: 'Total', value: formatAmount(invoice.totalCents, currency) },
    { label: 'Paid', value: invoice.paidCents ? formatAmount(invoice.paidCents, currency) : '' },
  ];
  return {
    to: invoice.clientEmail,
    onBehalfOf: { name: businessName, email: invoice.businessEmail },
    subject: isReminder
      ? `Reminder: invoice ${number} from ${businessName} ${duePhrase}`
      : `Invoice ${number} from ${businessName}`,
    heading: isReminder ? `A reminder about invoice ${number}` : `Invoice ${number}`,
    highlight: formatAmount(calculateAmountDueCents(invoice), currency),
    paragraphs: [`Payment ${duePhrase}.`, invoice.notes ?? ''].filter(Boolean),
    rows: rows.filter((row) => row.value),
    action: { label: 'View and pay', url: payLink },
  };
}

/** The link matters more than the attachment, so a rendering failure only drops the attachment. */
async function renderAttachments(
  dependencies: Dependencies,
  invoice: InvoiceRow,
): Promise<MailMessage['attachments']> {
  try {
    const content = await renderInvoicePdf(dependencies, invoice);
    return [{ filename: getInvoiceFileName(invoice), content }];
  } catch (error) {
    dependencies.logger.error({ err: error, invoiceId: invoice.id }, 'invoice PDF failed');
    return [];
  }
}

/** A 5xx reply to the recipient or the message. One to our own login or sender is ours to fix. */
function isPermanentRefusal(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
}

async function reportRefusal(transaction: OwnerTransaction, invoice: InvoiceRow): Promise<void> {
  await addInvoiceEvent(transaction, invoice.id, 'delivery_failed', invoice.clientEmail);
  await notifyOwner(transaction, {
    kind: 'invoices',
    title: `${invoice.number} didn't reach ${invoice.clientName}`,
    body: `Email to ${invoice.clientEmail} was refused. Check the address and send it again, or share the link.`,
    target: { type: 'invoice', id: invoice.id },
  });
}

export const deliverInvoiceJob = defineJob<{ userId: string; id: string; kind: DeliveryKind }>(
  'deliver_invoice',
  async (dependencies, { userId, id, kind }) => {
    const invoice = await getInvoiceRow(dependencies.db, { userId, id });
    // The invoice may have been paid or voided while the job waited.
    if (!isInvoiceOpen(invoice)) return;

    const mail = buildInvoiceMail(invoice, kind, buildPayLink(dependencies.config, invoice));
    const attachments = await renderAttachments(dependencies, invoice);
    try {
      await dependencies.mailer.send({ ...renderMail(mail), attachments });
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
      await runOwnerTransaction(dependencies, userId, (transaction) =>
        reportRefusal(transaction, invoice),
      );
    }
  },
);

/** Queues an e-mail to the client's current address, so that a corrected address takes effect. */
export async function enqueueDelivery(
  transaction: OwnerTransaction,
  invoice: InvoiceRow,
  kind: DeliveryKind,
): Promise<void> {
  const { db, userId } = transaction;
  const { email } = await getClientRow(db, { userId, id: invoice.clientId });
  if (email !== invoice.clientEmail) {
    await updateInvoiceRow(transaction, invoice.id, { clientEmail: email });
  }
  await addInvoiceEvent(transaction, invoice.id, kind, email);
  await deliverInvoiceJob.enqueue(db, { userId, id: invoice.id, kind });
}
