import type { ProviderResult } from './provider';

export const DISPUTE_REASONS = [
  'fraudulent',
  'unrecognized',
  'not_received',
  'not_as_described',
  'duplicate',
  'plan_cancelled',
  'refund_not_received',
  'other',
] as const;

export type DisputeReason = (typeof DISPUTE_REASONS)[number];

/** The card network's current view of a dispute. */
export interface NetworkDispute {
  /** The `operationId` that the disputed charge was made with. */
  chargeOperationId: string;
  reason: DisputeReason;
  /** In the currency of the charge. */
  amountCents: number;
  /** What the processor withdrew for the dispute. */
  amountUsdCents: number;
  /** The network's own deadline for evidence. */
  evidenceDueAt: Date;
  status: 'open' | 'under_review' | 'won' | 'lost';
}

export interface EvidenceDocument {
  fileName: string;
  contentType: string;
  content: Buffer;
}

/**
 * The dispute half of the card processor. Its `dispute` event carries a dispute's reference.
 * A dispute takes one response: a repeated `operationId` returns the first result, and another fails.
 */
export interface CardDisputes {
  getDispute(disputeRef: string): Promise<NetworkDispute>;
  submitDisputeEvidence(request: {
    operationId: string;
    disputeRef: string;
    statement: string;
    documents: EvidenceDocument[];
  }): Promise<ProviderResult>;
  /** Concedes the dispute. The network then reports it as lost. */
  acceptDispute(request: { operationId: string; disputeRef: string }): Promise<ProviderResult>;
  findDisputeResponse(operationId: string): Promise<ProviderResult | null>;
}
