import type { Address, BusinessType, IdentityInput } from '@/lib/api/generated';

export const EMPTY_IDENTITY = {
  legalName: '',
  dob: '',
  ssn: '',
  address: { line1: '', line2: '', city: '', state: '', zip: '' },
  phone: '',
  businessType: 'sole_proprietor',
  businessName: '',
};

export type IdentityValues = typeof EMPTY_IDENTITY;

/** Converts validated form values. The pickers offer only valid states and business types. */
export function buildIdentityInput(values: IdentityValues): IdentityInput {
  return {
    ...values,
    address: { ...values.address, state: values.address.state as Address['state'] },
    businessType: values.businessType as BusinessType,
    phone: values.phone || undefined,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
