import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachmentNames: string[];
}

export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  listMail(to?: string): ReceivedMail[];
  close(): Promise<void>;
}

const MAXIMUM_MAIL_COUNT = 10_000;

/** A loopback SMTP server that keeps the latest messages in memory. */
export async function startMailbox(port = 0): Promise<Mailbox> {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        messages.unshift({
          to: (session.envelope && session.envelope.rcptTo[0]?.address) || '',
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          attachmentNames: mail.attachments.map(({ filename }) => filename ?? ''),
        });
        messages.splice(MAXIMUM_MAIL_COUNT);
        callback();
      }, callback);
    },
  });
  // A sender that is killed mid-message resets its connection, which is not the mailbox's failure.
  smtpServer.on('error', () => undefined);
  const server = smtpServer.listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    listMail: (to) => messages.filter((mail) => !to || mail.to === to.trim().toLowerCase()),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
