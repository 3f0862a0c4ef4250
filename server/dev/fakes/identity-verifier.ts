import type { IdentityVerifier } from '@/providers/identity-verifier';
import type { ProviderResult } from '@/providers/provider';
import type { Fake, FakeKit } from './kit';
import { openTaxIds } from './tax-ids';

const MANUAL_REVIEW_MS = 60_000;
const STATUSES_BY_OUTCOME = {
  approved: 'succeeded',
  manual_review: 'processing',
  rejected: 'failed',
} as const;

export function createFakeIdentityVerifier(kit: FakeKit): IdentityVerifier & Fake {
  const checks = kit.openCollection<ProviderResult & { reviewEndsAtMs: number }>(
    'identityVerifier.checks',
  );

  return {
    verifyEvent: kit.verifyEvent,
    startCheck: ({ operationId, ssnToken }) =>
      kit.runCall('identityVerifier.startCheck', async (isDeclined) => {
        const { outcome } = await openTaxIds(kit).get(ssnToken);
        return checks.insert(operationId, {
          status: isDeclined ? 'failed' : STATUSES_BY_OUTCOME[outcome],
          providerRef: `idv_${operationId}`,
          reviewEndsAtMs: kit.clock.now().getTime() + MANUAL_REVIEW_MS,
        });
      }),
    findCheck: (operationId) => checks.find(operationId),
    async advance() {
      for (const { key, value } of await checks.list({ status: 'processing' })) {
        if (value.reviewEndsAtMs > kit.clock.now().getTime()) continue;
        await checks.update(key, { status: 'succeeded' });
        await kit.emitEvent('identityVerifier', 'operation', key);
      }
    },
  };
}
