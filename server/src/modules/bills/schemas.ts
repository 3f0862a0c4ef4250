import { z } from 'zod';
import { BILLER_CATEGORIES, parseAccountAtBiller } from '@shared/bills';
import { LIMITS } from '@shared/limits';
import {
  amountCentsField,
  createParsedField,
  createTextField,
  dateField,
  idField,
  instantField,
} from '@/http/fields';
import { pageQuerySchema } from '@/http/pagination';
import { BILL_PAYMENT_STATUSES } from './tables';

const categorySchema = z.enum(BILLER_CATEGORIES).meta({ id: 'BillerCategory' });

export const billerQuerySchema = z.object({
  query: createTextField(LIMITS.nameLength).optional(),
  category: categorySchema.optional(),
});

export type BillerQuery = z.output<typeof billerQuerySchema>;

export const billerSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    category: categorySchema,
    region: z.string().nullable(),
  })
  .meta({ id: 'Biller' });

export type Biller = z.infer<typeof billerSchema>;

export const payeeInputSchema = z
  .object({
    billerId: idField,
    accountAtBiller: createParsedField(
      parseAccountAtBiller,
      'Enter the 3 to 32 letters and digits printed on your bill.',
    ),
    nickname: createTextField(LIMITS.nameLength).nullish(),
  })
  .meta({ id: 'PayeeInput' });

export type PayeeInput = z.output<typeof payeeInputSchema>;

export const payeeSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    billerId: z.uuid(),
    billerName: z.string(),
    category: categorySchema,
    nickname: z.string().nullable(),
    /** The nickname, or else the biller's name. */
    name: z.string(),
    /** Masked, such as "··4417". */
    accountAtBiller: z.string(),
    isRemoved: z.boolean(),
  })
  .meta({ id: 'Payee' });

export type Payee = z.infer<typeof payeeSchema>;

export const billPaymentInputSchema = z
  .object({
    payeeId: idField,
    amountCents: amountCentsField,
    sendOn: dateField,
    goalId: idField
      .optional()
      .meta({ description: 'This goal pays first, and available the rest.' }),
  })
  .meta({ id: 'BillPaymentInput' });

export type BillPaymentInput = z.output<typeof billPaymentInputSchema>;

export const billPaymentQuerySchema = pageQuerySchema.extend({ payeeId: idField.optional() });

export type BillPaymentQuery = z.output<typeof billPaymentQuerySchema>;

export const billPaymentSchema = z
  .object({
    id: z.uuid(),
    payeeId: z.uuid(),
    payee: payeeSchema,
    goalId: z.uuid().nullable(),
    amountCents: z.int(),
    sendOn: z.iso.date(),
    status: z.enum(BILL_PAYMENT_STATUSES),
    failureReason: z.string().nullable(),
    confirmationNumber: z.string().nullable(),
    createdAt: instantField,
  })
  .meta({ id: 'BillPayment' });

export type BillPayment = z.infer<typeof billPaymentSchema>;
