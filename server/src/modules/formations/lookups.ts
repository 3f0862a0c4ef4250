import type { FormationState } from '@shared/formation';
import type { Dependencies } from '@/dependencies';
import type { FeeEstimate } from '@/providers/filings';
import { awaitProviderResponse } from '@/providers/lookups';

const UNAVAILABLE_PROBLEM = {
  code: 'filings_unavailable',
  userMessage: "We couldn't reach the state's register. Try again in a moment.",
};

export function checkNameAvailability(
  { logger, providers }: Dependencies,
  { state, name }: { state: FormationState; name: string },
): Promise<boolean> {
  const request = providers.filings.isNameAvailable({ state, name });
  return awaitProviderResponse(logger, request, UNAVAILABLE_PROBLEM);
}

export function listFeeEstimates({ logger, providers }: Dependencies): Promise<FeeEstimate[]> {
  return awaitProviderResponse(logger, providers.filings.listFeeEstimates(), UNAVAILABLE_PROBLEM);
}
