import { z } from 'zod';
import { COUNTRY_CODES } from '@shared/countries';
import { INVOICE_LIMITS } from '@shared/invoice-rules';
import { LIMITS } from '@shared/limits';
import {
  createMultilineTextField,
  createTextField,
  emailField,
  idField,
  instantField,
  nameField,
} from '@/http/fields';
import { pageQuerySchema } from '@/http/pagination';

const countryField = z.enum(COUNTRY_CODES, 'Choose a country.').meta({ id: 'Country' });

export const clientInputSchema = z
  .object({
    name: nameField,
    email: emailField,
    country: countryField,
    address: createMultilineTextField(INVOICE_LIMITS.clientAddressLength).nullish(),
  })
  .meta({ id: 'ClientInput' });

export type ClientInput = z.output<typeof clientInputSchema>;

export const newClientSchema = clientInputSchema
  .extend({
    id: idField.optional().meta({ description: 'Repeating an id updates that client.' }),
  })
  .meta({ id: 'NewClient' });

export type NewClient = z.output<typeof newClientSchema>;

export const clientQuerySchema = z.object({
  query: createTextField(LIMITS.nameLength).optional(),
  /** The id of the previous page's last client. */
  cursor: idField.optional(),
  limit: pageQuerySchema.shape.limit,
});

export type ClientQuery = z.output<typeof clientQuerySchema>;

export const clientSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    name: z.string(),
    email: z.string(),
    country: countryField,
    address: z.string().nullable(),
    vaultCustomerRef: z.string().nullable(),
    openInvoiceCount: z.int(),
    overdueInvoiceCount: z.int(),
    owedUsdCents: z.int().meta({ description: 'Unpaid amounts at the reference rate.' }),
    averageDaysToPay: z
      .int()
      .nullable()
      .meta({ description: 'From sending to full payment, over the latest paid invoices.' }),
    createdAt: instantField,
    removedAt: instantField.nullable(),
  })
  .meta({ id: 'Client' });

export type Client = z.infer<typeof clientSchema>;
