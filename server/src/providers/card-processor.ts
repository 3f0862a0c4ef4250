import type { Currency } from '@shared/currencies';
import type { CardDisputes } from './card-disputes';
import type { EventSource, ProviderResult, StatementSource } from './provider';
import type { VaultFieldSet } from './vault';

export interface Merchant {
  providerRef: string;
  /** The name on clients' card and bank statements. */
  statementDescriptor: string;
}

export interface ChargeRequest {
  operationId: string;
  merchantRef: string;
  /** In the minor unit of `currency`. */
  amountCents: number;
  currency: Currency;
  /** The client's ISO 3166 country code. */
  country: string;
  method: 'card_present' | 'card_not_present' | 'bank';
  /** A card reader's token for `card_present`, otherwise a vault token. */
  token: string;
}

export interface ChargeResult extends ProviderResult {
  /** The USD price of one major unit of the charge's currency, at which the charge settles. */
  usdRate: number;
  /** Null when the processor does not recognize the token. */
  instrument: { brand: string; last4: string } | null;
}

/**
 * Takes card and bank payments. A card charge is final at once. A bank charge stays `processing`
 * for days, and can be `returned` after it succeeded. Each change emits an `operation` event.
 */
export interface CardProcessor extends EventSource, StatementSource, CardDisputes {
  /** Repeating an `ownerId` returns the same merchant. */
  createMerchant(request: { ownerId: string; businessName: string }): Promise<Merchant>;
  /** Lists the ways in which a client can pay. The list is empty for a sanctioned country. */
  listFieldSets(request: { country: string; currency: Currency }): Promise<VaultFieldSet[]>;
  /** Checks a vault token without moving money. Resolves to the reason for a decline, or null. */
  verifyMethod(token: string): Promise<string | null>;
  createCharge(request: ChargeRequest): Promise<ChargeResult>;
  findCharge(operationId: string): Promise<ChargeResult | null>;
  /** `amountCents` is in the charge's currency. */
  createRefund(request: {
    operationId: string;
    chargeRef: string;
    amountCents: number;
  }): Promise<ProviderResult>;
  findRefund(operationId: string): Promise<ProviderResult | null>;
}
