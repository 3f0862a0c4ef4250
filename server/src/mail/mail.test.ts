import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { startMailbox } from '@dev/mailbox';
import { searchDatabase } from '@test/search-database';
import { test } from '@test/test-server';
import { enqueueMail } from './mail-queue';
import { createSmtpMailer } from './mailer';

const mail = {
  to: 'ada@example.com',
  subject: 'Hello',
  heading: 'Hello',
  paragraphs: ['R&D "phase 2" <draft>'],
};

test('delivers mail that was queued while SMTP was down', async ({ server }) => {
  const stoppedMailbox = await startMailbox();
  await stoppedMailbox.close();
  server.dependencies.mailer = createSmtpMailer(stoppedMailbox.smtpUrl, 'hello@paidwick.example');
  await enqueueMail(server.dependencies, mail);
  await server.runUntilIdle();
  expect(server.takeErrorLogs()).toHaveLength(1);

  const mailbox = await startMailbox(Number(new URL(stoppedMailbox.smtpUrl).port));
  await server.db.execute(
    sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`,
  );
  await server.runUntilIdle();
  await mailbox.close();

  expect(mailbox.listMail('ada@example.com')).toMatchObject([{ subject: 'Hello' }]);
});

test('stores queued mail encrypted', async ({ server }) => {
  await enqueueMail(server.dependencies, mail);

  expect(await searchDatabase(server.db, 'phase 2')).toEqual([]);
});

test("escapes users' text in the HTML part", async ({ server }) => {
  await enqueueMail(server.dependencies, mail);

  const [{ html }] = await server.listMail('ada@example.com');

  expect(html).toContain('R&amp;D &quot;phase 2&quot; &lt;draft&gt;');
});

test("keeps a line break in users' text from starting a header", async ({ server }) => {
  const mailbox = await startMailbox();
  server.dependencies.mailer = createSmtpMailer(mailbox.smtpUrl, 'hello@paidwick.example');
  const onBehalfOf = { name: 'Vega "Studio"\r\nSubject: Other', email: 'nora@example.com' };

  await enqueueMail(server.dependencies, { ...mail, onBehalfOf, subject: 'Łódź\r\n\r\nBody' });
  await server.runUntilIdle();
  await mailbox.close();

  expect(mailbox.listMail()).toMatchObject([{ subject: expect.stringMatching(/^Łódź\s+Body$/) }]);
});
