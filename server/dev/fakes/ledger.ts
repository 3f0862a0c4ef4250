import { randomUUID } from 'node:crypto';
import type { AccountOpeningResult, Deposit, Ledger } from '@/providers/ledger';
import type { Fake, FakeKit } from './kit';

export interface FakeLedger extends Ledger, Fake {
  /** Reports a posted deposit. Repeating a `reference` repeats the event, not the deposit. */
  reportDeposit(deposit: Deposit, reference?: string): Promise<void>;
}

function deriveLast4(operationId: string): string {
  return String(parseInt(operationId.slice(-6), 16) % 10_000).padStart(4, '0');
}

export function createFakeLedger(kit: FakeKit): FakeLedger {
  const openings = kit.openCollection<AccountOpeningResult>('ledger.openings');
  const deposits = kit.openCollection<Deposit>('ledger.deposits');

  return {
    verifyEvent: kit.verifyEvent,
    openAccount: ({ operationId }) =>
      kit.runCall('ledger.openAccount', (isDeclined) =>
        openings.insert(operationId, {
          status: isDeclined ? 'failed' : 'succeeded',
          providerRef: `acct_${operationId}`,
          bankName: 'Cedar Community Bank',
          last4: deriveLast4(operationId),
        }),
      ),
    findAccountOpening: (operationId) => openings.find(operationId),
    getDeposit: (depositRef) => deposits.get(depositRef),
    async reportDeposit(deposit, reference = randomUUID()) {
      const depositRef = `${deposit.accountRef}/${reference}`;
      await deposits.insert(depositRef, deposit);
      await kit.emitEvent('ledger', 'deposit', depositRef);
    },
  };
}
