import { z } from 'zod';
import { createTextField, currencyField, idField, instantField } from '@/http/fields';
import { PROTECTION_OPTIONS, PROTECTION_STATES } from './tables';

const optionField = z.enum(PROTECTION_OPTIONS).meta({ id: 'ProtectionOption' });

export const protectionSchema = z
  .object({
    id: z.uuid(),
    invoiceId: z.uuid(),
    option: optionField,
    state: z.enum(PROTECTION_STATES).meta({ id: 'ProtectionState' }),
    coveredCents: z.int().meta({ description: 'The amount due at acceptance, in USD.' }),
    feeBasisPoints: z.int(),
    feeCents: z.int(),
    isFeeCollected: z.boolean(),
    netCents: z.int().meta({ description: 'The funded or covered amount, less the fee.' }),
    outstandingCents: z.int().meta({ description: 'Funding that no payment has repaid yet.' }),
    termsVersion: z.string(),
    guaranteeDate: z.iso.date().nullable(),
    rejectionReason: z.string().nullable(),
    createdAt: instantField,
    fundedAt: instantField.nullable(),
    endedAt: instantField.nullable(),
  })
  .meta({ id: 'Protection' });

export type Protection = z.infer<typeof protectionSchema>;

const quoteSchema = z
  .object({
    option: optionField,
    coveredCents: z.int(),
    feeBasisPoints: z.int(),
    feeCents: z.int(),
    netCents: z.int(),
    guaranteeDate: z.iso.date().nullable(),
  })
  .meta({ id: 'ProtectionQuote' });

export type ProtectionQuote = z.infer<typeof quoteSchema>;

export const offerSchema = z
  .object({
    invoice: z.object({
      id: z.uuid(),
      number: z.string().nullable(),
      clientName: z.string(),
      dueDate: z.iso.date(),
      currency: currencyField,
      amountDueCents: z.int(),
    }),
    quotes: z.array(quoteSchema).meta({ description: 'In USD. Empty when not eligible.' }),
    ineligibility: z.object({ code: z.string(), message: z.string() }).nullable(),
    protection: z.union([protectionSchema, z.null()]).meta({ description: 'The latest request.' }),
    termsVersion: z.string(),
    termsUrl: z.string(),
  })
  .meta({ id: 'ProtectionOffer' });

export type ProtectionOffer = z.infer<typeof offerSchema>;

export const protectionInputSchema = z
  .object({
    invoiceId: idField,
    option: optionField,
    accepted: z
      .object({ feeCents: z.int(), termsVersion: createTextField(40) })
      .optional()
      .meta({ description: 'What the owner saw. The request is refused if the offer differs.' }),
  })
  .meta({ id: 'ProtectionInput' });

export type ProtectionInput = z.output<typeof protectionInputSchema>;
