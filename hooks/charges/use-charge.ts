import { useQuery } from '@tanstack/react-query';
import type { Charge } from '@/lib/api/generated';
import { getChargeOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export const POLL_INTERVAL_MS = 3_000;

/** True while the processor's answer is unknown. An accepted bank payment takes days instead. */
export function isAwaitingAnswer(charge: Charge): boolean {
  return charge.status === 'pending' && charge.providerRef === null;
}

/** Loads a charge, and polls it while it or one of its refunds awaits the processor's answer. */
export function useCharge(id: string) {
  return useQuery({
    ...getChargeOptions({ path: { id } }),
    refetchInterval({ state: { data } }) {
      const hasPendingRefund = data?.refunds.some(({ status }) => status === 'pending');
      return data && (isAwaitingAnswer(data) || hasPendingRefund) ? POLL_INTERVAL_MS : false;
    },
  });
}
