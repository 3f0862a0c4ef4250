import type { EntityType, FormationState, Member, RegisteredAgent } from '@shared/formation';
import type { EventSource, ProviderResult } from './provider';

export interface FeeEstimate {
  entityType: EntityType;
  state: FormationState;
  /** Paid to the state once. */
  filingFeeCents: number;
  /** The state's minimum yearly tax and report fee. */
  yearlyFeeCents: number;
  /** Applies to the partner's registered agent only. */
  agentYearlyFeeCents: number;
  /** The date on which the partner last checked the fees, as `YYYY-MM-DD`. */
  asOf: string;
}

export interface FilingRequest {
  operationId: string;
  entityType: EntityType;
  state: FormationState;
  name: string;
  members: Member[];
  registeredAgent: RegisteredAgent;
}

/** `succeeded` means that the state filed it, and `failed` that the state rejected it. */
export interface FilingResult extends ProviderResult {
  /** The state's number for the company. Set when `status` is `succeeded`. */
  fileNumber?: string;
}

export interface EinRequest {
  operationId: string;
  /** The `providerRef` of the company's filing. */
  filingRef: string;
  /** The IRS's "responsible party". `ssnToken` is the vault's token for their SSN or ITIN. */
  responsibleParty: { legalName: string; ssnToken: string };
}

export interface EinResult extends ProviderResult {
  /** `12-3456789`. Set when `status` is `succeeded`. */
  ein?: string;
}

/** The incorporation partner. A repeated `operationId` returns the first request's state. */
export interface Filings extends EventSource {
  /** Ignores letter case, punctuation and the suffix, as the states do. It reserves nothing. */
  isNameAvailable(query: { state: FormationState; name: string }): Promise<boolean>;
  /** Returns one estimate for each entity type in each state. */
  listFeeEstimates(): Promise<FeeEstimate[]>;
  sendFiling(request: FilingRequest): Promise<FilingResult>;
  findFiling(operationId: string): Promise<FilingResult | null>;
  requestEin(request: EinRequest): Promise<EinResult>;
  findEinRequest(operationId: string): Promise<EinResult | null>;
}
