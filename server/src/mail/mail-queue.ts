import type { Config } from '@/config';
import type { Database } from '@/db/database';
import { decryptText, encryptText } from '@/encryption';
import { defineJob } from '@/jobs/job';
import { renderMail, type Mail } from './template';

export const sendMailJob = defineJob<{ encryptedMail: string }>(
  'send_mail',
  async ({ config, mailer }, { encryptedMail }) => {
    const mail = JSON.parse(await decryptText(config.keys.mailQueue, encryptedMail)) as Mail;
    await mailer.send(renderMail(mail));
  },
);

/** Queues an e-mail. It is stored encrypted, because it can hold a sign-in code or a pay link. */
export async function enqueueMail(
  { db, config }: { db: Database; config: Config },
  mail: Mail,
): Promise<void> {
  const encryptedMail = await encryptText(config.keys.mailQueue, JSON.stringify(mail));
  await sendMailJob.enqueue(db, { encryptedMail });
}
