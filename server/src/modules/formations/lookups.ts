import type { FormationState } from '@shared/formation';
import type { Dependencies } from '@/dependencies';
import { createProblem } from '@/http/problem';
import type { FeeEstimate } from '@/providers/filings';

async function readFromPartner<Result>(
  { logger }: Dependencies,
  request: Promise<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    logger.warn({ err: error }, 'filings lookup failed');
    throw createProblem(503, {
      code: 'filings_unavailable',
      detail: 'the filings provider did not answer',
      userMessage: "We couldn't reach the state's register. Try again in a moment.",
    });
  }
}

export function checkNameAvailability(
  dependencies: Dependencies,
  { state, name }: { state: FormationState; name: string },
): Promise<boolean> {
  const { filings } = dependencies.providers;
  return readFromPartner(dependencies, filings.isNameAvailable({ state, name }));
}

export function listFeeEstimates(dependencies: Dependencies): Promise<FeeEstimate[]> {
  return readFromPartner(dependencies, dependencies.providers.filings.listFeeEstimates());
}
