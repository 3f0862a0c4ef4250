import { z } from 'zod';
import {
  BUSINESS_TYPES,
  parsePhoneNumber,
  parseTaxId,
  parseZipCode,
  removeSeparators,
  US_STATE_CODES,
} from '@shared/identity';
import { LIMITS } from '@shared/limits';
import {
  createParsedField,
  createTextField,
  dateField,
  emailField,
  instantField,
  nameField,
} from '@/http/fields';
import { KYC_STATUSES, ROLES } from './tables';

const businessTypeField = z.enum(BUSINESS_TYPES).meta({ id: 'BusinessType' });

function parseSignInCode(text: string): string | null {
  return /^\d{6}$/.exec(removeSeparators(text))?.[0] ?? null;
}

const signInCodeField = createParsedField(parseSignInCode, 'Enter the six-digit code.');
export const phoneField = createParsedField(
  parsePhoneNumber,
  'Enter a 10-digit U.S. phone number.',
);
export const timeZoneField = createTextField(64).min(1);

export const addressSchema = z
  .object({
    line1: nameField,
    line2: createTextField(LIMITS.nameLength).optional(),
    city: nameField,
    state: z.enum(US_STATE_CODES),
    zip: createParsedField(parseZipCode, 'Enter a 5-digit ZIP code.'),
  })
  .meta({ id: 'Address' });

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    role: z.enum(ROLES),
    kycStatus: z.enum(KYC_STATUSES),
    identitySubmittedAt: instantField.nullable(),
    legalName: z.string().nullable(),
    dob: z.iso.date().nullable(),
    address: z.union([addressSchema, z.null()]),
    phone: z.string().nullable(),
    businessType: z.union([businessTypeField, z.null()]),
    businessName: z.string().nullable(),
    timeZone: z.string(),
    createdAt: instantField,
  })
  .meta({ id: 'User' });

export type User = z.infer<typeof userSchema>;

export const codeRequestSchema = z.object({ email: emailField });

export const verificationSchema = z.object({
  email: emailField,
  code: signInCodeField,
  deviceName: createTextField(LIMITS.nameLength).optional(),
});

export const refreshSchema = z.object({ refreshToken: createTextField(200) });

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;

export const identityInputSchema = z
  .object({
    legalName: nameField,
    dob: dateField,
    ssn: createParsedField(parseTaxId, 'Enter a valid SSN or ITIN.'),
    address: addressSchema,
    phone: phoneField.optional(),
    businessType: businessTypeField,
    businessName: createTextField(LIMITS.nameLength).optional(),
    timeZone: timeZoneField,
  })
  .meta({ id: 'IdentityInput' });

export type IdentityInput = z.output<typeof identityInputSchema>;

export const serviceInfoSchema = z
  .object({ isDemo: z.boolean(), supportEmail: z.string() })
  .meta({ id: 'ServiceInfo' });
