import { eq } from 'drizzle-orm';
import { defineJob } from '@/jobs/job';
import { renderMail } from '@/mail/template';
import { users } from '@/modules/users/tables';
import { notifications } from './tables';

export const deliverNotificationJob = defineJob<{ notificationId: string }>(
  'deliver_notification',
  async ({ db, mailer }, { notificationId }) => {
    const [notification] = await db
      .select({ to: users.email, title: notifications.title, body: notifications.body })
      .from(notifications)
      .innerJoin(users, eq(users.id, notifications.userId))
      .where(eq(notifications.id, notificationId));
    if (!notification) return;
    const { to, title, body } = notification;
    await mailer.send(renderMail({ to, subject: title, heading: title, paragraphs: [body] }));
  },
);
