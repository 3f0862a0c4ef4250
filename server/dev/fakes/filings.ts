import { removeSuffix, type FormationState } from '@shared/formation';
import type { EinResult, FeeEstimate, FilingResult, Filings } from '@/providers/filings';
import type { Fake, FakeKit } from './kit';

export interface FakeFilings extends Filings, Fake {
  /** Has the state answer now, instead of by the clock. A reason makes it a rejection. */
  decideFiling(operationId: string, rejectionReason?: string): Promise<void>;
  /** Has the IRS answer now, instead of by the clock. A reason makes it a refusal. */
  decideEinRequest(operationId: string, rejectionReason?: string): Promise<void>;
}

interface StoredFiling extends FilingResult {
  state: FormationState;
  nameKey: string;
  decidesAtMs: number;
}

/** Registered in both states, with any suffix. */
const TAKEN_NAME = 'Blue Hen Holdings';
/** The state rejects a filing whose name contains this word. */
const REJECTED_NAME_WORD = 'rejected';

const DECISION_DELAY_MS = 5 * 60_000;
const NAME_REJECTION = 'The name is too close to one that is already on the register.';
const EIN_REJECTION = "The IRS couldn't match the responsible party's name and tax number.";

const FEE_ESTIMATES: FeeEstimate[] = (
  [
    { entityType: 'llc', state: 'DE', filingFeeCents: 11_000, yearlyFeeCents: 30_000 },
    { entityType: 'llc', state: 'WY', filingFeeCents: 10_000, yearlyFeeCents: 6_000 },
    { entityType: 'c_corp', state: 'DE', filingFeeCents: 10_900, yearlyFeeCents: 22_500 },
    { entityType: 'c_corp', state: 'WY', filingFeeCents: 10_000, yearlyFeeCents: 6_000 },
  ] as const
).map((fees) => ({ ...fees, agentYearlyFeeCents: 9_900, asOf: '2027-01-04' }));

function buildNameKey(name: string): string {
  return removeSuffix(name)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function deriveSevenDigits(operationId: string): string {
  return String(parseInt(operationId.slice(-8), 16) % 10_000_000).padStart(7, '0');
}

export function createFakeFilings(kit: FakeKit): FakeFilings {
  const filings = kit.openCollection<StoredFiling>('filings.filings');
  const einRequests = kit.openCollection<EinResult & { decidesAtMs: number }>('filings.eins');
  const getNowMs = (): number => kit.clock.now().getTime();

  async function isNameKeyAvailable(state: FormationState, nameKey: string): Promise<boolean> {
    const matchingFilings = await filings.list({ state, nameKey, status: 'succeeded' });
    return nameKey !== buildNameKey(TAKEN_NAME) && matchingFilings.length === 0;
  }

  async function decideFiling(operationId: string, rejectionReason?: string): Promise<void> {
    const { state, nameKey } = await filings.get(operationId);
    const isNameAccepted =
      !nameKey.includes(REJECTED_NAME_WORD) && (await isNameKeyAvailable(state, nameKey));
    const decision: Partial<FilingResult> =
      isNameAccepted && !rejectionReason
        ? { status: 'succeeded', fileNumber: deriveSevenDigits(operationId) }
        : { status: 'failed', failureReason: rejectionReason ?? NAME_REJECTION };
    if (await filings.update(operationId, decision, { status: 'processing' })) {
      await kit.emitEvent('filings', 'operation', operationId);
    }
  }

  async function decideEinRequest(operationId: string, rejectionReason?: string): Promise<void> {
    const decision: Partial<EinResult> = rejectionReason
      ? { status: 'failed', failureReason: rejectionReason }
      : { status: 'succeeded', ein: `88-${deriveSevenDigits(operationId)}` };
    if (await einRequests.update(operationId, decision, { status: 'processing' })) {
      await kit.emitEvent('filings', 'operation', operationId);
    }
  }

  return {
    verifyEvent: kit.verifyEvent,
    isNameAvailable: ({ state, name }) =>
      kit.runCall('filings.isNameAvailable', () => isNameKeyAvailable(state, buildNameKey(name))),
    listFeeEstimates: () =>
      kit.runCall('filings.listFeeEstimates', () => Promise.resolve(FEE_ESTIMATES)),
    sendFiling: ({ operationId, state, name }) =>
      kit.runCall('filings.sendFiling', (isDeclined) =>
        filings.insert(operationId, {
          status: isDeclined ? 'failed' : 'processing',
          failureReason: isDeclined ? NAME_REJECTION : undefined,
          providerRef: `filing_${operationId}`,
          state,
          nameKey: buildNameKey(name),
          decidesAtMs: getNowMs() + DECISION_DELAY_MS,
        }),
      ),
    findFiling: (operationId) => filings.find(operationId),
    requestEin: ({ operationId }) =>
      kit.runCall('filings.requestEin', (isDeclined) =>
        einRequests.insert(operationId, {
          status: isDeclined ? 'failed' : 'processing',
          failureReason: isDeclined ? EIN_REJECTION : undefined,
          providerRef: `ein_${operationId}`,
          decidesAtMs: getNowMs() + DECISION_DELAY_MS,
        }),
      ),
    findEinRequest: (operationId) => einRequests.find(operationId),
    decideFiling,
    decideEinRequest,
    async advance() {
      for (const { key, value } of await filings.list({ status: 'processing' })) {
        if (value.decidesAtMs <= getNowMs()) await decideFiling(key);
      }
      for (const { key, value } of await einRequests.list({ status: 'processing' })) {
        if (value.decidesAtMs <= getNowMs()) await decideEinRequest(key);
      }
    },
  };
}
