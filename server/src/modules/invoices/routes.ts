import { z } from 'zod';
import type { Dependencies } from '@/dependencies';
import { idParamsSchema } from '@/http/fields';
import { createPageSchema } from '@/http/pagination';
import { defineFileRoute, defineRoute } from '@/http/route';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { exportInvoicesCsv } from './csv-export';
import { getInvoiceFileName, renderInvoiceHtml, renderInvoicePdf } from './documents';
import { deleteDraft, duplicateInvoice, saveDraft, updateDraft } from './drafts';
import { getInvoiceRow } from './invoice-rows';
import { getInvoice } from './invoices';
import { listInvoices } from './list';
import {
  draftIdField,
  invoiceInputSchema,
  invoiceListItemSchema,
  invoiceQuerySchema,
  invoiceSchema,
  invoiceSummarySchema,
  newInvoiceSchema,
  type Invoice,
} from './schemas';
import { resendInvoice, sendInvoice } from './sending';
import { stopSeries } from './series';
import { updateInvoicePayment } from './status';
import { getInvoiceSummary } from './summary';

/** Runs `change` under the owner lock, and returns the invoice that it names. */
function changeInvoice(
  { dependencies, userId }: { dependencies: Dependencies; userId: string },
  change: (transaction: OwnerTransaction) => Promise<{ id: string }>,
): Promise<Invoice> {
  return runOwnerTransaction(dependencies, userId, async (transaction) => {
    const { id } = await change(transaction);
    return getInvoice(transaction, { userId, id });
  });
}

export const invoiceRoutes = [
  defineRoute({
    operationId: 'listInvoices',
    method: 'get',
    path: '/invoices',
    query: invoiceQuerySchema,
    response: createPageSchema(invoiceListItemSchema),
    handle: ({ dependencies, userId, query }) =>
      listInvoices(dependencies.db, { userId, ...query }),
  }),
  defineRoute({
    operationId: 'getInvoiceSummary',
    method: 'get',
    path: '/invoices/summary',
    response: invoiceSummarySchema,
    handle: ({ dependencies, userId }) => getInvoiceSummary(dependencies, { userId }),
  }),
  defineFileRoute({
    operationId: 'exportInvoices',
    method: 'get',
    path: '/invoices.csv',
    fileContentType: 'text/csv',
    handle: async ({ dependencies, userId }) => ({
      fileName: 'invoices.csv',
      content: await exportInvoicesCsv(dependencies.db, userId),
    }),
  }),
  defineRoute({
    operationId: 'createInvoice',
    method: 'post',
    path: '/invoices',
    status: 201,
    body: newInvoiceSchema,
    response: invoiceSchema,
    handle: (context) =>
      changeInvoice(context, (transaction) => saveDraft(transaction, context.body)),
  }),
  defineRoute({
    operationId: 'getInvoice',
    method: 'get',
    path: '/invoices/:id',
    params: idParamsSchema,
    response: invoiceSchema,
    handle: ({ dependencies, userId, params }) => getInvoice(dependencies, { userId, ...params }),
  }),
  defineRoute({
    operationId: 'updateInvoice',
    method: 'put',
    path: '/invoices/:id',
    params: idParamsSchema,
    body: invoiceInputSchema,
    response: invoiceSchema,
    handle: ({ params, body, ...context }) =>
      changeInvoice(context, (transaction) => updateDraft(transaction, params.id, body)),
  }),
  defineRoute({
    operationId: 'deleteInvoice',
    method: 'delete',
    path: '/invoices/:id',
    params: idParamsSchema,
    handle: ({ dependencies, userId, params }) =>
      runOwnerTransaction(dependencies, userId, (transaction) =>
        deleteDraft(transaction, params.id),
      ),
  }),
  defineRoute({
    operationId: 'duplicateInvoice',
    method: 'post',
    path: '/invoices/:id/duplicate',
    status: 201,
    params: idParamsSchema,
    body: z.object({ draftId: draftIdField }),
    response: invoiceSchema,
    handle: ({ params, body, ...context }) =>
      changeInvoice(context, (transaction) =>
        duplicateInvoice(transaction, params.id, body.draftId),
      ),
  }),
  defineRoute({
    operationId: 'sendInvoice',
    method: 'post',
    path: '/invoices/:id/send',
    params: idParamsSchema,
    response: invoiceSchema,
    handle: ({ dependencies, userId, params }) => sendInvoice(dependencies, { userId, ...params }),
  }),
  defineRoute({
    operationId: 'resendInvoice',
    method: 'post',
    path: '/invoices/:id/resend',
    params: idParamsSchema,
    response: invoiceSchema,
    handle: ({ dependencies, userId, params }) =>
      resendInvoice(dependencies, { userId, ...params }, 'resent'),
  }),
  defineRoute({
    operationId: 'sendInvoiceReminder',
    method: 'post',
    path: '/invoices/:id/remind',
    params: idParamsSchema,
    response: invoiceSchema,
    handle: ({ dependencies, userId, params }) =>
      resendInvoice(dependencies, { userId, ...params }, 'reminded'),
  }),
  defineRoute({
    operationId: 'setInvoiceReminders',
    method: 'put',
    path: '/invoices/:id/reminders',
    params: idParamsSchema,
    body: z.object({ remindersEnabled: z.boolean() }),
    response: invoiceSchema,
    handle: ({ params, body, ...context }) =>
      changeInvoice(context, (transaction) => updateInvoicePayment(transaction, params, body)),
  }),
  defineRoute({
    operationId: 'stopInvoiceSeries',
    method: 'post',
    path: '/invoices/:id/stop-series',
    params: idParamsSchema,
    response: invoiceSchema,
    handle: ({ params, ...context }) =>
      changeInvoice(context, async (transaction) => {
        await stopSeries(transaction, params.id);
        return params;
      }),
  }),
  defineFileRoute({
    operationId: 'getInvoiceHtml',
    method: 'get',
    path: '/invoices/:id/html',
    params: idParamsSchema,
    fileContentType: 'text/html',
    async handle({ dependencies, userId, params }) {
      const invoice = await getInvoiceRow(dependencies.db, { userId, ...params });
      const html = await renderInvoiceHtml(dependencies, invoice);
      return { fileName: 'invoice.html', content: Buffer.from(html) };
    },
  }),
  defineFileRoute({
    operationId: 'getInvoicePdf',
    method: 'get',
    path: '/invoices/:id/pdf',
    params: idParamsSchema,
    fileContentType: 'application/pdf',
    async handle({ dependencies, userId, params }) {
      const invoice = await getInvoiceRow(dependencies.db, { userId, ...params });
      const content = await renderInvoicePdf(dependencies, invoice);
      return { fileName: getInvoiceFileName(invoice), content };
    },
  }),
];
