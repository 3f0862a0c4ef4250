import moment from 'moment';
import type { Currency } from '@shared/currencies';
import { getUsdRate } from '@/modules/rates/rates';
import type { CardProcessor, ChargeRequest, ChargeResult } from '@/providers/card-processor';
import type { ProviderResult } from '@/providers/provider';
import { createFakeCardDisputes, openDisputeDebits, type FakeCardDisputes } from './card-disputes';
import type { Fake, FakeKit } from './kit';
import { openMovements } from './movements';
import {
  openPaymentMethods,
  parseReaderToken,
  type StoredMethod,
  type TestOutcome,
} from './payment-methods';
import { listFieldSets } from './processor-countries';

type BankOutcome = 'succeeded' | 'failed' | 'returned';

export interface FakeCardProcessor extends CardProcessor, FakeCardDisputes, Fake {
  /** The client's bank settles, refuses or returns a bank charge ahead of the clock. */
  reportBankOutcome(chargeRef: string, outcome: BankOutcome): Promise<void>;
  /** Lists the charges that the processor has received, oldest first. */
  listReceivedCharges(): Promise<Pick<ChargeRequest, 'amountCents' | 'currency'>[]>;
}

interface StoredCharge extends ChargeResult, Pick<ChargeRequest, 'amountCents' | 'currency'> {
  operationId: string;
  outcome: TestOutcome | null;
  createdAt: string;
}

interface StoredRefund extends ProviderResult {
  chargeRef: string;
  amountCents: number;
}

const BANK_SETTLEMENT_DAYS = 3;
const BANK_RETURN_DAYS = 6;
const SHARE_OF_REFERENCE_RATE = 0.99;
const STATEMENT_DESCRIPTOR_LENGTH = 22;

const CARD_DECLINE_REASONS: Partial<Record<TestOutcome, string>> = {
  declined: 'The card was declined.',
  declined_after_saving: 'The card was declined.',
  insufficient_funds: 'The card has insufficient funds.',
};

const BANK_FAILURE_REASONS = {
  succeeded: undefined,
  failed: 'The bank account has insufficient funds.',
  returned: 'The bank returned the payment.',
};

function getSettlementRate(currency: Currency): number {
  if (currency === 'USD') return 1;
  return Number((getUsdRate(currency) * SHARE_OF_REFERENCE_RATE).toFixed(8));
}

function findDeclineReason(
  request: ChargeRequest,
  method: StoredMethod | null,
): string | undefined {
  if (!method) return 'This payment method is no longer available.';
  const isSupported = listFieldSets(request.country, request.currency).some(
    (fieldSet) => (fieldSet === 'card') === (method.kind === 'card'),
  );
  if (!isSupported) return "This payment method isn't available in the client's country.";
  return CARD_DECLINE_REASONS[method.outcome];
}

