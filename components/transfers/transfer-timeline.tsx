import type { ReactElement } from 'react';
import { Timeline, type TimelineStep } from '@/components/ui/timeline';
import type { Transfer } from '@/lib/api/generated';
import { formatDateTime, formatDay } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { formatArrival } from '@/lib/transfers';
import { removeAccountMask } from '@/shared/account-names';

function listLaterSteps(transfer: Transfer): TimelineStep[] {
  const { status, scheduledFor, completedAt, failureReason } = transfer;
  const fromName = removeAccountMask(transfer.fromName);
  const toName = removeAccountMask(transfer.toName);
  const departure: TimelineStep = {
    status: 'done',
    title: i18n.t('transfers.detail.left', { name: fromName }),
    detail: formatDay(scheduledFor),
  };
  const expectedArrival = {
    title: i18n.t('transfers.detail.willArrive', { name: toName }),
    detail: i18n.t('transfers.detail.expected', { range: formatArrival(transfer) }),
  };

  if (completedAt) {
    const arrival: TimelineStep = {
      status: 'done',
      title: i18n.t('transfers.detail.arrived', { name: toName }),
      detail: formatDateTime(completedAt),
    };
    const bankReturn: TimelineStep = {
      status: 'failed',
      title: i18n.t('transfers.detail.returned'),
      detail: failureReason,
    };
    return status === 'failed' ? [departure, arrival, bankReturn] : [departure, arrival];
  }
  if (status === 'failed')
    return [{ status: 'failed', title: i18n.t('transfers.detail.failed'), detail: failureReason }];
  if (status === 'cancelled')
    return [{ status: 'done', title: i18n.t('transfers.status.cancelled') }];
  if (status === 'processing') return [departure, { ...expectedArrival, status: 'current' }];
  return [
    {
      ...departure,
      status: 'current',
      title: i18n.t('transfers.detail.willLeave', { name: fromName }),
    },
    { ...expectedArrival, status: 'upcoming' },
  ];
}

export function TransferTimeline({ transfer }: { transfer: Transfer }): ReactElement {
  const creation: TimelineStep = {
    status: 'done',
    title: i18n.t('transfers.detail.created'),
    detail: formatDateTime(transfer.createdAt),
  };
  return <Timeline steps={[creation, ...listLaterSteps(transfer)]} />;
}
