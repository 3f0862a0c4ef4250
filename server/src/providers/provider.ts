import type { IncomingHttpHeaders } from 'node:http';

/**
 * A provider's current view of an operation. `processing` means accepted and not yet final.
 * `returned` means succeeded and later reversed by a bank.
 */
export interface ProviderResult {
  status: 'processing' | 'succeeded' | 'failed' | 'returned';
  providerRef: string;
  /** In the user's words. Set when `status` is `failed` or `returned`. */
  failureReason?: string;
}

/** An event only says what changed: handlers read the current state from the provider. */
export interface ProviderEvent {
  id: string;
  /** `operation`, whose `ref` is our operation id, or a type that the provider's interface names. */
  type: string;
  ref: string;
}

export interface EventSource {
  /** Returns the event in a webhook request, or null when its signature is invalid. */
  verifyEvent(body: Buffer, headers: IncomingHttpHeaders): ProviderEvent | null;
}

/** One movement of money in a provider's own books. */
export interface StatementLine {
  /** The `ref` of an `operation` is our operation id. The others carry the provider's reference. */
  type: 'operation' | 'deposit' | 'dispute';
  ref: string;
  /** In the currency that the movement was requested in. For a dispute, the USD withdrawn. */
  amountCents: number;
  /** A dispute's withdrawal is `succeeded`, and `returned` once the dispute is won. */
  status: ProviderResult['status'];
}

export interface StatementSource {
  /** Lists the movements that reached their current status on `date`, in UTC. */
  listStatementLines(date: string): Promise<StatementLine[]>;
}
