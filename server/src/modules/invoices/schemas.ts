import { z } from 'zod';
import { hasAtMostDecimals } from '@shared/decimals';
import { INVOICE_LIMITS } from '@shared/invoice-rules';
import { QUANTITY_DECIMAL_COUNT, TAX_RATE_DECIMAL_COUNT } from '@shared/invoice-totals';
import { LIMITS } from '@shared/limits';
import {
  createMultilineTextField,
  createTextField,
  currencyField,
  dateField,
  idField,
  instantField,
} from '@/http/fields';
import { pageQuerySchema } from '@/http/pagination';
import { INTERVALS } from '@/intervals';
import { PROTECTION_OPTIONS, PROTECTION_STATES } from '@/modules/protections/tables';
import { INVOICE_EVENT_KINDS, INVOICE_STATUSES, RECURRENCES } from './tables';

function createDecimalField(maximum: number, decimalCount: number): z.ZodNumber {
  return z
    .number()
    .max(maximum)
    .refine(
      (value) => hasAtMostDecimals(value, decimalCount),
      `Use ${decimalCount} decimals or fewer.`,
    );
}

const statusField = z.enum(INVOICE_STATUSES).meta({ id: 'InvoiceStatus' });
const recurrenceField = z.enum(RECURRENCES).meta({ id: 'Recurrence' });

const invoiceItemSchema = z
  .object({
    desc: createMultilineTextField(LIMITS.lineDescriptionLength).min(1),
    qty: createDecimalField(INVOICE_LIMITS.quantity, QUANTITY_DECIMAL_COUNT).positive(),
    unitCents: z.int().min(0),
  })
  .meta({ id: 'InvoiceItem' });

export const invoiceInputSchema = z
  .object({
    clientId: idField,
    items: z.array(invoiceItemSchema).min(1, 'Add at least one line.').max(LIMITS.invoiceLineCount),
    currency: currencyField,
    dueDate: dateField,
    notes: createMultilineTextField(LIMITS.notesLength).nullish(),
    recurring: recurrenceField.nullish(),
    discountCents: z.int().min(0).nullish(),
    taxRatePercent: createDecimalField(INVOICE_LIMITS.taxRatePercent, TAX_RATE_DECIMAL_COUNT)
      .min(0)
      .nullish(),
    poNumber: createTextField(INVOICE_LIMITS.poNumberLength).nullish(),
    wantsProtection: z.boolean().optional(),
  })
  .meta({ id: 'InvoiceInput' });

export type InvoiceInput = z.output<typeof invoiceInputSchema>;

export const draftIdField = idField
  .optional()
  .meta({ description: 'Chosen by the caller, so that a repeated request makes one draft.' });

export const newInvoiceSchema = invoiceInputSchema
  .extend({ id: draftIdField })
  .meta({ id: 'NewInvoice' });

export type NewInvoice = z.output<typeof newInvoiceSchema>;

export const invoiceQuerySchema = pageQuerySchema.extend({
  status: statusField.optional(),
  clientId: idField.optional(),
  query: createTextField(LIMITS.nameLength).optional(),
});

export type InvoiceQuery = z.output<typeof invoiceQuerySchema>;

export const invoiceEventSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(INVOICE_EVENT_KINDS),
    detail: z.string().nullable(),
    occurredAt: instantField,
  })
  .meta({ id: 'InvoiceEvent' });

export type InvoiceEvent = z.infer<typeof invoiceEventSchema>;

const invoiceProtectionSchema = z
  .object({
    option: z.enum(PROTECTION_OPTIONS),
    state: z.enum(PROTECTION_STATES),
    guaranteeDate: z.iso.date().nullable(),
  })
  .meta({ id: 'InvoiceProtection' });

const invoiceSeriesSchema = z
  .object({
    interval: z.enum(INTERVALS),
    nextRunDate: z.iso.date().nullable().meta({ description: 'Null once the series is stopped.' }),
    templateInvoiceId: z.uuid(),
  })
  .meta({ id: 'InvoiceSeries' });

/** A list row. It leaves out the lines and notes, which can be hundreds of kilobytes. */
export const invoiceListItemSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    clientId: z.uuid(),
    clientName: z.string(),
    number: z.string().nullable(),
    status: statusField,
    currency: currencyField,
    subtotalCents: z.int(),
    totalCents: z.int(),
    totalUsdCents: z.int(),
    paidCents: z.int(),
    amountDueCents: z.int(),
    isPaymentProcessing: z.boolean(),
    recurring: recurrenceField,
    issueDate: z.iso.date().nullable(),
    dueDate: z.iso.date(),
    sentAt: instantField.nullable(),
    viewedAt: instantField.nullable(),
    paidAt: instantField.nullable(),
    listedAt: instantField,
    protectionId: z.uuid().nullable(),
    protection: z.union([invoiceProtectionSchema, z.null()]),
  })
  .meta({ id: 'InvoiceListItem' });

export type InvoiceListItem = z.infer<typeof invoiceListItemSchema>;

export const invoiceSchema = z
  .object({
    ...invoiceListItemSchema.shape,
    clientEmail: z.string(),
    items: z.array(invoiceItemSchema),
    discountCents: z.int(),
    taxRatePercent: z.number(),
    taxCents: z.int(),
    poNumber: z.string().nullable(),
    notes: z.string().nullable(),
    wantsProtection: z.boolean(),
    remindersEnabled: z.boolean(),
    nextReminderDate: z.iso.date().nullable(),
    paymentLink: z.string().nullable(),
    pdfUri: z.string(),
    replacedById: z.uuid().nullable(),
    series: z.union([invoiceSeriesSchema, z.null()]),
    timeline: z.array(invoiceEventSchema),
    createdAt: instantField,
  })
  .meta({ id: 'Invoice' });

export type Invoice = z.infer<typeof invoiceSchema>;

export const openInvoicesSchema = z
  .object({
    count: z.int(),
    overdueCount: z.int(),
    amountDueUsdCents: z.int(),
  })
  .meta({ id: 'OpenInvoices' });

export type OpenInvoices = z.infer<typeof openInvoicesSchema>;

export const invoiceSummarySchema = z
  .object({
    counts: z
      .object({ draft: z.int(), sent: z.int(), paid: z.int(), overdue: z.int(), void: z.int() })
      .meta({ description: 'The counts of draft, paid and void invoices stop at 100.' }),
    amountDueUsdCents: z.int(),
    paidByMonth: z
      .array(z.object({ month: z.string(), totalUsdCents: z.int() }))
      .meta({ description: 'The last six months as YYYY-MM, oldest first.' }),
  })
  .meta({ id: 'InvoiceSummary' });

export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;
