import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { IdentityVerifier } from '@/providers/identity-verifier';
import { test, type TestServer } from '../test-server';

export interface IdentityVerifierSubject {
  verifier: IdentityVerifier;
  /** The vault's tokens for the provider's test numbers. */
  approvedToken: string;
  rejectedToken: string;
}

function buildCheck(ssnToken: string) {
  const address = { line1: '418 Alder Street', city: 'Portland', state: 'OR', zip: '97205' };
  return {
    operationId: randomUUID(),
    legalName: 'Nora Vega',
    dob: '1990-04-12',
    ssnToken,
    address,
  };
}

/** What the server relies on in any `IdentityVerifier` adapter. */
export function testIdentityVerifierContract(
  createSubject: (server: TestServer) => Promise<IdentityVerifierSubject>,
) {
  test('approves one test number and rejects the other', async ({ server }) => {
    const { verifier, approvedToken, rejectedToken } = await createSubject(server);

    const approval = await verifier.startCheck(buildCheck(approvedToken));
    const rejection = await verifier.startCheck(buildCheck(rejectedToken));

    expect([approval.status, rejection.status]).toEqual(['succeeded', 'failed']);
  });

  test('runs one check for a repeated operation id', async ({ server }) => {
    const { verifier, approvedToken } = await createSubject(server);
    const request = buildCheck(approvedToken);

    const check = await verifier.startCheck(request);

    expect(await verifier.startCheck(request)).toEqual(check);
    expect(await verifier.findCheck(request.operationId)).toEqual(check);
  });

  test('finds nothing for an operation that it never received', async ({ server }) => {
    const { verifier } = await createSubject(server);

    expect(await verifier.findCheck(randomUUID())).toBeNull();
  });
}
