import type { RecordLink } from '@/lib/api/generated';
import { isRecordType } from '@/lib/navigation';

export interface PushTap {
  notificationId: string | null;
  target: RecordLink | null;
}

/** A newer server can send a `targetType` that this release has no screen for. It becomes null. */
export function parsePushData(data: Record<string, unknown>): PushTap {
  const { notificationId, targetType, targetId } = data;
  const id = typeof targetId === 'string' ? targetId : undefined;
  return {
    notificationId: typeof notificationId === 'string' ? notificationId : null,
    target: isRecordType(targetType) ? { type: targetType, id } : null,
  };
}
