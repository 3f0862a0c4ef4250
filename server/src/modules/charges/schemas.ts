import { z } from 'zod';
import { LIMITS } from '@shared/limits';
import {
  amountCentsField,
  createTextField,
  currencyField,
  idField,
  instantField,
} from '@/http/fields';
import { pageQuerySchema } from '@/http/pagination';
import { INTERVALS } from '@/intervals';
import { CHARGE_METHODS, CHARGE_STATUSES, REFUND_STATUSES } from './tables';

const chargeMethodSchema = z.enum(CHARGE_METHODS).meta({ id: 'ChargeMethod' });
const chargeStatusSchema = z.enum(CHARGE_STATUSES).meta({ id: 'ChargeStatus' });
const descriptionField = createTextField(LIMITS.memoLength).optional();

const tokenField = z.string().regex(/^[\x21-\x7e]{1,200}$/);

export const chargeSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    clientId: z.uuid(),
    clientName: z.string(),
    invoiceId: z.uuid().nullable(),
    invoiceNumber: z.string().nullable(),
    planId: z.uuid().nullable(),
    description: z.string().nullable(),
    amountCents: z.int(),
    currency: currencyField,
    method: chargeMethodSchema,
    /** Such as "Visa ··4242". */
    methodLabel: z.string(),
    providerRef: z.string().nullable(),
    status: chargeStatusSchema,
    failureReason: z.string().nullable(),
    settlementRate: z.number().nullable(),
    grossUsdCents: z.int().nullable(),
    feeCents: z.int().nullable(),
    netCents: z.int().nullable(),
    guaranteeFeeCents: z.int(),
    repaidCents: z.int(),
    refundedCents: z.int(),
    createdAt: instantField,
    settledAt: instantField.nullable(),
    returnedAt: instantField.nullable(),
  })
  .meta({ id: 'Charge' });

export const refundSchema = z
  .object({
    id: z.uuid(),
    chargeId: z.uuid(),
    amountCents: z.int(),
    usdCents: z.int(),
    status: z.enum(REFUND_STATUSES),
    failureReason: z.string().nullable(),
    createdAt: instantField,
  })
  .meta({ id: 'Refund' });

export const chargeDetailSchema = chargeSchema
  .extend({
    refunds: z.array(refundSchema),
    refundableCents: z.int(),
    disputeId: z.uuid().nullable(),
  })
  .meta({ id: 'ChargeDetail' });

export const chargeQuerySchema = pageQuerySchema.extend({
  status: chargeStatusSchema.optional(),
  method: chargeMethodSchema.optional(),
  clientId: idField.optional(),
  invoiceId: idField.optional(),
});

export const chargeSummarySchema = z
  .object({
    /** Null while the processor has not yet opened the merchant account. */
    statementDescriptor: z.string().nullable(),
    periodDays: z.int(),
    grossCents: z.int(),
    feeCents: z.int(),
    netCents: z.int(),
    refundedCents: z.int(),
  })
  .meta({ id: 'ChargeSummary' });

export const savedMethodSchema = z
  .object({ method: chargeMethodSchema, label: z.string(), consentedAt: instantField })
  .meta({ id: 'SavedMethod' });

/** What the pay page submits. `amountCents` is the amount that the page showed. */
export const checkoutInputSchema = z.object({
  token: tokenField,
  amountCents: z.int(),
  hasConsent: z.boolean().default(false),
});

export const quoteQuerySchema = z.object({
  clientId: idField,
  amountCents: z.coerce.number().pipe(amountCentsField),
});

const feeQuoteSchema = z.object({ feeCents: z.int(), netCents: z.int() }).meta({ id: 'FeeQuote' });

export const chargeQuoteSchema = z
  .object({
    savedMethod: z.union([savedMethodSchema, z.null()]),
    acceptsBank: z.boolean(),
    fees: z.object({
      card_present: feeQuoteSchema,
      card_not_present: feeQuoteSchema,
      bank: feeQuoteSchema,
    }),
  })
  .meta({ id: 'ChargeQuote' });

export const chargeInputSchema = z
  .object({
    clientId: idField,
    amountCents: amountCentsField,
    description: descriptionField,
    /** Without it, the client's saved method is charged. */
    readerToken: tokenField.optional(),
  })
  .meta({ id: 'ChargeInput' });

export const refundInputSchema = z
  .object({
    /** In the charge's currency. Defaults to all that is left to refund. */
    amountCents: z.int().min(1, 'Enter an amount above zero.').optional(),
  })
  .meta({ id: 'RefundInput' });

export const paymentRequestInputSchema = z
  .object({
    clientId: idField,
    amountCents: amountCentsField.optional(),
    interval: z.enum(INTERVALS).optional(),
    description: descriptionField,
    sendEmail: z.boolean().optional(),
  })
  .refine((input) => !input.interval || input.amountCents, {
    path: ['amountCents'],
    message: 'Enter the amount of each payment.',
  })
  .meta({ id: 'PaymentRequestInput' });

export const paymentRequestSchema = z
  .object({
    id: z.uuid(),
    clientId: z.uuid(),
    clientName: z.string(),
    clientEmail: z.string(),
    amountCents: z.int().nullable(),
    interval: z.enum(INTERVALS).nullable(),
    description: z.string().nullable(),
    url: z.string(),
    status: z.enum(['open', 'completed', 'cancelled', 'expired']),
    chargeId: z.uuid().nullable(),
    createdAt: instantField,
    emailedAt: instantField.nullable(),
    expiresAt: instantField,
  })
  .meta({ id: 'PaymentRequest' });

export type Charge = z.infer<typeof chargeSchema>;
export type ChargeDetail = z.infer<typeof chargeDetailSchema>;
export type ChargeInput = z.infer<typeof chargeInputSchema>;
export type ChargeQuery = z.infer<typeof chargeQuerySchema>;
export type ChargeQuote = z.infer<typeof chargeQuoteSchema>;
export type ChargeSummary = z.infer<typeof chargeSummarySchema>;
export type CheckoutInput = z.infer<typeof checkoutInputSchema>;
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;
export type PaymentRequestInput = z.infer<typeof paymentRequestInputSchema>;
export type Refund = z.infer<typeof refundSchema>;
export type SavedMethod = z.infer<typeof savedMethodSchema>;
