import { useQuery } from '@tanstack/react-query';
import { isRefusal } from '@/lib/api/errors';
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
    refetchInterval({ state: { data, error } }) {
      // The first read can fail too, and the screen that waits for the outcome has no Retry.
      if (!data) return isRefusal(error) ? false : POLL_INTERVAL_MS;
      const hasPendingRefund = data.refunds.some(({ status }) => status === 'pending');
      return isAwaitingAnswer(data) || hasPendingRefund ? POLL_INTERVAL_MS : false;
    },
  });
}
