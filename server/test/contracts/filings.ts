import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { FilingRequest, Filings } from '@/providers/filings';
import { test, type TestServer } from '../test-server';

interface Subject {
  filings: Filings;
  /** A token of the vault that the partner can read. */
  ssnToken: string;
  /** Resolves once the state and the IRS have answered every open request. */
  waitForDecisions(): Promise<void>;
}

function buildFilingRequest(): FilingRequest {
  return {
    operationId: randomUUID(),
    entityType: 'llc',
    state: 'WY',
    name: `Studio ${randomUUID()} LLC`,
    members: [{ name: 'Nora Vega', percent: 100 }],
    registeredAgent: { kind: 'provided' },
  };
}

export function testFilingsContract(createSubject: (server: TestServer) => Promise<Subject>) {
  test('estimates fees for each entity type in each state', async ({ server }) => {
    const { filings } = await createSubject(server);

    const estimates = await filings.listFeeEstimates();

    expect(estimates.map(({ state, entityType }) => `${state} ${entityType}`).sort()).toEqual([
      'DE c_corp',
      'DE llc',
      'WY c_corp',
      'WY llc',
    ]);
  });

  test('returns the first filing for a repeated operationId', async ({ server }) => {
    const { filings } = await createSubject(server);
    const request = buildFilingRequest();
    const firstResult = await filings.sendFiling(request);

    expect(await filings.sendFiling(request)).toEqual(firstResult);
    expect(await filings.findFiling(request.operationId)).toEqual(firstResult);
  });

  test('finds nothing for an operationId that was never sent', async ({ server }) => {
    const { filings } = await createSubject(server);

    expect(await filings.findFiling(randomUUID())).toBeNull();
    expect(await filings.findEinRequest(randomUUID())).toBeNull();
  });

  test('reports a filed name as taken in its state, whatever its case and suffix', async ({
    server,
  }) => {
    const { filings, waitForDecisions } = await createSubject(server);
    const request = buildFilingRequest();
    await filings.sendFiling(request);
    await waitForDecisions();

    const name = request.name.toUpperCase().replace(' LLC', ', Inc.');

    expect(await filings.isNameAvailable({ state: 'WY', name })).toBe(false);
    expect(await filings.isNameAvailable({ state: 'DE', name })).toBe(true);
  });

  test('issues a nine-digit EIN for a filed company', async ({ server }) => {
    const { filings, ssnToken, waitForDecisions } = await createSubject(server);
    const { providerRef: filingRef } = await filings.sendFiling(buildFilingRequest());
    await waitForDecisions();
    const operationId = randomUUID();

    const responsibleParty = { legalName: 'Nora Vega', ssnToken };
    await filings.requestEin({ operationId, filingRef, responsibleParty });
    await waitForDecisions();

    expect(await filings.findEinRequest(operationId)).toMatchObject({
      status: 'succeeded',
      ein: expect.stringMatching(/^\d{2}-\d{7}$/),
    });
  });
}
