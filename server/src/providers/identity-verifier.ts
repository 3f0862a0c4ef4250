import type { EventSource, ProviderResult } from './provider';

export interface IdentityCheckRequest {
  operationId: string;
  legalName: string;
  dob: string;
  /** The vault's token for the SSN or ITIN. */
  ssnToken: string;
  address: { line1: string; line2?: string; city: string; state: string; zip: string };
}

/** `succeeded` approves the owner, `failed` rejects them, and `processing` is a manual review. */
export interface IdentityVerifier extends EventSource {
  startCheck(request: IdentityCheckRequest): Promise<ProviderResult>;
  findCheck(operationId: string): Promise<ProviderResult | null>;
}
