import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { runTransaction, type Database } from '@/db/database';
import { defineJob } from '@/jobs/job';
import { renderMail } from '@/mail/template';
import { users } from '@/modules/users/tables';
import { listPreferences } from './preferences';
import { listPushTokens } from './push-tokens';
import { notifications, pushTokens } from './tables';

type AddressedNotification = typeof notifications.$inferSelect & { email: string };

/** Returns undefined once the owner has deleted their account. */
async function findNotification(
  db: Database,
  notificationId: string,
): Promise<AddressedNotification | undefined> {
  const [notification] = await db
    .select({ ...getTableColumns(notifications), email: users.email })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(and(eq(notifications.id, notificationId), isNull(users.deletedAt)));
  return notification;
}

export const emailNotificationJob = defineJob<{ notificationId: string }>(
  'email_notification',
  async ({ db, mailer }, { notificationId }) => {
    const notification = await findNotification(db, notificationId);
    if (!notification) return;
    const { email, title, body } = notification;
    await mailer.send(
      renderMail({ to: email, subject: title, heading: title, paragraphs: [body] }),
    );
  },
);

export const pushNotificationJob = defineJob<{ notificationId: string; sessionId: string }>(
  'push_notification',
  async ({ db, providers }, { notificationId, sessionId }) => {
    const notification = await findNotification(db, notificationId);
    if (!notification) return;
    // Read again on each attempt: the device may have been revoked since the job was queued.
    const devices = await listPushTokens(db, notification);
    const device = devices.find((candidate) => candidate.sessionId === sessionId);
    if (!device) return;

    const { title, body, target } = notification;
    const outcome = await providers.pushSender.send({
      token: device.token,
      platform: device.platform,
      title,
      body,
      data: {
        notificationId,
        ...(target && { targetType: target.type }),
        ...(target?.id && { targetId: target.id }),
      },
    });
    if (outcome === 'unregistered') {
      await db.delete(pushTokens).where(eq(pushTokens.token, device.token));
    }
  },
);

/** Queues one job for each channel and device, so that retrying one repeats no other. */
export const deliverNotificationJob = defineJob<{ notificationId: string }>(
  'deliver_notification',
  (dependencies, { notificationId }) =>
    runTransaction(dependencies.db, async (db) => {
      const notification = await findNotification(db, notificationId);
      if (!notification) {
        // A partner's late event can notify an owner who has deleted their account.
        await db.delete(notifications).where(eq(notifications.id, notificationId));
        return;
      }
      const preferences = await listPreferences(db, notification);
      const preference = preferences.find(({ kind }) => kind === notification.kind);
      if (preference?.email) await emailNotificationJob.enqueue(db, { notificationId });
      if (!preference?.push) return;
      for (const { sessionId } of await listPushTokens(db, notification)) {
        await pushNotificationJob.enqueue(db, { notificationId, sessionId });
      }
    }),
);
