import moment from 'moment';
import type { Account } from './api/generated';
import { formatUpdateTime } from './dates';
import { i18n } from './i18n';

export function formatSyncTime({ lastSyncedAt }: Account): string {
  return lastSyncedAt
    ? i18n.t('accounts.linked.synced', { time: formatUpdateTime(lastSyncedAt) })
    : i18n.t('accounts.linked.neverSynced');
}

/** The money that is held for transfers and bills which have not settled. */
export function calculateOutgoingCents(account: Account): number {
  return account.balanceCents - account.availableCents - account.setAsideCents;
}

/** Lists `YYYY-MM` from the month of `today` back to the month of `openedOn`. */
export function listStatementMonths(openedOn: string, today: string): string[] {
  const monthCount = moment(today)
    .startOf('month')
    .diff(moment(openedOn).startOf('month'), 'months');
  return Array.from({ length: Math.max(monthCount, 0) + 1 }, (_, index) =>
    moment(today).subtract(index, 'months').format('YYYY-MM'),
  );
}
