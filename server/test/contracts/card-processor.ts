import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { getLocalDate } from '@/dates';
import type { CardProcessor } from '@/providers/card-processor';
import { test, type TestServer } from '../test-server';

interface Subject {
  processor: CardProcessor;
  /** Returns a vault token for one of the processor's test payment methods. */
  createToken(testMethod: 'approved_card' | 'declined_card' | 'bank_account'): Promise<string>;
}

async function buildChargeRequest({ processor, createToken }: Subject, testMethod) {
  const merchant = await processor.createMerchant({ ownerId: randomUUID(), businessName: 'Vega' });
  return {
    operationId: randomUUID(),
    merchantRef: merchant.providerRef,
    amountCents: 10_000,
    currency: 'USD',
    country: 'US',
    method: testMethod === 'bank_account' ? 'bank' : 'card_not_present',
    token: await createToken(testMethod),
  } as const;
}

export function testCardProcessorContract(createSubject: (server: TestServer) => Subject) {
  test('returns the same merchant for a repeated ownerId', async ({ server }) => {
    const { processor } = createSubject(server);
    const request = { ownerId: randomUUID(), businessName: 'Vega Studio' };

    const merchant = await processor.createMerchant(request);

    expect(await processor.createMerchant(request)).toEqual(merchant);
  });

  test('returns the first charge for a repeated operationId', async ({ server }) => {
    const subject = createSubject(server);
    const request = await buildChargeRequest(subject, 'approved_card');

    const charge = await subject.processor.createCharge(request);

    expect(charge).toMatchObject({ status: 'succeeded', usdRate: 1 });
    expect(await subject.processor.createCharge(request)).toEqual(charge);
    expect(await subject.processor.findCharge(request.operationId)).toEqual(charge);
  });

  test('finds nothing for an operationId that it never received', async ({ server }) => {
    const { processor } = createSubject(server);

    expect(await processor.findCharge(randomUUID())).toBeNull();
    expect(await processor.findRefund(randomUUID())).toBeNull();
  });

  test('reports a decline as a result with a reason', async ({ server }) => {
    const subject = createSubject(server);
    const request = await buildChargeRequest(subject, 'declined_card');

    const charge = await subject.processor.createCharge(request);

    expect(charge).toMatchObject({ status: 'failed', failureReason: expect.any(String) });
  });

  test('leaves a bank charge processing', async ({ server }) => {
    const subject = createSubject(server);
    const request = await buildChargeRequest(subject, 'bank_account');

    expect(await subject.processor.createCharge(request)).toMatchObject({ status: 'processing' });
  });

  test('fails a refund that exceeds what is left of the charge', async ({ server }) => {
    const subject = createSubject(server);
    const request = await buildChargeRequest(subject, 'approved_card');
    const { providerRef: chargeRef } = await subject.processor.createCharge(request);
    const createRefund = () =>
      subject.processor.createRefund({ operationId: randomUUID(), chargeRef, amountCents: 6_000 });

    const results = [await createRefund(), await createRefund()];

    expect(results).toMatchObject([{ status: 'succeeded' }, { status: 'failed' }]);
  });

  test("lists a charge and its refund on that day's statement", async ({ server }) => {
    const subject = createSubject(server);
    const request = await buildChargeRequest(subject, 'approved_card');
    const { providerRef: chargeRef } = await subject.processor.createCharge(request);
    const refundId = randomUUID();
    await subject.processor.createRefund({ operationId: refundId, chargeRef, amountCents: 6_000 });

    const lines = await subject.processor.listStatementLines(
      getLocalDate(server.clock.now(), 'UTC'),
    );

    expect(lines).toEqual(
      expect.arrayContaining([
        { type: 'operation', ref: request.operationId, amountCents: 10_000, status: 'succeeded' },
        { type: 'operation', ref: refundId, amountCents: 6_000, status: 'succeeded' },
      ]),
    );
  });
}
