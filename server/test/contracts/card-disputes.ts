import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { CardDisputes } from '@/providers/card-disputes';
import { test, type TestServer } from '../test-server';

interface Subject {
  cardDisputes: CardDisputes;
  /** An open dispute that has no response yet. */
  disputeRef: string;
}

function buildSubmission(disputeRef: string) {
  const document = { fileName: 'a.pdf', contentType: 'application/pdf', content: Buffer.from('a') };
  return { operationId: randomUUID(), disputeRef, statement: 'Delivered', documents: [document] };
}

export function testCardDisputesContract(createSubject: (server: TestServer) => Promise<Subject>) {
  test('puts a dispute under review when evidence is submitted', async ({ server }) => {
    const { cardDisputes, disputeRef } = await createSubject(server);

    await cardDisputes.submitDisputeEvidence(buildSubmission(disputeRef));

    expect((await cardDisputes.getDispute(disputeRef)).status).toBe('under_review');
  });

  test('returns the first result for a repeated operationId', async ({ server }) => {
    const { cardDisputes, disputeRef } = await createSubject(server);
    const submission = buildSubmission(disputeRef);
    const firstResult = await cardDisputes.submitDisputeEvidence(submission);

    expect(await cardDisputes.submitDisputeEvidence(submission)).toEqual(firstResult);
    expect(await cardDisputes.findDisputeResponse(submission.operationId)).toEqual(firstResult);
  });

  test('finds no response for an operationId that was never sent', async ({ server }) => {
    const { cardDisputes } = await createSubject(server);

    expect(await cardDisputes.findDisputeResponse(randomUUID())).toBeNull();
  });

  test('reports an accepted dispute as lost', async ({ server }) => {
    const { cardDisputes, disputeRef } = await createSubject(server);

    await cardDisputes.acceptDispute({ operationId: randomUUID(), disputeRef });

    expect((await cardDisputes.getDispute(disputeRef)).status).toBe('lost');
  });

  test('fails a second response to one dispute', async ({ server }) => {
    const { cardDisputes, disputeRef } = await createSubject(server);
    await cardDisputes.submitDisputeEvidence(buildSubmission(disputeRef));

    const result = await cardDisputes.acceptDispute({ operationId: randomUUID(), disputeRef });

    expect(result.status).toBe('failed');
  });
}
