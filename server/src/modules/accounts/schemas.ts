import { z } from 'zod';
import { LIMITS } from '@shared/limits';
import { createTextField, dateField, idParamsSchema, instantField } from '@/http/fields';
import { recordLinkSchema } from '@/http/record-link';
import { ACCOUNT_KINDS, ACCOUNT_STATUSES, TRANSACTION_STATUSES, TRANSACTION_TYPES } from './tables';

export const accountSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    kind: z.enum(ACCOUNT_KINDS),
    name: z.string(),
    institution: z.string(),
    last4: z.string(),
    status: z.enum(ACCOUNT_STATUSES),
    balanceCents: z.int(),
    availableCents: z.int(),
    setAsideCents: z.int(),
    lastSyncedAt: instantField.nullable(),
    needsReconnect: z.boolean(),
    isPayoutAccount: z.boolean(),
    createdAt: instantField,
  })
  .meta({ id: 'Account' });

export type Account = z.infer<typeof accountSchema>;

export const transactionSchema = z
  .object({
    id: z.uuid(),
    accountId: z.uuid(),
    amountCents: z.int(),
    type: z.enum(TRANSACTION_TYPES),
    description: z.string(),
    detail: z.string().nullable(),
    status: z.enum(TRANSACTION_STATUSES),
    failureReason: z.string().nullable(),
    target: z.union([recordLinkSchema, z.null()]),
    occurredAt: instantField,
    postedAt: instantField.nullable(),
  })
  .meta({ id: 'Transaction' });

export type Transaction = z.infer<typeof transactionSchema>;

export const accountNumbersSchema = z
  .object({ routingNumber: z.string(), accountNumber: z.string() })
  .meta({ id: 'AccountNumbers' });

export const transactionFilterSchema = z.object({
  direction: z.enum(['in', 'out']).optional(),
  from: dateField.optional(),
  to: dateField.optional(),
  query: createTextField(LIMITS.nameLength).optional(),
});

export type TransactionFilter = z.output<typeof transactionFilterSchema>;

export const statementParamsSchema = idParamsSchema.extend({
  month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Enter a valid month.'),
});

export const partnerBankSchema = z.object({ name: z.string() }).meta({ id: 'PartnerBank' });
