import type { RecordLink } from '@/lib/api/generated';

export interface PushTap {
  notificationId: string | null;
  target: RecordLink | null;
}

const RECORD_TYPES: RecordLink['type'][] = [
  'account',
  'goal',
  'transfer',
  'bill_payment',
  'invoice',
  'charge',
  'plan',
  'dispute',
  'formation',
  'devices',
];

/** A newer server can send a `targetType` that this release has no screen for. It becomes null. */
export function parsePushData(data: Record<string, unknown>): PushTap {
  const { notificationId, targetType, targetId } = data;
  const type = RECORD_TYPES.find((candidate) => candidate === targetType);
  return {
    notificationId: typeof notificationId === 'string' ? notificationId : null,
    target: type ? { type, id: typeof targetId === 'string' ? targetId : undefined } : null,
  };
}
