import { createId } from '@/db/columns';
import type { Database } from '@/db/database';
import { deliverNotificationJob } from './delivery';
import { notifications } from './tables';

export type NotificationInput = Pick<
  typeof notifications.$inferInsert,
  'kind' | 'title' | 'body' | 'target'
>;

/** Adds to the owner's inbox and queues delivery. Pass the transaction that causes the event. */
export async function notifyOwner(
  { db, userId, now }: { db: Database; userId: string; now: Date },
  notification: NotificationInput,
): Promise<void> {
  const notificationId = createId();
  await db
    .insert(notifications)
    .values({ ...notification, id: notificationId, userId, createdAt: now });
  await deliverNotificationJob.enqueue(db, { notificationId });
}
