import { randomUUID } from 'node:crypto';
import type { CardDisputes, NetworkDispute } from '@/providers/card-disputes';
import type { ProviderResult, StatementLine } from '@/providers/provider';
import type { FakeKit } from './kit';
import { openMovements } from './movements';

interface ReceivedEvidence {
  statement: string;
  fileNames: string[];
}

interface StoredDispute extends Omit<NetworkDispute, 'evidenceDueAt'> {
  evidenceDueAt: string;
  /** The operation whose response the network took. */
  responseOperationId?: string;
  evidence?: ReceivedEvidence;
}

export interface FakeCardDisputes extends CardDisputes {
  /** A cardholder disputes a charge. Returns the dispute's reference. */
  openDispute(dispute: Omit<NetworkDispute, 'status'>): Promise<string>;
  decideDispute(disputeRef: string, outcome: 'won' | 'lost'): Promise<void>;
  findReceivedEvidence(disputeRef: string): Promise<ReceivedEvidence | null>;
}

/** What the processor withdrew for each dispute, as its statement lists it. */
export function openDisputeDebits(kit: FakeKit) {
  return openMovements<Pick<StatementLine, 'amountCents' | 'status'>>(
    kit,
    'cardProcessor.disputeDebits',
  );
}

export function createFakeCardDisputes(kit: FakeKit): FakeCardDisputes {
  const disputes = kit.openCollection<StoredDispute>('cardProcessor.disputes');
  const responses = kit.openCollection<ProviderResult>('cardProcessor.disputeResponses');
  const debits = openDisputeDebits(kit);

  function emitDisputeEvent(disputeRef: string): Promise<void> {
    return kit.emitEvent('cardProcessor', 'dispute', disputeRef);
  }

  function recordResponse(
    call: string,
    { operationId, disputeRef }: { operationId: string; disputeRef: string },
    changes: Partial<StoredDispute>,
  ): Promise<ProviderResult> {
    return kit.runCall(call, async (isDeclined) => {
      const response = { ...changes, responseOperationId: operationId };
      if (!isDeclined && (await disputes.update(disputeRef, response, { status: 'open' }))) {
        await emitDisputeEvent(disputeRef);
      }
      const { responseOperationId } = await disputes.get(disputeRef);
      const providerRef = `dr_${operationId}`;
      return responses.insert(
        operationId,
        responseOperationId === operationId
          ? { status: 'succeeded', providerRef }
          : { status: 'failed', providerRef, failureReason: "The card network didn't take it." },
      );
    });
  }

  return {
    async getDispute(disputeRef) {
      const { evidence, responseOperationId, ...dispute } = await disputes.get(disputeRef);
      return { ...dispute, evidenceDueAt: new Date(dispute.evidenceDueAt) };
    },
    submitDisputeEvidence: ({ statement, documents, ...request }) =>
      recordResponse('cardProcessor.submitDisputeEvidence', request, {
        status: 'under_review',
        evidence: { statement, fileNames: documents.map(({ fileName }) => fileName) },
      }),
    acceptDispute: (request) =>
      recordResponse('cardProcessor.acceptDispute', request, { status: 'lost' }),
    findDisputeResponse: (operationId) => responses.find(operationId),
    async openDispute(dispute) {
      const disputeRef = `dp_${randomUUID()}`;
      const evidenceDueAt = dispute.evidenceDueAt.toISOString();
      await disputes.insert(disputeRef, { ...dispute, evidenceDueAt, status: 'open' });
      await debits.insert(disputeRef, { amountCents: dispute.amountUsdCents, status: 'succeeded' });
      await emitDisputeEvent(disputeRef);
      return disputeRef;
    },
    async decideDispute(disputeRef, outcome) {
      await disputes.update(disputeRef, { status: outcome });
      if (outcome === 'won') await debits.update(disputeRef, { status: 'returned' });
      await emitDisputeEvent(disputeRef);
    },
    findReceivedEvidence: async (disputeRef) => (await disputes.get(disputeRef)).evidence ?? null,
  };
}
