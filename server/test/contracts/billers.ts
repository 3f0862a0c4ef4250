import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getLocalDate } from '@/dates';
import type { Billers, BillPaymentRequest } from '@/providers/billers';
import { test, type TestServer } from '../test-server';

interface Subject {
  billers: Billers;
  /** A payment that the network accepts. */
  request: Omit<BillPaymentRequest, 'operationId'>;
}

export function testBillersContract(createSubject: (server: TestServer) => Subject) {
  test('lists more than 5,000 billers with distinct references', async ({ server }) => {
    const entries = await createSubject(server).billers.listBillers();

    expect(entries.length).toBeGreaterThan(5_000);
    expect(new Set(entries.map(({ billerRef }) => billerRef)).size).toBe(entries.length);
  });

  test('returns the first result for a repeated operationId', async ({ server }) => {
    const { billers, request } = createSubject(server);
    const operationId = randomUUID();
    const firstResult = await billers.sendPayment({ ...request, operationId });

    expect(['processing', 'succeeded']).toContain(firstResult.status);
    expect(await billers.sendPayment({ ...request, operationId })).toEqual(firstResult);
    expect(await billers.findPayment(operationId)).toEqual(firstResult);
  });

  test('finds no payment for an operationId that was never sent', async ({ server }) => {
    expect(await createSubject(server).billers.findPayment(randomUUID())).toBeNull();
  });

  test("lists a payment on that day's statement", async ({ server }) => {
    const { billers, request } = createSubject(server);
    const operationId = randomUUID();
    const { status } = await billers.sendPayment({ ...request, operationId });

    const lines = await billers.listStatementLines(getLocalDate(server.clock.now(), 'UTC'));

    expect(lines).toContainEqual({
      type: 'operation',
      ref: operationId,
      amountCents: request.amountCents,
      status,
    });
  });
}
