import type { BillerCategory } from '@shared/bills';
import type { EventSource, ProviderResult, StatementSource } from './provider';

export interface DirectoryEntry {
  /** Stable across directory versions. */
  billerRef: string;
  name: string;
  category: BillerCategory;
  /** The area served, such as "Oregon". Null for a nationwide biller. */
  region: string | null;
}

export interface BillPaymentRequest {
  /** Idempotency key: repeating it returns the first result and pays nothing more. */
  operationId: string;
  billerRef: string;
  accountAtBiller: string;
  amountCents: number;
  /** The `Ledger` reference of the account that the network debits. */
  sourceAccountRef: string;
}

/** The bill-pay network. It sends an `operation` event when a payment's status changes. */
export interface Billers extends EventSource, StatementSource {
  /** Returns every biller that can be paid now. */
  listBillers(): Promise<DirectoryEntry[]>;
  sendPayment(request: BillPaymentRequest): Promise<ProviderResult>;
  /** Resolves to null when the network never received `operationId`. */
  findPayment(operationId: string): Promise<ProviderResult | null>;
}