export function createFakeCardProcessor(kit: FakeKit): FakeCardProcessor {
  const methods = openPaymentMethods(kit);
  const charges = openMovements<StoredCharge>(kit, 'cardProcessor.charges');
  const refunds = openMovements<StoredRefund>(kit, 'cardProcessor.refunds');

  async function acceptCharge(request: ChargeRequest, isDeclined: boolean): Promise<StoredCharge> {
    const { operationId, amountCents, currency, token } = request;
    const method =
      request.method === 'card_present' ? parseReaderToken(token) : await methods.find(token);
    const failureReason = isDeclined
      ? 'The payment was declined.'
      : findDeclineReason(request, method);
    const acceptedStatus = method?.kind === 'bank' ? 'processing' : 'succeeded';
    const charge = await charges.insert(`ch_${operationId}`, {
      operationId,
      amountCents,
      currency,
      status: failureReason ? 'failed' : acceptedStatus,
      providerRef: `ch_${operationId}`,
      failureReason,
      usdRate: getSettlementRate(currency),
      instrument: method && { brand: method.brand, last4: method.last4 },
      outcome: method?.outcome ?? null,
      createdAt: kit.clock.now().toISOString(),
    });
    await kit.emitEvent('cardProcessor', 'operation', operationId);
    return charge;
  }

  async function reportBankOutcome(chargeRef: string, status: BankOutcome): Promise<void> {
    if (status === 'returned') await reportBankOutcome(chargeRef, 'succeeded');
    const isChanged = await charges.update(
      chargeRef,
      { status, failureReason: BANK_FAILURE_REASONS[status] },
      { status: status === 'returned' ? 'succeeded' : 'processing' },
    );
    if (!isChanged) return;
    await kit.emitEvent('cardProcessor', 'operation', (await charges.get(chargeRef)).operationId);
  }

  async function getRefundableCents(chargeRef: string): Promise<number> {
    const charge = await charges.get(chargeRef);
    if (charge.status !== 'succeeded') return 0;
    const chargeRefunds = await refunds.list({ chargeRef, status: 'succeeded' });
    return chargeRefunds.reduce(
      (cents, { value }) => cents - value.amountCents,
      charge.amountCents,
    );
  }

  function hasReachedAge({ createdAt }: StoredCharge, dayCount: number): boolean {
    return moment(kit.clock.now()).diff(createdAt, 'hours') >= dayCount * 24;
  }

  return {
    ...createFakeCardDisputes(kit),
    verifyEvent: kit.verifyEvent,
    createMerchant: ({ ownerId, businessName }) =>
      kit.runCall('cardProcessor.createMerchant', async () => ({
        providerRef: `mer_${ownerId}`,
        statementDescriptor: [...businessName.toUpperCase()]
          .slice(0, STATEMENT_DESCRIPTOR_LENGTH)
          .join('')
          .trim(),
      })),
    listFieldSets: async ({ country, currency }) => listFieldSets(country, currency),
    async verifyMethod(token) {
      const { outcome } = await methods.get(token);
      return outcome === 'declined_after_saving' ? null : (CARD_DECLINE_REASONS[outcome] ?? null);
    },
    createCharge: (request) =>
      kit.runCall('cardProcessor.createCharge', (isDeclined) => acceptCharge(request, isDeclined)),
    findCharge: (operationId) => charges.find(`ch_${operationId}`),
    createRefund: ({ operationId, chargeRef, amountCents }) =>
      kit.runCall('cardProcessor.createRefund', async (isDeclined) => {
        const isRefused = isDeclined || amountCents > (await getRefundableCents(chargeRef));
        const refund = await refunds.insert(operationId, {
          chargeRef,
          amountCents,
          status: isRefused ? 'failed' : 'succeeded',
          providerRef: `re_${operationId}`,
          failureReason: isRefused ? "The client's bank didn't accept the refund." : undefined,
        });
        await kit.emitEvent('cardProcessor', 'operation', operationId);
        return refund;
      }),
    findRefund: (operationId) => refunds.find(operationId),
    listStatementLines: async (date) => [
      ...(await charges.listLines(date)),
      ...(await refunds.listLines(date)),
      ...(await openDisputeDebits(kit).listLines(date, 'dispute')),
    ],
    reportBankOutcome,
    async listReceivedCharges() {
      return (await charges.list()).map(({ value: { amountCents, currency } }) => ({
        amountCents,
        currency,
      }));
    },
    async advance() {
      for (const { key, value } of await charges.list({ status: 'processing' })) {
        if (!hasReachedAge(value, BANK_SETTLEMENT_DAYS)) continue;
        await reportBankOutcome(key, value.outcome === 'failed' ? 'failed' : 'succeeded');
      }
      for (const { key, value } of await charges.list({
        status: 'succeeded',
        outcome: 'returned',
      })) {
        if (hasReachedAge(value, BANK_RETURN_DAYS)) await reportBankOutcome(key, 'returned');
      }
    },
  };
}
