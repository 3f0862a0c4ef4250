import { EncryptJWT, jwtDecrypt } from 'jose';
import type { Config } from '@/config';
import type { Database } from '@/db/database';
import { defineJob } from '@/jobs/job';
import { renderMail, type Mail } from './template';

export const sendMailJob = defineJob<{ encryptedMail: string }>(
  'send_mail',
  async ({ config, mailer }, { encryptedMail }) => {
    const { payload } = await jwtDecrypt<{ mail: Mail }>(encryptedMail, config.keys.mailQueue);
    await mailer.send(renderMail(payload.mail));
  },
);

/** Queues an e-mail. It is stored encrypted, because it can hold a sign-in code or a pay link. */
export async function enqueueMail(
  { db, config }: { db: Database; config: Config },
  mail: Mail,
): Promise<void> {
  const encryptedMail = await new EncryptJWT({ mail })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(config.keys.mailQueue);
  await sendMailJob.enqueue(db, { encryptedMail });
}
