import { randomUUID } from 'node:crypto';
import { testCardDisputesContract } from '@test/contracts/card-disputes';
import { createFakeCardDisputes } from './card-disputes';

testCardDisputesContract(async (server) => {
  const cardDisputes = createFakeCardDisputes(server.kit);
  const disputeRef = await cardDisputes.openDispute({
    chargeOperationId: randomUUID(),
    reason: 'fraudulent',
    amountCents: 10_000,
    amountUsdCents: 10_000,
    evidenceDueAt: new Date('2027-01-25T15:00:00Z'),
  });
  return { cardDisputes, disputeRef };
});
