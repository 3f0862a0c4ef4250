import type { EventSource, ProviderResult } from './provider';

export interface AccountOpeningResult extends ProviderResult {
  /** Name of the FDIC-insured partner bank. */
  bankName: string;
  last4: string;
}

export interface Deposit {
  accountRef: string;
  amountCents: number;
  senderName: string;
}

/** The partner bank. Its `deposit` event carries a deposit's reference. */
export interface Ledger extends EventSource {
  openAccount(request: {
    operationId: string;
    holderName: string;
    identityRef: string;
  }): Promise<AccountOpeningResult>;
  findAccountOpening(operationId: string): Promise<AccountOpeningResult | null>;
  getDeposit(depositRef: string): Promise<Deposit>;
}
