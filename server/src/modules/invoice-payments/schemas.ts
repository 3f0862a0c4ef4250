import { z } from 'zod';
import { LIMITS } from '@shared/limits';
import { createTextField, dateField, instantField } from '@/http/fields';
import { OUTSIDE_METHODS, PAYMENT_METHODS } from './tables';

const POSITIVE_AMOUNT_MESSAGE = 'Enter an amount above zero.';

export const invoicePaymentSchema = z
  .object({
    id: z.uuid(),
    invoiceId: z.uuid(),
    method: z.enum(PAYMENT_METHODS),
    chargeId: z.uuid().nullable(),
    amountCents: z.int().meta({ description: "In the invoice's currency, like reducedCents." }),
    reducedCents: z.int().meta({ description: 'Refunded, or lost in a dispute.' }),
    repaidCents: z.int().meta({ description: 'USD that repaid protection funding.' }),
    guaranteeFeeCents: z.int(),
    receivedOn: z.iso.date(),
    note: z.string().nullable(),
    createdAt: instantField,
    reversedAt: instantField.nullable(),
  })
  .meta({ id: 'InvoicePayment' });

export type InvoicePayment = z.infer<typeof invoicePaymentSchema>;

export const outsidePaymentInputSchema = z
  .object({
    amountCents: z.int().min(1, POSITIVE_AMOUNT_MESSAGE),
    method: z.enum(OUTSIDE_METHODS).meta({ id: 'OutsideMethod' }),
    receivedOn: dateField.optional(),
    note: createTextField(LIMITS.memoLength).optional(),
    confirmedDebitCents: z
      .int()
      .optional()
      .meta({ description: "The preview's debitCents. Required on a funded invoice." }),
  })
  .meta({ id: 'OutsidePaymentInput' });

export type OutsidePaymentInput = z.output<typeof outsidePaymentInputSchema>;

export const previewQuerySchema = z.object({
  amountCents: z.coerce.number().int().min(1, POSITIVE_AMOUNT_MESSAGE),
});

export const paymentPreviewSchema = z
  .object({
    remainingCents: z
      .int()
      .meta({ description: "Still due afterwards, in the invoice's currency." }),
    repaidCents: z.int(),
    guaranteeFeeCents: z.int(),
    debitCents: z.int().meta({ description: 'repaidCents plus guaranteeFeeCents.' }),
    availableAfterCents: z.int(),
  })
  .meta({ id: 'OutsidePaymentPreview' });

export type PaymentPreview = z.infer<typeof paymentPreviewSchema>;

export const voidInputSchema = z.object({
  reissue: z
    .boolean()
    .optional()
    .meta({ description: "Also copies the invoice to a draft: the result's replacedById." }),
});

const FUTURE_SERVICES = ['credit_line', 'client_pay_later'] as const;

const futureServiceField = z.enum(FUTURE_SERVICES).meta({ id: 'FutureService' });

const milestoneSchema = z
  .object({
    service: futureServiceField,
    requiredProtectedCount: z.int(),
    requiredOnTimeRate: z.number(),
  })
  .meta({ id: 'CreditMilestone' });

export const creditProfileSchema = z
  .object({
    userId: z.uuid(),
    protectedCount: z.int(),
    paidCount: z.int().meta({ description: 'Invoices paid through Paidwick.' }),
    onTimeCount: z.int(),
    onTimeRate: z.number().meta({ description: 'From 0 to 1. It is 0 while paidCount is 0.' }),
    eligibleFlags: z.array(futureServiceField),
    milestones: z.array(milestoneSchema),
  })
  .meta({ id: 'CreditProfile' });

export type CreditProfile = z.infer<typeof creditProfileSchema>;
