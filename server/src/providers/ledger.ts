import type { EventSource, ProviderResult, StatementSource } from './provider';

export interface AccountOpeningResult extends ProviderResult {
  /** Name of the FDIC-insured partner bank. */
  bankName: string;
  last4: string;
}

export interface AccountNumbers {
  routingNumber: string;
  accountNumber: string;
}

export interface Deposit {
  accountRef: string;
  amountCents: number;
  senderName: string;
}

/** An owner's account at the partner bank, one that `BankLink` linked, or the platform's own. */
export type AchParty = { kind: 'internal' | 'linked'; accountRef: string } | { kind: 'platform' };

export interface AchTransferRequest {
  operationId: string;
  source: AchParty;
  destination: AchParty;
  amountCents: number;
}

/** The partner bank. Its `deposit` event carries a deposit's reference. */
export interface Ledger extends EventSource, StatementSource {
  /** Name of the FDIC-insured bank at which new accounts are opened. */
  getBankName(): Promise<string>;
  openAccount(request: {
    operationId: string;
    holderName: string;
    identityRef: string;
  }): Promise<AccountOpeningResult>;
  findAccountOpening(operationId: string): Promise<AccountOpeningResult | null>;
  /** The bank sends later deposits back to their sender. Repeating it has no further effect. */
  closeAccount(accountRef: string): Promise<void>;
  /** The caller must neither store nor log the result. */
  getAccountNumbers(accountRef: string): Promise<AccountNumbers>;
  getDeposit(depositRef: string): Promise<Deposit>;
  /** `processing` until it settles. A settled transfer can still become `returned`. */
  startAchTransfer(request: AchTransferRequest): Promise<ProviderResult>;
  findAchTransfer(operationId: string): Promise<ProviderResult | null>;
}
