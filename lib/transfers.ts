import type { Tone } from '@/constants/tones';
import type { ArrivalEstimate, Transfer } from './api/generated';
import { formatShortDate } from './dates';
import { i18n } from './i18n';

type ShownStatus = Transfer['status'] | 'returned';

export const TRANSFER_STATUS_TONES: Record<ShownStatus, Tone> = {
  scheduled: 'primary',
  processing: 'warning',
  completed: 'success',
  failed: 'error',
  returned: 'error',
  cancelled: 'muted',
};

/** A transfer that failed after it arrived was returned by a bank. */
export function getShownStatus({ status, completedAt }: Transfer): ShownStatus {
  return status === 'failed' && completedAt ? 'returned' : status;
}

/** "Jan 12 to Jan 14", or the typical duration while there is no estimate. */
export function formatArrival(estimate: ArrivalEstimate | undefined): string {
  if (!estimate) return i18n.t('transfers.typicalArrival');
  return i18n.t('transfers.dateRange', {
    earliest: formatShortDate(estimate.earliestArrivalOn),
    latest: formatShortDate(estimate.latestArrivalOn),
  });
}
