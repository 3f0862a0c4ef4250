import type { Billers, BillPaymentRequest } from '@/providers/billers';
import type { ProviderResult } from '@/providers/provider';
import { buildBillerDirectory } from './biller-directory';
import type { Fake, FakeKit } from './kit';
import { openMovements } from './movements';

export interface FakeBillers extends Billers, Fake {
  /** The biller sends a delivered payment back. */
  returnPayment(operationId: string): Promise<void>;
}

type StoredPayment = ProviderResult & Pick<BillPaymentRequest, 'sourceAccountRef' | 'amountCents'>;

/** Every other account number is accepted. */
const UNKNOWN_ACCOUNT_PATTERN = /^0+$/;

function findFailureReason(request: BillPaymentRequest, isDeclined: boolean): string | undefined {
  if (isDeclined) return "The biller isn't accepting payments right now.";
  if (UNKNOWN_ACCOUNT_PATTERN.test(request.accountAtBiller))
    return "The biller doesn't recognize this account number.";
  return undefined;
}

export function createFakeBillers(kit: FakeKit): FakeBillers {
  const payments = openMovements<StoredPayment>(kit, 'billers.payments');

  return {
    verifyEvent: kit.verifyEvent,
    listBillers: () =>
      kit.runCall('billers.listBillers', () => Promise.resolve(buildBillerDirectory())),
    sendPayment: (request) =>
      kit.runCall('billers.sendPayment', (isDeclined) => {
        const { operationId, sourceAccountRef, amountCents } = request;
        const failureReason = findFailureReason(request, isDeclined);
        return payments.insert(operationId, {
          status: failureReason ? 'failed' : 'succeeded',
          providerRef: `BP${operationId.slice(-8).toUpperCase()}`,
          failureReason,
          sourceAccountRef,
          amountCents,
        });
      }),
    findPayment: (operationId) => payments.find(operationId),
    listStatementLines: (date) => payments.listLines(date),
    async returnPayment(operationId) {
      await payments.update(
        operationId,
        { status: 'returned', failureReason: 'The biller sent this payment back.' },
        { status: 'succeeded' },
      );
      await kit.emitEvent('billers', 'operation', operationId);
    },
  };
}
