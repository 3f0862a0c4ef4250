import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getLocalDate } from '@/dates';
import type { Ledger } from '@/providers/ledger';
import { test, type TestServer } from '../test-server';

export interface LedgerSubject {
  ledger: Ledger;
  /** An approved identity check, and a linked account that can receive ACH. */
  identityRef: string;
  linkedAccountRef: string;
  /** Makes the bank settle the transfers that are on their way. */
  settleTransfers(): Promise<void>;
  returnTransfer(operationId: string): Promise<void>;
}

/** What the server relies on in any `Ledger` adapter. */
export function testLedgerContract(createSubject: (server: TestServer) => Promise<LedgerSubject>) {
  function buildOpening({ identityRef }: LedgerSubject) {
    return { operationId: randomUUID(), holderName: 'Nora Vega', identityRef };
  }

  function buildPayout({ linkedAccountRef }: LedgerSubject) {
    return {
      operationId: randomUUID(),
      source: { kind: 'platform' as const },
      destination: { kind: 'linked' as const, accountRef: linkedAccountRef },
      amountCents: 12_000,
    };
  }

  test('opens one account for a repeated operation id', async ({ server }) => {
    const subject = await createSubject(server);
    const request = buildOpening(subject);

    const opening = await subject.ledger.openAccount(request);

    expect(await subject.ledger.openAccount(request)).toEqual(opening);
    expect(await subject.ledger.findAccountOpening(request.operationId)).toEqual(opening);
  });

  test("reports numbers that end in the account's last4", async ({ server }) => {
    const subject = await createSubject(server);
    const { providerRef, last4 } = await subject.ledger.openAccount(buildOpening(subject));

    const numbers = await subject.ledger.getAccountNumbers(providerRef);

    expect(numbers.routingNumber).toMatch(/^\d{9}$/);
    expect(numbers.accountNumber.slice(-4)).toBe(last4);
  });

  test('accepts the closing of an account twice', async ({ server }) => {
    const subject = await createSubject(server);
    const { providerRef } = await subject.ledger.openAccount(buildOpening(subject));
    await subject.ledger.closeAccount(providerRef);

    await expect(subject.ledger.closeAccount(providerRef)).resolves.toBeUndefined();
  });

  test('finds nothing for an operation that it never received', async ({ server }) => {
    const { ledger } = await createSubject(server);

    expect(await ledger.findAccountOpening(randomUUID())).toBeNull();
    expect(await ledger.findAchTransfer(randomUUID())).toBeNull();
  });

  test('starts one transfer for a repeated operation id', async ({ server }) => {
    const subject = await createSubject(server);
    const request = buildPayout(subject);

    const transfer = await subject.ledger.startAchTransfer(request);

    expect(await subject.ledger.startAchTransfer(request)).toEqual(transfer);
  });

  test('reports a transfer as processing, succeeded and then returned', async ({ server }) => {
    const subject = await createSubject(server);
    const request = buildPayout(subject);

    const started = await subject.ledger.startAchTransfer(request);
    await subject.settleTransfers();
    const settled = await subject.ledger.findAchTransfer(request.operationId);
    await subject.returnTransfer(request.operationId);
    const returned = await subject.ledger.findAchTransfer(request.operationId);

    expect([started.status, settled?.status]).toEqual(['processing', 'succeeded']);
    expect(returned).toMatchObject({ status: 'returned', failureReason: expect.any(String) });
  });

  test('lists a transfer on the statement of the day that it settled', async ({ server }) => {
    const subject = await createSubject(server);
    const request = buildPayout(subject);
    await subject.ledger.startAchTransfer(request);
    await subject.settleTransfers();

    const lines = await subject.ledger.listStatementLines(getLocalDate(server.clock.now(), 'UTC'));

    expect(lines).toContainEqual({
      type: 'operation',
      ref: request.operationId,
      amountCents: 12_000,
      status: 'succeeded',
    });
  });
}
