import type { EventSource } from './provider';

export interface LinkSessionRequest {
  /** Identifies the owner to the provider. */
  userId: string;
  legalName: string;
  /** The hosted page sends the browser here when it ends, with or without a result. */
  returnUrl: string;
  /** Set to sign in again to an account that is already linked. */
  accountRef?: string;
}

export interface LinkedBankAccount {
  /** The same each time that one owner links one account. `Ledger` accepts it for ACH. */
  accountRef: string;
  institution: string;
  name: string;
  last4: string;
  /** As the bank holds them. A joint account has several. */
  holderNames: string[];
}

export interface BankTransaction {
  id: string;
  /** On a posted row: the id that it had while pending, when the two differ. */
  pendingId?: string;
  amountCents: number;
  description: string;
  isPending: boolean;
  occurredAt: Date;
}

/** What changed after a cursor. */
export interface BankChanges {
  status: 'synced';
  balanceCents: number;
  availableCents: number;
  /** New and changed rows, oldest change first. */
  transactions: BankTransaction[];
  /** Pending rows that the bank dropped. */
  removedIds: string[];
  nextCursor: string;
  hasMore: boolean;
}

/** Reads an owner's accounts at other banks. Its `bank_account` event carries an `accountRef`. */
export interface BankLink extends EventSource {
  createSession(request: LinkSessionRequest): Promise<{ sessionRef: string; url: string }>;
  /** Resolves to null until the owner has chosen an account on the hosted page. */
  findSessionResult(sessionRef: string): Promise<LinkedBankAccount | null>;
  /** A null `cursor` reads from the start of the history. */
  syncAccount(request: {
    accountRef: string;
    cursor: string | null;
  }): Promise<BankChanges | { status: 'reconnect_required' }>;
  /** Ends our access. Repeating it has no further effect. */
  removeAccount(accountRef: string): Promise<void>;
}
